import { selectItems } from '@/services/items/itemRead.repository';
import { joinWithAnd, joinWithOr, quoteTerm } from '@/services/search/ftsSyntax';
import { getTypeScopeTerm } from '@/services/search/markers';
import { selectMatchingItemIds } from '@/services/search/search.repository';
import type { SqlExecutor } from '@/types/database';
import type { Task } from '@/types/items';

// These bound the cost of one lookup, whatever the size of the library.
const MAX_QUERY_KEYWORD_COUNT = 6;
const MAX_CANDIDATE_COUNT = 60;

/** An FTS5 expression that matches any two of `expressions`. */
function buildPairExpression(expressions: string[]): string {
  const pairs = expressions.slice(0, -1).map((expression, index) => {
    const laterExpressions = joinWithOr(expressions.slice(index + 1));
    return joinWithAnd([expression, laterExpressions]);
  });
  return joinWithOr(pairs);
}

/** The newest unfinished tasks whose title has two of the keywords, or the only keyword. */
export async function selectCandidateTasks(
  reader: SqlExecutor,
  keywordVariants: string[][],
): Promise<Task[]> {
  const keywordExpressions = keywordVariants
    .slice(0, MAX_QUERY_KEYWORD_COUNT)
    .filter((terms) => terms.length > 0)
    .map((terms) => joinWithOr(terms.map(quoteTerm)));
  const titleExpression =
    keywordVariants.length === 1 ? keywordExpressions[0] : buildPairExpression(keywordExpressions);
  if (!titleExpression) return [];

  const expression = `title : (${titleExpression}) AND scope : ${quoteTerm(getTypeScopeTerm('task'))}`;
  const ids = await selectMatchingItemIds(reader, expression, MAX_CANDIDATE_COUNT);
  return selectItems(
    reader,
    'task',
    `WHERE id IN (SELECT value FROM json_each(?)) AND done_at IS NULL AND deleted_at IS NULL
     ORDER BY created_at DESC`,
    [JSON.stringify(ids)],
  );
}
