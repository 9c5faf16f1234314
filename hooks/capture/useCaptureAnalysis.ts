import { useServices } from '@/contexts/ServicesContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { DuplicateMatch } from '@/services/duplicates/duplicate.service';
import type { Suggestion } from '@/services/suggestions/suggestion';
import type { Capture } from '@/types/items';
import { getCaptureText } from '@/utils/items';

export interface CaptureAnalysis {
  suggestions: Suggestion[];
  duplicate: DuplicateMatch | null;
}

export const EMPTY_ANALYSIS: CaptureAnalysis = { suggestions: [], duplicate: null };

/** Empty until it has loaded, so a capture is never kept off the screen for its analysis. */
export function useCaptureAnalysis(capture: Capture): CaptureAnalysis {
  const services = useServices();
  const { data } = useDatabaseQuery(
    ['captureAnalysis', capture.id, capture.suggestionRejected, getCaptureText(capture)],
    async () => {
      const suggestions = await services.suggestions.suggestForCapture(capture);
      const duplicate = await services.duplicates.findDuplicate(capture, suggestions);
      return { captureId: capture.id, suggestions, duplicate };
    },
    { keepsPreviousData: true },
  );
  // A recycled list row would otherwise show the analysis of its previous capture.
  return data?.captureId === capture.id ? data : EMPTY_ANALYSIS;
}
