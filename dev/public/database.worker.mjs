// SQLite with FTS5 for the browser. dev/platform/browserDatabaseDriver.ts sends the requests.

import initializeSqlite from './vendor/sqlite/index.mjs';

const CONNECTION_PRAGMAS = [
  'journal_mode',
  'cache_size',
  'foreign_keys',
  'secure_delete',
  'synchronous',
];
const HANDLE_RETRY_DELAY_MS = 50;
const MAX_HANDLE_RETRY_COUNT = 200;
// The pool has no file locks, so the secondary connection is the main one between its transactions.
const SECONDARY_CONNECTION_ID = 0;

const sqliteReady = initializeSqlite();
const connections = new Map();
let nextConnectionId = 1;
let mainConnectionId;
let mainPragmas;
let sqlite;
let pool;

/**
 * After a reload the previous worker can still hold its file handles. The pool deletes its own
 * directory when it cannot acquire one, so it is installed only once all of them are free.
 */
async function waitForFileHandles(directory) {
  for await (const entry of directory.values()) {
    if (entry.kind === 'directory') {
      await waitForFileHandles(entry);
      continue;
    }
    for (let retryCount = 0; ; retryCount++) {
      try {
        (await entry.createSyncAccessHandle()).close();
        break;
      } catch (error) {
        if (retryCount === MAX_HANDLE_RETRY_COUNT) throw error;
        await new Promise((resolve) => setTimeout(resolve, HANDLE_RETRY_DELAY_MS));
      }
    }
  }
}

async function installPool(directoryName) {
  const root = await navigator.storage.getDirectory();
  await waitForFileHandles(await root.getDirectoryHandle(directoryName, { create: true }));
  return sqlite.installOpfsSAHPoolVfs({ directory: directoryName });
}

// Each replacement is imported as the next generation, which makes it atomic.
const getFileName = (generation) => `/main-${generation}.db`;

function getLatestGeneration() {
  const generations = pool.getFileNames().map((name) => Number(/\d+/.exec(name)?.[0] ?? 0));
  return Math.max(1, ...generations);
}

function openLatestGeneration() {
  const fileName = getFileName(getLatestGeneration());
  for (const name of pool.getFileNames()) {
    if (!name.startsWith(fileName)) pool.unlink(name);
  }
  // The pool has no shared memory, so it supports WAL mode only with an exclusive lock.
  return new pool.OpfsSAHPoolDb(fileName).exec('PRAGMA locking_mode = EXCLUSIVE');
}

function addConnection(database) {
  connections.set(nextConnectionId, database);
  return nextConnectionId++;
}

/** A script that reapplies the connection's current settings. */
function serializePragmas(database) {
  return CONNECTION_PRAGMAS.map(
    (name) => `PRAGMA ${name} = ${database.selectValue(`PRAGMA ${name}`)};`,
  ).join('');
}

async function waitForAutocommit(database) {
  while (!sqlite.capi.sqlite3_get_autocommit(database)) {
    await new Promise((resolve) => setTimeout(resolve));
  }
}

const handlers = {
  async openMain({ directoryName }) {
    pool ??= await installPool(directoryName);
    mainConnectionId = addConnection(openLatestGeneration());
    return mainConnectionId;
  },

  openSecondary() {
    const database = connections.get(mainConnectionId);
    mainPragmas = serializePragmas(database);
    connections.set(SECONDARY_CONNECTION_ID, database);
    return SECONDARY_CONNECTION_ID;
  },

  openBytes({ bytes }) {
    const { capi, oo1, wasm } = sqlite;
    const database = new oo1.DB(':memory:');
    if (bytes.length > 0) {
      // Header bytes 18 and 19 select the journal mode. An in-memory database cannot use WAL.
      bytes.fill(1, 18, 20);
      const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
      const pointer = wasm.allocFromTypedArray(bytes);
      database.checkRc(
        capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, flags),
      );
    }
    return addConnection(database);
  },

  executeScript({ connectionId, sql }) {
    connections.get(connectionId).exec(sql);
  },

  runStatement: ({ connectionId, sql, parameters }) =>
    connections.get(connectionId).exec({ sql, bind: parameters }).changes(),

  queryRows: ({ connectionId, sql, parameters }) =>
    connections
      .get(connectionId)
      .exec({ sql, bind: parameters, rowMode: 'object', returnValue: 'resultRows' }),

  exportBytes: ({ connectionId }) =>
    sqlite.capi.sqlite3_js_db_export(connections.get(connectionId)),

  replaceMain({ connectionId, bytes }) {
    const previous = connections.get(connectionId);
    const pragmas = serializePragmas(previous);
    pool.importDb(getFileName(getLatestGeneration() + 1), bytes);
    previous.close();
    connections.set(connectionId, openLatestGeneration().exec(pragmas));
  },

  close({ connectionId }) {
    const database = connections.get(connectionId);
    if (connectionId === SECONDARY_CONNECTION_ID) database.exec(mainPragmas);
    else database.close();
    connections.delete(connectionId);
  },
};

self.onmessage = async ({ data: { requestId, method, payload } }) => {
  try {
    sqlite = await sqliteReady;
    if (payload.connectionId === SECONDARY_CONNECTION_ID) {
      await waitForAutocommit(connections.get(mainConnectionId));
    }
    self.postMessage({ requestId, result: await handlers[method](payload) });
  } catch (error) {
    self.postMessage({ requestId, errorMessage: error.message });
  }
};
