// Compiling every date pattern takes several frames, so a text gets only the parsers that can match.
import type { Parser } from 'chrono-node/en';

import { selectBuiltInParsers } from './builtInParsers';
import { MONTH_NAMES, WEEKDAY_NAMES } from './calendar';
import { DAY_PARSERS } from './dayParsers';
import { DURATION_PARSERS } from './durationParsers';
import { HOLIDAY_PARSER } from './holidayParser';
import type { PartParser } from './partParser';
import { REPEAT_PARSERS } from './repeatParsers';
import { TIME_PARSERS } from './timeParsers';

const WEEKDAY_TERMS = new Set(WEEKDAY_NAMES.flatMap((name) => [name, `${name}s`]));

/**
 * The terms of `text`, their classes (`<weekday>`, `<month>`, `<number>` and `<year>`), and the
 * non-digits inside its numbers (`th`, `:`, `.`, `/` and `-`).
 */
function listTriggers(text: string): string[] {
  const terms = text.split(' ');
  const triggers = [...terms, ...(text.match(/(?<=\d)(?:th|[:./-])/g) ?? [])];
  if (terms.some((term) => WEEKDAY_TERMS.has(term))) triggers.push('<weekday>');
  if (terms.some((term) => MONTH_NAMES.includes(term))) triggers.push('<month>');
  if (/\d/.test(text)) triggers.push('<number>');
  if (/20\d\d/.test(text)) triggers.push('<year>');
  return triggers;
}

/** Returns a function that lists those of `parsers` that its triggers select, in their order. */
function createSelector(parsers: PartParser[]): (triggers: string[]) => PartParser[] {
  const candidatesByTrigger = new Map<string, PartParser[]>();
  for (const parser of parsers) {
    for (const trigger of parser.triggerSets[0] ?? []) {
      candidatesByTrigger.set(trigger, [...(candidatesByTrigger.get(trigger) ?? []), parser]);
    }
  }
  return (triggers) => {
    const hasTrigger = (trigger: string): boolean => triggers.includes(trigger);
    const candidates = new Set(
      triggers.flatMap((trigger) => candidatesByTrigger.get(trigger) ?? []),
    );
    return [...candidates]
      .filter(({ triggerSets }) => triggerSets.every((triggerSet) => triggerSet.some(hasTrigger)))
      .sort((a, b) => parsers.indexOf(a) - parsers.indexOf(b));
  };
}

const selectLeadingParsers = createSelector([...REPEAT_PARSERS, ...DAY_PARSERS]);
const selectTrailingParsers = createSelector([
  ...DURATION_PARSERS,
  ...TIME_PARSERS,
  HOLIDAY_PARSER,
]);

/** `text` holds space-separated date terms. Of two parsers with the same match, the earlier wins. */
export function selectParsers(text: string, isDayFirst: boolean): Parser[] {
  const triggers = listTriggers(text);
  return [
    ...selectLeadingParsers(triggers),
    ...selectBuiltInParsers(text, isDayFirst),
    ...selectTrailingParsers(triggers),
  ];
}
