import { MAX_DISPLAYED_COUNT } from '@/constants/limits';
import type { TrashFilter } from '@/types/items';

import { buildApproximateExpression } from './matchExpressions';
import { findPartialMatches } from './partialMatches';
import { joinExpressions } from './queryClauses';
import type { RankedQuery } from './ranking';
import { countMatches, type SearchScope } from './search.repository';
import { removeStopWords } from './stopWords';

const COUNT_LIMIT = MAX_DISPLAYED_COUNT + 1;

export interface TrashMatches {
  /** Capped count of the matches in Trash; display it with `formatCount`. */
  trashCount: number;
  /** For `listTrashMatches`, which then lists exactly the counted items. Null when there are none. */
  trashFilter: TrashFilter | null;
}

/** Counts the full matches, or the partial ones when no item, live or trashed, is a full match. */
export async function countTrashMatches(
  { reader, type }: SearchScope,
  { clauses, hasAllClauses }: RankedQuery,
): Promise<TrashMatches> {
  const scope: SearchScope = { reader, table: 'search_trash_index', type };
  let expression = buildApproximateExpression(removeStopWords(clauses));
  let [trashCount = 0] = await countMatches(scope, [expression], COUNT_LIMIT);
  if (trashCount === 0 && !hasAllClauses) {
    const matches = await findPartialMatches(scope, clauses, COUNT_LIMIT);
    expression = joinExpressions(
      matches.map((match) => match.stage),
      'OR',
    );
    trashCount = Math.min(matches.length, COUNT_LIMIT);
  }
  return { trashCount, trashFilter: trashCount > 0 ? { expression, type } : null };
}
