import { ensureExpanded, type ExpandedClause, isInVocabulary } from './clauseVariants';
import {
  buildApproximateExpression,
  buildApproximateStages,
  buildMultiWordStages,
  buildNumberStages,
  buildPhraseStage,
} from './matchExpressions';
import { type QueryMatches, runNestedStages, runStages } from './matchLists';
import { endsWithKnownTerm, hasAllCompletions, type QueryClause } from './queryClauses';
import type { SearchScope } from './search.repository';
import { removeStopWords } from './stopWords';
import { MIN_FREQUENT_SAMPLE_COUNT } from './vocabulary.repository';

const MAX_SHORT_PREFIX_LENGTH = 2;

export function isNarrowQuery(clauses: QueryClause[]): boolean {
  return removeStopWords(clauses).length > 1 || clauses.some(({ number }) => number);
}

/** True for a frequent word and a short prefix, as in "call d", which exceed the candidate limit. */
function hasTooManyCandidates(clauses: QueryClause[]): boolean {
  const [first, last] = clauses;
  if (!first || !last || clauses.length > 2) return false;
  const isShortPrefix =
    last.terms.join(' ').length <= MAX_SHORT_PREFIX_LENGTH && !hasAllCompletions(last);
  return isShortPrefix && first.sampleCount >= MIN_FREQUENT_SAMPLE_COUNT;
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
  const matches = hasTooManyCandidates(clauses)
    ? await runStages(scope, [...buildStages(clauses), outerStage], limit)
    : await runNestedStages(scope, outerStage, limit, () => buildStages(clauses));
  return { clauses, matches };
}
