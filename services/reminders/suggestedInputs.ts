import type { ItemInput } from '@/services/items/itemFactory';
import { buildItemInput } from '@/services/suggestions/suggestion';
import type { SuggestionService } from '@/services/suggestions/suggestion.service';
import type { Capture } from '@/types/items';

/** Every item suggested for `capture`. A part with a reminder is always the task that reminds. */
export async function buildSuggestedInputs(
  suggestions: SuggestionService,
  capture: Capture,
): Promise<ItemInput[]> {
  const datedTasks = await suggestions.findDatedTasks(capture);
  // A learned correction can suggest a memory for a part that has just reminded as a task.
  return (await suggestions.suggestForCapture(capture)).map((suggestion) => {
    const datedTask = datedTasks.find(({ sourceText }) => sourceText === suggestion.sourceText);
    return buildItemInput(datedTask ? { ...datedTask, tags: suggestion.tags } : suggestion);
  });
}
