import { useRef } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useUiActions } from '@/contexts/UiContext';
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

interface ErrorToast {
  /** Shows `error` as a toast, and logs it unless it is a `UserFacingError`. */
  showError(error: unknown): void;
  /** Removes this caller's last error toast, which would otherwise outlive a successful retry. */
  dismissError(): void;
}

export function useErrorToast(): ErrorToast {
  const { crashLog } = useServices();
  const showToast = useToast();
  const { dismissToastWithMessage } = useUiActions();
  const messageRef = useRef<string | null>(null);

  return {
    showError(error) {
      if (!(error instanceof UserFacingError)) void crashLog.reportError('action', error);
      messageRef.current = getUserMessage(error);
      playHaptic('error');
      showToast({ message: messageRef.current, isError: true });
    },
    dismissError() {
      if (messageRef.current !== null) dismissToastWithMessage(messageRef.current);
      messageRef.current = null;
    },
  };
}

export function useRunAction(): RunAction {
  const { pendingEdits } = useServices();
  const showToast = useToast();
  const { showError, dismissError } = useErrorToast();
  const { startTapGuard } = useUiActions();

  async function undoAction({ undo }: Undoable): Promise<void> {
    await pendingEdits.flushEdits();
    await undo();
  }

  function showSuccess(message: string, result: unknown): void {
    const action = isUndoable(result)
      ? { label: 'Undo', onPress: () => void undoAction(result).catch(showError) }
      : undefined;
    playHaptic('success');
    showToast({ message, action });
  }

  return async (action, successMessage) => {
    dismissError();
    // A second tap before the commit would repeat the change, and its toast would replace the Undo.
    if (successMessage) startTapGuard();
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
