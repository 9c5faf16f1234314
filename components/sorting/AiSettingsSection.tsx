import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SettingsRow } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';

import { AiSwitchGroup } from './AiSwitchGroup';

export function AiSettingsSection(): ReactNode {
  const navigation = useNavigation();
  const { aiEnabled, aiModel } = useSettings();

  return (
    <AiSwitchGroup title="AI">
      {aiEnabled && (
        <SettingsRow
          icon="server-outline"
          title="AI server"
          description={aiModel || 'Address, key and model'}
          onPress={() => navigation.navigate('AiSettings')}
        />
      )}
    </AiSwitchGroup>
  );
}
