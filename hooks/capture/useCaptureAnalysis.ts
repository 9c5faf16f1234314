import { useDeferredValue, useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useSettings } from '@/hooks/useSettings';
import type { DuplicateMatch } from '@/services/duplicates/duplicate.service';
import type { Suggestion } from '@/services/suggestions/suggestion';
import type { Capture, Item, ItemChange } from '@/types/items';
import type { SortStatus } from '@/types/sorting';
import { getCaptureText } from '@/utils/items';

export type SuggestedItem = Pick<Suggestion, 'type' | 'title' | 'dueAt' | 'repeatRule' | 'tags'>;

export interface CaptureAnalysis {
  /** The items that accepting creates. */
  suggestions: SuggestedItem[];
  /** With `ready`, `suggestions` come from the AI or from edits in Sort Review. */
  sortStatus: SortStatus;
  duplicate: DuplicateMatch | null;
  isLoading?: boolean;
}

const EMPTY_ANALYSIS: CaptureAnalysis = { suggestions: [], sortStatus: 'idle', duplicate: null };
const LOADING_ANALYSIS: CaptureAnalysis = { ...EMPTY_ANALYSIS, isLoading: true };

/** The fields by which a task or memory can become an example for, or a duplicate of, a capture. */
function getMatchKey(item: Item | null): string | null {
  if (!item || item.type === 'capture' || item.deletedAt) return null;
  const schedule = item.type === 'task' && [item.dueAt === null, item.repeatRule];
  return JSON.stringify([item.title, item.tags, schedule]);
}

function canChangeMatches({ previous, current }: ItemChange): boolean {
  const wasDone = previous?.type === 'task' && previous.doneAt !== null;
  return wasDone || getMatchKey(previous) !== getMatchKey(current);
}

/** Empty until it has loaded, so a capture is never kept off the screen for its analysis. */
export function useCaptureAnalysis(
  capture: Capture,
  queryOptions: { isEnabled?: boolean; isLowPriority?: boolean } = {},
): CaptureAnalysis {
  const services = useServices();
  const { aiEnabled } = useSettings();

  async function analyzeCapture(): Promise<CaptureAnalysis> {
    const sortStatus = await services.sorting.getSortStatus(capture.id);
    if (sortStatus === 'ready') {
      const review = await services.review.loadReview(capture.id);
      return { suggestions: review?.proposal.items ?? [], sortStatus, duplicate: null };
    }
    const suggestions = await services.suggestions.suggestForCapture(capture);
    const duplicate = await services.duplicates.findDuplicate(capture, suggestions);
    return { suggestions, sortStatus, duplicate };
  }

  const { data, isError, refetch } = useDatabaseQuery(
    ['captureAnalysis', capture.id, capture.suggestionRejected, getCaptureText(capture), aiEnabled],
    async () => ({ captureId: capture.id, analysis: await analyzeCapture() }),
    {
      ...queryOptions,
      keepsPreviousData: true,
      isAffectedBy: (change, result) =>
        canChangeMatches(change) ||
        // With AI on, one transaction can queue this capture and change only another one's row.
        (aiEnabled && change.previous?.type === 'capture') ||
        [capture.id, result?.analysis.duplicate?.task.id].includes(change.previous?.id ?? ''),
    },
  );
  const fallback = isError ? EMPTY_ANALYSIS : LOADING_ANALYSIS;
  // A recycled list row would otherwise show the analysis of its previous capture.
  const analysis = data?.captureId === capture.id ? data.analysis : fallback;

  const dependsOnNetwork = analysis.sortStatus === 'queued' || analysis.sortStatus === 'offline';
  useEffect(() => {
    if (dependsOnNetwork) return services.platform.network.addChangeListener(() => void refetch());
  }, [dependsOnNetwork, services, refetch]);

  return analysis;
}

/** For a list row. Rendering goes first, and only the result of `useSettledRowItem` is read. */
export function useRowAnalysis(capture: Capture, settledCapture: Capture | null): CaptureAnalysis {
  const analysis = useCaptureAnalysis(settledCapture ?? capture, {
    isEnabled: settledCapture !== null,
    isLowPriority: true,
  });
  // Deferred, so that a tap or a scroll can interrupt the render of the row's controls.
  const deferred = useDeferredValue({ captureId: settledCapture?.id, analysis });
  return deferred.captureId === capture.id ? deferred.analysis : LOADING_ANALYSIS;
}
