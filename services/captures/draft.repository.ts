import type { SqlExecutor } from '@/types/database';

import type { TextCaptureInput } from './captureInput';

export type Draft = TextCaptureInput & { id: string };

export async function upsertDraft(writer: SqlExecutor, draft: Draft): Promise<void> {
  // The NOT EXISTS drops a draft write that was queued behind the save of the same capture.
  await writer.runStatement(
    `INSERT INTO drafts (id, capture_input)
     SELECT ?, ? WHERE NOT EXISTS (SELECT 1 FROM captures WHERE id = ?)
     ON CONFLICT (id) DO UPDATE SET capture_input = excluded.capture_input`,
    [draft.id, JSON.stringify(draft), draft.id],
  );
}

export async function selectDrafts(reader: SqlExecutor): Promise<Draft[]> {
  const rows = await reader.queryRows<{ json: string }>('SELECT capture_input AS json FROM drafts');
  return rows.map((row) => JSON.parse(row.json) as Draft);
}

export async function deleteDrafts(writer: SqlExecutor, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await writer.runStatement('DELETE FROM drafts WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
