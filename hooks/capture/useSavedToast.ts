import { useServices } from '@/contexts/ServicesContext';
import { playHaptic } from '@/hooks/haptics';
import { useRunAction } from '@/hooks/useRunAction';
import { useToast } from '@/hooks/useToast';

export interface SavedToastOptions {
  captureIds: string[];
  message?: string;
  /** Undo moves the captures to Trash. */
  hasUndo?: boolean;
}

/** Returns a function that confirms committed captures. */
export function useSavedToast(): (options: SavedToastOptions) => void {
  const { trash } = useServices();
  const runAction = useRunAction();
  const showToast = useToast();

  return ({ captureIds, message = 'Saved', hasUndo = false }) => {
    const undoAction = {
      label: 'Undo',
      onPress: () => void runAction(() => trash.moveToTrash(captureIds), 'Moved to Trash'),
    };
    playHaptic('success');
    showToast({ message, action: hasUndo ? undoAction : undefined });
  };
}
