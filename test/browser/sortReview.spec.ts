import type { Locator } from '@playwright/test';

import type { AppDriver } from './support/appDriver';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

const RAMBLE = 'call the vet tomorrow at nine, oh also bin bags, and the gate code is 4417';

async function openReview(phone: Locator) {
  await getButton(phone, 'More actions').click();
  await getButton(phone, 'Review suggestion').click();
}

async function openSuggestion(app: AppDriver, phone: Locator, text: string, createdAt?: string) {
  await app.addTextCapture(text, { createdAt });
  await openReview(phone);
}

function getItem(phone: Locator, itemNumber: number) {
  return phone.getByRole('group', { name: `Item ${itemNumber}` });
}

function getTitleFields(container: Locator) {
  return container.getByRole('textbox', { name: 'Title' });
}

async function searchItems(app: AppDriver, query: string) {
  const { results } = await app.runWithServices(
    ({ search }, text) => search.searchItems(text),
    query,
  );
  return results.map((result) => result.item);
}

test.beforeEach(({ app }) => app.launchApp({ permissions: { notifications: 'granted' } }));

test('with AI off, a ramble is confirmed as two Tasks and a Memory', async ({ app, phone }) => {
  await openSuggestion(app, phone, RAMBLE);
  await expect(getTitleFields(phone)).toHaveCount(3);

  await phone.getByRole('button', { name: 'Confirm' }).click();

  await expect(phone.getByText('Made 2 Tasks and a Memory')).toBeVisible();
});

test('edited fields and the repeat reach the task', async ({ app, phone }) => {
  await openSuggestion(app, phone, 'water the plants every monday at 8am');
  await getTitleFields(phone).fill('Water the ferns');
  await phone.getByRole('textbox', { name: 'Notes' }).fill('Rainwater only');
  await phone.getByRole('textbox', { name: 'Add a tag' }).fill('home');
  await phone.getByRole('button', { name: /^Reminder/ }).click();
  await phone.getByRole('radio', { name: /^10 min/ }).click();

  await phone.getByRole('button', { name: 'Confirm' }).click();

  await expect(phone.getByText(/^Made a Task/)).toBeVisible();
  expect(await searchItems(app, 'ferns')).toMatchObject([
    {
      title: 'Water the ferns',
      notes: 'Rainwater only',
      tags: ['home'],
      dueAt: '2027-01-11T08:00',
      reminderOffsetMin: 10,
      repeatRule: 'FREQ=WEEKLY;BYDAY=MO',
    },
  ]);
});

test('repeated taps on Confirm create one task', async ({ app, phone }) => {
  await openSuggestion(app, phone, 'pay rent tomorrow');

  await phone.getByRole('button', { name: 'Confirm' }).evaluate((button: HTMLElement) => {
    for (let tapCount = 0; tapCount < 5; tapCount += 1) button.click();
  });

  await expect(phone.getByText(/^Made a Task/)).toBeVisible();
  expect(await searchItems(app, 'rent')).toHaveLength(1);
});

test('merged items can be split again', async ({ app, phone }) => {
  await openSuggestion(app, phone, RAMBLE);
  await phone.getByRole('button', { name: 'Merge items 1 and 2' }).click();
  await expect(getTitleFields(getItem(phone, 1))).toHaveValue(/vet.*bin bags/);

  await getItem(phone, 1).getByRole('button', { name: 'Split' }).click();
  await phone.getByRole('dialog').getByRole('button', { name: 'oh', exact: true }).click();

  await expect(getTitleFields(getItem(phone, 1))).toHaveValue('Call the vet');
  await expect(getTitleFields(getItem(phone, 2))).toHaveValue('Bin bags');
});

test('Undo brings back a dropped item and keeps later edits', async ({ app, phone }) => {
  await openSuggestion(app, phone, RAMBLE);
  await getItem(phone, 2).getByRole('button', { name: 'Drop' }).click();
  await expect(getTitleFields(phone)).toHaveCount(2);
  await getTitleFields(getItem(phone, 1)).fill('Ring the vet');

  await phone.getByRole('button', { name: 'Undo' }).click();

  await expect(getTitleFields(getItem(phone, 2))).toHaveValue('Bin bags');
  await expect(getTitleFields(getItem(phone, 1))).toHaveValue('Ring the vet');
});

test('edits survive Back and a restart', async ({ app, phone }) => {
  await openSuggestion(app, phone, RAMBLE);
  await getTitleFields(getItem(phone, 2)).fill('Large bin bags');
  await phone.getByRole('button', { name: 'Back', exact: true }).click();
  const reviewButton = phone.getByRole('button', { name: 'Ready to review' });
  await expect(reviewButton).toBeVisible();

  await app.restartApp();
  await reviewButton.click();

  await expect(getTitleFields(getItem(phone, 2))).toHaveValue('Large bin bags');
});

test('Discard returns the capture to the Inbox without its edits', async ({ app, phone }) => {
  await openSuggestion(app, phone, 'pay rent tomorrow');
  await getTitleFields(phone).fill('Something else');

  await phone.getByRole('button', { name: 'Discard' }).click();

  await openReview(phone);
  await expect(getTitleFields(phone)).toHaveValue('Pay rent');
});

test('a past date is flagged until it is changed', async ({ app, phone }) => {
  await openSuggestion(app, phone, 'pay rent tomorrow', '2027-01-02T10:00:00.000Z');
  await expect(phone.getByText('This date is in the past')).toBeVisible();

  await phone.getByRole('button', { name: 'Today', exact: true }).click();

  await expect(phone.getByText('This date is in the past')).toBeHidden();
});
