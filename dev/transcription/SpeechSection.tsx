import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { TranscriberMode } from './simulatedTranscriber';
import { PanelField, PanelNote, PanelSection, PanelSelect } from '../panel/controls';
import type { PhoneProps } from '../phone/phone';

const MODE_LABELS: Record<TranscriberMode, string> = {
  available: 'Works',
  foregroundOnly: 'Only in the app',
  failing: 'Fails',
  languageNotInstalled: 'Needs download',
  unsupportedLanguage: 'Lacks language',
  unsupportedDevice: 'Not on this phone',
};

export function SpeechSection({ phone }: PhoneProps): ReactElement {
  const { lifecycle, transcriber } = phone.platform;
  const state = useStore(transcriber.store);

  function changeMode(mode: TranscriberMode): void {
    transcriber.store.setState({ mode });
    lifecycle.notifyResumed();
  }

  return (
    <PanelSection title="Speech recognition" icon="chatbox-ellipses-outline">
      <PanelNote>
        A browser would send your voice to a server, so type the transcript here before you record.
      </PanelNote>
      <PanelField
        label="Words heard"
        value={state.transcript}
        onChange={(transcript) => transcriber.store.setState({ transcript })}
      />
      <PanelSelect
        label="Recogniser"
        value={state.mode}
        options={MODE_LABELS}
        onChange={changeMode}
      />
    </PanelSection>
  );
}
