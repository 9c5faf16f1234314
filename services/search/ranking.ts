import type { SqlExecutor } from '@/types/database';

import {
  type ClauseVariants,
  joinExpressions,
  listVariants,
  type QueryClause,
  quoteTerm,
} from './queryClauses';
import { countMatches, type IndexTable } from './search.repository';
import { containsCjk } from './tokenizer';

const MAX_SUBSET_COUNT = 20;
/** Matches are counted up to this value to tell rare words from common ones. */
const MAX_COUNTED_MATCHES = 20;
/** A correction in few items identifies them, so it ranks first. Each bound is one stage. */
const CORRECTION_MATCH_BOUNDS = [4, 10, MAX_COUNTED_MATCHES];

export type ExpandedClause = QueryClause & ClauseVariants;

function matchEveryClause<Clause>(
  clauses: Clause[],
  getExpression: (clause: Clause) => string,
): string {
  return joinExpressions(clauses.map(getExpression), 'AND');
}

function matchPrefixOrVariants(clause: QueryClause, variants: string[]): string {
  return joinExpressions([clause.prefixExpression, ...variants.map(quoteTerm)], 'OR');
}

function matchApproximately(clause: ExpandedClause): string {
  const alternatives = [matchPrefixOrVariants(clause, listVariants(clause))];
  if (containsCjk(clause.exactExpression)) {
    // A CJK run can hold several words, which may be in another order in the item.
    alternatives.push(joinExpressions(clause.terms.map(quoteTerm), 'AND'));
  }
  return joinExpressions(alternatives, 'OR');
}

/** The FTS5 expression for items in which every clause starts a word. */
export function buildLiteralExpression(clauses: QueryClause[]): string {
  return matchEveryClause(clauses, (clause) => clause.prefixExpression);
}

/** Subsets of the literal matches, best rank first. */
export function buildLiteralStages(clauses: QueryClause[]): string[] {
  const exact = matchEveryClause(clauses, (clause) => clause.exactExpression);
  return [
    `title : (${exact})`,
    `{title body} : (${exact})`,
    `title : (${buildLiteralExpression(clauses)})`,
  ];
}

/** The FTS5 expression for items that match every clause, literally or by a variant. */
export function buildApproximateExpression(clauses: ExpandedClause[]): string {
  return matchEveryClause(clauses, matchApproximately);
}

/** Subsets of the approximate matches: inflections, then corrections by rarity; titles first. */
export async function loadApproximateStages(
  reader: SqlExecutor,
  clauses: ExpandedClause[],
  table: IndexTable,
): Promise<string[]> {
  const corrections = clauses.flatMap((clause) => clause.corrections);
  const matchCounts = await countMatches(
    reader,
    corrections.map(quoteTerm),
    MAX_COUNTED_MATCHES,
    table,
  );
  const getMatchCount = (term: string): number => matchCounts[corrections.indexOf(term)] ?? 0;
  const stages = [0, ...CORRECTION_MATCH_BOUNDS].map((bound) =>
    matchEveryClause(clauses, (clause) => {
      const rareCorrections = clause.corrections.filter((term) => getMatchCount(term) < bound);
      return matchPrefixOrVariants(clause, [...clause.inflections, ...rareCorrections]);
    }),
  );
  return [...stages, buildApproximateExpression(clauses)].flatMap((stage) => [
    `title : (${stage})`,
    stage,
  ]);
}

/** The first `limit` subsets of `size` elements, in lexicographic order. */
function listSubsets(elements: string[], size: number, limit: number): string[][] {
  if (size === 0) return [[]];
  const subsets: string[][] = [];
  for (const [index, element] of elements.entries()) {
    if (subsets.length >= limit) break;
    const remainders = listSubsets(elements.slice(index + 1), size - 1, limit - subsets.length);
    subsets.push(...remainders.map((remainder) => [element, ...remainder]));
  }
  return subsets;
}

/** FTS5 expressions for items that match at least half of the clauses, most clauses first. */
export async function loadPartialStages(
  reader: SqlExecutor,
  clauses: ExpandedClause[],
  table: IndexTable,
): Promise<string[]> {
  const clauseExpressions = clauses.map(matchApproximately);
  const matchCounts = await countMatches(reader, clauseExpressions, MAX_COUNTED_MATCHES, table);
  const matchingClauses = clauseExpressions
    .map((expression, index) => ({ expression, matchCount: matchCounts[index] ?? 0 }))
    .filter((clause) => clause.matchCount > 0);
  // Rarest first, so the subsets that fit under `MAX_SUBSET_COUNT` are the most selective.
  const expressions = matchingClauses
    .sort((a, b) => a.matchCount - b.matchCount)
    .map((clause) => clause.expression);

  const stages: string[] = [];
  for (let size = clauses.length - 1; size >= clauses.length / 2; size -= 1) {
    const subsets = listSubsets(expressions, size, MAX_SUBSET_COUNT);
    stages.push(...subsets.map((subset) => joinExpressions(subset, 'AND')));
  }
  return stages;
}
