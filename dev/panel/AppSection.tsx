import { getUserMessage } from '@/utils/errors';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelNote, PanelRow, PanelSection } from './controls';
import type { PhoneProps } from '../phone/phone';
import { reinstallApp } from '../platform/browserStorage';
import { addThreeWeeksAwaySample } from '../sampleData/threeWeeksAway';

export function AppSection({ phone }: PhoneProps): ReactElement {
  const { lifecycle } = phone.platform;
  const { isAppOpen } = useStore(lifecycle.store);
  const [isConfirmingReinstall, setIsConfirmingReinstall] = useState(false);
  const [resultMessage, setResultMessage] = useState('');

  function addSample(storeSample: () => Promise<void>): void {
    storeSample().then(
      () => setResultMessage('Sample data added.'),
      (error: unknown) => setResultMessage(getUserMessage(error)),
    );
  }

  async function runBackgroundTask(): Promise<void> {
    await (await phone.loadServices()).runPeriodicTask();
    setResultMessage('The background task finished.');
  }

  return (
    <PanelSection title="App" icon="apps-outline">
      {isConfirmingReinstall ? (
        <>
          <PanelNote>Reinstalling erases every item, recording and setting in the app.</PanelNote>
          <PanelRow>
            <PanelButton label="Keep my data" onClick={() => setIsConfirmingReinstall(false)} />
            <PanelButton label="Erase and reinstall" onClick={reinstallApp} />
          </PanelRow>
        </>
      ) : (
        <>
          <PanelRow>
            <PanelButton
              label={isAppOpen ? 'Close the app' : 'Open the app'}
              onClick={isAppOpen ? lifecycle.closeApp : lifecycle.openApp}
            />
            <PanelButton
              label="Add sample data"
              onClick={() => addSample(phone.seeder.addSampleData)}
            />
            <PanelButton
              label="Three weeks away"
              onClick={() => addSample(() => phone.loadServices().then(addThreeWeeksAwaySample))}
            />
            <PanelButton label="Run background task" onClick={runBackgroundTask} />
            <PanelButton label="Reinstall" onClick={() => setIsConfirmingReinstall(true)} />
          </PanelRow>
          {resultMessage && <PanelNote>{resultMessage}</PanelNote>}
        </>
      )}
    </PanelSection>
  );
}
