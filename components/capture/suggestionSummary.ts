import type { IconName } from '@/components/ui';
import type { Suggestion } from '@/services/suggestions/suggestion';
import type { DateFormatter } from '@/utils/dateFormatter';
import { formatItemCounts, TYPE_NAMES } from '@/utils/itemSummary';

export const TYPE_ICONS = {
  task: 'checkmark-circle-outline',
  memory: 'bookmark-outline',
} as const satisfies Record<Suggestion['type'], IconName>;

/** "Task · Sat 9 Jan, 09:00 · repeats · #home" */
export function formatSuggestion(
  { type, dueAt, repeatRule, tags }: Suggestion,
  formatter: DateFormatter,
): string {
  return [
    TYPE_NAMES[type],
    dueAt && formatter.formatDueAtWithWeekday(dueAt),
    repeatRule && 'repeats',
    tags.map((tag) => `#${tag}`).join(' '),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The label and icon of the chip that stands for all of a capture's suggestions. */
export function summarizeSuggestions(
  suggestions: Suggestion[],
  formatter: DateFormatter,
): { label: string; icon: IconName } {
  const [suggestion] = suggestions;
  if (suggestion && suggestions.length === 1) {
    const icon = suggestion.dueAt ? 'calendar-outline' : TYPE_ICONS[suggestion.type];
    return { label: formatSuggestion(suggestion, formatter), icon };
  }
  return { label: formatItemCounts(suggestions).replace(/^a /, 'A '), icon: 'layers-outline' };
}
