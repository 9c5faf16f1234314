import { type ExpandedClause, listVariantTerms, VARIANT_COSTS } from './clauseVariants';
import { getClauseWord, joinExpressions, type QueryClause, quoteTerm } from './queryClauses';
import { containsCjk } from './tokenizer';

const MAX_SUBSET_COUNT = 20;
const TITLE_FILTER = 'title : ';

export function restrictToTitle(expression: string): string {
  return `${TITLE_FILTER}(${expression})`;
}

export function isRestrictedToTitle(expression: string): boolean {
  return expression.startsWith(TITLE_FILTER);
}

function matchEveryClause<Clause>(
  clauses: Clause[],
  getExpression: (clause: Clause) => string,
): string {
  return joinExpressions(clauses.map(getExpression), 'AND');
}

function matchPrefixOrTerms(clause: QueryClause, terms: string[]): string {
  return joinExpressions([clause.prefixExpression, ...terms.map(quoteTerm)], 'OR');
}

function matchUpToCost(clause: ExpandedClause, maxCost: number): string {
  const terms = clause.variants.flatMap(({ term, cost }) => (cost <= maxCost ? term : []));
  return matchPrefixOrTerms(clause, terms);
}

function matchApproximately(clause: ExpandedClause): string {
  const alternatives = [matchPrefixOrTerms(clause, listVariantTerms(clause))];
  if (containsCjk(clause.exactExpression)) {
    // A CJK run can hold several words, which may be in another order in the item.
    alternatives.push(joinExpressions(clause.terms.map(quoteTerm), 'AND'));
  }
  return joinExpressions(alternatives, 'OR');
}

/** The FTS5 expression for items in which every clause is a whole word. */
export function buildExactExpression(clauses: QueryClause[]): string {
  return matchEveryClause(clauses, (clause) => clause.exactExpression);
}

/** The FTS5 expression for items in which every clause starts a word. */
export function buildPrefixExpression(clauses: QueryClause[]): string {
  return matchEveryClause(clauses, (clause) => clause.prefixExpression);
}

/** The FTS5 expression for items that match every clause, literally or by a variant. */
export function buildApproximateExpression(clauses: ExpandedClause[]): string {
  return matchEveryClause(clauses, matchApproximately);
}

/** Endings and likely slips before all other variants; titles first among each. */
export function buildApproximateStages(clauses: ExpandedClause[]): string[] {
  const prefix = buildPrefixExpression(clauses);
  const likely = matchEveryClause(clauses, (clause) =>
    matchUpToCost(clause, VARIANT_COSTS.transposition),
  );
  return [likely, buildApproximateExpression(clauses)]
    .filter((expression) => expression !== prefix)
    .flatMap((expression) => [restrictToTitle(expression), expression]);
}

/** Leaving a word out is already a guess, so a word that is in use is not also corrected. */
function matchPartialClause(clause: ExpandedClause): string {
  return getClauseWord(clause) && clause.completions.length > 0
    ? matchUpToCost(clause, VARIANT_COSTS.inflection)
    : matchApproximately(clause);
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
export function buildPartialStages(clauses: ExpandedClause[]): string[] {
  // Rarest first, so that the most selective subsets rank first and fit under `MAX_SUBSET_COUNT`.
  const expressions = clauses
    .filter((clause) => clause.completions.length + listVariantTerms(clause).length > 0)
    .sort(
      (a, b) =>
        a.sampleCount - b.sampleCount || b.exactExpression.length - a.exactExpression.length,
    )
    .map(matchPartialClause);
  const conjunctions: string[] = [];
  for (let size = clauses.length - 1; size >= clauses.length / 2; size -= 1) {
    const subsets = listSubsets(expressions, size, MAX_SUBSET_COUNT);
    conjunctions.push(...subsets.map((subset) => joinExpressions(subset, 'AND')));
  }
  return conjunctions;
}
