import { useServices } from '@/contexts/ServicesContext';
import { useSortStatus } from '@/hooks/sorting/useSortStatus';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { DuplicateMatch } from '@/services/duplicates/duplicate.service';
import type { Suggestion } from '@/services/suggestions/suggestion';
import type { Capture, Item, ItemChange } from '@/types/items';
import { getCaptureText } from '@/utils/items';

export type SuggestedItem = Pick<Suggestion, 'type' | 'title' | 'dueAt' | 'repeatRule' | 'tags'>;

export interface CaptureAnalysis {
  /** The items that accepting creates. */
  suggestions: SuggestedItem[];
  /** True when `suggestions` come from the AI or from edits in Sort Review. */
  isStoredProposal: boolean;
  duplicate: DuplicateMatch | null;
  isLoading?: boolean;
}

const EMPTY_ANALYSIS: CaptureAnalysis = {
  suggestions: [],
  isStoredProposal: false,
  duplicate: null,
  isLoading: true,
};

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
export function useCaptureAnalysis(capture: Capture): CaptureAnalysis {
  const services = useServices();
  const isStoredProposal = useSortStatus(capture) === 'ready';

  async function analyzeCapture(): Promise<CaptureAnalysis> {
    if (isStoredProposal) {
      const review = await services.review.loadReview(capture.id);
      return { suggestions: review?.proposal.items ?? [], isStoredProposal, duplicate: null };
    }
    const suggestions = await services.suggestions.suggestForCapture(capture);
    const duplicate = await services.duplicates.findDuplicate(capture, suggestions);
    return { suggestions, isStoredProposal, duplicate };
  }

  const { data } = useDatabaseQuery(
    [
      'captureAnalysis',
      capture.id,
      capture.suggestionRejected,
      isStoredProposal,
      getCaptureText(capture),
    ],
    async () => ({ captureId: capture.id, analysis: await analyzeCapture() }),
    {
      isLowPriority: true,
      keepsPreviousData: true,
      isAffectedBy: (change, result) =>
        canChangeMatches(change) ||
        [capture.id, result?.analysis.duplicate?.task.id].includes(change.previous?.id ?? ''),
    },
  );
  // A recycled list row would otherwise show the analysis of its previous capture.
  return data?.captureId === capture.id ? data.analysis : EMPTY_ANALYSIS;
}
