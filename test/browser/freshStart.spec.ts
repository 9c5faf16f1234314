import { DAY_MS } from '@/constants/time';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getItemButton, openTab } from './support/itemPages';

const PARKED_FIELDS = { dueAt: '2026-12-20', parkedAt: '2027-01-08T09:00:00.000Z' };

const readStoredRows = (app) =>
  app.runWithServices(({ database }) =>
    database.runRead(async (reader) => [
      ...(await reader.queryRows('SELECT * FROM captures ORDER BY id')),
      ...(await reader.queryRows('SELECT * FROM tasks ORDER BY id')),
    ]),
  );

const countBacklog = (app) =>
  app.runWithServices(async ({ captures, tasks }) => ({
    inbox: await captures.countInbox(),
    overdue: (await tasks.countSections()).overdue,
  }));

const omitParkedAt = (rows) => rows.map((row) => ({ ...row, parked_at: undefined }));

test.beforeEach(({ app }) => app.launchApp());

test('three weeks away', async ({ app, panel, phone }) => {
  await getButton(panel, 'Three weeks away').click();
  await expect(panel.getByText('Sample data added.')).toBeVisible({ timeout: 60_000 });
  expect(await countBacklog(app)).toEqual({ inbox: 60, overdue: 25 });
  const rowsBefore = await readStoredRows(app);

  await test.step('two taps leave a short Inbox and no wall of late tasks', async () => {
    await openTab(phone, 'Tasks');
    await expect(getButton(phone, 'Overdue, 25')).toBeVisible();
    await getButton(phone, 'Fresh start').click();

    await expect(getButton(phone, /^Overdue, [1-3]$/)).toBeVisible();
    expect((await countBacklog(app)).inbox).toBeLessThanOrEqual(5);
  });

  await test.step('nothing was deleted', async () => {
    expect(omitParkedAt(await readStoredRows(app))).toEqual(omitParkedAt(rowsBefore));
  });

  await test.step('Undo restores every row exactly', async () => {
    await getButton(phone, 'Undo').click();

    await expect(getButton(phone, 'Overdue, 25')).toBeVisible();
    expect(await readStoredRows(app)).toEqual(rowsBefore);
  });
});

test('three parked items return the next day with Keep or Let go', async ({ app, phone }) => {
  for (const title of ['A', 'B', 'C', 'D']) await app.addTask(`Errand ${title}`, PARKED_FIELDS);
  await openTab(phone, 'Tasks');
  await app.advanceClock(DAY_MS);
  const prompt = phone.getByRole('group', { name: 'Back from Parked' });
  await expect(prompt).toContainText('3 left today');

  await getButton(prompt, 'Keep').click();
  await expect(prompt).toContainText('2 left today');
  await getButton(prompt, 'Let go').click();
  await expect(prompt).toContainText('last one today');
  await getButton(prompt, 'Keep').click();

  await expect(prompt).toBeHidden();
  await expect(getButton(phone, 'Overdue, 2')).toBeVisible();
  await expect(getButton(phone, 'Parked, 1')).toBeVisible();
});

test('the parked list brings an item back', async ({ app, phone }) => {
  await app.addTask('Bleed the radiators', PARKED_FIELDS);
  await getButton(phone, 'Parked, 1').click();
  const rowActions = phone.getByRole('group', { name: 'Bleed the radiators' });
  await expect(rowActions).toBeVisible();

  await getButton(rowActions, 'Keep').click();
  await expect(phone.getByText('Nothing parked.')).toBeVisible();

  await getButton(phone, 'Back').click();
  await openTab(phone, 'Tasks');
  await expect(getItemButton(phone, 'Bleed the radiators')).toBeVisible();
});

test('a parked task opened from search says so and can be brought back', async ({ app, phone }) => {
  await app.addTask('Bleed the radiators', PARKED_FIELDS);
  await getButton(phone, 'Search').click();
  await phone.getByRole('searchbox').fill('radiators');
  await getItemButton(phone, 'Bleed the radiators').click();
  await expect(phone.getByText('This task is parked')).toBeVisible();

  await getButton(phone, 'Bring back').click();

  await expect(phone.getByText('This task is parked')).toBeHidden();
  expect(await countBacklog(app)).toMatchObject({ overdue: 1 });
});
