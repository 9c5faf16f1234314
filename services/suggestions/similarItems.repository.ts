import { selectMatchingItemIds } from '@/services/search/search.repository';
import { getTypeScopeTerm } from '@/services/search/searchableText';
import type { SqlExecutor } from '@/types/database';

export interface StoredExample {
  type: 'task' | 'memory';
  title: string;
  tags: string[];
  hasDueAt: boolean;
}

/** Bounds the cost of a lookup, whatever the size of the library. */
const MAX_ITEMS_PER_KEYWORD = 12;

const CAPTURE_SCOPE_TERM = getTypeScopeTerm('capture');

/** The newest tasks and memories outside Trash with one of `keywords`, or its plural, in the title or tags. */
export async function selectExamples(
  reader: SqlExecutor,
  keywords: string[],
): Promise<StoredExample[]> {
  const ids: string[] = [];
  for (const keyword of keywords) {
    const expression = `title : ("${keyword}" OR "${keyword}s") NOT ${CAPTURE_SCOPE_TERM}`;
    ids.push(...(await selectMatchingItemIds(reader, expression, MAX_ITEMS_PER_KEYWORD)));
  }
  if (ids.length === 0) return [];

  const idsJson = JSON.stringify(ids);
  const rows = await reader.queryRows<{
    type: StoredExample['type'];
    title: string;
    tags: string;
    dueAt: string | null;
  }>(
    `SELECT 'task' AS type, title, tags, due_at AS dueAt FROM tasks
     WHERE id IN (SELECT value FROM json_each(?))
     UNION ALL
     SELECT 'memory', title, tags, NULL FROM memories
     WHERE id IN (SELECT value FROM json_each(?))`,
    [idsJson, idsJson],
  );
  return rows.map(({ type, title, tags, dueAt }) => ({
    type,
    title,
    tags: JSON.parse(tags) as string[],
    hasDueAt: dueAt !== null,
  }));
}
