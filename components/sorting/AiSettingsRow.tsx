import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SettingsRow } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';

export function AiSettingsRow(): ReactNode {
  const navigation = useNavigation();
  const { aiEnabled } = useSettings();

  return (
    <SettingsRow
      icon="sparkles-outline"
      title="AI sorting"
      value={aiEnabled ? 'On' : 'Off'}
      onPress={() => navigation.navigate('AiSettings')}
    />
  );
}
