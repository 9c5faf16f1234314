import { readFile } from 'node:fs/promises';

import { DAY_MS } from '@/constants/time';
import { version } from '@/package.json';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { countTrash, moveToTrash } from './support/trash';

test('switching retention to 30 days purges only after a confirmation with the count', async ({
  app,
  phone,
}) => {
  await app.launchApp({ settings: { trashRetentionDays: null } });
  await moveToTrash(app, [
    await app.addTask('Expired task'),
    await app.addMemory('Expired memory'),
  ]);
  await app.advanceClock(31 * DAY_MS);
  await moveToTrash(app, [await app.addTask('Recent task')]);
  await getButton(phone, 'Settings').click();

  await getButton(phone, 'Trash retention, Never auto-purge').click();
  await phone.getByRole('radio', { name: '30 days' }).click();
  await expect(phone.getByRole('dialog')).toContainText('2 older items will be deleted forever');
  expect(await countTrash(app)).toBe(3);
  await getButton(phone, 'Switch to 30 days').click();

  await expect(getButton(phone, 'Trash retention, 30 days')).toBeVisible();
  await expect.poll(() => countTrash(app)).toBe(1);
});

test.describe('crash log', () => {
  test.beforeEach(async ({ app, phone }) => {
    await app.launchApp();
    await getButton(phone, 'Settings').click();
    await phone.getByRole('switch', { name: 'Crash reporting' }).press('Space');
    await expect(phone.getByRole('switch', { name: 'Crash reporting' })).toBeChecked();
    await app.runWithServices(({ crashLog }) => crashLog.reportError('render', new TypeError()));
    await getButton(phone, 'Crash log').click();
    await expect(phone.getByText('render: TypeError')).toBeVisible();
  });

  test('Share passes the log to the share sheet', async ({ phone, page }) => {
    const downloadPromise = page.waitForEvent('download');
    await getButton(phone, 'Share').click();

    const download = await downloadPromise;
    expect(await readFile(await download.path(), 'utf8')).toContain('render: TypeError');
  });

  test('Clear empties the log', async ({ phone }) => {
    await getButton(phone, 'Clear').click();

    await expect(phone.getByText('Nothing logged.')).toBeVisible();
  });
});

test('About shows the version, the privacy statement and the licences', async ({
  app,
  phone,
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.launchApp();
  await getButton(phone, 'Settings').click();

  await getButton(phone, /^About OhAlso/).click();
  await expect(phone.getByText(`Version ${version}`)).toBeVisible();
  await expect(phone.getByText('Your thoughts stay on this phone')).toBeVisible();

  await getButton(phone, 'Open-source licences').click();
  await getButton(phone, /figtree/).click();
  await expect(phone.getByRole('dialog')).toContainText('SIL Open Font License');
});
