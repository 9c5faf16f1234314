import { getDayNumber, getWallTime } from '@/utils/calendar';

import { TOPIC_MARKERS } from '../language/fillers';
import { createPhraseSet, matchPhrase } from '../language/phrases';
import { EVENING_WORDS, MORNING_WORDS } from '../language/vocabulary';
import { isContentToken, type Token } from '../tokens';
import { type DateMention, hasDayParts, isOffsetOnly } from './dateParts';
import { findFollowUp } from './followUps';
import { listMentions } from './mentions';
import { selectDueDate } from './mentionSelection';
import { resolveSchedule, type Schedule } from './schedule';
import type { Meridiem } from './timeResolution';

export interface DueDate {
  schedule: Schedule;
  /** The phrases that `schedule` makes redundant in the title. */
  redundantMentions: DateMention[];
}

const WAKING_PHRASES = createPhraseSet('get up, be up, get me up');

function inferMeridiem(tokens: Token[]): Meridiem | undefined {
  if (tokens.some((_, index) => matchPhrase(WAKING_PHRASES, tokens, index) > 0)) return 'am';
  if (tokens.some((token) => MORNING_WORDS.has(token.word))) return 'am';
  return tokens.some((token) => EVENING_WORDS.has(token.word)) ? 'pm' : undefined;
}

/** The due date that one thought states, resolved against the local time `now`. */
export function findDueDate(thought: Token[], now: string): DueDate | null {
  const tokens = thought.slice(Math.max(0, findFollowUp(thought)));
  const mentions = listMentions(tokens);
  const selection = selectDueDate(mentions);
  if (!selection) return null;
  const schedule = resolveSchedule(selection.parts, now, inferMeridiem(tokens));
  if (!schedule?.due) return null;
  const isTopic = selection.mentions.every((mention) => mention.role === 'topic');
  // "Find the payslip for 3 March 2019".
  if (isTopic && getDayNumber(getWallTime(schedule.due)) < getDayNumber(getWallTime(now))) {
    return null;
  }

  const selectedMentions = new Set(selection.mentions);
  // "Book a table for Friday" and "meds at 8am and 8pm" would mislead without their dates.
  const isNeededInTitle =
    isTopic ||
    mentions.some(({ parts }) => isOffsetOnly(parts)) ||
    mentions.some((mention) => mention.role === 'due' && !selectedMentions.has(mention));
  const redundantMentions = mentions.filter(
    (mention) => selectedMentions.has(mention) || mention.role === 'negated',
  );
  return { schedule, redundantMentions: isNeededInTitle ? [] : redundantMentions };
}

function getLeadingTokens(thought: Token[]): Token[] {
  return thought.slice(0, Math.max(0, thought.findIndex(isContentToken)));
}

function opensWithDay(thought: Token[]): boolean {
  return listMentions(getLeadingTokens(thought)).some(
    ({ parts }) => hasDayParts(parts) && !parts.time && !parts.repeat,
  );
}

function changesTopic(thought: Token[]): boolean {
  const openingTokens = thought.slice(0, getLeadingTokens(thought).length + 1);
  return openingTokens.some((_, index) => matchPhrase(TOPIC_MARKERS, thought, index) > 0);
}

/** The due date of each thought. In "tomorrow call the bank and post the letter" both have one. */
export function findDueDates(thoughts: Token[][], now: string): (DueDate | null)[] {
  let sharedDate: DueDate | null = null;
  return thoughts.map((thought) => {
    if (changesTopic(thought)) sharedDate = null;
    const hasOwnDate = thought.some((token) => token.mention);
    const dueDate = hasOwnDate ? findDueDate(thought, now) : sharedDate;
    if (hasOwnDate) {
      sharedDate = opensWithDay(thought) && listMentions(thought).length === 1 ? dueDate : null;
    }
    if (thought.at(-1)?.word === '.') sharedDate = null;
    return dueDate;
  });
}
