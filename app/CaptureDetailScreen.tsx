import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { CaptureEditor } from '@/components/capture/CaptureEditor';
import { OriginalCaptureCard } from '@/components/capture/OriginalCaptureCard';
import { Banner, EmptyState, ErrorState, LoadingState, Screen } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { isSortable } from '@/services/captures/captureConversion';
import type { Capture } from '@/types/items';
import type { RootScreenProps } from '@/types/navigation';

function CaptureDetail({
  capture,
  onLeftInbox,
}: {
  capture: Capture;
  onLeftInbox(): void;
}): ReactNode {
  const isFocused = useIsFocused();
  const [wasSortable] = useState(isSortable(capture));
  const shouldClose = wasSortable && !isSortable(capture) && isFocused;

  useEffect(() => {
    if (shouldClose) onLeftInbox();
  }, [shouldClose, onLeftInbox]);

  if (wasSortable) return <CaptureEditor capture={capture} />;
  return (
    <Screen title="Capture">
      <Banner
        tone="info"
        message={
          capture.deletedAt ? 'This capture is in Trash.' : "You've already sorted this one."
        }
      />
      <OriginalCaptureCard capture={capture} />
    </Screen>
  );
}

export function CaptureDetailScreen({
  navigation,
  route,
}: RootScreenProps<'CaptureDetail'>): ReactNode {
  const { id } = route.params;
  const { captures } = useServices();
  const query = useDatabaseQuery(['captureDetail', route.key, id], () => captures.getCapture(id));

  if (query.data)
    return <CaptureDetail key={id} capture={query.data} onLeftInbox={navigation.goBack} />;
  return (
    <Screen title="Capture" isScrollable={false}>
      {query.isPending && <LoadingState />}
      {query.isError && <ErrorState onRetry={query.refetch} />}
      {query.isSuccess && (
        <EmptyState icon="file-tray-outline" title="That capture isn't here any more." />
      )}
    </Screen>
  );
}
