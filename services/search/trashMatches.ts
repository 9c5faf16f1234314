import { MAX_DISPLAYED_COUNT } from '@/constants/limits';
import type { TrashFilter } from '@/types/items';

import { buildApproximateExpression } from './matchExpressions';
import { findPartialMatches } from './partialMatches';
import { joinExpressions } from './queryClauses';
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

/** Counts the full matches, or the partial ones when no item, live or trashed, is a full match. */
export async function countTrashMatches(
  { reader, type }: SearchScope,
  { clauseLists, hasAllClauses }: QueryOutcome,
): Promise<TrashMatches> {
  const scope: SearchScope = { reader, table: 'search_trash_index', type };
  for (const clauses of clauseLists) {
    const expression = buildApproximateExpression(removeStopWords(clauses));
    const [trashCount = 0] = await countMatches(scope, [expression], COUNT_LIMIT);
    if (trashCount > 0) return { trashCount, trashFilter: { expression, type } };
  }
  for (const clauses of hasAllClauses ? [] : clauseLists) {
    const stages = (await findPartialMatches(scope, clauses, COUNT_LIMIT)).map(
      ({ stage }) => stage,
    );
    if (stages.length === 0) continue;
    const trashFilter = { expression: joinExpressions(stages, 'OR'), type };
    return { trashCount: Math.min(stages.length, COUNT_LIMIT), trashFilter };
  }
  return { trashCount: 0, trashFilter: null };
}
