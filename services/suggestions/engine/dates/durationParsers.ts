import { MINUTES_PER_DAY } from '@/constants/time';
import type { DayNumber } from '@/utils/calendar';

import { addBusinessDays, addMonths } from './calendar';
import type { DateParts } from './dateParts';
import { createPartParser, type PartParser, WEEKDAY_PATTERN } from './partParser';

interface Duration {
  minutes: number;
  days: number;
  months: number;
}

const UNIT_SIZES: Record<string, [field: keyof Duration, size: number]> = {
  minute: ['minutes', 1],
  hour: ['minutes', 60],
  day: ['days', 1],
  week: ['days', 7],
  fortnight: ['days', 14],
  month: ['months', 1],
  year: ['months', 12],
};
const DAYS_PER_MONTH = 30;

const AMOUNT =
  '(?:3 quarter of an|\\d{1,3}(?:\\.\\d{1,2})?|(?:a )?half(?: an?)?|(?:a )?quarter of an|(?:a )?couple(?: of)?|(?:a )?few|another|an?)';
const UNIT = `(?:${Object.keys(UNIT_SIZES).join('|')})`;
const UNIT_TRIGGERS = Object.keys(UNIT_SIZES).join(' ');
const HALF = '(?: and a half)?';
const QUANTITY = `${AMOUNT}${HALF} ${UNIT}${HALF}`;
const DURATION = `${QUANTITY}(?: (?:and |, )?${QUANTITY}){0,2}`;
/** The end of "5-10" and "2 or 3". A range of durations is due at its start. */
const RANGE_END = '(?:-| (?:-|to|or) )\\d{1,3}';
const RANGE_END_PATTERN = new RegExp(RANGE_END);
const QUANTITY_PATTERN = new RegExp(`(${AMOUNT})${HALF} (${UNIT})${HALF}`, 'g');

function parseAmount(amount: string): number {
  if (amount.includes('half')) return 0.5;
  if (amount.includes('quarter')) return amount.startsWith('3') ? 0.75 : 0.25;
  if (amount.includes('couple')) return 2;
  if (amount.includes('few')) return 3;
  return amount.startsWith('a') ? 1 : Number(amount);
}

function parseDuration(text: string): Duration {
  const total: Duration = { minutes: 0, days: 0, months: 0 };
  for (const [quantity, amount = '', unit = ''] of text.matchAll(QUANTITY_PATTERN)) {
    const [field, size] = UNIT_SIZES[unit] ?? ['minutes', 0];
    total[field] += (parseAmount(amount) + (quantity.includes('and a half') ? 0.5 : 0)) * size;
  }
  return {
    minutes: Math.round(total.minutes),
    days: Math.floor(total.days + (total.months % 1) * DAYS_PER_MONTH),
    months: Math.floor(total.months),
  };
}

function parseDelay([text = '']: (string | undefined)[], today: DayNumber): DateParts {
  const { minutes, days, months } = parseDuration(text);
  const day = addMonths(today, months) + days;
  return minutes > 0 ? { delayMin: (day - today) * MINUTES_PER_DAY + minutes } : { day };
}

export const DURATION_PARSERS: PartParser[] = [
  createPartParser(
    [UNIT_TRIGGERS, 'in within after'],
    `(?:in|within|after) (?:about |around |another |the next )?(${DURATION}|\\d{1,3}${RANGE_END} ${UNIT})(?: time| from now| or so| or 2$)?`,
    ([text = ''], today) => parseDelay([text.replace(RANGE_END_PATTERN, '')], today),
  ),
  createPartParser(
    [UNIT_TRIGGERS, 'later from ago after before today tomorrow on'],
    `(?:in )?(${DURATION}|the (?:day|week))(?: (later|from now|ago|after|before|from)|(?= today| tomorrow| on ${WEEKDAY_PATTERN}))`,
    ([text = '', relation], today) => {
      if (relation === 'ago') return { isPast: true };
      if (relation === 'later' || relation === 'from now') return parseDelay([text], today);
      // Only weeks count from a day without a preposition: "a week tomorrow".
      if (!relation && !/^(?!the).*(?:week|fortnight)$/.test(text)) return null;
      const { minutes, days, months } = parseDuration(text.replace('the', 'a'));
      if (minutes > 0) return relation === 'before' ? { leadMin: minutes } : null;
      const sign = relation === 'before' ? -1 : 1;
      return { shift: { days: sign * days, months: sign * months } };
    },
  ),
  // "In 1h30".
  createPartParser(['hour'], 'in (\\d) hour ([0-5]\\d)', ([hours, minutes]) => ({
    delayMin: Number(hours) * 60 + Number(minutes),
  })),
  createPartParser(
    ['business working'],
    `(?:in|within) (\\d{1,2})(?:${RANGE_END})? (?:business|working) day`,
    ([dayCount], today) => ({
      day: addBusinessDays(today, Number(dayCount)),
    }),
  ),
  // "Every day for a week".
  createPartParser(
    [UNIT_TRIGGERS, 'for'],
    `for (?:the next )?(${AMOUNT} (?:day|week|fortnight|month))`,
    ([text = '']) => {
      const { days, months } = parseDuration(text);
      return { repeatEnd: { shift: { days: days - 1, months } } };
    },
    { isWeak: true },
  ),
  // "Leave in twenty".
  createPartParser(
    ['in', '<number>'],
    'in ([1-5]?5|[1-69]0)',
    ([amount]) => ({ delayMin: Number(amount) }),
    {
      isWeak: true,
    },
  ),
  // "Timer 10 minutes".
  createPartParser(['minute hour'], `(${AMOUNT} (?:minute|hour))`, parseDelay, { isWeak: true }),
  createPartParser(['business working'], '(?:the )?next (?:business|working) day', (_, today) => ({
    day: addBusinessDays(today, 1),
  })),
];
