export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement with positional parameters. Resolves to the changed row count. */
  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<number>;
  queryRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection. Every `filePath` is a `FileStore` path. */
export interface SqlConnection extends SqlExecutor {
  /** Writes a consistent single-file copy of this database, replacing any file at `filePath`. */
  copyToFile(filePath: string): Promise<void>;
  /** Atomically replaces the contents of this database. The connection stays usable. */
  replaceFromFile(filePath: string): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  /** Opens the app's database, creating it only when no file exists. */
  openMainDatabase(): Promise<SqlConnection>;
  /** Opens a second connection to the open main database. It sees only committed data. */
  openSecondaryConnection(): Promise<SqlConnection>;
  /** Opens a database file in the `FileStore`. Writes are in that file once `close` resolves. */
  openDatabaseFile(filePath: string): Promise<SqlConnection>;
}
