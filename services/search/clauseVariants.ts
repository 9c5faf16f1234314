import type { SqlExecutor } from '@/types/database';

import { listDateAbbreviations } from './dateWords';
import { findPhoneSpellings } from './phoneNumbers';
import { areDifferentQuantities, endsWithUnit, movesDecimalPoint } from './quantities';
import { getClauseWord, isCommon, type QueryClause } from './queryClauses';
import {
  isKnownPhrase,
  listJoinedSpellings,
  listParts,
  listSegmentations,
} from './spacingVariants';
import { isFunctionWord, removeStopWords } from './stopWords';
import {
  classifyTypo,
  generateElidedCorrections,
  generateInflections,
  generateTranspositions,
  generateTypoVariants,
  isCorrectable,
  type TypoKind,
} from './termVariants';
import {
  selectKnownTerms,
  selectVariantTerms,
  type VariantLookup,
  type VariantTerms,
} from './vocabulary.repository';

/** A correction either edits one of a word's first letters, or has them as its prefix. */
const NEIGHBOR_PREFIX_LENGTH = 3;
/** Only short words are often split, part of a compound or a typo for another: wifi, brush, pint. */
const MAX_SHORT_WORD_LENGTH = 6;
/** With this many words besides stop words, an item is found even when one of them fails. */
const MIN_LONG_QUERY_WORD_COUNT = 4;

type VariantKind =
  TypoKind | 'inflection' | 'spacing' | 'ambiguousNumber' | 'abbreviation' | 'elision';

/**
 * How unlikely the query word is when a variant was meant. A slip leaves out or swaps letters in
 * one way only, whereas a wrong or extra letter could have been any of the alphabet.
 */
export const VARIANT_COSTS: Record<VariantKind, number> = {
  inflection: 1,
  spacing: 2,
  omission: 2,
  transposition: 2,
  insertion: 20,
  substitution: 20,
  ambiguousNumber: 20,
  abbreviation: 20,
  elision: 40,
};

export const MAX_LIKELY_COST = VARIANT_COSTS.transposition;

export interface Variant {
  /** One term or marker, or adjacent terms separated by spaces. */
  term: string;
  kind: VariantKind;
}

/** Terms that stand in for a clause. None is matched by its `prefixExpression`. */
interface ClauseVariants {
  /** Other spacings, inflections and corrections, lowest cost first. */
  variants: Variant[];
  /** Terms that contain the word. */
  superstrings: string[];
  /** True when both lists are empty because they were not looked up. */
  hasDeferredVariants?: boolean;
}

export type ExpandedClause = QueryClause & ClauseVariants;

export const NO_VARIANTS: ClauseVariants = { variants: [], superstrings: [] };

interface ClauseLookup extends VariantLookup {
  inflections: ReadonlySet<string>;
  /** The clause's text without separators, to be split into known terms. */
  spellings: string[];
  /** The clause joined to the one before or after it. */
  compounds: string[];
}

/** The word of `word` or `#word`; empty for any other phrase. */
function getCorrectableWord(clause: QueryClause): string {
  const isTag = clause.terms.length === 2 && clause.terms[0] === '#';
  return (isTag ? clause.terms[1] : getClauseWord(clause)) ?? '';
}

/** Function words are not inflected: "thing" is no form of "the", nor "butter" of "but". */
function listInflections(word: string): string[] {
  if (isFunctionWord(word)) return [];
  return generateInflections(word).filter(
    (term) => !term.startsWith(word) && !isFunctionWord(term),
  );
}

function listCompounds(first?: QueryClause, second?: QueryClause): string[] {
  // The marker of "10 pm" finds "10pm", whereas the compound would also find "6:10pm".
  if (!first || !second || (hasFixedValue(first) && hasFixedValue(second))) return [];
  const terms = [...first.terms, ...second.terms];
  // The singular of "car s" is only its first word.
  const joinedTerms = listJoinedSpellings(terms).filter((term) => term !== getClauseWord(first));
  if (joinedTerms.length === 0) return [];
  // Only the space between the clauses is removed: "2.5 mg" becomes the terms of "2.5mg".
  const compound = first.terms.join(' ') + second.terms.join(' ');
  return hasFixedValue(first) || hasFixedValue(second) ? [compound] : [...joinedTerms, compound];
}

