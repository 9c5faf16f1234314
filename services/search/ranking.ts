import type { SqlExecutor } from '@/types/database';

import { type ClauseVariants, joinExpressions, type QueryClause, quoteTerm } from './queryClauses';
import { selectMatchingItemIds } from './search.repository';
import { containsCjk } from './tokenizer';

const MAX_SUBSET_COUNT = 20;
const SELECTIVITY_SAMPLE_SIZE = 20;

export type ExpandedClause = QueryClause & ClauseVariants;

/** FTS5 expressions for literal matches, from the best rank to the worst. */
export function buildLiteralStages(clauses: QueryClause[]): string[] {
  const exact = joinExpressions(
    clauses.map((clause) => clause.exactExpression),
    'AND',
  );
  const prefix = joinExpressions(
    clauses.map((clause) => clause.prefixExpression),
    'AND',
  );
  return [`title : (${exact})`, `{title body} : (${exact})`, `title : (${prefix})`, prefix];
}

function buildClauseExpression(clause: ExpandedClause, kinds: (keyof ClauseVariants)[]): string {
  const alternatives = kinds.flatMap((kind) => clause[kind]).map(quoteTerm);
  if (kinds.includes('others') && containsCjk(clause.exactExpression)) {
    // A CJK run can hold several words, which may be in another order in the item.
    alternatives.push(joinExpressions(clause.terms.map(quoteTerm), 'AND'));
  }
  return joinExpressions([clause.prefixExpression, ...alternatives], 'OR');
}

const ALL_VARIANT_KINDS: (keyof ClauseVariants)[] = ['inflections', 'rareTypos', 'others'];

/** FTS5 expressions for approximate matches. Each stage allows one more kind of variant. */
export function buildApproximateStages(clauses: ExpandedClause[]): string[] {
  return ALL_VARIANT_KINDS.map((_, index) =>
    joinExpressions(
      clauses.map((clause) => buildClauseExpression(clause, ALL_VARIANT_KINDS.slice(0, index + 1))),
      'AND',
    ),
  );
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
export async function buildPartialStages(
  reader: SqlExecutor,
  clauses: ExpandedClause[],
): Promise<string[]> {
  const matchingClauses: { expression: string; matchCount: number }[] = [];
  for (const clause of clauses) {
    const expression = buildClauseExpression(clause, ALL_VARIANT_KINDS);
    const itemIds = await selectMatchingItemIds(reader, expression, SELECTIVITY_SAMPLE_SIZE);
    if (itemIds.length > 0) matchingClauses.push({ expression, matchCount: itemIds.length });
  }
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
