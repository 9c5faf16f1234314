import { describe, expect, test, vi } from 'vitest';

import { createServices } from '@/services/createServices';
import { DatabaseClosedError } from '@/services/database/databaseErrors';
import { getSchemaVersion, MIGRATIONS, SCHEMA_VERSION } from '@/services/database/migrations';
import { MAIN_DATABASE_PATH } from '@/test/support/nodeDatabaseDriver';
import { createNodePlatform } from '@/test/support/nodePlatform';
import { createTemporaryDirectory, createTestApp } from '@/test/support/testApp';
import { silenceWarnings } from '@/test/support/warnings';

async function prepareDatabase(platform, sql) {
  const connection = await platform.databaseDriver.openMainDatabase();
  await connection.executeScript(sql);
  await connection.close();
}

async function runFailingDeletion({ services }) {
  const transaction = services.database.runTransaction(async (writer) => {
    await writer.runStatement('DELETE FROM memories');
    throw new Error('injected failure');
  });
  await expect(transaction).rejects.toThrow('injected failure');
}

test('a corrupt database file is reported and left unchanged', async () => {
  silenceWarnings();
  const platform = createNodePlatform(createTemporaryDirectory());
  const content = 'not a database '.repeat(100);
  await platform.files.writeText(MAIN_DATABASE_PATH, content);
  await expect(createServices(platform)).rejects.toThrow('not a database');
  expect(await platform.files.readText(MAIN_DATABASE_PATH)).toBe(content);
});

test('a database from a newer release is refused', async () => {
  silenceWarnings();
  const platform = createNodePlatform(createTemporaryDirectory());
  await prepareDatabase(platform, `PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  await expect(createServices(platform)).rejects.toThrow('exceeds SCHEMA_VERSION');
});

test('an older database receives only its pending migrations', async () => {
  const app = await createTestApp({
    configurePlatform: (platform) =>
      prepareDatabase(platform, `${MIGRATIONS[0]}; PRAGMA user_version = 1`),
  });
  expect(await app.services.database.runRead(getSchemaVersion)).toBe(SCHEMA_VERSION);
});

test('a failed transaction is rolled back', async () => {
  const app = await createTestApp();
  await app.addMemory('kept');

  await runFailingDeletion(app);

  expect(await app.services.memories.countMemories()).toBe(1);
});

test('a failed transaction publishes no event', async () => {
  const app = await createTestApp();
  const listener = vi.fn();
  app.services.database.addChangeListener(listener);

  await runFailingDeletion(app);

  expect(listener).not.toHaveBeenCalled();
});

test('a throwing change listener does not fail the committed write', async () => {
  silenceWarnings();
  const app = await createTestApp();
  app.services.database.addChangeListener(() => {
    throw new Error('injected failure');
  });
  await expect(app.addTextCapture('milk')).resolves.toMatchObject({ text: 'milk' });
});

test('a job that is queued after dispose does not run', async () => {
  const app = await createTestApp();
  const { database } = app.services;
  const job = vi.fn();
  await app.restartApp();

  await expect(database.runRead(job)).rejects.toBeInstanceOf(DatabaseClosedError);
  expect(job).not.toHaveBeenCalled();
});

describe('a concurrent job', () => {
  test('does not block a save', async () => {
    const app = await createTestApp();

    const capture = await app.services.database.runConcurrent(async (connection) => {
      await connection.executeScript('BEGIN; SELECT count(*) FROM captures');
      return app.addTextCapture('milk').finally(() => connection.executeScript('COMMIT'));
    });

    expect(capture).toMatchObject({ text: 'milk' });
  });

  test('does not see an uncommitted change', async () => {
    const app = await createTestApp();
    const { database } = app.services;
    await app.addMemory('committed');

    const rows = await database.runConcurrent((connection) =>
      database.runTransaction(async (writer) => {
        await writer.runStatement("UPDATE memories SET title = 'uncommitted'");
        return connection.queryRows('SELECT title FROM memories');
      }),
    );

    expect(rows).toEqual([{ title: 'committed' }]);
  });

  test('delays an exclusive job, but not the save that is requested after it', async () => {
    const app = await createTestApp();
    const { database } = app.services;
    const finishedJobs = [];
    let exclusiveJob;

    await database.runConcurrent(async () => {
      exclusiveJob = database.runExclusive(async () => finishedJobs.push('exclusive'));
      await app.addTextCapture('milk');
      finishedJobs.push('save');
    });
    await exclusiveJob;

    expect(finishedJobs).toEqual(['save', 'exclusive']);
  });
});
