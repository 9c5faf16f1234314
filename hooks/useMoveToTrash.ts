import { useServices } from '@/contexts/ServicesContext';

import { useRunAction } from './useRunAction';

/** The returned function shows a toast with Undo and resolves to whether it succeeded. */
export function useMoveToTrash(): (ids: string[]) => Promise<boolean> {
  const { trash } = useServices();
  const runAction = useRunAction();
  return (ids) => runAction(() => trash.moveToTrash(ids), 'Moved to Trash');
}
