import type { ReactNode } from 'react';

import { AiConnectionCard } from '@/components/sorting/AiConnectionCard';
import { AiSwitchGroup } from '@/components/sorting/AiSwitchGroup';
import { Screen } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';

export function AiSettingsScreen(): ReactNode {
  const { aiEnabled } = useSettings();
  return (
    <Screen title="AI settings">
      <AiSwitchGroup />
      {aiEnabled && <AiConnectionCard />}
    </Screen>
  );
}
