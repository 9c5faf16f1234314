const MIN_TYPO_LENGTH = 4;
const MIN_TRANSPOSITION_LENGTH = 3;
const MAX_TYPO_LENGTH = 30;
const MIN_ROOT_LENGTH = 3;
/** Below this, a typo plus an l or a d spells too many unrelated words. */
const MIN_ELISION_LENGTH = 5;
/** A shorter name or a code has no ending but a plural or possessive: "Jo's", "TVs", "A4s". */
const PLURAL_PATTERN = /^[a-z][a-z0-9]+s$/;

const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'αβγδεζηθικλμνξοπρστυφχψω',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяієґ',
  'אבגדהוזחטיכלמנסעפצקרשת',
  'ابتثجحخدذرزسشصضطظعغفقكلمنهويءپچژگٹڈڑں',
];

export type TypoKind = 'omission' | 'transposition' | 'insertion' | 'substitution';

/** Numbers and very short words are never corrected. */
export function isCorrectable(term: string, minLength = MIN_TYPO_LENGTH): boolean {
  return term.length >= minLength && term.length <= MAX_TYPO_LENGTH && !/^\d+$/.test(term);
}

/** The one edit that turns `intended` into `typed`; null when it takes none or several. */
export function classifyTypo(typed: string, intended: string): TypoKind | null {
  if (typed === intended) return null;
  let index = 0;
  while (typed[index] === intended[index]) index += 1;
  const typedRest = typed.slice(index + 1);
  const intendedRest = intended.slice(index + 1);
  if (typed.length < intended.length)
    return typed.slice(index) === intendedRest ? 'omission' : null;
  if (typed.length > intended.length)
    return typedRest === intended.slice(index) ? 'insertion' : null;
  if (typedRest === intendedRest) return 'substitution';
  return transposeLetters(intended, index) === typed ? 'transposition' : null;
}

function transposeLetters(term: string, index: number): string {
  return term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2);
}

export function generateTranspositions(term: string): string[] {
  if (!isCorrectable(term, MIN_TRANSPOSITION_LENGTH)) return [];
  return Array.from({ length: term.length - 1 }, (_, index) => transposeLetters(term, index));
}

/** Strings one insertion, deletion, substitution or transposition away, up to `lastEditIndex`. */
export function generateTypoVariants(term: string, lastEditIndex = term.length): string[] {
  if (!isCorrectable(term)) return [];
  const alphabet =
    ALPHABETS.find((letters) => [...term].some((letter) => letters.includes(letter))) ?? term;

  const variants: string[] = [];
  for (let index = 0; index <= lastEditIndex; index += 1) {
    const prefix = term.slice(0, index);
    const suffix = term.slice(index);
    const nextSuffix = suffix.slice(1);
    variants.push(prefix + nextSuffix, transposeLetters(term, index));
    for (const letter of alphabet) {
      variants.push(prefix + letter + suffix, prefix + letter + nextSuffix);
    }
  }
  return variants;
}

/** The corrections of `term` after l' or d', which are indexed as part of the word: "lhopital". */
export function generateElidedCorrections(term: string): string[] {
  if (term.length < MIN_ELISION_LENGTH) return [];
  const canFollowElision = (word: string): boolean => /^[aeiouh]/.test(word);
  // Any other first letter must be the typo.
  return generateTypoVariants(term, canFollowElision(term) ? term.length : 0)
    .filter(canFollowElision)
    .flatMap((word) => [`l${word}`, `d${word}`]);
}

/** Pairs of an English root ending and the inflected ending that replaces it. */
const INFLECTION_RULES: [rootEnding: string, inflectedEnding: string][] = Object.entries({
  '': ['s', 'es', 'ed', 'ing', 'ings', 'er', 'ers', 'est', 'ly', 'ment', 'ments', 'ness', 'ation'],
  e: ['ed', 'ing', 'er', 'ers', 'est', 'ion', 'ions', 'ation', 'ations'],
  y: ['ies', 'ied', 'ier', 'iest', 'ily'],
  ie: ['ying'],
  f: ['ves'],
  fe: ['ves'],
}).flatMap(([rootEnding, endings]) =>
  endings.map((ending): [string, string] => [rootEnding, ending]),
);
const CONSONANT_DOUBLING_ENDINGS = ['ed', 'ing', 'er', 'ers', 'est', 'ation'];
/** Only a consonant after a vowel is doubled: "stopped", "quizzed". */
const DOUBLING_ROOT_PATTERN = /[aeiouy][^aeiouhwy]$/;
const DOUBLED_CONSONANT_PATTERN = /^(.+([^aeiou]))\2(?:ed|ing|ers?|est|ation)$/;

const IRREGULAR_FORMS = `child children, person people, tooth teeth, foot feet, mouse mice, man men,
  woman women, break broke broken, bring brought, buy bought, find found, forget forgot forgotten,
  give gave given, hide hid hidden, keep kept, leave left, lend lent, lose lost, make made, meet met,
  pay paid, ring rang, say said, sell sold, send sent, speak spoke spoken, spend spent,
  take took taken, tell told, think thought, write wrote written, quiz quizzes, build built,
  catch caught, choose chose chosen, drive drove driven, eat ate eaten, fly flew flown, run ran,
  sleep slept, steal stole stolen, swim swam, teach taught, throw threw thrown, wear wore worn`
  .split(/,\s+/)
  .map((forms) => forms.split(' '));
const IRREGULAR_FORMS_BY_WORD = new Map(
  IRREGULAR_FORMS.flatMap((forms) => forms.map((word) => [word, forms])),
);

function findRoots(term: string): string[] {
  const roots = [term, term.replace(DOUBLED_CONSONANT_PATTERN, '$1')];
  for (const [rootEnding, ending] of INFLECTION_RULES) {
    if (term.endsWith(ending)) roots.push(term.slice(0, -ending.length) + rootEnding);
  }
  return [...new Set(roots)].filter((root) => root.length >= MIN_ROOT_LENGTH);
}

/** Possible English inflections of `term`. Most are not words; the vocabulary filters them. */
export function generateInflections(term: string): string[] {
  const inflections = PLURAL_PATTERN.test(term) ? [term.slice(0, -1)] : [];
  if (!/^[a-z]+$/.test(term)) return inflections;
  for (const root of findRoots(term)) {
    inflections.push(root, ...(IRREGULAR_FORMS_BY_WORD.get(root) ?? []));
    for (const [rootEnding, ending] of INFLECTION_RULES) {
      if (!root.endsWith(rootEnding)) continue;
      inflections.push(root.slice(0, root.length - rootEnding.length) + ending);
    }
    if (!DOUBLING_ROOT_PATTERN.test(root)) continue;
    for (const ending of CONSONANT_DOUBLING_ENDINGS) {
      inflections.push(root + root.slice(-1) + ending);
    }
  }
  return inflections;
}
