import { useServices } from '@/contexts/ServicesContext';

import { useRunAction } from './useRunAction';

/** Each action shows a toast with Undo. */
interface ParkingActions {
  unparkItems(ids: string[]): void;
  trashItems(ids: string[]): void;
}

export function useParkingActions(): ParkingActions {
  const { parking, trash } = useServices();
  const runAction = useRunAction();
  return {
    unparkItems: (ids) => void runAction(() => parking.unparkItems(ids), 'Brought back'),
    trashItems: (ids) => void runAction(() => trash.moveToTrash(ids), 'Moved to Trash'),
  };
}
