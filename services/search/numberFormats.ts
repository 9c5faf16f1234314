// Changing the markers of any text needs a migration that queues the `documents` reindex step.

import { foldTerm } from './folding';
import { MEASUREMENT_UNITS, UNITS } from './quantities';
import type { Token } from './tokenizer';

/** The formats read at most this many characters before and after a number's digits. */
const CONTEXT_LENGTH = 10;
const DIGIT_CLUSTER_PATTERN = new RegExp(`\\p{Nd}+(?:\\P{Nd}{1,${CONTEXT_LENGTH}}\\p{Nd}+)*`, 'gu');
/** Non-ASCII digits, fixed-width spaces, Arabic separators and full-width forms. */
const FOLDED_PATTERN = new RegExp(
  '(?![0-9])[\\p{Nd}\\u00A0\\u2009\\u202F\\u066B\\u066C\\uFF01-\\uFF5E\\uFFE0-\\uFFE6]',
  'gu',
);
const ARABIC_SEPARATORS: Record<string, string> = { '\u066B': '.', '\u066C': ',' };

const NUMBER_START = '(?=\\d)(?<![a-z]|\\d[.:]?)';
const NUMBER_END = '(?![a-z]|[.:]?\\d)';
// A sign belongs to the number that it touches: neither 6 in "6 $20" nor in "20$ 6" is a price.
const NO_SIGN_BEFORE = '(?<!\\p{Sc}|(?<!\\d ?)\\p{Sc} )';
const NO_UNIT_AFTER = `(?! ?(?:\\p{Sc}(?! ?\\d)|%|(?:${UNITS})\\b))`;

/** With digit groups in the Western or Indian style: 1,250,000 and 12,50,000. */
const INTEGER = "(?<!\\d,)(\\d{1,3}(?:(?:,\\d\\d){0,4}[.,'’ ]\\d{3}){1,4}|\\d+)";
/** "2 500mg tablets" are not 2,500mg. */
const UNSPACED_INTEGER = '(?<!\\d,)(\\d{1,3}(?:[.,]\\d{3}){1,4}|\\d+)';
const FRACTION = '(?:[.,](\\d\\d?))';
const AMOUNT_END = `${NUMBER_END}(?!,\\d)`;
const AMOUNT = `${NUMBER_START}${INTEGER}${FRACTION}?${AMOUNT_END}`;

const HOUR = '(?:[01]?\\d|2[0-3])';
const MINUTE = '[0-5]\\d';
const SECOND = '(?::\\d\\d)?';
const MONTH = '(?:0[1-9]|1[0-2])';
/** "6 30 pm" and "at 6 10 pm" are one time, whereas "June 6 10 pm" and "6-10 pm" end with 10 pm. */
const MINUTE_SEPARATOR = '(?:[.:]?|[ ,-](?!1[0-2])|(?<=\\bat \\d\\d?) )';
const TIME_FORMATS = [
  `(?:${HOUR}${MINUTE_SEPARATOR}${MINUTE}${SECOND}|0?\\d|1[0-2])[\\s-]*[ap]\\.? ?m(?![a-z])`,
  `${HOUR}:${MINUTE}${SECOND}(?!\\d)`,
  `${HOUR}\\.${MINUTE}${NUMBER_END}${NO_UNIT_AFTER}`,
  // "0930", unless it is a group of a phone number. A year before it is no such group.
  `(?<!\\b(?!20[1-3]\\d )\\d{3,} |\\b\\d{3}-)0\\d${MINUTE}${NUMBER_END}(?! \\d{3}|-\\d{3}\\b)`,
  // Without "at", "1830" is as likely a year or a quantity.
  `(?<=\\bat )${HOUR} ?(?!00)[0-5][05]${AMOUNT_END}${NO_UNIT_AFTER}`,
];
const TIME_PARTS_PATTERN = /^(\d\d?)(?:\D?(\d\d))?(?::\d\d)?[\s-]*(?:([ap])\D+)?$/i;
const DOTTED_DATE_PATTERN = new RegExp(`\\.${MONTH}$`);
/** "18:00" and "19:45" are also written 1800 and 1945, whereas 2019 is a year rather than "20:19". */
const JOINABLE_TIME_PATTERN = /^(?!(?:19|20).\d[^05])\d\d[: ]/;

/** What a number in a query matches besides its own terms. */
export interface NumberQuery {
  /** The markers of the same value. */
  equalMarkers: string[];
  /** The markers of numbers that may have that value, as "6:30" may be 6:30pm. */
  possibleMarkers: string[];
  /** True for "12-25" and "18:00", whose digits can mean the same without the separator. */
  isJoinable?: boolean;
}

interface NumberReading extends NumberQuery {
  /** The marker under which the number is indexed. */
  term: string;
}

/** One reading of a number. "15.10" has three: a decimal, a time and a date. */
export type NumberToken = Token & NumberReading;

function markAsUncertain(marker: string): string {
  return `${marker}_uncertain`;
}

function buildReading(term: string): NumberReading {
  return { term, equalMarkers: [term], possibleMarkers: [markAsUncertain(term)] };
}

/** A space can also separate two numbers, so the group at `groupIndex` may be the whole amount. */
function parseAmount(
  sign: string,
  integer: string,
  fraction: string,
  groupIndex: number,
): NumberReading[] {
  const cents = sign ? fraction.padEnd(2, '0') : fraction;
  const buildMarker = (text = ''): string => `_amount${sign}${text.replace(/\D/g, '')}_${cents}`;
  const markers = [buildMarker(integer)];
  const groups = integer.split(' ');
  if (groups.length > 1) markers.push(markAsUncertain(buildMarker(groups.at(groupIndex))));
  return markers.map(buildReading);
}

