import { useEffect, useId } from 'react';

import { useUiState } from '@/contexts/UiContext';
import type { HomePromptRequest } from '@/contexts/uiStore';

/**
 * Requests Home's single prompt slot while `isEligible`, and returns whether the caller holds it.
 * A warning takes precedence over an offer; within a priority the earliest request wins.
 */
export function useHomePromptSlot(
  priority: HomePromptRequest['priority'],
  isEligible: boolean,
): boolean {
  const id = useId();
  const addRequest = useUiState((state) => state.addHomePromptRequest);
  const removeRequest = useUiState((state) => state.removeHomePromptRequest);
  const activeRequest = useUiState(
    ({ homePromptRequests }) =>
      homePromptRequests.find((request) => request.priority === 'warning') ?? homePromptRequests[0],
  );

  useEffect(() => {
    if (!isEligible) return;
    addRequest({ id, priority });
    return () => removeRequest(id);
  }, [id, priority, isEligible, addRequest, removeRequest]);

  return isEligible && activeRequest?.id === id;
}
