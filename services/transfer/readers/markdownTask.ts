import type { DateReader } from '../reading/dateReader';
import { extractTags } from '../reading/fieldText';
import type { RecordDraft } from '../reading/readContext';

// The emoji fields of the Obsidian Tasks plugin.
export const DATE_FIELD_PATTERN =
  /(📅|📆|🗓|⏳|🛫|➕|✅|❌)\uFE0F? *(\d+[-/.]\d+[-/.]\d+(?: \d\d?:\d\d)?)/gu;
const REPEAT_FIELD_PATTERN = /🔁\uFE0F? *([a-z\d][a-z\d, !]*)/iu;
const PRIORITY_PATTERN = /(🔺|⏫|🔼|🔽|⏬)\uFE0F?/u;
const PRIORITY_NAMES: Record<string, string> = {
  '🔺': 'Highest',
  '⏫': 'High',
  '🔼': 'Medium',
  '🔽': 'Low',
  '⏬': 'Lowest',
};
/** A tag starts with a letter, so "#12" stays in the title. */
const TAG_PATTERN = /(?:^|\s)#([a-z\u00C0-\uFFFF][^\s#,.;:!?()]*)/gi;
const CANCELLED_MARKER = '-';

/** Reads the `text` after a checkbox. `marker` is the character between its brackets. */
export function readMarkdownTask(
  marker: string,
  text: string,
  section: string,
  dates: DateReader,
): RecordDraft {
  const datesByEmoji = new Map(
    Array.from(text.matchAll(DATE_FIELD_PATTERN), ([, emoji, date]) => [emoji, date]),
  );
  const dueText = datesByEmoji.get('📅') ?? datesByEmoji.get('📆') ?? datesByEmoji.get('🗓');
  const scheduledText = datesByEmoji.get('⏳');
  const repeatText = REPEAT_FIELD_PATTERN.exec(text)?.[1]?.trim();
  const schedule = dates.readSchedule(dueText ?? scheduledText, repeatText);
  const description = text
    .replace(REPEAT_FIELD_PATTERN, ' ')
    .replace(DATE_FIELD_PATTERN, '')
    .replace(PRIORITY_PATTERN, '');

  return {
    ...schedule,
    ...extractTags(description, TAG_PATTERN),
    type: 'task',
    isDone: marker.toLowerCase() === 'x' || marker === CANCELLED_MARKER,
    doneAt: dates.readTimestamp(datesByEmoji.get('✅') ?? datesByEmoji.get('❌')),
    createdAt: dates.readTimestamp(datesByEmoji.get('➕')),
    extraFields: [
      ...schedule.extraFields,
      ['Section', section],
      ['Scheduled', dueText && scheduledText],
      ['Start', datesByEmoji.get('🛫')],
      ['Priority', PRIORITY_NAMES[PRIORITY_PATTERN.exec(text)?.[1] ?? '']],
      ['Status', marker === CANCELLED_MARKER && 'cancelled'],
    ],
  };
}
