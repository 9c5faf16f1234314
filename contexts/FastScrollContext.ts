import { createContext } from 'react';

import type { FastScrollTracker } from '@/utils/fastScrollTracker';

import { useRequiredContext } from './useRequiredContext';

export const FastScrollContext = createContext<FastScrollTracker | null>(null);

/** The tracker of the list that the calling row belongs to. */
export function useFastScrollTracker(): FastScrollTracker {
  return useRequiredContext(FastScrollContext, 'PagedListView');
}
