import type { ReactNode } from 'react';

import { Button, Sheet, StyledText } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useCaptureLauncher } from '@/hooks/useCaptureLauncher';
import { usePermission } from '@/hooks/usePermission';
import { useRunAction } from '@/hooks/useRunAction';

/** A link from any app can open this sheet, so a recording starts only from its button. */
export function MicrophoneExplainer({ onClose }: { onClose(): void }): ReactNode {
  const { permissions } = useServices().platform;
  const { status, requestPermission } = usePermission('microphone');
  const { openCaptureSheet, startRecording } = useCaptureLauncher();
  const runAction = useRunAction();
  const isGranted = status === 'granted';
  const canRequest = status === 'undetermined' || status === 'denied';

  function handleStartRecording(): void {
    onClose();
    void startRecording();
  }

  async function allowAndRecord(): Promise<void> {
    if ((await requestPermission()) === 'granted') handleStartRecording();
  }

  function handleTypeInstead(): void {
    onClose();
    openCaptureSheet();
  }

  const permissionButtons = (
    <>
      {canRequest && (
        <Button label="Allow and record" icon="mic" onPress={() => runAction(allowAndRecord)} />
      )}
      <Button
        label="Open settings"
        variant={canRequest ? 'neutral' : 'primary'}
        onPress={() => runAction(() => permissions.openSystemSettings())}
      />
      <Button label="Type instead" variant="text" onPress={handleTypeInstead} />
    </>
  );

  return (
    <Sheet
      isOpen
      title={isGranted ? 'The microphone is ready' : 'Recording needs the microphone'}
      onClose={onClose}
      footer={
        isGranted ? (
          <Button label="Start recording" icon="mic" onPress={handleStartRecording} />
        ) : (
          permissionButtons
        )
      }
    >
      <StyledText color="textSecondary">
        OhAlso listens only while you record. Voice notes are kept on this phone.
      </StyledText>
      {status === 'blocked' && (
        <StyledText color="textSecondary">
          To allow it, open settings and choose Permissions, then Microphone.
        </StyledText>
      )}
    </Sheet>
  );
}
