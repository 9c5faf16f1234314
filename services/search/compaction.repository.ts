import { insertVacuumRequest } from '@/services/database/vacuum.repository';
import type { SqlExecutor } from '@/types/database';

/** Commit it with the purge, so that the next process compacts the index if this one is killed. */
export async function insertCompactionRequest(writer: SqlExecutor): Promise<void> {
  await writer.runStatement('INSERT INTO compaction_requests DEFAULT VALUES');
}

export async function findLatestRequestId(reader: SqlExecutor): Promise<number | null> {
  const [row] = await reader.queryRows<{ id: number | null }>(
    'SELECT max(id) AS id FROM compaction_requests',
  );
  return row?.id ?? null;
}

/** Must run outside a transaction. Requests after `requestId` stay pending. */
export async function finishCompaction(connection: SqlExecutor, requestId: number): Promise<void> {
  // The write-ahead log keeps earlier versions of each page, which `secure_delete` does not erase.
  await connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE)');
  await insertVacuumRequest(connection);
  await connection.runStatement('DELETE FROM compaction_requests WHERE id <= ?', [requestId]);
}
