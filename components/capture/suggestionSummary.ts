import type { IconName } from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';
import type { SuggestedItem } from '@/hooks/capture/useCaptureAnalysis';
import type { DuplicateMatch } from '@/services/duplicates/duplicate.service';
import { describeRepeat } from '@/services/repeats/describeRepeat';
import type { DateFormatter } from '@/utils/dateFormatter';
import { formatItemCounts } from '@/utils/itemSummary';
import { formatTagList } from '@/utils/tagList';

export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** "Task · Sat 9 Jan, 09:00" */
export function formatTypeAndDate(
  { type, dueAt }: SuggestedItem,
  formatter: DateFormatter,
): string {
  return joinDetails([
    ITEM_TYPE_DISPLAY[type].name,
    // A no-break space keeps AM or PM on the line of its time.
    dueAt && formatter.formatDueAtWithWeekday(dueAt).replace(/(:\d\d) /, '$1\u00A0'),
  ]);
}

/** "Every day · #home" */
export function formatRepeatAndTags(
  { dueAt, repeatRule, tags }: SuggestedItem,
  formatter: DateFormatter,
): string {
  return joinDetails([
    repeatRule && describeRepeat({ dueAt, repeatRule }, formatter),
    formatTagList(tags),
  ]);
}

/** "Task · Sat 9 Jan, 09:00 · Every day · #home" */
export function formatSuggestion(item: SuggestedItem, formatter: DateFormatter): string {
  return joinDetails([formatTypeAndDate(item, formatter), formatRepeatAndTags(item, formatter)]);
}

/** The label and icon of the chip that stands for all of a capture's suggestions. */
export function summarizeSuggestions(
  suggestions: SuggestedItem[],
  formatter: DateFormatter,
): { label: string; icon: IconName } {
  const [suggestion] = suggestions;
  if (suggestion && suggestions.length === 1) {
    const icon = suggestion.dueAt ? 'calendar-outline' : ITEM_TYPE_DISPLAY[suggestion.type].icon;
    return { label: formatSuggestion(suggestion, formatter), icon };
  }
  return { label: formatItemCounts(suggestions).replace(/^a /, 'A '), icon: 'layers-outline' };
}

/** `taskTitle` is for a context that does not already show the task. */
export function formatDuplicateNote(
  { newDueAt }: DuplicateMatch,
  formatter: DateFormatter,
  taskTitle?: string,
): string {
  return [
    'Already said it?',
    taskTitle && `“${taskTitle}” is in Tasks.`,
    newDueAt && `Merging moves it to ${formatter.formatDueAtWithWeekday(newDueAt)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
