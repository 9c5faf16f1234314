import './shade.css';

import type { ReactElement, ReactNode } from 'react';

import { PanelIcon } from './controls';

interface ShadeNotificationProps {
  title: string;
  text?: string;
  actions?: { label: string; onClick(): void }[];
  onOpen(): void;
  /** Omitted for a notification that cannot be swiped away. */
  onDismiss?(): void;
  children?: ReactNode;
}

export function ShadeNotification({
  title,
  text,
  actions = [],
  onOpen,
  onDismiss,
  children,
}: ShadeNotificationProps): ReactElement {
  return (
    <div className="notification" role="group" aria-label={title}>
      <div className="notification-header">
        <button type="button" className="notification-content" onClick={() => onOpen()}>
          <strong>{title}</strong> {text && <span className="panel-note">{text}</span>}
        </button>
        {onDismiss && (
          <button type="button" aria-label="Dismiss" onClick={() => onDismiss()}>
            <PanelIcon name="close" />
          </button>
        )}
      </div>
      <div className="notification-actions">
        {actions.map(({ label, onClick }) => (
          <button key={label} type="button" onClick={() => onClick()}>
            {label}
          </button>
        ))}
      </div>
      {children}
    </div>
  );
}
