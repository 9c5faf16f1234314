// The patterns and results are terms joined by spaces: "6.00 p.m." is `6 00 p m`.
const TIME_PATTERN = /^(\d\d?)(?: ?([0-5]\d))?(?: ?([ap]) ?m)?$/;
const PRICE_PATTERN = /^(?:(\p{Sc}) )?(\d+(?:(?: \d\d)* \d{3})*)(?: (\d\d?))?(?: (\p{Sc}))?$/u;
/** Digit groups in the Western and Indian styles: 1,250,000 and 12,50,000. */
const GROUP_BOUNDARY_PATTERNS = [/\B(?=(?:\d{3})+$)/g, /\B(?=(?:\d\d)*\d{3}$)/g];
/** "6 p. m." is three phrases of a query. */
const MAX_PHRASE_COUNT = 3;

interface Spellings {
  /** Each is one term, or adjacent terms separated by spaces. */
  spellings: string[];
  /** These also start another value, as "6:00" starts "6:00 pm" and "$20" starts "$20.50". */
  ambiguousSpellings: string[];
}

export interface TimeOrPrice extends Spellings {
  isPrice: boolean;
  /** The number of adjacent query phrases that it spans: 1 for "6pm" and 2 for "6 pm". */
  phraseCount: number;
}

export interface QueryPhrase {
  /** Adjacent terms. The last one also matches as a prefix. */
  terms: string[];
  /** False for "15/10" and "9-11am", which only have the terms of a time. */
  canBeTimeOrPrice: boolean;
}

interface Price {
  sign: string;
  /** In the digit groups that were typed. */
  amount: string;
  cents: string;
}

interface ClockTime {
  /** From 0 to 23. As typed when `isAmbiguous`. */
  hour: number;
  minute: string;
  /** True for "6:30", which could be am or pm, and false for "06:30". */
  isAmbiguous: boolean;
}

function parseClockTime(terms: string[]): ClockTime | null {
  const [, hourText, minute = '00', meridiem] = TIME_PATTERN.exec(terms.join(' ')) ?? [];
  const typedHour = Number(hourText);
  if (!hourText || typedHour > 23 || (!meridiem && terms.length === 1)) return null;
  if (meridiem && typedHour <= 12) {
    const hour = (typedHour % 12) + (meridiem === 'p' ? 12 : 0);
    return { hour, minute, isAmbiguous: false };
  }
  const isAmbiguous = typedHour <= 12 && !hourText.startsWith('0');
  return { hour: typedHour, minute, isAmbiguous };
}

/** With the `meridiem` "p", these are the terms of 6pm, 6p.m., 6 pm and 6 p.m. */
function appendMeridiem(time: string, meridiem: string): string[] {
  return [time + meridiem, `${time} ${meridiem}`].flatMap((text) => [`${text}m`, `${text} m`]);
}

function listTimeSpellings({ hour, minute, isAmbiguous }: ClockTime): Spellings {
  const meridiems = isAmbiguous ? ['a', 'p'] : [hour < 12 ? 'a' : 'p'];
  const listClockTimes = (clockHour: number): string[] => {
    const time = `${clockHour} ${minute}`;
    return clockHour < 10 ? [time, `0${time}`] : [time];
  };
  const hour12 = hour % 12 || 12;
  const times12 = [...listClockTimes(hour12), `${hour12}${minute === '00' ? '' : minute}`].flatMap(
    (time) => meridiems.flatMap((meridiem) => appendMeridiem(time, meridiem)),
  );
  const times24 = listClockTimes(hour);
  // Without a leading zero, as in "1830", four digits could be a year or a quantity.
  if (hour < 10) times24.push(`0${hour}${minute}`);
  const is24HourTime = (time: string): boolean => hour > 12 || time.startsWith('0');
  return {
    spellings: [...times12, ...times24.filter(is24HourTime)],
    ambiguousSpellings: times24.filter((time) => !is24HourTime(time)),
  };
}

function parsePrice(terms: string[]): Price | null {
  const [, leadingSign, amount, cents = '00', trailingSign] =
    PRICE_PATTERN.exec(terms.join(' ')) ?? [];
  const sign = leadingSign ?? trailingSign;
  return sign && amount ? { sign, amount, cents } : null;
}

function listPriceSpellings({ sign, amount, cents }: Price): Spellings {
  const digits = amount.replaceAll(' ', '');
  const groupings = GROUP_BOUNDARY_PATTERNS.map((pattern) => digits.replace(pattern, ' '));
  const numbers = [...new Set([digits, amount, ...groupings])];
  const wholeNumbers = cents === '00' ? numbers : [];
  return {
    spellings: [
      ...numbers.flatMap((number) => [`${sign} ${number} ${cents}`, `${number} ${cents} ${sign}`]),
      ...wholeNumbers.map((number) => `${number} ${sign}`),
    ],
    ambiguousSpellings: wholeNumbers.map((number) => `${sign} ${number}`),
  };
}

/** The longest time or price at the start of `phrases`. */
function parseTimeOrPrice(phrases: QueryPhrase[]): TimeOrPrice | null {
  if (phrases.length === 0) return null;
  const numberPhrases = phrases.filter(({ terms }) => /\d/.test(terms.join('')));
  if (numberPhrases.length === 1 && numberPhrases[0]?.canBeTimeOrPrice) {
    const phraseCount = phrases.length;
    const terms = phrases.flatMap((phrase) => phrase.terms);
    const price = parsePrice(terms);
    if (price) return { ...listPriceSpellings(price), isPrice: true, phraseCount };
    const time = parseClockTime(terms);
    if (time) return { ...listTimeSpellings(time), isPrice: false, phraseCount };
  }
  return parseTimeOrPrice(phrases.slice(0, -1));
}

/** For each of `phrases`, the time or price that it forms, alone or with its neighbors. */
export function findTimesAndPrices(phrases: QueryPhrase[]): (TimeOrPrice | null)[] {
  const values: (TimeOrPrice | null)[] = [];
  while (values.length < phrases.length) {
    const value = parseTimeOrPrice(phrases.slice(values.length, values.length + MAX_PHRASE_COUNT));
    values.push(...Array.from({ length: value?.phraseCount ?? 1 }, () => value));
  }
  return values;
}

/** True for "1pm" and "11pm"; false for "1pm" and "at1pm", which is not itself a time. */
export function areDifferentTimes(term: string, otherTerm: string): boolean {
  const time = parseClockTime([term]);
  const otherTime = time && parseClockTime([otherTerm]);
  if (!time || !otherTime) return false;
  return time.hour !== otherTime.hour || time.minute !== otherTime.minute;
}
