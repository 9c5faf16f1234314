import type { SqlExecutor } from '@/types/database';

export async function insertVacuumRequest(writer: SqlExecutor): Promise<void> {
  await writer.runStatement('INSERT INTO vacuum_requests DEFAULT VALUES');
}

export async function hasVacuumRequest(reader: SqlExecutor): Promise<boolean> {
  return (await reader.queryRows('SELECT 1 FROM vacuum_requests LIMIT 1')).length > 0;
}

export async function getDatabaseSizeBytes(reader: SqlExecutor): Promise<number> {
  const [row] = await reader.queryRows<{ sizeBytes: number }>(
    'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size',
  );
  return row?.sizeBytes ?? 0;
}

/** Needs exclusive use of the database. The requests stay pending when it fails. */
export async function vacuumDatabase(connection: SqlExecutor): Promise<void> {
  try {
    await connection.executeScript('VACUUM');
  } finally {
    // Also after a failure, which can leave the log as large as the database.
    await connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE)');
  }
  await connection.runStatement('DELETE FROM vacuum_requests');
}
