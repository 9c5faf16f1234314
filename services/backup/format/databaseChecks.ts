import { PLAIN_FILE_NAME_PATTERN } from '@/services/audio/audioFiles';
import { selectItemAudio } from '@/services/audio/audioHolds.repository';
import { getSchemaVersion, MIGRATIONS, SCHEMA_VERSION } from '@/services/database/migrations';
import { runInTransaction } from '@/services/database/sql';
import { ITEM_TABLES } from '@/services/items/itemTables';
import type { DatabaseDriver, SqlConnection, SqlExecutor } from '@/types/database';

import { BackupError } from '../backupErrors';
import { WORK_DIRECTORY } from '../backupPaths';

const REFERENCE_DATABASE_PATH = `${WORK_DIRECTORY}/reference.db`;
const CORRUPTION_MESSAGE_PATTERN = /malformed|not a database|corrupt|unsupported file format/i;
// A work database is deleted after a crash, so its commits need no fsync.
const WORK_DATABASE_PRAGMAS = `
  PRAGMA synchronous = OFF;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -16000;
`;

export function isCorruptionError(error: unknown): boolean {
  return error instanceof Error && CORRUPTION_MESSAGE_PATTERN.test(error.message);
}

/** Opens the work database at `filePath` for the duration of `job`. */
export async function runOnDatabaseFile<Result>(
  driver: DatabaseDriver,
  filePath: string,
  job: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  const connection = await driver.openDatabaseFile(filePath);
  try {
    await connection.executeScript(WORK_DATABASE_PRAGMAS);
    return await job(connection);
  } finally {
    await connection.close();
  }
}

/** Every table, index, trigger and view, without comments or whitespace. */
async function describeSchema(reader: SqlExecutor): Promise<string> {
  // FTS5 writes the SQL of its shadow tables, so that text can differ between SQLite versions.
  const rows = await reader.queryRows<{ definition: string }>(
    `SELECT iif(type = 'table' AND name IN (SELECT name FROM pragma_table_list WHERE type = 'shadow'),
       name, sql) AS definition
     FROM sqlite_schema
     WHERE sql IS NOT NULL AND NOT (type = 'table' AND name LIKE 'sqlite_stat_')
     ORDER BY name, type`,
  );
  return rows.map(({ definition }) => definition.replace(/--[^\n]*|\s+/g, '')).join('\n');
}

/** Rejects unless the schema is exactly what this app's migrations create for its version. */
export async function verifySchema(driver: DatabaseDriver, reader: SqlExecutor): Promise<void> {
  const version = await getSchemaVersion(reader);
  if (version > SCHEMA_VERSION) {
    throw new BackupError('newerFormat', `user_version ${version} exceeds ${SCHEMA_VERSION}`);
  }
  if (version < 1) throw new BackupError('damaged', `user_version is ${version}`);

  const expectedSchema = await runOnDatabaseFile(driver, REFERENCE_DATABASE_PATH, (reference) =>
    runInTransaction(reference, async () => {
      await reference.executeScript(MIGRATIONS.slice(0, version).join('\n'));
      return describeSchema(reference);
    }),
  );
  if ((await describeSchema(reader)) !== expectedSchema) {
    throw new BackupError('damaged', `Schema differs from that of user_version ${version}`);
  }
}

/** Describes the first problem in a database of the current schema; null when there is none. */
export async function findContentProblem(reader: SqlExecutor): Promise<string | null> {
  const [result] = await reader.queryRows<{ integrity_check: string }>('PRAGMA integrity_check(1)');
  if (result?.integrity_check !== 'ok') return 'integrity_check failed';

  for (const table of Object.values(ITEM_TABLES)) {
    const conditions = table.columns
      .filter((column) => column.encoding === 'json')
      .map(({ name }) => `iif(json_valid(${name}), json_type(${name}), NULL) IS NOT 'array'`);
    const invalidRows = await reader.queryRows(
      `SELECT 1 FROM ${table.name} WHERE ${conditions.join(' OR ')} LIMIT 1`,
    );
    if (invalidRows.length > 0) return `A JSON column of ${table.name} is not an array`;
  }

  const audioPaths = await selectItemAudio(reader);
  const arePathsPlain = audioPaths.every((audioPath) => PLAIN_FILE_NAME_PATTERN.test(audioPath));
  return arePathsPlain ? null : 'An audio_path is not a plain file name';
}
