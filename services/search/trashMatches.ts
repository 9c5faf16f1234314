import { MAX_DISPLAYED_COUNT } from '@/constants/limits';
import type { TrashFilter } from '@/types/items';

import type { ExpandedClause } from './clauseVariants';
import { findAllButOneMatches, isNearMatch } from './countedMatches';
import { joinWithOr } from './ftsSyntax';
import { buildApproximateExpression } from './matchExpressions';
import { findPartialMatches } from './partialMatches';
import type { QueryOutcome } from './ranking';
import { countMatches, type SearchScope } from './search.repository';
import { removeStopWords } from './stopWords';

const COUNT_LIMIT = MAX_DISPLAYED_COUNT + 1;

export interface TrashMatches {
  /** Capped count of the matches in Trash; display it with `formatCount`. */
  trashCount: number;
  /** For `listTrashMatches`, which then lists exactly the counted items. Null when there are none. */
  trashFilter: TrashFilter | null;
}

export const NO_TRASH_MATCHES: TrashMatches = { trashCount: 0, trashFilter: null };

async function countFullMatches(
  scope: SearchScope,
  clauseLists: ExpandedClause[][],
): Promise<TrashMatches | null> {
  for (const clauses of clauseLists) {
    const expression = buildApproximateExpression(removeStopWords(clauses));
    const [trashCount = 0] = await countMatches(scope, [expression], COUNT_LIMIT);
    if (trashCount > 0) return { trashCount, trashFilter: { expression, type: scope.type } };
  }
  return null;
}

async function countPartialMatches(
  scope: SearchScope,
  { clauseLists, matches: liveMatches }: QueryOutcome,
): Promise<TrashMatches | null> {
  const findMatches = liveMatches.some(isNearMatch) ? findAllButOneMatches : findPartialMatches;
  for (const clauses of clauseLists) {
    const matches = await findMatches(scope, clauses, COUNT_LIMIT);
    if (matches.length === 0) continue;
    const stages = matches.map((match) => match.stage);
    const expression = joinWithOr(stages);
    const trashCount = Math.min(matches.length, COUNT_LIMIT);
    return { trashCount, trashFilter: { expression, type: scope.type } };
  }
  return null;
}

/** Counts the full matches, or the partial ones when no item, live or trashed, is a full match. */
export async function countTrashMatches(
  { reader, type }: SearchScope,
  outcome: QueryOutcome,
): Promise<TrashMatches> {
  const { clauseLists, hasAllClauses } = outcome;
  const scope: SearchScope = { reader, table: 'search_trash_index', type };
  const partialMatches = hasAllClauses ? null : await countPartialMatches(scope, outcome);
  // Saves a statement: a full match of several clauses is also a partial match.
  const hasSeveralClauses = clauseLists.every((clauses) => clauses.length > 1);
  if (!hasAllClauses && !partialMatches && hasSeveralClauses) return NO_TRASH_MATCHES;
  return (await countFullMatches(scope, clauseLists)) ?? partialMatches ?? NO_TRASH_MATCHES;
}
