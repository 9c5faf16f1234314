// The native half of expo-sqlite on a real SQLite. Database paths are `file:` URIs.
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import { backup, DatabaseSync, type StatementSyncInstance } from '@photostructure/sqlite';

type BindParameters = Record<number, unknown>;

class NativeStatement {
  statement!: StatementSyncInstance;
  private unreadRows: unknown[][] = [];

  async runAsync(database: NativeDatabase, values: BindParameters, blobs: BindParameters) {
    const rows = this.statement.all(...Object.values({ ...values, ...blobs }));
    const [firstRowValues = [], ...unreadRows] = rows.map((row) => [...row]);
    this.unreadRows = unreadRows;
    const counters = database.connection
      .prepare('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId')
      .get();
    return { ...counters, firstRowValues };
  }

  async getAllAsync() {
    return this.unreadRows.splice(0);
  }

  async getColumnNamesAsync() {
    return this.statement.columns().map((column) => column.name);
  }

  async finalizeAsync() {
    this.unreadRows = [];
  }
}

class NativeDatabase {
  readonly path;
  readonly connection;

  constructor(uri: string) {
    this.path = fileURLToPath(uri);
    // SQLite's default, which expo-sqlite keeps and this driver would change.
    this.connection = new DatabaseSync(this.path, { enableForeignKeyConstraints: false });
  }

  async initAsync() {}

  async execAsync(sql: string) {
    this.connection.exec(sql);
  }

  async prepareAsync(nativeStatement: NativeStatement, sql: string) {
    nativeStatement.statement = this.connection.prepare(sql);
    nativeStatement.statement.setReturnArrays(true);
  }

  async closeAsync() {
    this.connection.close();
  }
}

export const sqliteModule = {
  NativeDatabase,
  NativeStatement,

  async ensureDatabasePathExistsAsync(uri: string) {
    mkdirSync(dirname(fileURLToPath(uri)), { recursive: true });
  },

  async backupDatabaseAsync(destination: NativeDatabase, _name: string, source: NativeDatabase) {
    await backup(source.connection, destination.path);
  },
};
