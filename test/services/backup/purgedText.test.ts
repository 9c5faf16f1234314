import { expect, test } from 'vitest';

import { purgeItem } from '@/test/support/appActions';

import { createAppWithItems, readArchivedDatabase, saveArchive } from './support';

test('a backup made before the index is compacted holds no word of a purged item', async () => {
  const app = await createAppWithItems('Dentist');
  const { id } = await app.addMemory('zanzibar');
  expect(readArchivedDatabase(await saveArchive(app)).includes('zanzibar')).toBe(true);

  await purgeItem(app, id);

  expect(readArchivedDatabase(await saveArchive(app)).includes('zanzibar')).toBe(false);
});
