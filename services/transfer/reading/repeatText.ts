import { type CaptureTime, getLocalCaptureTime } from '@/services/captures/captureTime';
import { analyzeThought } from '@/services/suggestions/engine';
import type { DueAt } from '@/types/items';

export interface ParsedRepeat {
  repeatRule: string;
  repeatFromDone: boolean;
  /** The next occurrence after the time of the import. */
  dueAt: DueAt | null;
}

const MAX_PHRASE_LENGTH = 120;
// The engine parses sentences. It returns this title only when it understood the whole phrase.
const PLACEHOLDER_TITLE = 'Call Sam';
const FROM_DONE_PATTERN = /^(?:ev(?:ery)?!|after )| when done$/i;
const LAST_DAY_PATTERN = /^every (?:last day|month on the last(?: day)?)(?= at |$)/i;
const NTH_WEEKDAY_PATTERN =
  /^every (?:month on the )?((?:\d(?:st|nd|rd|th)|first|last) [a-z]+day)(?= at |$)/i;

/** Rewrites the shorthand of Todoist and Obsidian Tasks as plain English. */
function expandShorthand(phrase: string): string {
  return phrase
    .replace(/^(?:ev(?:ery)?(?:! ?| )|after )/i, 'every ')
    .replace(/ when done$/i, '')
    .replace(/\bwork ?day/i, 'weekday')
    .replace(/^every (\d\d?(?:st|nd|rd|th))(?= at |$)/i, 'every month on the $1')
    .replace(LAST_DAY_PATTERN, 'every month on the 31st')
    .replace(NTH_WEEKDAY_PATTERN, 'every $1 of the month');
}

/** Parses an RRULE, or an English phrase such as "every other Monday at 9am". */
export function parseRepeatText(text: string, time: CaptureTime): ParsedRepeat | null {
  if (/FREQ=/i.test(text)) return { repeatRule: text, repeatFromDone: false, dueAt: null };
  const hasAmbiguousDate = /\d\/\d/.test(text);
  if (text.length > MAX_PHRASE_LENGTH || hasAmbiguousDate) return null;
  const { title, repeat, due } = analyzeThought(
    `${PLACEHOLDER_TITLE} ${expandShorthand(text)}`,
    { now: getLocalCaptureTime(time), isDayFirst: true, hasTaskHint: true },
    'task',
  );
  if (!repeat || title !== PLACEHOLDER_TITLE) return null;
  const repeatRule = /\blast\b/i.test(text) ? repeat.replace('MONTHDAY=31', 'MONTHDAY=-1') : repeat;
  return { repeatRule, repeatFromDone: FROM_DONE_PATTERN.test(text), dueAt: due };
}