/** Only a whole number is joinable, because "2.5 mg" is not 25mg. */
function parseQuantity(integer: string, fraction: string, unit: string): NumberReading {
  const singularUnit = unit.toLowerCase().replace(/s$/, '');
  const value = `${integer.replace(/\D/g, '')}_${fraction.padEnd(2, '0')}`;
  return { ...buildReading(`_quantity${value}${singularUnit}`), isJoinable: fraction === '' };
}

function parseTime(text: string): NumberReading {
  const [, hourText = '', minute, meridiem] = TIME_PARTS_PATTERN.exec(text) ?? [];
  const buildMarker = (hour: number): string => `_time${hour}_${minute ?? '00'}`;
  const typedHour = Number(hourText);
  const uncertainMarker = markAsUncertain(buildMarker(typedHour));

  if (meridiem && typedHour <= 12) {
    const hour = (typedHour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
    const reading = buildReading(buildMarker(hour));
    if (minute) reading.possibleMarkers.push(uncertainMarker);
    return reading;
  }
  const hasEitherMeridiem = typedHour <= 12 && !hourText.startsWith('0');
  const canBeDate = DOTTED_DATE_PATTERN.test(text);
  const isJoinable = JOINABLE_TIME_PATTERN.test(text);
  if (!hasEitherMeridiem && !canBeDate) {
    return { ...buildReading(buildMarker(typedHour)), isJoinable };
  }
  const hours = hasEitherMeridiem ? [typedHour, (typedHour + 12) % 24] : [typedHour];
  // A date is not converted between the 12- and 24-hour clocks: "15.10" does not find 3:10pm.
  const equalHours = hours.filter((hour) => !canBeDate || (hour > 0 && hour <= 12));
  return {
    term: uncertainMarker,
    equalMarkers: [uncertainMarker, ...equalHours.map(buildMarker)],
    possibleMarkers: [],
    isJoinable,
  };
}

function parseDate(first: string, separator: string, second: string): NumberReading {
  return {
    ...buildReading(`_date${Number(first)}_${second}`),
    isJoinable: separator !== '.',
  };
}

interface NumberFormat {
  pattern: RegExp;
  parseGroups(groups: string[]): NumberReading[];
}

function defineFormat(source: string, parseGroups: NumberFormat['parseGroups']): NumberFormat {
  return { pattern: new RegExp(source, 'giu'), parseGroups };
}

const NUMBER_FORMATS = [
  defineFormat(`(\\p{Sc})(?:(?<!\\d.)\\s+)?${AMOUNT}`, ([sign = '', integer = '', fraction = '']) =>
    parseAmount(sign, integer, fraction, 0),
  ),
  defineFormat(
    `${AMOUNT}(?:[.,]\\p{Pd})?(?:\\s+(?!.\\d))?(\\p{Sc})`,
    ([integer = '', fraction = '', sign = '']) => parseAmount(sign, integer, fraction, -1),
  ),
  defineFormat(
    `${NUMBER_START}${INTEGER}${FRACTION}${AMOUNT_END}`,
    ([integer = '', fraction = '']) => parseAmount('', integer, fraction, -1),
  ),
  defineFormat(
    `${NUMBER_START}${UNSPACED_INTEGER}${FRACTION}?[ -]?(g|${MEASUREMENT_UNITS})(?![\\p{L}\\d])`,
    ([integer = '', fraction = '', unit = '']) => [parseQuantity(integer, fraction, unit)],
  ),
  defineFormat(`${NUMBER_START}${NO_SIGN_BEFORE}(${TIME_FORMATS.join('|')})`, ([text = '']) => [
    parseTime(text),
  ]),
  defineFormat(
    `${NUMBER_START}${NO_SIGN_BEFORE}(\\d\\d?)([/\\p{Pd}]|\\.(?=${MONTH}|\\d\\d\\.\\d\\d))(\\d\\d)(?![a-z]|:?\\d)${NO_UNIT_AFTER}`,
    ([first = '', separator = '', second = '']) => [parseDate(first, separator, second)],
  ),
];

/** Keeps the length, so that a range in the folded text is also one in the source text. */
function foldCharacter(character: string): string {
  const folded =
    ARABIC_SEPARATORS[character] ?? (foldTerm(character) || character.normalize('NFKC'));
  return folded.length === character.length ? folded : character;
}

/** `offset` is the index of `excerpt` in the source text. */
function matchFormats(excerpt: string, offset: number): NumberToken[] {
  const foldedText = excerpt.replace(FOLDED_PATTERN, foldCharacter);
  return NUMBER_FORMATS.flatMap(({ pattern, parseGroups }) =>
    [...foldedText.matchAll(pattern)].flatMap((match) => {
      const start = offset + match.index;
      const end = start + match[0].length;
      return parseGroups(match.slice(1)).map((reading) => ({ ...reading, start, end }));
    }),
  );
}

/** The prices, decimals, quantities, times and dates in `text`, which `tokenizeText` splits up. */
export function tokenizeNumbers(text: string): NumberToken[] {
  // Scanning all of a long note once per format would delay its save.
  return [...text.matchAll(DIGIT_CLUSTER_PATTERN)].flatMap((cluster) => {
    const start = Math.max(0, cluster.index - CONTEXT_LENGTH);
    const end = cluster.index + cluster[0].length + CONTEXT_LENGTH;
    return matchFormats(text.slice(start, end), start);
  });
}
