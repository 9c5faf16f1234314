import { AUDIO_DIRECTORY } from '@/constants/storage';
import { DAY_MS } from '@/constants/time';

import { getButton, pressAndHold } from './support/controls';
import { expect, test } from './support/fixtures';
import { countTrash, moveToTrash } from './support/trash';

test.beforeEach(({ app }) => app.launchApp());

test('Acceptance 8: a deleted Memory is restored unchanged', async ({ app, phone }) => {
  const memory = await app.addMemory('Gate code', { body: '4417, then hash', tags: ['home'] });
  await phone.getByRole('tab', { name: 'Memories' }).click();
  await getButton(phone, /Gate code/).click();
  await getButton(phone, 'Delete').click();
  await expect(phone.getByText('No memories yet.')).toBeVisible();

  await getButton(phone, 'Trash').click();
  await getButton(phone, 'Restore').click();
  await expect(phone.getByText('Trash is empty.')).toBeVisible();
  await getButton(phone, 'Back').click();

  await expect(getButton(phone, /Gate code/)).toBeInViewport();
  const restored = await app.runWithServices(
    ({ memories }, id) => memories.getMemory(id),
    memory.id,
  );
  expect(restored).toEqual(memory);
});

test('Acceptance 9: launch purges an item deleted 31 days ago, with its audio', async ({
  app,
  phone,
}) => {
  const listAudioFiles = () =>
    app.runWithPhone(
      ({ platform }, directory) => platform.files.listFileNames(directory),
      AUDIO_DIRECTORY,
    );
  const capture = await app.addVoiceCapture(2000);
  const deletedAt = new Date(Date.parse(capture.createdAt) - 31 * DAY_MS).toISOString();
  await moveToTrash(app, [capture]);
  await app.runWithServices(
    ({ database }, value) =>
      database.runTransaction((transaction) =>
        transaction.runStatement('UPDATE captures SET deleted_at = ?', [value]),
      ),
    deletedAt,
  );
  expect(await listAudioFiles()).toEqual([capture.audioPath]);

  await app.restartApp();

  await getButton(phone, 'Trash').click();
  await expect(phone.getByText('Trash is empty.')).toBeVisible();
  await expect.poll(listAudioFiles).toEqual([]);
});

test('a row shows its deletion date and counts down the days left', async ({ app, phone }) => {
  await moveToTrash(app, [await app.addTask('Renew passport')]);
  await getButton(phone, 'Trash').click();
  await expect(getButton(phone, /Renew passport/)).toContainText('30 days left');

  await app.advanceClock(29 * DAY_MS);

  await expect(getButton(phone, /Renew passport/)).toContainText('1 day left');
  await expect(getButton(phone, /Renew passport/)).toContainText('Deleted Fri 8 Jan');
});

test('Delete forever deletes only after confirmation', async ({ app, phone }) => {
  await moveToTrash(app, [await app.addTask('Renew passport')]);
  await getButton(phone, 'Trash').click();

  await getButton(phone, 'Delete forever').click();
  const dialog = phone.getByRole('dialog', { name: 'Delete forever?' });
  await expect(dialog).toContainText('“Renew passport” will be deleted forever.');
  expect(await countTrash(app)).toBe(1);
  await getButton(dialog, 'Delete forever').click();

  await expect(phone.getByText('Trash is empty.')).toBeVisible();
});

test('Empty Trash deletes only after a confirmation with the count', async ({ app, phone }) => {
  await moveToTrash(app, [await app.addTask('Renew passport'), await app.addMemory('Gate code')]);
  await getButton(phone, 'Trash').click();

  await getButton(phone, 'Empty Trash').click();
  const dialog = phone.getByRole('dialog', { name: 'Empty Trash?' });
  await expect(dialog).toContainText('2 items will be deleted forever.');
  expect(await countTrash(app)).toBe(2);
  await getButton(dialog, 'Empty Trash').click();

  await expect(phone.getByText('Trash is empty.')).toBeVisible();
});

test('multi-select restores only the selected items', async ({ app, phone }) => {
  await moveToTrash(app, [
    await app.addTask('Renew passport'),
    await app.addMemory('Gate code'),
    await app.addTextCapture('buy milk'),
  ]);
  await getButton(phone, 'Trash').click();

  await pressAndHold(getButton(phone, /Renew passport/));
  await getButton(phone, /Gate code/).click();
  await expect(phone.getByRole('heading', { name: '2 selected' })).toBeVisible();
  await getButton(phone.getByRole('toolbar'), 'Restore').click();

  await expect(phone.getByRole('status')).toContainText('Restored 2 items');
  await expect(getButton(phone, /Deleted/)).toHaveText([/buy milk/]);
});
