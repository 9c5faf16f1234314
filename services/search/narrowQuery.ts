import { ensureExpanded, type ExpandedClause, isInVocabulary } from './clauseVariants';
import {
  buildApproximateExpression,
  buildLikelyExpression,
  buildLiteralStages,
  buildNumberStages,
  buildPhraseStage,
  buildVariantStages,
  moveTitleStagesFirst,
  restrictToTitle,
} from './matchExpressions';
import { type QueryMatches, runNestedStages } from './matchLists';
import { endsWithKnownTerm, type QueryClause } from './queryClauses';
import type { SearchScope } from './search.repository';

function buildStages(clauses: ExpandedClause[], approximateExpression: string): string[] {
  const likelyStages = buildVariantStages(clauses, [buildLikelyExpression(clauses)]);
  return [
    ...(clauses.every(endsWithKnownTerm) ? [buildPhraseStage(clauses)] : []),
    ...buildNumberStages(clauses),
    ...moveTitleStagesFirst([...buildLiteralStages(clauses), ...likelyStages]),
    restrictToTitle(approximateExpression),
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
  const matches = await runNestedStages(scope, outerStage, limit, () =>
    buildStages(clauses, outerStage),
  );
  return { clauses, matches };
}
