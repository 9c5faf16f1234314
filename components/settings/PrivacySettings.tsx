import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SettingsGroup, SettingsRow, SwitchRow } from '@/components/ui';
import { useCrashLog } from '@/hooks/useCrashLog';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

export function PrivacySettings(): ReactNode {
  const navigation = useNavigation();
  const { crashReports } = useSettings();
  const updateSettings = useUpdateSettings();
  const hasLogEntries = Boolean(useCrashLog().data);

  return (
    <SettingsGroup title="Privacy">
      <SwitchRow
        icon="bug-outline"
        title="Crash reporting"
        description="Keeps a small log on this phone, without your words"
        isOn={crashReports}
        onChange={(isOn) => void updateSettings({ crashReports: isOn })}
      />
      {(crashReports || hasLogEntries) && (
        <SettingsRow
          icon="document-text-outline"
          title="Crash log"
          onPress={() => navigation.navigate('CrashLog')}
        />
      )}
      <SettingsRow
        icon="information-circle-outline"
        title="About OhAlso"
        description="Privacy statement, version and licences"
        onPress={() => navigation.navigate('About')}
      />
    </SettingsGroup>
  );
}
