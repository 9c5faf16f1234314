import { startTransition, useEffect, useState } from 'react';

import { createSharedDebounce } from '@/utils/sharedDebounce';

/** Longer than the interval between new rows in a fast scroll, and too short to notice. */
const QUIET_PERIOD_MS = 80;

const scheduleDebounced = createSharedDebounce(QUIET_PERIOD_MS);

/**
 * Follows a list row's `item`, but only once no row has received a new item for `QUIET_PERIOD_MS`.
 * It is null at first, and never holds an item that a fast scroll passed.
 */
export function useSettledRowItem<Item extends object>(item: Item): Item | null {
  const [settledItem, setSettledItem] = useState<Item | null>(null);
  useEffect(() => scheduleDebounced(() => startTransition(() => setSettledItem(item))), [item]);
  return settledItem;
}
