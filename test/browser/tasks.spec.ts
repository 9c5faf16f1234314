import { HOUR_MS } from '@/constants/time';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getCheckbox, getItemButton, openTab, selectItem } from './support/itemPages';

test.beforeEach(async ({ app, phone }) => {
  await app.launchApp();
  await openTab(phone, 'Tasks');
});

test('a completed task moves to the collapsed Done section', async ({ app, phone }) => {
  await app.addTask('Buy milk');
  await getCheckbox(phone, 'Buy milk').click();
  await expect(getCheckbox(phone, 'Buy milk')).toBeHidden();

  await getButton(phone, 'Done, 1').click();
  await expect(getCheckbox(phone, 'Buy milk')).toBeChecked();
});

test('Undo returns a repeating task to its previous round', async ({ app, phone }) => {
  await app.addTask('Take pills', { dueAt: '2027-01-08T10:40', repeatRule: 'FREQ=DAILY' });
  const row = getItemButton(phone, 'Take pills');

  await getCheckbox(phone, 'Take pills').click();
  await expect(row).toHaveText([/Tomorrow, 10:40.*Every day.*Last done: 10:0/]);

  await getButton(phone, 'Undo').click();
  await expect(row).toHaveText([/in \d\d min.*Every day$/]);
});

test("a row's accessible name has the task's details without their icons", async ({
  app,
  phone,
}) => {
  await app.addTask('Take pills', {
    dueAt: '2027-01-09',
    repeatRule: 'FREQ=DAILY',
    tags: ['health'],
  });

  await expect(getItemButton(phone, 'Take pills')).toHaveAccessibleName(
    'Take pills Tomorrow, Every day, #health',
  );
});

test('more tags than fit on two lines do not make a row taller', async ({ app, phone }) => {
  const tags = Array.from({ length: 20 }, (_, index) => `household${index}`);
  await app.addTask('Ten tags', { tags: tags.slice(0, 10) });
  await app.addTask('Twenty tags', { tags });

  const getRowHeight = async (title) => (await getItemButton(phone, title).boundingBox()).height;
  expect(await getRowHeight('Twenty tags')).toBe(await getRowHeight('Ten tags'));
});

test('sections roll over as a due time and midnight pass', async ({ app, phone }) => {
  await app.addTask('Call the vet', { dueAt: '2027-01-08T11:00:00.000Z' });
  await app.addTask('Water plants', { dueAt: '2027-01-09' });
  await expect(getButton(phone, 'Upcoming, 1')).toBeVisible();

  await app.advanceClock(2 * HOUR_MS);
  await expect(getButton(phone, 'Overdue, 1')).toBeVisible();
  await expect(getButton(phone, 'Today, 1')).toBeHidden();

  await app.advanceClock(12 * HOUR_MS);
  await expect(getButton(phone, 'Today, 1')).toBeVisible();
  await expect(getButton(phone, 'Upcoming, 1')).toBeHidden();
});

test('selected tasks are completed together', async ({ app, phone }) => {
  for (const title of ['Alpha', 'Bravo', 'Charlie']) await app.addTask(title);
  await expect(getButton(phone, 'No date, 3')).toBeVisible();

  await selectItem(phone, 'Alpha');
  await getItemButton(phone, 'Bravo').click();
  await getButton(phone, 'Mark done').click();

  await expect(getButton(phone, 'Done, 2')).toBeVisible();
  await expect(getCheckbox(phone, 'Charlie')).not.toBeChecked();
});

test.describe('late tasks', () => {
  test.beforeEach(async ({ app, phone }) => {
    for (const day of [1, 2, 3, 4]) await app.addTask(`Late ${day}`, { dueAt: `2027-01-0${day}` });
    await expect(getButton(phone, 'Overdue, 4')).toBeVisible();
  });

  test('Overdue shows three and folds the rest', async ({ phone }) => {
    await expect(phone.getByRole('checkbox')).toHaveCount(3);

    await getButton(phone, 'Show 1 more').click();
    await expect(getCheckbox(phone, 'Late 1')).toBeVisible();
  });

  test('one tap moves one task, and one more moves all the others', async ({ phone }) => {
    await getButton(phone, 'Move Late 4 to Tomorrow').click();
    await expect(getButton(phone, 'Upcoming, 1')).toBeVisible();

    await getButton(phone, 'Move all to Today').click();
    await expect(getButton(phone, 'Today, 3')).toBeVisible();
  });
});

test.describe('Just one thing', () => {
  const getTaskHeading = (phone) => phone.getByRole('heading', { level: 2 });

  test('offers tasks one by one until all are done', async ({ app, phone }) => {
    await app.addTask('Oil the gate');
    await app.addTask('Pay rent', { dueAt: '2027-01-08' });
    await getButton(phone, 'Just one thing').click();
    await expect(getTaskHeading(phone)).toHaveText('Pay rent');

    await getButton(phone, 'Not now').click();
    await expect(getTaskHeading(phone)).toHaveText('Oil the gate');
    await getButton(phone, 'Done').click();

    await getButton(phone, 'Look again').click();
    await expect(getTaskHeading(phone)).toHaveText('Pay rent');
    await getButton(phone, 'Done').click();
    await expect(getButton(phone, 'Back to Tasks')).toBeVisible();
  });

  test('shows only the next step', async ({ app, phone }) => {
    const steps = ['Get photos', 'Post it'].map((text) => ({ id: text, text, done: false }));
    await app.addTask('Renew passport', { steps, notes: 'Form at example.com/form' });
    await getButton(phone, 'Just one thing').click();
    await expect(phone.getByRole('checkbox')).toHaveAccessibleName('Get photos');

    await getCheckbox(phone, 'Get photos').click();
    await expect(phone.getByRole('checkbox')).toHaveAccessibleName('Post it');
  });
});
