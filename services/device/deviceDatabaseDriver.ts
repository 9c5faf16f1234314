import type { File } from 'expo-file-system';
import {
  backupDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { DatabaseDriver, SqlConnection, SqlValue } from '@/types/database';
import { createSerialQueue } from '@/utils/concurrency';

import { prepareDestination, resolveFile } from './deviceFileStore';

const MAIN_DATABASE_PATH = 'SQLite/ohalso.db';
const MAX_CACHED_STATEMENT_COUNT = 64;

function openFile(file: File): Promise<SQLiteDatabase> {
  return openDatabaseAsync(file.name, { useNewConnection: true }, file.parentDirectory.uri);
}

function createConnection(database: SQLiteDatabase): SqlConnection {
  // A prepared statement has one cursor, so calls must not overlap.
  const enqueueJob = createSerialQueue();
  // In order of last use. A cache hit saves the native prepare and finalize calls.
  const statements = new Map<string, SQLiteStatement>();

  async function trimStatementCache(maxCount: number): Promise<void> {
    for (const [sql, statement] of statements) {
      if (statements.size <= maxCount) return;
      statements.delete(sql);
      await statement.finalizeAsync();
    }
  }

  function runWithStatement<Result>(
    sql: string,
    job: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    return enqueueJob(async () => {
      await trimStatementCache(MAX_CACHED_STATEMENT_COUNT);
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.delete(sql);
      try {
        const result = await job(statement);
        statements.set(sql, statement);
        return result;
      } catch (error) {
        // Finalizing a failed statement releases it and reports the same error again.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    });
  }

  return {
    executeScript: (sql) => enqueueJob(() => database.execAsync(sql)),
    runStatement: (sql, parameters = []) =>
      runWithStatement(sql, async (statement) => {
        const result = await statement.executeAsync([...parameters]);
        // A statement with unread rows stays active and would block COMMIT.
        await result.getAllAsync();
        return result.changes;
      }),
    queryRows: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      runWithStatement(sql, async (statement) => {
        const result = await statement.executeAsync<Row>([...parameters]);
        return result.getAllAsync();
      }),
    copyToFile: (filePath) =>
      enqueueJob(async () => {
        const destination = prepareDestination(filePath);
        if (destination.exists) destination.delete();
        const absolutePath = decodeURIComponent(new URL(destination.uri).pathname);
        await database.runAsync('VACUUM INTO ?', [absolutePath]);
      }),
    replaceFromFile: (filePath) =>
      enqueueJob(async () => {
        const source = resolveFile(filePath);
        // Opening a missing file would create an empty database and copy that.
        if (!source.exists) throw new Error(`filePath ${filePath} does not exist`);
        const sourceDatabase = await openFile(source);
        try {
          await backupDatabaseAsync({ sourceDatabase, destDatabase: database });
        } finally {
          await sourceDatabase.closeAsync();
        }
      }),
    close: () =>
      enqueueJob(async () => {
        await trimStatementCache(0);
        await database.closeAsync();
      }),
  };
}

export function createDeviceDatabaseDriver(): DatabaseDriver {
  async function openDatabaseFile(filePath: string): Promise<SqlConnection> {
    return createConnection(await openFile(resolveFile(filePath)));
  }
  const openMainDatabase = (): Promise<SqlConnection> => openDatabaseFile(MAIN_DATABASE_PATH);
  // expo-sqlite runs each call on `Dispatchers.IO`, so two connections work in parallel.
  return { openDatabaseFile, openMainDatabase, openSecondaryConnection: openMainDatabase };
}
