// The patterns and results are terms joined by spaces: "6.00 p.m." is `6 00 p m`.
const TIME_PATTERN = /^(\d\d?)(?: ?([0-5]\d))?(?: ?([ap]) ?m)?$/;
const PRICE_PATTERN = /^(?:(\p{Sc}) )?(\d+(?:(?: \d\d)* \d{3})*)(?: (\d\d?))?(?: (\p{Sc}))?$/u;
/** Digit groups in the Western and Indian styles: 1,250,000 and 12,50,000. */
const GROUP_BOUNDARY_PATTERNS = [/\B(?=(?:\d{3})+$)/g, /\B(?=(?:\d\d)*\d{3}$)/g];

/** A longer phrase that gives a spelling another value, as "6:30 am" does to "6:30". */
export interface Exclusion {
  phrase: string;
  /** Whether the last term of `phrase` also matches as a prefix. */
  isPrefix: boolean;
}

export interface Spelling {
  /** One term, or adjacent terms separated by spaces. */
  term: string;
  /** `term` does not match a text that has one of these. */
  exclusions?: Exclusion[];
}

interface Price {
  sign: string;
  /** In the digit groups that were typed. */
  amount: string;
  cents: string | undefined;
}

interface ClockTime {
  typedHour: number;
  /** From 0 to 23. Equals `typedHour` when `isAmbiguous`. */
  hour: number;
  typedMinute: string | undefined;
  /** True for "6:30", which could be am or pm, and false for "06:30". */
  isAmbiguous: boolean;
}

function parseClockTime(terms: string[]): ClockTime | null {
  const [, hourText, typedMinute, meridiem] = TIME_PATTERN.exec(terms.join(' ')) ?? [];
  const typedHour = Number(hourText);
  if (!hourText || typedHour > 23 || (!meridiem && terms.length === 1)) return null;
  if (meridiem && typedHour <= 12) {
    const hour = (typedHour % 12) + (meridiem === 'p' ? 12 : 0);
    return { typedHour, hour, typedMinute, isAmbiguous: false };
  }
  const isAmbiguous = typedHour <= 12 && !hourText.startsWith('0');
  return { typedHour, hour: typedHour, typedMinute, isAmbiguous };
}

/** With the `meridiem` "p", these are the terms of 6pm, 6p.m., 6 pm and 6 p.m. */
function appendMeridiem(time: string, meridiem: string): string[] {
  return [time + meridiem, `${time} ${meridiem}`].flatMap((text) => [`${text}m`, `${text} m`]);
}

/** Those with am or pm come first, so that a highlight includes it. */
function listTimeSpellings({ typedHour, hour, typedMinute, isAmbiguous }: ClockTime): Spelling[] {
  const [meridiem, oppositeMeridiem] = hour < 12 ? ['a', 'p'] : ['p', 'a'];
  const minute = typedMinute ?? '00';
  const listClockTimes = (clockHour: number): string[] =>
    [`${clockHour}`, `${clockHour}`.padStart(2, '0')].map((digits) => `${digits} ${minute}`);

  const hour12 = hour % 12 || 12;
  const times12 = [...listClockTimes(hour12), `${hour12}${minute === '00' ? '' : minute}`];
  const meridiems = isAmbiguous ? [meridiem, oppositeMeridiem] : [meridiem];
  const timesWithMeridiem = meridiems.flatMap((letter) =>
    times12.flatMap((time) => appendMeridiem(time, letter)),
  );

  const numericTimes = listClockTimes(hour);
  if (hour < 10) numericTimes.push(`0${hour}${minute}`);
  // "6:30" and "1830" could be another time or a quantity, so they match only the typed digits.
  if (typedMinute) numericTimes.push(`${typedHour} ${minute}`, `${typedHour}${minute}`);
  const numericSpellings = numericTimes.map((term) => {
    const prices = ['$', '£', '€'].map((sign) => `${sign} ${term}`);
    const is24HourTime = hour > 12 && term.startsWith(`${hour} `);
    const otherTimes = isAmbiguous || is24HourTime ? [] : appendMeridiem(term, oppositeMeridiem);
    const exclusions = [...prices, ...otherTimes].map((phrase) => ({ phrase, isPrefix: false }));
    return { term, exclusions };
  });
  return [...timesWithMeridiem.map((term) => ({ term })), ...numericSpellings];
}

export function parsePrice(terms: string[]): Price | null {
  const [, leadingSign, amount, cents, trailingSign] = PRICE_PATTERN.exec(terms.join(' ')) ?? [];
  const sign = leadingSign ?? trailingSign;
  return sign && amount ? { sign, amount, cents } : null;
}

function listPriceSpellings({ sign, amount, cents }: Price): Spelling[] {
  const digits = amount.replaceAll(' ', '');
  const groupings = GROUP_BOUNDARY_PATTERNS.map((pattern) => digits.replace(pattern, ' '));
  return [digits, ...groupings].flatMap((number): Spelling[] => {
    const decimal = `${number} ${cents ?? '00'}`;
    const decimalSpellings = [{ term: `${sign} ${decimal}` }, { term: `${decimal} ${sign}` }];
    if (cents && cents !== '00') return decimalSpellings;
    // Punctuation is not indexed, so `$ 20` is also the start of $20.50 and $20,000.
    const exclusions = [...(cents ? '0123456789' : '')].map((digit) => ({
      phrase: `${sign} ${number} ${digit}`,
      isPrefix: true,
    }));
    return [
      ...decimalSpellings,
      { term: `${sign} ${number}`, exclusions },
      { term: `${number} ${sign}` },
    ];
  });
}

/** The ways to write the clock time or price in `terms`. Empty when they are neither. */
export function listNumberSpellings(terms: string[]): Spelling[] {
  const price = parsePrice(terms);
  const time = parseClockTime(terms);
  const spellings = [
    ...(price ? listPriceSpellings(price) : []),
    ...(time ? listTimeSpellings(time) : []),
  ];
  return [...new Map(spellings.map((spelling) => [spelling.term, spelling])).values()];
}
