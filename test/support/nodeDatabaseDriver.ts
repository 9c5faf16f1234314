import { mkdirSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { backup, DatabaseSync } from '@photostructure/sqlite';

import type { DatabaseDriver, SqlConnection } from '@/types/database';

export const MAIN_DATABASE_PATH = 'SQLite/ohalso.db';

function openConnection(rootDirectory: string, filePath: string): SqlConnection {
  function prepareAbsolutePath(relativePath: string): string {
    const absolutePath = join(rootDirectory, relativePath);
    mkdirSync(dirname(absolutePath), { recursive: true });
    return absolutePath;
  }

  const databasePath = prepareAbsolutePath(filePath);
  const database = new DatabaseSync(databasePath);
  // As in expo-sqlite's Android build. The default here writes statement journals to files.
  database.exec('PRAGMA temp_store = MEMORY');
  const statements = new Map<string, ReturnType<typeof database.prepare>>();

  function getStatement(sql: string) {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  return {
    executeScript: async (sql) => database.exec(sql),
    runStatement: async (sql, parameters = []) =>
      Number(getStatement(sql).run(...parameters).changes),
    queryRows: async (sql, parameters = []) => getStatement(sql).all(...parameters),
    async copyToFile(destinationPath) {
      const absolutePath = prepareAbsolutePath(destinationPath);
      rmSync(absolutePath, { force: true });
      getStatement('VACUUM INTO ?').run(absolutePath);
    },
    async replaceFromFile(sourcePath) {
      const source = new DatabaseSync(join(rootDirectory, sourcePath), { readOnly: true });
      try {
        await backup(source, databasePath);
      } finally {
        source.close();
      }
    },
    close: async () => database.close(),
  };
}

export function createNodeDatabaseDriver(rootDirectory: string): DatabaseDriver {
  return {
    openMainDatabase: async () => openConnection(rootDirectory, MAIN_DATABASE_PATH),
    openSecondaryConnection: async () => openConnection(rootDirectory, MAIN_DATABASE_PATH),
    openDatabaseFile: async (filePath) => openConnection(rootDirectory, filePath),
  };
}
