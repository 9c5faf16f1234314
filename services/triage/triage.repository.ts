import { INBOX_CONDITION } from '@/services/captures/capture.repository';
import type { SqlExecutor } from '@/types/database';

import type { TriageCandidate } from './triageRules';

/** The `limit` oldest Inbox captures that were never deferred, and the `limit` deferred first. */
export function selectTriageCandidates(
  reader: SqlExecutor,
  limit: number,
): Promise<TriageCandidate[]> {
  return reader.queryRows<TriageCandidate>(
    `SELECT * FROM (
       SELECT id, created_at AS waitingSince FROM captures
       WHERE ${INBOX_CONDITION} AND id NOT IN (SELECT capture_id FROM capture_deferrals)
       ORDER BY created_at, id LIMIT ?
     ) UNION ALL SELECT * FROM (
       SELECT id, deferred_at FROM capture_deferrals CROSS JOIN captures ON id = capture_id
       WHERE ${INBOX_CONDITION} ORDER BY deferred_at LIMIT ?
     )`,
    [limit, limit],
  );
}

export async function selectDeferredAt(
  reader: SqlExecutor,
  captureId: string,
): Promise<string | null> {
  const [row] = await reader.queryRows<{ deferredAt: string }>(
    'SELECT deferred_at AS deferredAt FROM capture_deferrals WHERE capture_id = ?',
    [captureId],
  );
  return row?.deferredAt ?? null;
}

export async function setDeferredAt(
  writer: SqlExecutor,
  captureId: string,
  deferredAt: string | null,
): Promise<void> {
  await writer.runStatement('DELETE FROM capture_deferrals WHERE capture_id = ?', [captureId]);
  if (deferredAt === null) return;
  await writer.runStatement(
    'INSERT INTO capture_deferrals (capture_id, deferred_at) VALUES (?, ?)',
    [captureId, deferredAt],
  );
}
