import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useDateFormatter, useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useHomePromptSlot } from '@/hooks/useHomePromptSlot';
import { useRunAction } from '@/hooks/useRunAction';
import { useSettings } from '@/hooks/useSettings';

export function FreshStartPrompt(): ReactNode {
  const { parking } = useServices();
  const runAction = useRunAction();
  const today = useToday();
  const { getDayOffset } = useDateFormatter();
  const { freshStartDismissedAt } = useSettings();
  const [isParking, setIsParking] = useState(false);
  const { data: shouldOffer = false } = useDatabaseQuery(
    ['freshStartOffer', today, freshStartDismissedAt],
    parking.shouldOfferFreshStart,
    {
      isLowPriority: true,
      // A capture from today is not stale, so a save does not repeat the check.
      isAffectedBy: ({ previous, current }) =>
        previous !== null || current?.type !== 'capture' || getDayOffset(current.createdAt) < 0,
    },
  );
  const isVisible = useHomePromptSlot('catchUp', shouldOffer);
  if (!isVisible) return null;

  async function parkStaleItems(): Promise<void> {
    // A second run would park nothing, and its toast would replace the first run's Undo.
    if (isParking) return;
    setIsParking(true);
    await runAction(parking.parkStaleItems, ({ result }) => `Parked ${result}. Nothing deleted.`);
    setIsParking(false);
  }

  return (
    <Banner
      icon="leaf-outline"
      title="Want a clear view?"
      message="Park the old captures and late tasks. Nothing is deleted, and they come back three a day."
      action={{ label: isParking ? 'Parking…' : 'Fresh start', onPress: parkStaleItems }}
      secondaryAction={{
        label: 'Not now',
        onPress: () => void runAction(parking.dismissFreshStart),
      }}
    />
  );
}