/** Whether other spacing would change the clause's meaning: $2000 for $20.00, or 930 for 9:30. */
function hasFixedValue({ number }: QueryClause): boolean {
  return number !== null && !number.isJoinable;
}

function listNumberVariants({ number }: QueryClause): Variant[] {
  const { equalMarkers = [], possibleMarkers = [] } = number ?? {};
  return [
    ...equalMarkers.map((term): Variant => ({ term, kind: 'spacing' })),
    ...possibleMarkers.map((term): Variant => ({ term, kind: 'ambiguousNumber' })),
  ];
}

/** "1830" can be 18:30 or the code 18 30, but "25mg" is not 2.5mg, nor "1250 €" 12,50 €. */
function listSpacingVariants(clause: QueryClause, segmentations: string[]): Variant[] {
  const text = clause.terms.join(' ');
  const hasUnit = hasFixedValue(clause) || endsWithUnit(clause.terms);
  return segmentations.flatMap((term): Variant | [] => {
    if (!movesDecimalPoint(text, term)) return { term, kind: 'spacing' };
    return hasUnit ? [] : { term, kind: 'ambiguousNumber' };
  });
}

/**
 * Among several words, one that is in use is probably meant, so its first letters can only be
 * swapped. A common one gets only endings and swapped letters: "the" does not stand for "other".
 * So does a long word in a long query, because its other variants are slow to find and seldom meant.
 */
function buildLookup(clause: QueryClause, index: number, clauses: QueryClause[]): ClauseLookup {
  const word = getCorrectableWord(clause);
  const isInUse = clauses.length > 1 && clause.completions.includes(word);
  const isLongWord = word.length > MAX_SHORT_WORD_LENGTH;
  const isLongQuery = removeStopWords(clauses).length >= MIN_LONG_QUERY_WORD_COUNT;
  const hasFewVariants = isInUse && (isCommon(clause) || (isLongWord && isLongQuery));
  const inflections = new Set(listInflections(word));
  const transpositions =
    isCorrectable(word) || !clause.completions.includes(word) ? generateTranspositions(word) : [];
  const corrections = isInUse ? [] : generateTypoVariants(word, NEIGHBOR_PREFIX_LENGTH - 1);
  const isKeptWhole = hasFewVariants || (isInUse && isLongWord);
  // The amount of "1250 €" is a word of its own, which also stands for that of "1,250 euros".
  const isAmount = hasFixedValue(clause) && /^\d+$/.test(word);
  const hasOtherSpacing = !isKeptWhole && (isAmount || !hasFixedValue(clause));
  const spellings = hasOtherSpacing ? listJoinedSpellings(clause.terms) : [];
  const compounds = [
    ...listCompounds(clauses[index - 1], clause),
    ...listCompounds(clause, clauses[index + 1]),
  ];
  const hasNeighbors = !hasFewVariants && isCorrectable(word);
  return {
    word,
    inflections,
    spellings,
    compounds,
    candidates: corrections.concat(
      transpositions,
      [...inflections],
      listDateAbbreviations(word),
      compounds.flatMap((phrase) => phrase.split(' ')),
      spellings.flatMap(listParts),
    ),
    neighborPrefix: hasNeighbors ? [...word].slice(0, NEIGHBOR_PREFIX_LENGTH).join('') : null,
    includesSuperstrings: !hasFewVariants && !isAmount && clause.terms.length === 1,
  };
}

