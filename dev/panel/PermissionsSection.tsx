import { type ReactElement, useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { PanelSection, PanelSelect } from './controls';
import type { PhoneProps } from '../phone/phone';

const STATUS_LABELS = {
  granted: 'Allowed',
  undetermined: 'Not asked yet',
  denied: 'Denied',
  blocked: 'Blocked',
};

export function PermissionsSection({ phone }: PhoneProps): ReactElement {
  const { permissions } = phone.platform;
  const settings = useStore(permissions.store);
  const sectionRef = useRef<HTMLElement>(null);

  useEffect(
    () =>
      permissions.addOpenSettingsListener(() => {
        // In a narrow window the panel becomes visible on the next frame.
        requestAnimationFrame(() => sectionRef.current?.focus());
      }),
    [permissions],
  );

  return (
    <PanelSection ref={sectionRef} title="Permissions" icon="shield-checkmark-outline">
      <PanelSelect
        label="Notifications"
        value={settings.notifications}
        options={STATUS_LABELS}
        onChange={(notifications) => permissions.store.setState({ notifications })}
      />
      <PanelSelect
        label="Microphone"
        value={settings.microphone}
        options={{ browser: 'Ask the browser', ...STATUS_LABELS }}
        onChange={(microphone) => permissions.store.setState({ microphone })}
      />
    </PanelSection>
  );
}
