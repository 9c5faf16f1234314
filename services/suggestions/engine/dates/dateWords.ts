import { MONTH_NAMES, WEEKDAY_NAMES } from './calendar';
import { HOLIDAY_WORDS } from './holidayParser';
import { createWordSet } from '../language/wordSet';

/** A run of terms is parsed only when it holds one of these, or a number. */
const ANCHOR_WORDS = createWordSet(`
  ${WEEKDAY_NAMES.map((name) => `${name} ${name}s`).join(' ')} ${MONTH_NAMES.join(' ')}
  ${HOLIDAY_WORDS.join(' ')} today tonight tomorrow yesterday morning afternoon evening night
  mornings afternoons evenings nights noon midnight lunch dinner breakfast bedtime bed work school
  thing minute hour day week weekend weekends weekday weekdays weeknight weeknights fortnight month
  quarter year hourly daily nightly weekly fortnightly monthly quarterly yearly business play pm`);

const CONNECTING_WORDS = createWordSet(`
  at on in by for from to of the a an and or this next last coming following upcoming every other
  before after until between around about within past half couple few end start beginning middle mid
  early late later ago now time once twice times per alternate working close so another am pm oclock o
  clock ish sharp except during over h , - /`);

const NUMERIC_TERM_PATTERN = /^\d[\d:./-]{0,9}(?:th)?$/;

export function isAnchor(text: string): boolean {
  return ANCHOR_WORDS.has(text) || NUMERIC_TERM_PATTERN.test(text);
}

export function isDateWord(text: string): boolean {
  return CONNECTING_WORDS.has(text) || isAnchor(text);
}