function buildVariants(
  clause: QueryClause,
  { word, inflections, spellings, compounds }: ClauseLookup,
  { knownCandidates, neighbors, superstrings }: VariantTerms,
  phoneSpellings: string[],
): ClauseVariants {
  const knownTerms = new Set([...knownCandidates, ...neighbors]);
  const knownCompounds = compounds.filter((compound) => isKnownPhrase(compound, knownTerms));
  const segmentations = spellings.flatMap((text) => listSegmentations(text, knownTerms));
  const kindsByTerm = new Map(
    [...listSpacingVariants(clause, segmentations), ...listNumberVariants(clause)].map(
      ({ term, kind }) => [term, kind],
    ),
  );
  for (const term of [...knownCompounds, ...phoneSpellings]) {
    kindsByTerm.set(term, 'spacing');
  }
  for (const knownTerm of word ? knownTerms : []) {
    const kind = inflections.has(knownTerm) ? 'inflection' : classifyTypo(word, knownTerm);
    const isAllowed = kind === 'inflection' || kind === 'transposition' || isCorrectable(word);
    if (!kind || !isAllowed || compounds.includes(knownTerm)) continue;
    if (areDifferentQuantities(word, knownTerm)) continue;
    const term = [...clause.terms.slice(0, -1), knownTerm].join(' ');
    kindsByTerm.set(term, kind);
  }
  const clauseText = clause.terms.join(' ');
  for (const term of listDateAbbreviations(clauseText)) {
    if (knownTerms.has(term)) kindsByTerm.set(term, 'abbreviation');
  }
  // "up" is no prefix in "up date", so "update" must be a variant. "a head" is not "ahead".
  const canJoinNext = clause.isComplete && clauseText.length > 1;
  return {
    variants: Array.from(kindsByTerm, ([term, kind]) => ({ term, kind }))
      .filter(({ term }) => (canJoinNext ? term !== clauseText : !term.startsWith(clauseText)))
      .sort((a, b) => VARIANT_COSTS[a.kind] - VARIANT_COSTS[b.kind]),
    superstrings: superstrings.filter((term) => !areDifferentQuantities(word, term)),
  };
}

/** There are hundreds of candidates, so they are tried only for a word that no term contains. */
async function appendElidedCorrections(
  reader: SqlExecutor,
  clause: ExpandedClause,
): Promise<ExpandedClause> {
  const { completions, superstrings, variants } = clause;
  if (completions.length + superstrings.length > 0) return clause;
  const candidates = generateElidedCorrections(getClauseWord(clause) ?? '');
  if (candidates.length === 0) return clause;
  const [knownTerms = []] = await selectKnownTerms(reader, [candidates]);
  const corrections = knownTerms
    .filter((term) => variants.every((variant) => variant.term !== term))
    .map((term): Variant => ({ term, kind: 'elision' }));
  return { ...clause, variants: [...variants, ...corrections] };
}

export async function expandClauses(
  reader: SqlExecutor,
  clauses: QueryClause[],
): Promise<ExpandedClause[]> {
  const lookups = clauses.map(buildLookup);
  const variantTerms = await selectVariantTerms(reader, lookups);
  const phoneSpellings = await findPhoneSpellings(
    reader,
    clauses.map(({ terms }) => terms.join(' ')),
  );
  const expandedClauses: ExpandedClause[] = [];
  for (const [index, clause] of clauses.entries()) {
    const lookup = lookups[index];
    const terms = variantTerms[index];
    const variants =
      lookup && terms
        ? buildVariants(clause, lookup, terms, phoneSpellings[index] ?? [])
        : NO_VARIANTS;
    expandedClauses.push(await appendElidedCorrections(reader, { ...clause, ...variants }));
  }
  return expandedClauses;
}

/** As `expandClauses`, but reuses earlier variants. A word that is now alone has more of them. */
export async function ensureExpanded(
  reader: SqlExecutor,
  clauses: QueryClause[],
): Promise<ExpandedClause[]> {
  const isExpanded = clauses.every((clause): clause is ExpandedClause => 'variants' in clause);
  return isExpanded && clauses.length > 1 ? clauses : expandClauses(reader, clauses);
}

export function deferVariants(clause: QueryClause): ExpandedClause {
  return { ...clause, ...NO_VARIANTS, hasDeferredVariants: true };
}

export async function loadDeferredVariants(
  reader: SqlExecutor,
  clauses: ExpandedClause[],
): Promise<ExpandedClause[]> {
  const deferredClauses = clauses.filter((clause) => clause.hasDeferredVariants);
  if (deferredClauses.length === 0) return clauses;
  return clauses
    .filter((clause) => !clause.hasDeferredVariants)
    .concat(await expandClauses(reader, deferredClauses));
}

export function listVariantTerms({ variants, superstrings }: ClauseVariants): string[] {
  return [...variants.map((variant) => variant.term), ...superstrings];
}

export function listUnlikelyVariants({ variants }: ClauseVariants): Variant[] {
  return variants.filter(({ kind }) => VARIANT_COSTS[kind] > MAX_LIKELY_COST);
}

/** False when no item can match `clause`. */
export function isInVocabulary(clause: ExpandedClause): boolean {
  return clause.completions.length + clause.variants.length + clause.superstrings.length > 0;
}
