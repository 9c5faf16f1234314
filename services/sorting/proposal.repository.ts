import { selectColumn } from '@/services/database/sql';
import type { SqlExecutor } from '@/types/database';
import type { Proposal } from '@/types/sorting';

const EDITED_CONDITION = "proposal ->> 'isEdited'";

export async function findProposal(
  reader: SqlExecutor,
  captureId: string,
): Promise<Proposal | null> {
  const [row] = await reader.queryRows<{ proposal: string }>(
    'SELECT proposal FROM sort_proposals WHERE capture_id = ?',
    [captureId],
  );
  return row ? (JSON.parse(row.proposal) as Proposal) : null;
}

/** The subset of `captureIds` that has a stored proposal. */
export async function findProposedCaptureIds(
  reader: SqlExecutor,
  captureIds: string[],
): Promise<Set<string>> {
  const rows = await reader.queryRows<{ capture_id: string }>(
    'SELECT capture_id FROM sort_proposals WHERE capture_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(captureIds)],
  );
  return new Set(rows.map((row) => row.capture_id));
}

/** The subset of `captureIds` whose proposal holds the user's edits. */
export function selectEditedCaptureIds(
  reader: SqlExecutor,
  captureIds: string[],
): Promise<string[]> {
  return selectColumn(
    reader,
    'capture_id',
    `SELECT capture_id FROM sort_proposals
     WHERE capture_id IN (SELECT value FROM json_each(?)) AND ${EDITED_CONDITION}`,
    [JSON.stringify(captureIds)],
  );
}

/** The captures that were updated after `sinceISO` and have an edited proposal. */
export function selectCaptureIdsReviewedSince(
  reader: SqlExecutor,
  sinceISO: string,
): Promise<string[]> {
  return selectColumn(
    reader,
    'capture_id',
    `SELECT capture_id FROM sort_proposals JOIN captures ON captures.id = capture_id
     WHERE ${EDITED_CONDITION} AND updated_at > ? AND state <> 'sorted' AND deleted_at IS NULL`,
    [sinceISO],
  );
}

export async function upsertProposal(
  writer: SqlExecutor,
  captureId: string,
  proposal: Proposal,
): Promise<void> {
  await writer.runStatement('INSERT OR REPLACE INTO sort_proposals VALUES (?, ?)', [
    captureId,
    JSON.stringify(proposal),
  ]);
}

export async function deleteProposal(writer: SqlExecutor, captureId: string): Promise<void> {
  await writer.runStatement('DELETE FROM sort_proposals WHERE capture_id = ?', [captureId]);
}
