import type { ReactNode } from 'react';

import { OriginalCaptureCard, RecordingCard } from '@/components/capture/OriginalCaptureCard';
import { useServices } from '@/contexts/ServicesContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { Memory, Task } from '@/types/items';

export function OriginalCaptures({ item }: { item: Task | Memory }): ReactNode {
  const { related } = useServices();
  const { data: captures } = useDatabaseQuery(['originalCaptures', item.id, item.captureId], () =>
    related.listOriginalCaptures(item),
  );
  if (!captures) return null;

  const { audioPath } = item;
  const isAudioInCapture = captures.some((capture) => capture.audioPath === audioPath);
  return (
    <>
      {audioPath !== null && !isAudioInCapture && <RecordingCard audioPath={audioPath} />}
      {captures.map((capture) => (
        <OriginalCaptureCard key={capture.id} capture={capture} />
      ))}
    </>
  );
}
