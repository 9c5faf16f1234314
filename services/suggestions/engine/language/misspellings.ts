import { TASK_VERBS } from './vocabulary';
import { createVariantMap, createWordSet } from './wordSet';

const SHORTHAND = createVariantMap({
  should: 'shud shld',
  really: 'rly rlly',
  probably: 'prob probs prolly',
  definitely: 'def defo deffo',
  have: 'hav',
  need: 'neeed',
  gotta: 'got2 hafta need2',
  pick: 'pik',
  check: 'chk chek',
});

/** Long enough to be recognised with a letter missing. */
const LONG_KEYWORDS = createWordSet(
  'remember remind reminder forget should cancel schedule return collect appointment prescription',
);
const MIN_TRANSPOSED_LENGTH = 4;

function buildCorrections(): ReadonlyMap<string, string> {
  const corrections = new Map<string, string>();
  for (const word of [...TASK_VERBS, ...LONG_KEYWORDS]) {
    if (word.length < MIN_TRANSPOSED_LENGTH) continue;
    for (let index = 1; index < word.length - 1; index += 1) {
      const prefix = word.slice(0, index) + word.charAt(index + 1);
      const suffix = word.slice(index + 2);
      corrections.set(prefix + word.charAt(index) + suffix, word);
      if (LONG_KEYWORDS.has(word)) corrections.set(prefix + suffix, word);
    }
  }
  return corrections;
}

const CORRECTIONS = buildCorrections();

/** The keyword that `word` abbreviates or, when the lexicon lacks `word`, misspells. */
export function findIntendedWord(word: string, isKnownWord: boolean): string | undefined {
  return SHORTHAND.get(word) ?? (isKnownWord ? undefined : CORRECTIONS.get(word));
}
