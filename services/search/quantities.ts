/** Alternatives of a regular expression. None of them is also a common word. */
export const MEASUREMENT_UNITS = 'mcg|mg|kg|ml|mm|cm|km|lbs?|oz';
export const UNITS = `${MEASUREMENT_UNITS}|euros?|eur|dollars?|usd|pounds?|gbp`;

const QUANTITY_PATTERN = new RegExp(`^\\d+(?:[ap]m|st|nd|rd|th|[glmp]|${UNITS})$`);
const CODE_WITH_SUFFIX_PATTERN = /^\d{4,}[a-z]+$/;
/** Terms joined by spaces: "1,250.5mg" is `1 250 5mg`. */
const NUMBER_PHRASE_PATTERN = /^\d+(?: \d{3})*(?: (\d\d?))?(?: ?[a-z%]+)?$/;

/** True for "4th" and "14th", or "10pm" and "10km"; false for "at1pm" and the typo "10pn". */
export function areDifferentQuantities(term: string, otherTerm: string): boolean {
  const areQuantities = QUANTITY_PATTERN.test(term) && QUANTITY_PATTERN.test(otherTerm);
  return areQuantities && term.replace(/s$/, '') !== otherTerm.replace(/s$/, '');
}

/** True for "25mg" and "15tsp"; false for "1800hrs" and "12-14b", which are a time and a code. */
export function endsWithUnit(terms: string[]): boolean {
  const text = terms.join('');
  return CODE_WITH_SUFFIX_PATTERN.test(text) ? QUANTITY_PATTERN.test(text) : /\D$/.test(text);
}

/** Whether the same digits have another value in `otherPhrase`, as in "2.5mg" and "25mg". */
export function movesDecimalPoint(phrase: string, otherPhrase: string): boolean {
  const number = NUMBER_PHRASE_PATTERN.exec(phrase);
  const otherNumber = NUMBER_PHRASE_PATTERN.exec(otherPhrase);
  return number !== null && otherNumber !== null && number[1] !== otherNumber[1];
}
