import { useServices } from '@/contexts/ServicesContext';

import { useMoveToTrash } from './useMoveToTrash';
import { useRunAction } from './useRunAction';

/** Each action shows a toast with Undo. */
interface ParkingActions {
  unparkItems(ids: string[]): void;
  trashItems(ids: string[]): void;
}

export function useParkingActions(): ParkingActions {
  const { parking } = useServices();
  const runAction = useRunAction();
  const moveToTrash = useMoveToTrash();
  return {
    unparkItems: (ids) => void runAction(() => parking.unparkItems(ids), 'Brought back'),
    trashItems: moveToTrash,
  };
}
