import type { DatabaseDriver, SqlConnection } from '@/types/database';

import type { BrowserFileStore } from './browserFileStore';
import { APP_DATABASE_DIRECTORY } from './browserStorage';
import type { SimulatedDisk } from './simulatedDisk';

interface WorkerResponse {
  requestId: number;
  result?: unknown;
  errorMessage?: string;
}

type CallWorker = <Result>(method: string, payload: object) => Promise<Result>;

function startDatabaseWorker(): CallWorker {
  const worker = new Worker('/database.worker.mjs', { type: 'module' });
  const responseHandlers = new Map<number, (response: WorkerResponse) => void>();
  let nextRequestId = 1;

  worker.onmessage = ({ data }: MessageEvent<WorkerResponse>) => {
    responseHandlers.get(data.requestId)?.(data);
    responseHandlers.delete(data.requestId);
  };

  return async <Result>(method: string, payload: object) => {
    const requestId = nextRequestId++;
    const { result, errorMessage } = await new Promise<WorkerResponse>((resolve) => {
      responseHandlers.set(requestId, resolve);
      worker.postMessage({ requestId, method, payload });
    });
    if (errorMessage !== undefined) throw new Error(errorMessage);
    return result as Result;
  };
}

export function createBrowserDatabaseDriver(
  files: BrowserFileStore,
  disk: SimulatedDisk,
): DatabaseDriver {
  const callWorker = startDatabaseWorker();

  function createConnection(connectionId: number): SqlConnection {
    return {
      executeScript: (sql) => callWorker('executeScript', { connectionId, sql }),
      async runStatement(sql, parameters) {
        disk.assertHasSpace();
        return callWorker('runStatement', { connectionId, sql, parameters });
      },
      queryRows: (sql, parameters) => callWorker('queryRows', { connectionId, sql, parameters }),
      async copyToFile(filePath) {
        const bytes = await callWorker<Uint8Array<ArrayBuffer>>('exportBytes', { connectionId });
        await files.writeBlob(filePath, new Blob([bytes]));
      },
      async replaceFromFile() {
        throw new Error(`replaceFromFile requires the main connection, not ${connectionId}`);
      },
      close: () => callWorker('close', { connectionId }),
    };
  }

  return {
    async openMainDatabase() {
      const connectionId = await callWorker<number>('openMain', {
        directoryName: APP_DATABASE_DIRECTORY,
      });
      return {
        ...createConnection(connectionId),
        replaceFromFile: async (filePath) =>
          callWorker('replaceMain', { connectionId, bytes: await files.readAllBytes(filePath) }),
      };
    },

    openSecondaryConnection: async () =>
      createConnection(await callWorker<number>('openSecondary', {})),

    /** The file is loaded into memory and written back by `close`. */
    async openDatabaseFile(filePath) {
      const fileInfo = await files.getFileInfo(filePath);
      const bytes = fileInfo ? await files.readAllBytes(filePath) : new Uint8Array();
      const connection = createConnection(await callWorker<number>('openBytes', { bytes }));
      return {
        ...connection,
        close: () => connection.copyToFile(filePath).finally(connection.close),
      };
    },
  };
}
