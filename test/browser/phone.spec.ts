import { DAY_MS } from '@/constants/time';

import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.launchApp());

test('items and their search index survive a reload', async ({ app }) => {
  await app.addMemory('Spare key');
  await app.restartApp();

  const { results } = await app.runWithServices(({ search }) => search.searchItems('spare'));

  expect(results).toHaveLength(1);
});

test('a reinstall erases the app and keeps the state of the phone', async ({ app, panel }) => {
  await app.addVoiceCapture(2000);
  await panel.getByRole('switch', { name: 'Airplane mode' }).check();

  await app.reinstallApp();

  expect(await app.runWithServices(({ captures }) => captures.countInbox())).toBe(0);
  expect(await app.runWithPhone(({ platform }) => platform.files.listFileNames('audio'))).toEqual(
    [],
  );
  await expect(panel.getByRole('switch', { name: 'Airplane mode' })).toBeChecked();
});

test('the file store replaces an existing file and hashes it', async ({ app }) => {
  const digest = await app.runWithPhone(async ({ platform: { files } }) => {
    await files.writeText('notes/file.txt', 'a longer first version');
    await files.writeText('notes/file.txt', 'abc');
    return files.computeMd5('notes/file.txt');
  });

  expect(digest).toBe('900150983cd24fb0d6963f7d28e17f72');
});

test('moving the clock fires only the timers that are due', async ({ app }) => {
  const firedTimers = await app.runWithPhone(({ platform: { clock } }, dayMs) => {
    const names: string[] = [];
    clock.startTimer(() => names.push('in 40 days'), 40 * dayMs);
    clock.startTimer(() => names.push('in 1 day'), dayMs);
    clock.advanceBy(2 * dayMs);
    return names;
  }, DAY_MS);

  expect(firedTimers).toEqual(['in 1 day']);
});

test('a second tab explains itself and starts when the first closes', async ({ context, page }) => {
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('OhAlso is open in another tab')).toBeVisible();

  await page.close();

  await expect(secondPage.getByTestId('phone-screen')).toBeVisible();
});

test('a narrow window hides the panel until it is opened', async ({ page, panel }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await expect(panel).toBeHidden();

  await page.getByRole('button', { name: 'Phone panel' }).click();

  await expect(panel).toBeVisible();
});
