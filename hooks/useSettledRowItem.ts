import { startTransition, useEffect, useState } from 'react';

import { useFastScrollTracker } from '@/contexts/FastScrollContext';

/**
 * Follows a list row's `item`, except during a fast scroll. It is null at first, and never holds an
 * item that a fast scroll passed.
 */
export function useSettledRowItem<Item extends object>(item: Item): Item | null {
  const { runWhenSettled } = useFastScrollTracker();
  const [settledItem, setSettledItem] = useState<Item | null>(null);
  useEffect(
    () => runWhenSettled(() => startTransition(() => setSettledItem(item))),
    [item, runWhenSettled],
  );
  return settledItem;
}
