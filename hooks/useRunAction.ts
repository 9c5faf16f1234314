import { useServices } from '@/contexts/ServicesContext';
import type { Undoable } from '@/types/items';
import { getUserMessage, UserFacingError } from '@/utils/errors';

import { playHaptic } from './haptics';
import { useToast } from './useToast';

/**
 * Runs `action` and resolves to whether it succeeded; never rejects. `successMessage` is shown as a
 * toast, with Undo when the result is `Undoable`. A failure is shown as an error toast.
 */
export type RunAction = <Result>(
  action: () => Promise<Result>,
  successMessage?: string | ((result: Result) => string),
) => Promise<boolean>;

function isUndoable(result: unknown): result is Undoable {
  return typeof result === 'object' && result !== null && 'undo' in result;
}

/** The returned function shows `error` as a toast, and logs it unless it is a `UserFacingError`. */
export function useShowError(): (error: unknown) => void {
  const { crashLog } = useServices();
  const showToast = useToast();
  return (error) => {
    if (!(error instanceof UserFacingError)) void crashLog.reportError('action', error);
    playHaptic('error');
    showToast({ message: getUserMessage(error), isError: true });
  };
}

export function useRunAction(): RunAction {
  const showToast = useToast();
  const showError = useShowError();

  function showSuccess(message: string, result: unknown): void {
    const action = isUndoable(result)
      ? { label: 'Undo', onPress: () => void result.undo().catch(showError) }
      : undefined;
    playHaptic('success');
    showToast({ message, action });
  }

  return async (action, successMessage) => {
    let result;
    try {
      result = await action();
    } catch (error) {
      showError(error);
      return false;
    }
    const message = typeof successMessage === 'function' ? successMessage(result) : successMessage;
    if (message) showSuccess(message, result);
    return true;
  };
}
