import type { SqlExecutor } from '@/types/database';

import { isKnownPhrase, listParts, listSegmentations } from './spacingVariants';
import { selectDialingPrefixes, selectKnownTerms } from './vocabulary.repository';

// The patterns and results are terms joined by spaces: "+44 (0)20" is `+ 44 0 20`.
const NUMBER_PART_PATTERN = /^\+?[\d ]*$/;
const NATIONAL_NUMBER_PATTERN = /^(?:\d ?){8,12}$/;
/** The first two digits of an E.164 country code give its length. */
const COUNTRY_CODE = '[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\\d{3}';
const DIALING_PREFIX_PATTERN = new RegExp(`^(?:(?:\\+|00) ?(?:${COUNTRY_CODE}) ?)?(?:0 ?)?`);

/** The phrases of known terms that spell the phone number in `text` with any dialing prefix. */
async function findSpellings(reader: SqlExecutor, text: string): Promise<string[]> {
  const nationalNumber = text.replace(DIALING_PREFIX_PATTERN, '');
  if (!NATIONAL_NUMBER_PATTERN.test(nationalNumber)) return [];
  const digits = nationalNumber.replaceAll(' ', '');
  const prefixes = ['', '0', ...(await selectDialingPrefixes(reader, digits))];
  const numbers = prefixes.map((prefix) => prefix + digits);
  const [terms] = await selectKnownTerms(reader, [[...new Set(numbers.flatMap(listParts))]]);
  const knownTerms = new Set(terms);
  // `listSegmentations` keeps only the splits with the fewest parts, which can omit the typed one.
  return [nationalNumber, `0${nationalNumber}`]
    .filter((phrase) => isKnownPhrase(phrase, knownTerms))
    .concat(numbers.flatMap((number) => listSegmentations(number, knownTerms)));
}

/** For each of `phrases`, the spellings of the phone number that it forms with its neighbors. */
export async function findPhoneSpellings(
  reader: SqlExecutor,
  phrases: string[],
): Promise<string[][]> {
  const runs: string[][] = [];
  for (const phrase of phrases) {
    const run = runs.at(-1);
    if (run && NUMBER_PART_PATTERN.test([...run, phrase].join(' '))) run.push(phrase);
    else runs.push([phrase]);
  }
  const spellingLists: string[][] = [];
  for (const run of runs) {
    const spellings = await findSpellings(reader, run.join(' '));
    spellingLists.push(...run.map(() => spellings));
  }
  return spellingLists;
}
