import type { Locator } from '@playwright/test';

import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { getButton } from './support/inboxPage';

const RAMBLE = 'call the vet tomorrow at nine, oh also bin bags, and the gate code is 4417';
const SHADE_STATUS = 'Reminding you tomorrow 09:00';

async function recordFromTile(phone: Locator, panel: Locator) {
  await panel.getByLabel('Words heard').fill(RAMBLE.replaceAll(',', ''));
  await panel.getByRole('button', { name: 'Record thought' }).click();
  await expect(phone.getByRole('timer')).toHaveText(/0:(0[2-9]|[1-5]\d)/);
  await getButton(phone, 'Stop').click();
}

async function expectReminderThenOneTapSort(app: AppDriver, phone: Locator, panel: Locator) {
  await expect(panel.getByText(SHADE_STATUS)).toBeVisible();
  await expect(panel.getByText('1 pending, the next on Sat 9 Jan, 09:00')).toBeVisible();
  await getButton(panel, 'Skip to next alarm').click();
  await expect(panel.getByRole('group', { name: 'Call the vet' })).toBeVisible();

  await app.restartApp();
  await phone.getByRole('button', { name: /^Accept/ }).click();
  await expect(phone.getByText('Nothing waiting. Capture something.')).toBeVisible();
  await phone.getByRole('tab', { name: 'Tasks' }).click();
  await expect(phone.getByText('Call the vet', { exact: true })).toBeVisible();
  await expect(phone.getByText('Bin bags', { exact: true })).toBeVisible();
  await phone.getByRole('tab', { name: 'Memories' }).click();
  await expect(phone.getByText('gate code is 4417')).toBeVisible();
}

test.beforeEach(async ({ app, panel }) => {
  await app.launchApp({ settings: { persistentNotif: true, transcribe: true } });
  await panel.getByRole('switch', { name: 'Airplane mode' }).check();
  await expect(getButton(panel, 'Add Task')).toBeVisible();
  await getButton(panel, 'Close the app').click();
});

test('a ramble typed into the shade rings unsorted, then sorts in one tap', async ({
  app,
  phone,
  panel,
}) => {
  await getButton(panel, 'Add Task').click();
  await panel.getByLabel('What needs doing?').fill(RAMBLE);
  await getButton(panel, 'Send').click();
  await expectReminderThenOneTapSort(app, phone, panel);
});

test('a ramble spoken from the tile rings unsorted, then sorts in one tap', async ({
  app,
  phone,
  panel,
}) => {
  await recordFromTile(phone, panel);
  await expectReminderThenOneTapSort(app, phone, panel);
});

test('a recording that waits for the app promises no reminder until it is opened', async ({
  phone,
  panel,
}) => {
  await panel.getByLabel('Recogniser').selectOption('foregroundOnly');
  await recordFromTile(phone, panel);
  const notice = panel.getByRole('button', { name: 'Voice note saved, no reminder yet' });
  await expect(notice).toBeVisible();
  await expect(panel.getByText(SHADE_STATUS)).toBeHidden();

  await notice.click();
  await expect(panel.getByText('1 pending, the next on Sat 9 Jan, 09:00')).toBeVisible();
});
