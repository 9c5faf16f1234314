import { ensureExpanded, type ExpandedClause, isInVocabulary } from './clauseVariants';
import {
  buildApproximateExpression,
  buildApproximateStages,
  buildMultiWordStages,
  buildNumberStages,
  buildPhraseStage,
} from './matchExpressions';
import { type QueryMatches, runNestedStages } from './matchLists';
import { endsWithKnownTerm, type QueryClause } from './queryClauses';
import type { SearchScope } from './search.repository';
import { removeStopWords } from './stopWords';

export function isNarrowQuery(clauses: QueryClause[]): boolean {
  return removeStopWords(clauses).length > 1 || clauses.some(({ number }) => number);
}

function buildStages(clauses: ExpandedClause[]): string[] {
  return [
    ...(clauses.every(endsWithKnownTerm) ? [buildPhraseStage(clauses)] : []),
    ...buildNumberStages(clauses),
    ...buildMultiWordStages(clauses),
    ...buildApproximateStages(clauses),
  ];
}

/** Several words rarely occur together, so their variants are always looked up. */
export async function runNarrowQuery(
  scope: SearchScope,
  queryClauses: QueryClause[],
  limit: number,
): Promise<QueryMatches> {
  const clauses = await ensureExpanded(scope.reader, queryClauses);
  if (!clauses.every(isInVocabulary)) return { clauses, matches: [] };
  const outerStage = buildApproximateExpression(clauses);
  const matches = await runNestedStages(scope, outerStage, limit, () => buildStages(clauses));
  return { clauses, matches };
}
