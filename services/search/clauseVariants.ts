import type { SqlExecutor } from '@/types/database';

import { getClauseWord, type QueryClause } from './queryClauses';
import {
  classifyTypo,
  generateInflections,
  generateTranspositions,
  generateTypoVariants,
  isCorrectable,
  type TypoKind,
} from './termVariants';
import { selectVariantTerms, type VariantLookup, type VariantTerms } from './vocabulary.repository';

/** A correction either edits one of a word's first letters, or has them as its prefix. */
const NEIGHBOR_PREFIX_LENGTH = 3;
/** A word with this `sampleCount` is in about 40 items. */
const MIN_COMMON_SAMPLE_COUNT = 5;

/**
 * How unlikely the query word is when a variant was meant. A slip leaves out or swaps letters in
 * one way only, whereas a wrong or extra letter could have been any of the alphabet.
 */
export const VARIANT_COSTS: Record<TypoKind | 'inflection', number> = {
  inflection: 1,
  omission: 2,
  transposition: 2,
  insertion: 20,
  substitution: 20,
};

export interface Variant {
  term: string;
  cost: number;
}

/** Vocabulary terms that stand in for a one-word clause. None starts with the word. */
interface ClauseVariants {
  /** Inflections and corrections, lowest cost first. */
  variants: Variant[];
  /** Terms that contain the word. */
  superstrings: string[];
}

export type ExpandedClause = QueryClause & ClauseVariants;

export const NO_VARIANTS: ClauseVariants = { variants: [], superstrings: [] };

interface ClauseLookup extends VariantLookup {
  inflections: ReadonlySet<string>;
}

/**
 * Among several words, one that is in use is probably meant, so its first letters can only be
 * swapped. A common one gets only endings and swapped letters: "the" does not stand for "other".
 */
function buildLookup(clause: QueryClause, hasOtherClauses: boolean): ClauseLookup | null {
  const word = getClauseWord(clause);
  if (!word) return null;
  const isInUse = hasOtherClauses && clause.completions.includes(word);
  const isCommon = isInUse && clause.sampleCount >= MIN_COMMON_SAMPLE_COUNT;
  const inflections = new Set(generateInflections(word).filter((term) => !term.startsWith(word)));
  const corrections = isInUse
    ? generateTranspositions(word)
    : generateTypoVariants(word, NEIGHBOR_PREFIX_LENGTH - 1);
  const hasNeighbors = !isCommon && isCorrectable(word);
  return {
    word,
    inflections,
    candidates: corrections.concat([...inflections]),
    neighborPrefix: hasNeighbors ? [...word].slice(0, NEIGHBOR_PREFIX_LENGTH).join('') : null,
    includesSuperstrings: !isCommon,
  };
}

function buildVariants({ word, inflections }: ClauseLookup, terms: VariantTerms): ClauseVariants {
  const variants: Variant[] = [];
  for (const term of new Set([...terms.knownCandidates, ...terms.neighbors])) {
    const kind = inflections.has(term) ? 'inflection' : classifyTypo(word, term);
    if (kind && !term.startsWith(word)) variants.push({ term, cost: VARIANT_COSTS[kind] });
  }
  return { variants: variants.sort((a, b) => a.cost - b.cost), superstrings: terms.superstrings };
}

export async function expandClauses(
  reader: SqlExecutor,
  clauses: QueryClause[],
): Promise<ExpandedClause[]> {
  const lookups = clauses.map((clause) => buildLookup(clause, clauses.length > 1));
  const termsByWord = await selectVariantTerms(
    reader,
    lookups.filter((lookup) => lookup !== null),
  );
  return clauses.map((clause, index) => {
    const lookup = lookups[index];
    const terms = lookup && termsByWord.get(lookup.word);
    return { ...clause, ...(terms ? buildVariants(lookup, terms) : NO_VARIANTS) };
  });
}

export function listVariantTerms({ variants, superstrings }: ClauseVariants): string[] {
  return [...variants.map((variant) => variant.term), ...superstrings];
}
