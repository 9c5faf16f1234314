import { type DateMention, type DateParts, hasConflict, hasDayParts } from './dateParts';

/** The parts of one due date, and the mentions that state them. */
export interface DateSelection {
  parts: DateParts;
  mentions: DateMention[];
}

/** "Friday at 3, no, Saturday" keeps the time, and "Friday at 3pm, no, 4" keeps the day and the pm. */
function applyCorrection(parts: DateParts, correction: DateParts): DateParts {
  if (correction.delayMin !== undefined || parts.delayMin !== undefined) return correction;
  const { time, period, repeat } = parts;
  if (repeat?.weekdays && correction.weekday !== undefined) {
    return { ...parts, repeat: { ...repeat, weekdays: [correction.weekday] } };
  }
  const isDayOfMonthOnly = Object.keys(correction).join() === 'dayOfMonth';
  const keepsDay = !hasDayParts(correction) || (isDayOfMonthOnly && parts.month !== undefined);
  const corrected = { ...(keepsDay ? parts : { time, period, repeat }), ...correction };
  if (correction.period && !correction.time) corrected.time = undefined;
  if (correction.time?.isAmbiguous && time && !time.isAmbiguous) {
    corrected.period ??= { defaultHour: time.hour, latestHour: time.hour };
  }
  return corrected;
}

/** True when `addition` supplies what `parts` lacks: "tonight … at eight", "on the 1st … monthly". */
function isComplement(parts: DateParts, addition: DateParts): boolean {
  if (parts.delayMin !== undefined || addition.delayMin !== undefined) return false;
  return !hasConflict(parts, addition) && !(hasDayParts(parts) && hasDayParts(addition));
}

/** Chooses the due date among the mentions of one thought. */
export function selectDueDate(mentions: DateMention[]): DateSelection | null {
  const candidates: DateSelection[] = [];
  for (const mention of mentions) {
    const previous = candidates.at(-1);
    // "Thursday not Wednesday 11am" rules out only the day.
    if (
      mention.role === 'negated' &&
      previous &&
      mention.parts.time &&
      hasDayParts(mention.parts)
    ) {
      previous.parts = { time: mention.parts.time, ...previous.parts };
    }
    if (mention.role === 'past' || mention.role === 'negated') continue;
    if (mention.role === 'correction' && previous) {
      previous.parts = applyCorrection(previous.parts, mention.parts);
      previous.mentions.push(mention);
    } else if (mention.role === 'end' && previous?.parts.repeat) {
      previous.parts = { ...previous.parts, repeatEnd: mention.parts };
      previous.mentions.push(mention);
    } else {
      candidates.push({ parts: mention.parts, mentions: [mention] });
    }
  }

  const isTopic = (candidate: DateSelection): boolean => candidate.mentions[0]?.role === 'topic';
  const selection = candidates.find((candidate) => !isTopic(candidate)) ?? candidates[0];
  if (!selection) return null;
  for (const candidate of candidates) {
    if (candidate === selection || !isComplement(selection.parts, candidate.parts)) continue;
    // "Call at 3 about Friday's party" is due today.
    if (isTopic(candidate) && !isTopic(selection)) continue;
    selection.parts = { ...selection.parts, ...candidate.parts };
    selection.mentions.push(...candidate.mentions);
  }
  // "At 8am and 8pm every day" repeats, although only its first time can be kept.
  const repeat = candidates.find((candidate) => !isTopic(candidate) && candidate.parts.repeat)
    ?.parts.repeat;
  if (repeat && !hasDayParts(selection.parts)) selection.parts = { repeat, ...selection.parts };
  return selection;
}
