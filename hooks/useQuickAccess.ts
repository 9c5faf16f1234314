import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { QuickAccessState } from '@/types/quickAccess';

export type QuickAccessControl = 'tile' | 'small' | 'wide';

const IS_ADDED_FIELDS: Record<QuickAccessControl, keyof QuickAccessState> = {
  tile: 'isTileAdded',
  small: 'hasSmallWidget',
  wide: 'hasWideWidget',
};

interface QuickAccessSetup {
  isAdded: boolean;
  /** Resolves to false when Android has no prompt for it, and the user must add it manually. */
  showAddPrompt(): Promise<boolean>;
}

export function useQuickAccess(control: QuickAccessControl): QuickAccessSetup {
  const { lifecycle, quickAccess } = useServices().platform;
  const { data: state, refetch } = useQuery({
    queryKey: ['quickAccess'],
    queryFn: () => quickAccess.getState(),
  });

  useEffect(() => lifecycle.addChangeListener(() => void refetch()), [lifecycle, refetch]);

  async function requestControl(): Promise<boolean> {
    const { canPinWidget, canRequestTile } = await quickAccess.getState();
    if (control !== 'tile') return canPinWidget && quickAccess.requestPinWidget(control);
    if (canRequestTile) await quickAccess.requestAddTile();
    return canRequestTile;
  }

  return {
    isAdded: state?.[IS_ADDED_FIELDS[control]] ?? false,
    showAddPrompt: () => requestControl().finally(refetch),
  };
}
