import type { SqlExecutor } from '@/types/database';

export interface StoredExample {
  type: 'task' | 'memory';
  title: string;
  tags: string[];
  hasDueAt: boolean;
}

/** Bounds the cost of a lookup, whatever the size of the library. */
const MAX_ITEMS_PER_KEYWORD = 12;

// Excluding captures in the FTS5 expression would read the index entries of every capture.
const EXAMPLES_QUERY = `
  WITH matches AS MATERIALIZED (
    SELECT item_id, item_type FROM json_each(?) CROSS JOIN search_documents AS document
    ON document.id IN (
      SELECT id FROM search_index CROSS JOIN search_documents ON id = search_index.rowid
      WHERE search_index MATCH value AND item_type <> 'capture'
      ORDER BY search_index.rowid DESC LIMIT ${MAX_ITEMS_PER_KEYWORD}
    )
  )
  SELECT 'task' AS type, title, tags, due_at AS dueAt FROM tasks
  WHERE id IN (SELECT item_id FROM matches WHERE item_type = 'task')
  UNION ALL
  SELECT 'memory', title, tags, NULL FROM memories
  WHERE id IN (SELECT item_id FROM matches WHERE item_type = 'memory')`;

/** The newest tasks and memories outside Trash with one of `keywords`, or its plural, in the title or tags. */
export async function selectExamples(
  reader: SqlExecutor,
  keywords: string[],
): Promise<StoredExample[]> {
  if (keywords.length === 0) return [];
  const expressions = keywords.map((keyword) => `title : ("${keyword}" OR "${keyword}s")`);
  const rows = await reader.queryRows<{
    type: StoredExample['type'];
    title: string;
    tags: string;
    dueAt: string | null;
  }>(EXAMPLES_QUERY, [JSON.stringify(expressions)]);
  return rows.map(({ type, title, tags, dueAt }) => ({
    type,
    title,
    tags: JSON.parse(tags) as string[],
    hasDueAt: dueAt !== null,
  }));
}
