import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { getSharedFileName, setPickedFile } from './native/sharing';
import { loadServices } from './support/appProcess';
import { addTask } from './support/items';
import { openHome, pressButton } from './support/phone';

async function listUndatedTitles() {
  const { tasks } = await loadServices();
  return (await tasks.listSection('noDate')).items.map((task) => task.title);
}

test('a shared backup file restores the data that it was made from', async () => {
  await addTask('Before the backup');
  await openHome();
  await pressButton('Settings');
  await pressButton(/^Backup/);
  await pressButton('Save a backup file');
  await waitFor(() => expect(getSharedFileName()).toMatch(/\.zip$/));
  await addTask('After the backup');

  await pressButton('Restore from a file');
  await pressButton('Restore');

  await screen.findByText('Backup restored');
  expect(await listUndatedTitles()).toEqual(['Before the backup']);
});

test('a picked checklist is imported', async () => {
  setPickedFile('list.md', '- [ ] Café receipts\n');
  await openHome();
  await pressButton('Settings');
  await pressButton(/^Import/);

  await pressButton('Choose a file');
  await pressButton('Import 1 item');

  await waitFor(async () => expect(await listUndatedTitles()).toEqual(['Café receipts']));
});

test('an export reaches the share sheet', async () => {
  await addTask('Renew the lease');
  await openHome();
  await pressButton('Settings');

  await pressButton(/^Export/);
  await pressButton(/^JSON/);

  await waitFor(() => expect(getSharedFileName()).toMatch(/\.json$/));
});
