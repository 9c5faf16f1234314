import Ionicons from '@expo/vector-icons/Ionicons';
import { type ComponentProps, type ReactElement, type ReactNode, type Ref, useId } from 'react';

import './panel.css';

type IconName = ComponentProps<typeof Ionicons>['name'];

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function PanelIcon({ name, size = 16 }: { name: IconName; size?: number }): ReactElement {
  return (
    <span className="panel-icon" aria-hidden>
      <Ionicons name={name} size={size} color="currentColor" />
    </span>
  );
}

interface PanelSectionProps {
  title: string;
  icon: IconName;
  children: ReactNode;
  ref?: Ref<HTMLElement>;
}

export function PanelSection({ title, icon, children, ref }: PanelSectionProps): ReactElement {
  return (
    <section ref={ref} className="panel-section" aria-label={title} tabIndex={ref ? -1 : undefined}>
      <h3>
        <PanelIcon name={icon} />
        {title}
      </h3>
      {children}
    </section>
  );
}

export function PanelRow({ children }: { children: ReactNode }): ReactElement {
  return <div className="panel-row">{children}</div>;
}

export function PanelNote({ children }: { children: ReactNode }): ReactElement {
  return <p className="panel-note">{children}</p>;
}

interface PanelButtonProps {
  label: string;
  disabled?: boolean;
  onClick(): void;
}

export function PanelButton({ label, disabled, onClick }: PanelButtonProps): ReactElement {
  return (
    <button type="button" className="panel-button" disabled={disabled} onClick={() => onClick()}>
      {label}
    </button>
  );
}

export function PanelSwitch({ label, value, onChange }: ControlProps<boolean>): ReactElement {
  return (
    <label className="panel-control">
      {label}
      <input
        className="panel-switch"
        type="checkbox"
        role="switch"
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

/** `options` maps each value to its label. */
export function PanelSelect<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & { options: Partial<Record<Value, string>> }): ReactElement {
  const selectId = useId();
  return (
    <div className="panel-control">
      <label htmlFor={selectId}>{label}</label>
      <select
        id={selectId}
        className="panel-input"
        value={value}
        onChange={(event) => onChange(event.target.value as Value)}
      >
        {(Object.keys(options) as Value[]).map((optionValue) => (
          <option key={optionValue} value={optionValue}>
            {options[optionValue]}
          </option>
        ))}
      </select>
    </div>
  );
}

export function PanelField({
  label,
  value,
  type = 'text',
  onChange,
}: ControlProps<string> & { type?: 'text' | 'datetime-local' }): ReactElement {
  return (
    <label className="panel-field">
      {label}
      <input
        className="panel-input"
        type={type}
        value={value}
        onChange={(event) => onChange(event.target.value)}
      />
    </label>
  );
}
