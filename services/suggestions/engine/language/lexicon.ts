import { decodeWords, sliceByInitial } from '@/utils/frontCoding';

import { FUNCTION_WORDS, IRREGULAR_PAST_FORMS } from './functionWords';
import wordsByTraits from './lexicon.json';
import { CHORE_NOUNS, EVENT_NOUNS, FACT_NOUNS, TASK_VERBS } from './vocabulary';

export type WordClass = 'noun' | 'verb' | 'adjective' | 'adverb' | 'function' | 'unknown';
type Inflection = 'base' | 's' | 'past' | 'ing' | 'comparative';

export interface LexiconEntry {
  lemma: string;
  inflection: Inflection;
  /** The most frequent class of the lemma. */
  wordClass: WordClass;
  canBeVerb: boolean;
  canBeNoun: boolean;
  /** True for things that can be bought. */
  isGoods: boolean;
}

type LexiconSection = ReadonlyMap<string, string[]>;

const TRAIT_GROUPS = Object.entries(wordsByTraits).map(([traitList, encodedLemmas]) => ({
  traits: traitList.split(' '),
  encodedLemmas,
}));

/** For lemmas that `lexicon.json` lacks. */
const FALLBACK_TRAITS_BY_LEMMA = new Map<string, string[]>();
for (const noun of [...EVENT_NOUNS, ...CHORE_NOUNS, ...FACT_NOUNS]) {
  FALLBACK_TRAITS_BY_LEMMA.set(noun, ['noun']);
}
for (const verb of TASK_VERBS) FALLBACK_TRAITS_BY_LEMMA.set(verb, ['verb']);

const sectionsByInitial = new Map<string, LexiconSection>();

/** The traits of the lemmas that start with `initial`. Decoding all sections takes several frames. */
export function loadLexiconSection(initial: string): LexiconSection {
  const cachedSection = sectionsByInitial.get(initial);
  if (cachedSection) return cachedSection;
  const section = new Map<string, string[]>();
  for (const { traits, encodedLemmas } of TRAIT_GROUPS) {
    for (const lemma of decodeWords(sliceByInitial(encodedLemmas, initial))) {
      section.set(lemma, traits);
    }
  }
  sectionsByInitial.set(initial, section);
  return section;
}

function findTraits(lemma: string): string[] | undefined {
  const initial = lemma.charAt(0);
  const traits = initial >= 'a' && initial <= 'z' ? loadLexiconSection(initial).get(lemma) : null;
  return traits ?? FALLBACK_TRAITS_BY_LEMMA.get(lemma);
}

const SUFFIX_RULES: { suffix: string; endings: string[]; inflection: Inflection }[] = [
  { suffix: 'ies', endings: ['y'], inflection: 's' },
  { suffix: 's', endings: [''], inflection: 's' },
  ...['s', 'x', 'ch', 'sh', 'o'].map((ending) => ({
    suffix: `${ending}es`,
    endings: [ending],
    inflection: 's' as const,
  })),
  { suffix: 'ied', endings: ['y'], inflection: 'past' },
  { suffix: 'ed', endings: ['e', ''], inflection: 'past' },
  { suffix: 'ing', endings: ['e', ''], inflection: 'ing' },
  { suffix: 'ier', endings: ['y'], inflection: 'comparative' },
  { suffix: 'er', endings: ['e', ''], inflection: 'comparative' },
  { suffix: 'est', endings: ['e', ''], inflection: 'comparative' },
];

const SUFFIX_PATTERN = new RegExp(`(?:${SUFFIX_RULES.map(({ suffix }) => suffix).join('|')})$`);

function buildEntry(lemma: string, inflection: Inflection, traits: string[]): LexiconEntry {
  return {
    lemma,
    inflection,
    wordClass: traits[0] as WordClass,
    canBeVerb: traits.includes('verb') || TASK_VERBS.has(lemma),
    canBeNoun: traits.includes('noun'),
    isGoods: traits.includes('goods'),
  };
}

function findInflectedEntry(word: string): LexiconEntry | null {
  if (!SUFFIX_PATTERN.test(word)) return null;
  for (const { suffix, endings, inflection } of SUFFIX_RULES) {
    if (!word.endsWith(suffix)) continue;
    const stem = word.slice(0, -suffix.length);
    const lemmas = endings.map((ending) => stem + ending);
    if (stem.at(-1) === stem.at(-2)) lemmas.push(stem.slice(0, -1));
    for (const lemma of lemmas) {
      const traits = findTraits(lemma);
      if (traits) return buildEntry(lemma, inflection, traits);
    }
  }
  return null;
}

const MIN_COMPOUND_PART_LENGTH = 4;
const MAX_COMPOUND_LENGTH = 14;

/** A closed compound such as "lightbulb" takes the entry of its last part. */
function findCompoundEntry(word: string): LexiconEntry | null {
  if (word.length > MAX_COMPOUND_LENGTH) return null;
  const lastSplitIndex = word.length - MIN_COMPOUND_PART_LENGTH;
  for (let index = MIN_COMPOUND_PART_LENGTH; index <= lastSplitIndex; index += 1) {
    const entry = findTraits(word.slice(0, index)) ? lookUpWord(word.slice(index)) : null;
    if (entry?.isGoods) return { ...entry, lemma: word, wordClass: 'noun', canBeVerb: false };
  }
  return null;
}

/** Plurals and participles that WordNet also lists as lemmas: "eggs", "parked". */
const INFLECTED_LEMMA_PATTERN = /(?:[^e]ed|[^siua]s)$/;

const INFLECTABLE_WORD_PATTERN = /^[a-z-]{3,}$/;

/** `word` is in lowercase. Names, typos and other languages get the class `unknown`. */
export function lookUpWord(word: string): LexiconEntry {
  if (FUNCTION_WORDS.has(word)) return buildEntry(word, 'base', ['function']);
  if (IRREGULAR_PAST_FORMS.has(word)) return buildEntry(word, 'past', ['verb']);
  const traits = findTraits(word);
  if (!traits && !INFLECTABLE_WORD_PATTERN.test(word)) return buildEntry(word, 'base', ['unknown']);
  if (!traits) {
    return (
      findInflectedEntry(word) ?? findCompoundEntry(word) ?? buildEntry(word, 'base', ['unknown'])
    );
  }
  const isInflected =
    word.length > 3 && !traits.includes('verb') && INFLECTED_LEMMA_PATTERN.test(word);
  return (isInflected ? findInflectedEntry(word) : null) ?? buildEntry(word, 'base', traits);
}
