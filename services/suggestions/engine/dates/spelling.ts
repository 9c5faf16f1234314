import { MONTH_NAMES, WEEKDAY_NAMES } from './calendar';
import { createVariantMap, createWordSet } from '../language/wordSet';

const CANONICAL_FORMS = createVariantMap({
  today: '2day tdy tday todya toady',
  tonight: 'tonite 2nite 2night tnite tonigh tn',
  tomorrow:
    'tmrw tmr tmw tmrow tmro tomo tomoz tomoro tomorro tomm tomz tmoz 2moro 2morrow 2mrw 2moz',
  yesterday: 'yday',
  monday: 'mon',
  tuesday: 'tue tues teus teusday tusday',
  wednesday: 'wed weds wensday wendsday wednsday wenesday',
  thursday: 'thu thur thurs thrs',
  friday: 'fri',
  saturday: 'sat',
  sunday: 'sun',
  january: 'jan',
  february: 'feb',
  march: 'mar',
  april: 'apr',
  june: 'jun',
  july: 'jul',
  august: 'aug',
  september: 'sep sept',
  october: 'oct',
  november: 'nov',
  december: 'dec',
  morning: 'morn',
  afternoon: 'arvo aft',
  night: 'nite',
  noon: 'midday noonish',
  'lunch time': 'lunchtime',
  dinner: 'dinnertime teatime supper suppertime',
  'mid morning': 'midmorning',
  'mid afternoon': 'midafternoon',
  'mid week': 'midweek',
  minute: 'min mins minutes',
  hour: 'hr hrs hours',
  day: 'days',
  week: 'wk wks weeks',
  weekend: 'wknd wkend w/e',
  fortnight: 'fortnights',
  month: 'mo mos mth mths months',
  year: 'yr yrs years',
  quarter: 'quarters',
  next: 'nxt',
  every: 'each evry',
  'every day': 'everyday',
  yearly: 'annually',
  'twice a year': 'semi-annually semiannually biannually',
  fortnightly: 'biweekly bi-weekly',
  christmas: 'xmas',
  at: '@',
  and: '& +',
  before: 'b4',
  until: 'till til',
  to: 'thru through',
  once: '1x',
  twice: '2x',
  '3 times': '3x',
  '4 times': '4x',
  around: 'approx approximately roughly ~',
  am: 'a.m',
  pm: 'p.m',
  'end of day': 'eod cob eob eop',
  'end of week': 'eow',
  'end of month': 'eom',
  'end of year': 'eoy',
  'new years eve': 'nye',
  '-': '– —',
});

const MISSPELLABLE_WORDS = [
  ...WEEKDAY_NAMES,
  ...MONTH_NAMES.filter((name) => name.length > 6),
  'tomorrow',
  'tommorow',
  'tonight',
  'morning',
  'afternoon',
];
const NAMES_NEAR_WEEKDAYS = createWordSet('frida freday sundar sanday munday mondal sundae');

/** True when one insertion, deletion, substitution or transposition turns `a` into `b`. */
function isOneEditApart(a: string, b: string): boolean {
  let index = 0;
  while (index < a.length && a[index] === b[index]) index += 1;
  const isTransposition = a[index] === b[index + 1] && a[index + 1] === b[index];
  return (
    a.slice(index + 1) === b.slice(index + 1) ||
    a.slice(index + 1) === b.slice(index) ||
    a.slice(index) === b.slice(index + 1) ||
    (isTransposition && a.slice(index + 2) === b.slice(index + 2))
  );
}

/** Expands shorthand such as "tmrw". Other words are returned unchanged. */
export function expandShorthand(word: string): string {
  return CANONICAL_FORMS.get(word) ?? word;
}

/** The date word that `unknownWord` misspells, or null. */
export function correctSpelling(unknownWord: string): string | null {
  if (unknownWord.length < 5 || NAMES_NEAR_WEEKDAYS.has(unknownWord)) return null;
  const match = MISSPELLABLE_WORDS.find(
    (word) => word[0] === unknownWord[0] && isOneEditApart(unknownWord, word),
  );
  return match === 'tommorow' ? 'tomorrow' : (match ?? null);
}
