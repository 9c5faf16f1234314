import { useServices } from '@/contexts/ServicesContext';
import { useDateFormatter } from '@/hooks/useClock';
import { useMoveToTrash } from '@/hooks/useMoveToTrash';
import { useRunAction } from '@/hooks/useRunAction';
import type { DuplicateService } from '@/services/duplicates/duplicate.service';
import { formatConversionMessage } from '@/utils/itemSummary';

/** Each action confirms with a toast that offers Undo, or shows its error. */
interface CaptureActions {
  convertCaptures(captureIds: string[], type: 'task' | 'memory'): void;
  acceptSuggestion(captureId: string): void;
  /** Does what each capture's row proposes. Captures without a proposal stay in the Inbox. */
  acceptSelection(captureIds: string[]): void;
  acceptDueCaptures(captureIds: string[]): void;
  rejectSuggestion(captureId: string): void;
  mergeIntoTask(captureId: string, taskId: string): void;
  deleteCaptures(captureIds: string[]): void;
}

export function useCaptureActions(): CaptureActions {
  const { duplicates, suggestions } = useServices();
  const formatter = useDateFormatter();
  const moveToTrash = useMoveToTrash();
  const runAction = useRunAction();

  function acceptCaptures(captureIds: string[], accept: DuplicateService['acceptProposals']): void {
    void runAction(
      async () => {
        const accepted = await accept(captureIds);
        return accepted.createdItems.length + accepted.mergedCount > 0 ? accepted : null;
      },
      (accepted) =>
        accepted
          ? formatConversionMessage(
              accepted.createdItems,
              captureIds.length,
              formatter,
              accepted.mergedCount,
            )
          : 'No suggestions to accept',
    );
  }

  return {
    // A repeated tap converts nothing, and its empty message leaves the first tap's Undo on screen.
    convertCaptures: (captureIds, type) =>
      void runAction(
        () => suggestions.convertCapturesToType(captureIds, type),
        ({ result }) => formatConversionMessage(result, captureIds.length, formatter),
      ),
    acceptSuggestion: (captureId) =>
      void runAction(
        () => suggestions.acceptSuggestions([captureId]),
        ({ result }) => formatConversionMessage(result, 1, formatter),
      ),
    acceptSelection: (captureIds) => acceptCaptures(captureIds, duplicates.acceptProposals),
    acceptDueCaptures: (captureIds) => acceptCaptures(captureIds, duplicates.acceptDueCaptures),
    rejectSuggestion: (captureId) =>
      void runAction(() => suggestions.rejectSuggestion(captureId), 'Suggestion removed'),
    mergeIntoTask: (captureId, taskId) =>
      void runAction(() => duplicates.mergeIntoTask(captureId, taskId), 'Merged into your Task'),
    deleteCaptures: (captureIds) => void moveToTrash(captureIds),
  };
}
