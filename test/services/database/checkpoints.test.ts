import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test, vi } from 'vitest';

import {
  DEFAULT_BATCHES_PER_CHECKPOINT,
  runCheckpoint,
  runWithManualCheckpoints,
} from '@/services/database/checkpoints';
import { interceptMethods } from '@/test/support/methodInterception';
import { MAIN_DATABASE_PATH } from '@/test/support/nodeDatabaseDriver';
import { createTestApp, type TestApp } from '@/test/support/testApp';

/** Calls `onPass` after each checkpoint on a second connection. */
function interceptCheckpoints({ platform: { databaseDriver } }: TestApp, onPass: () => unknown) {
  const { openSecondaryConnection } = databaseDriver;
  databaseDriver.openSecondaryConnection = async () =>
    interceptMethods(await openSecondaryConnection(), async ({ invokeMethod, parameters }) => {
      const result = await invokeMethod(...parameters);
      if (String(parameters[0]).includes('wal_checkpoint')) await onPass();
      return result;
    });
}

test('the second connection also copies a commit that its first pass missed', async () => {
  const app = await createTestApp();
  interceptCheckpoints(
    app,
    vi.fn().mockImplementationOnce(() => app.addTextCapture('xylophone')),
  );
  // Skips the last pass, which runs on the main connection.
  vi.spyOn(app.services.database, 'runAutocommit').mockResolvedValue(undefined);

  await runCheckpoint(app.services);

  expect(readFileSync(join(app.rootDirectory, MAIN_DATABASE_PATH)).includes('xylophone')).toBe(
    true,
  );
});

test('a checkpoint finishes although a commit follows every pass', async () => {
  const app = await createTestApp();
  interceptCheckpoints(app, () => app.addTextCapture('milk'));

  await expect(runCheckpoint(app.services)).resolves.toBeUndefined();
});

test('a job of many batches is checkpointed at intervals', async () => {
  const { services } = await createTestApp();
  const runConcurrent = vi.spyOn(services.database, 'runConcurrent');

  await runWithManualCheckpoints(services, async (finishBatch) => {
    for (let index = 0; index < 2 * DEFAULT_BATCHES_PER_CHECKPOINT; index++) await finishBatch();
    expect(runConcurrent).toHaveBeenCalledTimes(2);
  });
});

test('the log is reused after a checkpoint that a save overlapped', async () => {
  const app = await createTestApp();
  const getLogSize = () => statSync(join(app.rootDirectory, `${MAIN_DATABASE_PATH}-wal`)).size;
  const { databaseDriver } = app.platform;
  const { openSecondaryConnection } = databaseDriver;
  databaseDriver.openSecondaryConnection = async () => {
    // An open read keeps the checkpoint from copying the save, as if it had been committed later.
    const reader = await openSecondaryConnection();
    await reader.executeScript('BEGIN; SELECT count(*) FROM captures');
    await app.addTextCapture('overlap');
    const connection = await openSecondaryConnection();
    return { ...connection, close: () => reader.close().then(connection.close) };
  };
  await runCheckpoint(app.services);
  const sizeBefore = getLogSize();

  await app.addTextCapture('later');

  expect(getLogSize()).toBe(sizeBefore);
});

test('automatic checkpoints resume after a job fails', async () => {
  const { services } = await createTestApp();

  const job = runWithManualCheckpoints(services, () =>
    Promise.reject(new Error('injected failure')),
  );

  await expect(job).rejects.toThrow('injected failure');
  const rows = await services.database.runRead((reader) =>
    reader.queryRows('PRAGMA wal_autocheckpoint'),
  );
  expect(rows).toEqual([{ wal_autocheckpoint: 1000 }]);
});
