import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { AiBehavior, SimulatedAi } from './simulatedAi';
import { PanelNote, PanelSection, PanelSelect } from '../panel/controls';

const BEHAVIOR_LABELS: Record<AiBehavior, string> = {
  normal: 'Answers normally',
  invalidJson: 'Returns invalid JSON',
  slow: 'Takes over 30 s',
  error: 'Returns errors',
  realClient: 'Real client',
};

export function AiSection({ ai }: { ai: SimulatedAi }): ReactElement {
  const { behavior } = useStore(ai.store);
  return (
    <PanelSection title="AI" icon="sparkles-outline">
      <PanelSelect
        label="AI service"
        value={behavior}
        options={BEHAVIOR_LABELS}
        onChange={(value) => ai.store.setState({ behavior: value })}
      />
      <PanelNote>
        {behavior === 'realClient'
          ? 'Requests go to the address in the AI settings. That server must allow this origin (CORS).'
          : 'Turn on AI sorting in Settings. This local stand-in needs no address or key.'}
      </PanelNote>
    </PanelSection>
  );
}
