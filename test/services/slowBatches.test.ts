import { beforeEach, expect, test } from 'vitest';

import { mockBatchDuration } from '@/test/support/batchDuration';
import { readItems } from '@/test/support/libraryState';
import { createTestApp, type TestApp } from '@/test/support/testApp';
import { TARGET_BATCH_DURATION_MS } from '@/utils/batchSizer';

import { buildCsv, importFile } from './transfer/support';

beforeEach(() => mockBatchDuration(2 * TARGET_BATCH_DURATION_MS));

/** The result receives the number of changed items of each commit that has any. */
function recordBatchSizes({ services }: TestApp) {
  const batchSizes: number[] = [];
  services.database.addChangeListener(({ itemChanges }) => {
    if (itemChanges.length > 0) batchSizes.push(itemChanges.length);
  });
  return batchSizes;
}

test('an import shrinks its batches', async () => {
  const app = await createTestApp();
  const batchSizes = recordBatchSizes(app);

  await importFile(app, 'tasks.csv', buildCsv(100));

  expect(batchSizes).toEqual([50, 25, 13, 10, 2]);
});

test('the undo of an import shrinks its batches', async () => {
  const app = await createTestApp();
  const { runId } = await importFile(app, 'tasks.csv', buildCsv(52));
  const batchSizes = recordBatchSizes(app);

  await app.services.transfer.undoImport(runId);

  expect(batchSizes).toEqual([25, 13, 7, 5, 2]);
});

test('emptyTrash shrinks its batches', async () => {
  const app = await createTestApp();
  await importFile(app, 'tasks.csv', buildCsv(105));
  await app.services.trash.moveToTrash((await readItems(app)).map((item) => item.id));
  const batchSizes = recordBatchSizes(app);

  await app.services.trash.emptyTrash();

  expect(batchSizes).toEqual([25, 13, 7, ...Array(12).fill(5)]);
});
