import { useEffect, useId } from 'react';

import { useUiActions, useUiState } from '@/contexts/UiContext';
import { type HomePromptRequest, selectActiveHomePromptId } from '@/contexts/uiStore';

/**
 * Requests Home's single prompt slot while `isEligible`, and returns whether the caller holds it.
 * Once a prompt has closed, every other one except a warning is deferred to the next visit.
 */
export function useHomePromptSlot(
  priority: HomePromptRequest['priority'],
  isEligible: boolean,
): boolean {
  const id = useId();
  const { addHomePromptRequest, removeHomePromptRequest } = useUiActions();
  const activeId = useUiState(selectActiveHomePromptId);
  const closedId = useUiState((state) => state.closedHomePromptId);
  const isDeferred = priority !== 'warning' && closedId !== null && closedId !== id;
  const isRequesting = isEligible && !isDeferred;

  useEffect(() => {
    if (!isRequesting) return;
    addHomePromptRequest({ id, priority });
    return () => removeHomePromptRequest(id);
  }, [id, priority, isRequesting, addHomePromptRequest, removeHomePromptRequest]);

  return isRequesting && activeId === id;
}
