import { useCaptureSetters } from '@/contexts/CaptureContext';
import { useServices } from '@/contexts/ServicesContext';

import { useRunAction } from './useRunAction';

interface CaptureLauncher {
  openCaptureSheet(): void;
  /**
   * Opens the recorder, or the explainer when the microphone is denied. Shows an error toast and
   * resolves to false when the recorder fails to start.
   */
  startRecording(): Promise<boolean>;
  openMicrophoneExplainer(): void;
}

export function useCaptureLauncher(): CaptureLauncher {
  const { recording } = useServices();
  const runAction = useRunAction();
  const { setCaptureSheetOpen, setExplainerOpen, setActivePlayer } = useCaptureSetters();

  return {
    openCaptureSheet: () => setCaptureSheetOpen(true),
    openMicrophoneExplainer: () => setExplainerOpen(true),
    startRecording: () =>
      runAction(async () => {
        setActivePlayer(null);
        if ((await recording.startRecording()) === 'permissionDenied') setExplainerOpen(true);
      }),
  };
}
