import { type ReactNode, useSyncExternalStore } from 'react';

import { Badge } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';

export function TranscriptionBadge({ captureId }: { captureId: string }): ReactNode {
  const { transcription } = useServices();
  const isTranscribing = useSyncExternalStore(
    transcription.addActiveCaptureListener,
    () => transcription.getActiveCaptureId() === captureId,
  );
  return isTranscribing ? <Badge label="Transcribing…" icon="text-outline" /> : null;
}
