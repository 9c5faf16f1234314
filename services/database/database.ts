import type { DatabaseDriver, SqlConnection, SqlExecutor } from '@/types/database';
import type { ItemChange } from '@/types/items';
import type { Unsubscribe } from '@/types/system';
import { createSerialQueue } from '@/utils/concurrency';
import { createEmitter } from '@/utils/emitter';

import { DatabaseClosedError } from './databaseErrors';
import { migrateDatabase } from './migrations';
import { runInTransaction } from './sql';

export interface Transaction extends SqlExecutor {
  /** Filled by the item repository and published after the commit. */
  readonly itemChanges: ItemChange[];
}

export interface DatabaseEvent {
  /** Empty when the commit changed no capture, task or memory. */
  itemChanges: ItemChange[];
  /** True when a restore replaced every table. */
  isReplaced: boolean;
  /** Copied from `TransactionOptions.isImport`. */
  isImport?: boolean;
}

export interface TransactionOptions {
  /** Suppresses the change event. For writes that no screen or worker reads. */
  isSilent?: boolean;
  /** Marks inserted captures as imported, so that they are not auto-sorted or announced. */
  isImport?: boolean;
}

/**
 * Jobs on the main connection share one queue, so a read never sees uncommitted rows. Such a job
 * must use only the executor that it receives: calling back into `Database` deadlocks.
 */
export interface Database {
  runRead<Result>(job: (reader: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Resolves after a durable commit. Rolls back when `job` throws. */
  runTransaction<Result>(
    job: (transaction: Transaction) => Promise<Result>,
    options?: TransactionOptions,
  ): Promise<Result>;
  /** Each statement of `job` commits durably by itself. Publishes no change event. */
  runAutocommit<Result>(job: (writer: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Gives `job` the main connection outside a transaction, while no other connection is open. */
  runExclusive<Result>(job: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
  /**
   * Gives a slow `job` a second connection, on which it must change no row. Reads and transactions
   * run meanwhile, and `job` may start them. Exclusive and other concurrent jobs wait for it.
   */
  runConcurrent<Result>(job: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
  /** How often `SqlConnection.replaceFromFile` has replaced the database since it was opened. */
  getReplacementCount(): number;
  /** Publishes an `isReplaced` event after `SqlConnection.replaceFromFile`. */
  notifyReplaced(): void;
  addChangeListener(listener: (event: DatabaseEvent) => void): Unsubscribe;
  /** Waits for running jobs and queued reads and transactions. Others reject with `DatabaseClosedError`. */
  close(): Promise<void>;
}

const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  -- Up to 64 MB, allocated as pages are read, for the search index. The default is 2 MB.
  PRAGMA cache_size = -64000;
`;

export async function executeTransaction<Result>(
  connection: SqlExecutor,
  job: (transaction: Transaction) => Promise<Result>,
): Promise<{ result: Result; itemChanges: ItemChange[] }> {
  const itemChanges: ItemChange[] = [];
  const result = await runInTransaction(connection, () =>
    job({
      itemChanges,
      executeScript: (sql) => connection.executeScript(sql),
      runStatement: (sql, parameters) => connection.runStatement(sql, parameters),
      queryRows: (sql, parameters) => connection.queryRows(sql, parameters),
    }),
  );
  return { result, itemChanges };
}

/** Rejects when the file cannot be opened or migrated. The file is never deleted or replaced. */
export async function openDatabase(
  driver: DatabaseDriver,
  onListenerError: (error: unknown) => void,
): Promise<Database> {
  const connection = await driver.openMainDatabase();
  try {
    await connection.executeScript(CONNECTION_PRAGMAS);
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const enqueueJob = createSerialQueue();
  // An exclusive job waits here for a concurrent one, where it does not hold up the main queue.
  const enqueueExclusiveOrConcurrent = createSerialQueue();
  const emitter = createEmitter<DatabaseEvent>();
  let isClosed = false;
  let replacementCount = 0;
  const exclusiveConnection: SqlConnection = {
    ...connection,
    async replaceFromFile(filePath) {
      await connection.replaceFromFile(filePath);
      replacementCount += 1;
    },
  };

  function enqueueWhileOpen<Result>(job: () => Promise<Result>): Promise<Result> {
    return isClosed ? Promise.reject(new DatabaseClosedError()) : enqueueJob(job);
  }

  return {
    runRead: (job) => enqueueWhileOpen(() => job(connection)),
    runTransaction: (job, options) =>
      enqueueWhileOpen(async () => {
        const { result, itemChanges } = await executeTransaction(connection, job);
        if (!options?.isSilent) {
          emitter.emitEvent({ itemChanges, isReplaced: false, isImport: options?.isImport });
        }
        return result;
      }),
    runAutocommit: (job) => enqueueWhileOpen(() => job(connection)),
    runExclusive: (job) =>
      enqueueExclusiveOrConcurrent(() => enqueueWhileOpen(() => job(exclusiveConnection))),
    runConcurrent: (job) =>
      enqueueExclusiveOrConcurrent(async () => {
        if (isClosed) throw new DatabaseClosedError();
        const secondaryConnection = await driver.openSecondaryConnection();
        try {
          // A checkpoint and a copy are only as durable as their connection's setting.
          await secondaryConnection.executeScript('PRAGMA synchronous = FULL');
          // Otherwise a copy keeps rows in unused page space, where a later purge cannot erase them.
          await secondaryConnection.executeScript('PRAGMA secure_delete = ON');
          return await job(secondaryConnection);
        } finally {
          await secondaryConnection.close();
        }
      }),
    getReplacementCount: () => replacementCount,
    notifyReplaced: () => emitter.emitEvent({ itemChanges: [], isReplaced: true }),
    addChangeListener: (listener) =>
      emitter.addListener((event) => {
        // A throwing listener must not make a committed write look failed.
        try {
          listener(event);
        } catch (error) {
          onListenerError(error);
        }
      }),
    close() {
      isClosed = true;
      return enqueueExclusiveOrConcurrent(() => enqueueJob(() => connection.close()));
    },
  };
}
