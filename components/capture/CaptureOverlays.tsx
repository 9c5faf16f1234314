import { type ReactNode, useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useCaptureSetters, useCaptureState } from '@/contexts/CaptureContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSavedToast } from '@/hooks/capture/useSavedToast';
import { useToast } from '@/hooks/useToast';
import type { RecordingResult, StopReason } from '@/services/recording/recording.service';

import { CaptureSheet } from './CaptureSheet';
import { MicrophoneExplainer } from './MicrophoneExplainer';
import { RecorderSheet } from './RecorderSheet';

const SAVED_MESSAGES: Record<StopReason, string> = {
  user: 'Saved',
  timeLimit: 'Saved. Recordings stop at 5 minutes.',
  interruption: 'Saved. The recording was interrupted.',
};
const SAVE_FAILED_MESSAGE =
  "Couldn't add the recording to your Inbox yet. It's kept. Free some space and reopen OhAlso.";

/** The Capture Sheet, the recorder and the microphone explainer. Mounted once, for all screens. */
export function CaptureOverlays(): ReactNode {
  const { crashLog, recording } = useServices();
  const showToast = useToast();
  const showSavedToast = useSavedToast();
  const isCaptureSheetOpen = useCaptureState((state) => state.isCaptureSheetOpen);
  const isExplainerOpen = useCaptureState((state) => state.isExplainerOpen);
  const { setCaptureSheetOpen, setExplainerOpen } = useCaptureSetters();
  const status = useSyncExternalStore(
    recording.addStateListener,
    () => recording.getState().status,
  );

  const handleRecordingResult = useEffectEvent((result: RecordingResult) => {
    if (result.status === 'saved') {
      showSavedToast({
        captureIds: [result.captureId],
        message: SAVED_MESSAGES[result.stopReason],
      });
    } else if (result.status === 'tooShort') {
      showToast({ message: 'Too short to keep' });
    } else {
      void crashLog.reportError('recording.save', result.error);
      showToast({ message: SAVE_FAILED_MESSAGE, isError: true });
    }
  });
  useEffect(
    () => recording.addResultListener((result) => handleRecordingResult(result)),
    [recording],
  );

  return (
    <>
      {isCaptureSheetOpen && (
        <CaptureSheet onSaved={showSavedToast} onClose={() => setCaptureSheetOpen(false)} />
      )}
      {(status === 'recording' || status === 'stopping') && <RecorderSheet />}
      {isExplainerOpen && <MicrophoneExplainer onClose={() => setExplainerOpen(false)} />}
    </>
  );
}
