import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { isBackupError } from '@/services/backup/backupErrors';

import { playHaptic } from '../haptics';
import { useErrorToast } from '../useRunAction';
import { useToast } from '../useToast';

/** A failure other than a cancellation is shown as a toast, also after the screen has closed. */
export function useBackupMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): UseMutationResult<Result, Error, Variables> {
  const { showError, dismissError } = useErrorToast();
  return useMutation({
    mutationFn: (variables: Variables) => mutationFn(variables),
    onMutate: dismissError,
    onSuccess: (result) => onSuccess?.(result),
    onError(error) {
      if (!isBackupError(error, 'cancelled')) showError(error);
    },
  });
}

export function useUndoRestore(): () => void {
  const { backup } = useServices();
  const showToast = useToast();
  const undo = useBackupMutation(backup.undoRestore, () =>
    showToast({ message: 'Restore undone' }),
  );
  return () => undo.mutate();
}

/** Returns a function that starts `restoreBackup` and offers Undo when it has finished. */
export function useRestore<Source>(
  restoreBackup: (source: Source) => Promise<void>,
  onRestored?: () => void,
): (source: Source) => void {
  const showToast = useToast();
  const undoRestore = useUndoRestore();
  const restore = useBackupMutation(restoreBackup, () => {
    playHaptic('success');
    showToast({ message: 'Backup restored', action: { label: 'Undo', onPress: undoRestore } });
    onRestored?.();
  });
  return (source) => restore.mutate(source);
}
