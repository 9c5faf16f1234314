import { statSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { runCheckpoint, runWithManualCheckpoints } from '@/services/database/checkpoints';
import { MAIN_DATABASE_PATH } from '@/test/support/nodeDatabaseDriver';
import { createTestApp } from '@/test/support/testApp';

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
