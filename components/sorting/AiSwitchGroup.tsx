import type { ReactNode } from 'react';

import { SettingsGroup, SwitchRow } from '@/components/ui';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

// Must name every field of `data` in `buildSortPrompt` and `buildStepsPrompt`.
const DATA_DISCLOSURE =
  "Sorting sends a capture's words, time and time zone, and Break it down sends a task's title and notes, each with your key and model name, only to the address you enter.";

export function AiSwitchGroup(): ReactNode {
  const { aiEnabled, autoSort } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <SettingsGroup footnote={DATA_DISCLOSURE}>
      <SwitchRow
        icon="sparkles-outline"
        title="AI sorting"
        description="Optional: suggestions work without it"
        isOn={aiEnabled}
        onChange={(isOn) => void updateSettings({ aiEnabled: isOn })}
      />
      <SwitchRow
        icon="flash-outline"
        title="Auto-sort on capture"
        description="Sends each new capture as you save it"
        isOn={aiEnabled && autoSort}
        isDisabled={!aiEnabled}
        onChange={(isOn) => void updateSettings({ autoSort: isOn })}
      />
    </SettingsGroup>
  );
}
