import { selectItems } from '@/services/items/itemRead.repository';
import type { SqlExecutor } from '@/types/database';
import type { Capture } from '@/types/items';

export type SortJobOrigin = 'manual' | 'automatic';

export interface SortJob {
  captureId: string;
  origin: SortJobOrigin;
}

const PROCESSING_CONDITION = "state = 'processing' AND deleted_at IS NULL";
const HAS_TEXT_CONDITION = "coalesce(text, transcript, '') <> ''";

export async function hasSortWork(reader: SqlExecutor): Promise<boolean> {
  const rows = await reader.queryRows(
    `SELECT 1 FROM sort_jobs UNION ALL SELECT 1 FROM captures WHERE ${PROCESSING_CONDITION} LIMIT 1`,
  );
  return rows.length > 0;
}

/** Ignores jobs that wait for a transcript. */
export async function hasJobWithText(reader: SqlExecutor): Promise<boolean> {
  const rows = await reader.queryRows(
    `SELECT 1 FROM sort_jobs CROSS JOIN captures ON captures.id = capture_id
     WHERE ${HAS_TEXT_CONDITION} LIMIT 1`,
  );
  return rows.length > 0;
}

export function selectProcessingCaptures(reader: SqlExecutor): Promise<Capture[]> {
  return selectItems(reader, 'capture', `WHERE ${PROCESSING_CONDITION}`);
}

/** The oldest queued captures that have words and are not being sorted. */
export function selectQueuedCaptures(reader: SqlExecutor, maxCount: number): Promise<Capture[]> {
  return selectItems(
    reader,
    'capture',
    `WHERE id IN (
       SELECT capture_id FROM sort_jobs CROSS JOIN captures ON captures.id = capture_id
       WHERE state <> 'processing' AND ${HAS_TEXT_CONDITION}
       ORDER BY sort_jobs.rowid LIMIT ?
     )`,
    [maxCount],
  );
}

/** Null when the capture has no job. */
export async function findAttemptCount(
  reader: SqlExecutor,
  captureId: string,
): Promise<number | null> {
  const [row] = await reader.queryRows<{ attempt_count: number }>(
    'SELECT attempt_count FROM sort_jobs WHERE capture_id = ?',
    [captureId],
  );
  return row?.attempt_count ?? null;
}

/** False when the job was cancelled or the stored words differ from those of `capture`. */
export async function isSortJobCurrent(reader: SqlExecutor, capture: Capture): Promise<boolean> {
  const rows = await reader.queryRows(
    `SELECT 1 FROM sort_jobs JOIN captures ON captures.id = capture_id
     WHERE capture_id = ? AND text IS ? AND transcript IS ?`,
    [capture.id, capture.text, capture.transcript],
  );
  return rows.length > 0;
}

/** An existing job keeps its position and attempt count, and stays manual once it is manual. */
export async function insertSortJobs(
  writer: SqlExecutor,
  captureIds: string[],
  origin: SortJobOrigin,
): Promise<void> {
  // Without a WHERE clause, SQLite would parse ON CONFLICT as a join constraint.
  await writer.runStatement(
    `INSERT INTO sort_jobs (capture_id, is_automatic) SELECT value, ? FROM json_each(?) WHERE true
     ON CONFLICT (capture_id) DO UPDATE SET is_automatic = is_automatic AND excluded.is_automatic`,
    [Number(origin === 'automatic'), JSON.stringify(captureIds)],
  );
}

/** The jobs of `captureIds`, in queue order. */
export function selectSortJobs(reader: SqlExecutor, captureIds: string[]): Promise<SortJob[]> {
  return reader.queryRows<SortJob>(
    `SELECT capture_id AS captureId, iif(is_automatic, 'automatic', 'manual') AS origin
     FROM sort_jobs WHERE capture_id IN (SELECT value FROM json_each(?)) ORDER BY rowid`,
    [JSON.stringify(captureIds)],
  );
}

export async function selectAutomaticJobIds(reader: SqlExecutor): Promise<string[]> {
  const rows = await reader.queryRows<{ captureId: string }>(
    'SELECT capture_id AS captureId FROM sort_jobs WHERE is_automatic',
  );
  return rows.map((row) => row.captureId);
}

export async function setAttemptCount(
  writer: SqlExecutor,
  captureId: string,
  attemptCount: number,
): Promise<void> {
  await writer.runStatement('UPDATE sort_jobs SET attempt_count = ? WHERE capture_id = ?', [
    attemptCount,
    captureId,
  ]);
}

export async function deleteSortJob(writer: SqlExecutor, captureId: string): Promise<void> {
  await writer.runStatement('DELETE FROM sort_jobs WHERE capture_id = ?', [captureId]);
}

export async function deleteAllSortJobs(writer: SqlExecutor): Promise<void> {
  await writer.runStatement('DELETE FROM sort_jobs');
}

/** 0 when the queue has never been paused. */
export async function getQueueResumeAtMs(reader: SqlExecutor): Promise<number> {
  const [row] = await reader.queryRows<{ resume_at_ms: number }>(
    'SELECT resume_at_ms FROM sort_queue_pause',
  );
  return row?.resume_at_ms ?? 0;
}

/** Never shortens an existing pause. */
export async function pauseQueue(writer: SqlExecutor, resumeAtMs: number): Promise<void> {
  await writer.runStatement(
    `INSERT INTO sort_queue_pause VALUES (1, ?)
     ON CONFLICT (id) DO UPDATE SET resume_at_ms = max(resume_at_ms, excluded.resume_at_ms)`,
    [resumeAtMs],
  );
}

export async function clearQueuePause(writer: SqlExecutor): Promise<void> {
  await writer.runStatement('DELETE FROM sort_queue_pause');
}
