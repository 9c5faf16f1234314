import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';
import { useParkingActions } from '@/hooks/useParkingActions';
import type { ParkableItem } from '@/services/parking/parkingRules';

/** For a detail screen. Renders nothing unless `item` is parked. */
export function ParkedNotice({ item }: { item: ParkableItem }): ReactNode {
  const { unparkItems } = useParkingActions();
  if (item.parkedAt === null || item.deletedAt !== null) return null;

  return (
    <Banner
      tone="neutral"
      icon="archive-outline"
      title={`This ${item.type} is parked`}
      message={`It stays out of the ${ITEM_TYPE_DISPLAY[item.type].listName} tab until you bring it back.`}
      action={{ label: 'Bring back', onPress: () => unparkItems([item.id]) }}
    />
  );
}
