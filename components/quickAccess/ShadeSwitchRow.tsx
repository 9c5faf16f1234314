import type { ReactNode } from 'react';

import { SettingsRow, SwitchRow } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { useRunAction } from '@/hooks/useRunAction';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

export function ShadeSwitchRow(): ReactNode {
  const { persistentNotif } = useSettings();
  const updateSettings = useUpdateSettings();
  const runAction = useRunAction();
  const { status, requestPermission, requestOrOpenSettings } = usePermission('notifications');
  const needsPermission = status !== undefined && status !== 'granted';

  async function setShadeEnabled(isOn: boolean): Promise<void> {
    if (isOn && needsPermission) await runAction(requestPermission);
    await updateSettings({ persistentNotif: isOn });
  }

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title="Capture notification"
        description="Type or record from the shade"
        isOn={persistentNotif}
        onChange={(isOn) => void setShadeEnabled(isOn)}
      />
      {persistentNotif && needsPermission && (
        <SettingsRow
          icon="alert-circle-outline"
          title="Allow notifications"
          description="Android hides it until you do"
          onPress={() => void runAction(requestOrOpenSettings)}
        />
      )}
    </>
  );
}
