import { countRowsCapped } from '@/services/database/sql';
import type { SqlExecutor } from '@/types/database';

/** A job with this many attempts has failed, and runs again only on request. */
export const MAX_ATTEMPT_COUNT = 2;

// CROSS JOIN keeps the job table as the outer loop.
const JOBS_OUTSIDE_TRASH = `transcription_jobs AS jobs
  CROSS JOIN captures ON captures.id = jobs.capture_id AND captures.deleted_at IS NULL`;

export interface TranscriptionJob {
  captureId: string;
  attemptCount: number;
  audioPath: string;
  durationSec: number | null;
}

/** Capped; display them with `formatCount`. */
export interface TranscriptionCounts {
  waitingCount: number;
  failedCount: number;
}

/** The newest of the jobs with the fewest attempts, below `attemptLimit`. */
export async function selectNextJob(
  reader: SqlExecutor,
  attemptLimit: number,
  excludedIds: string[],
): Promise<TranscriptionJob | null> {
  const [job] = await reader.queryRows<TranscriptionJob>(
    `SELECT capture_id AS captureId, attempt_count AS attemptCount,
            audio_path AS audioPath, duration_sec AS durationSec
     FROM ${JOBS_OUTSIDE_TRASH}
     WHERE attempt_count < ? AND capture_id NOT IN (SELECT value FROM json_each(?))
     ORDER BY attempt_count, jobs.created_at DESC LIMIT 1`,
    [attemptLimit, JSON.stringify(excludedIds)],
  );
  return job ?? null;
}

export async function countJobs(
  reader: SqlExecutor,
  recentlyFailedIds: string[],
): Promise<TranscriptionCounts> {
  const isFailed = '(attempt_count >= ? OR capture_id IN (SELECT value FROM json_each(?)))';
  const parameters = [MAX_ATTEMPT_COUNT, JSON.stringify(recentlyFailedIds)];
  const countWhere = (condition: string): Promise<number> =>
    countRowsCapped(reader, `${JOBS_OUTSIDE_TRASH} WHERE ${condition}`, parameters);
  return {
    waitingCount: await countWhere(`NOT ${isFailed}`),
    failedCount: await countWhere(isFailed),
  };
}

export async function updateAttemptCount(
  writer: SqlExecutor,
  captureId: string,
  attemptCount: number,
): Promise<void> {
  await writer.runStatement(
    'UPDATE transcription_jobs SET attempt_count = ? WHERE capture_id = ?',
    [attemptCount, captureId],
  );
}

export async function resetAttemptCounts(writer: SqlExecutor): Promise<void> {
  await writer.runStatement(
    'UPDATE transcription_jobs SET attempt_count = 0 WHERE attempt_count > 0',
  );
}

/** Resolves to false when the job no longer exists. */
export async function deleteJob(writer: SqlExecutor, captureId: string): Promise<boolean> {
  const sql = 'DELETE FROM transcription_jobs WHERE capture_id = ?';
  return (await writer.runStatement(sql, [captureId])) > 0;
}
