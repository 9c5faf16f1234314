import { readFileSync } from 'node:fs';

import { getButton } from './support/controls';
import { pickFile } from './support/filePicker';
import { expect, test } from './support/fixtures';
import { buildKeepZip, readImportFixture } from '../support/importFiles';

async function openImportScreen(phone) {
  await getButton(phone, 'Settings').click();
  await getButton(phone, /^Import,/).click();
}

const chooseFile = (phone, name, content) =>
  pickFile(getButton(phone, 'Choose a file'), name, content);

test.beforeEach(({ app }) => app.launchApp());

test('imports a Keep zip and a Todoist CSV, then undoes one after a restart', async ({
  app,
  phone,
}) => {
  await openImportScreen(phone);
  await chooseFile(phone, 'takeout.zip', buildKeepZip());
  await expect(phone.getByText("1 image can't come along")).toBeVisible();
  await getButton(phone, 'Import 3 items').click();
  await chooseFile(phone, 'todoist.csv', readImportFixture('todoist.csv'));
  await phone.getByRole('switch', { name: /Park 1 old late task/ }).click();
  await getButton(phone, 'Import 4 items').click();
  await expect(phone.getByRole('status')).toContainText('Imported 4 items');

  await app.restartApp();
  await openImportScreen(phone);
  await getButton(phone, 'Undo import of takeout.zip').click();
  await getButton(phone, 'Undo import').click();
  await expect(phone.getByRole('status')).toContainText('Import undone');

  await app.restartApp();
  await phone.getByRole('tab', { name: 'Tasks' }).click();
  await expect(phone.getByText('Renew passport')).toBeVisible();
  await expect(phone.getByText('Shopping')).toBeHidden();
  await phone.getByRole('tab', { name: 'Memories' }).click();
  await expect(phone.getByText('No memories yet.')).toBeVisible();
});

test('asks for the order of an ambiguous date', async ({ phone }) => {
  await openImportScreen(phone);
  await chooseFile(phone, 'list.csv', 'Title;Due\nBins;03/04/2027');
  await expect(getButton(phone, 'Import 1 item')).toBeDisabled();

  await getButton(phone, 'Month first').click();

  await expect(getButton(phone, /Bins/)).toContainText('4 Mar');
  await expect(getButton(phone, 'Import 1 item')).toBeEnabled();
});

test('shows why a file is refused', async ({ phone }) => {
  await openImportScreen(phone);
  await chooseFile(phone, 'prices.csv', 'Price,Count\n1,2');
  await expect(phone.getByText('This table has no title column.')).toBeVisible();
});

test('exports JSON through the share sheet', async ({ app, page, phone }) => {
  const task = await app.addTask('Renew passport');
  await getButton(phone, 'Settings').click();
  await getButton(phone, /^Export,/).click();

  const download = page.waitForEvent('download');
  await getButton(phone, /^JSON/).click();

  expect(JSON.parse(readFileSync(await (await download).path(), 'utf8')).items).toEqual([task]);
});

test('copies a single item', async ({ app, context, page, phone }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.addMemory('Gate code', { body: '4417' });
  await phone.getByRole('tab', { name: 'Memories' }).click();
  await getButton(phone, /Gate code/).click();

  await getButton(phone, 'Share or copy').click();
  await getButton(phone, 'Copy text').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Gate code\n\n4417');
});
