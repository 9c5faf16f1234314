import { useEffect, useId } from 'react';

import { useUiState } from '@/contexts/UiContext';
import { type HomePromptRequest, selectActiveHomePromptId } from '@/contexts/uiStore';

/** Requests Home's single prompt slot while `isEligible`, and returns whether the caller holds it. */
export function useHomePromptSlot(
  priority: HomePromptRequest['priority'],
  isEligible: boolean,
): boolean {
  const id = useId();
  const addRequest = useUiState((state) => state.addHomePromptRequest);
  const removeRequest = useUiState((state) => state.removeHomePromptRequest);
  const activeId = useUiState(selectActiveHomePromptId);

  useEffect(() => {
    if (!isEligible) return;
    addRequest({ id, priority });
    return () => removeRequest(id);
  }, [id, priority, isEligible, addRequest, removeRequest]);

  return isEligible && activeId === id;
}
