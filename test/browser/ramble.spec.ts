import type { Locator } from '@playwright/test';

import { HOUR_MS } from '@/constants/time';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getInboxRow } from './support/inboxPage';

const RAMBLE = 'call the vet tomorrow at nine, oh also bin bags, and the gate code is 4417';

async function typeIntoShade(panel: Locator) {
  await getButton(panel, 'Add Task').click();
  await panel.getByRole('textbox', { name: 'What needs doing?' }).fill(RAMBLE);
  await getButton(panel, 'Send').click();
}

async function speakFromTile(panel: Locator, phone: Locator) {
  await panel.getByRole('textbox', { name: 'Words heard' }).fill(RAMBLE.replaceAll(',', ''));
  await panel.getByRole('button', { name: 'Record thought' }).click();
  await expect(phone.getByRole('timer')).toHaveText(/0:(0[2-9]|[1-5]\d)/);
  await getButton(phone, 'Stop').click();
}

for (const [description, captureRamble] of [
  ['typed into the shade', typeIntoShade],
  ['spoken from the tile', speakFromTile],
] as const) {
  test(`a ramble ${description} reminds unsorted, and one tap sorts it`, async ({
    app,
    phone,
    panel,
  }) => {
    await app.launchApp({ settings: { persistentNotif: true, transcribe: true } });
    await expect(getButton(panel, 'Add Task')).toBeVisible();
    await panel.getByRole('switch', { name: 'Airplane mode' }).check();
    await getButton(panel, 'Close the app').click();

    await captureRamble(panel, phone);
    await expect(panel.getByRole('group', { name: 'Quick Capture' })).toContainText(
      'Reminding you tomorrow 09:00',
    );

    const reminder = panel.getByRole('group', { name: 'Call the vet' });
    await app.advanceClock(22.9 * HOUR_MS);
    await expect(reminder).toBeHidden();
    await app.advanceClock(0.1 * HOUR_MS);
    await expect(reminder).toBeVisible();

    await app.restartApp();
    await getButton(
      getInboxRow(phone, /^call the vet/),
      'Split into 3: 2 Tasks and a Memory',
    ).click();
    await expect(phone.getByRole('status')).toContainText('Made 2 Tasks and a Memory');

    await phone.getByRole('tab', { name: 'Tasks' }).click();
    await expect(phone.getByRole('tabpanel', { name: 'Tasks' })).toContainText(
      /Call the vet.*Bin bags/,
    );
    await phone.getByRole('tab', { name: 'Memories' }).click();
    await expect(phone.getByRole('tabpanel', { name: 'Memories' })).toContainText(
      'gate code is 4417',
    );
  });
}

test('a recording that waits for the app promises no reminder until it is opened', async ({
  app,
  phone,
  panel,
}) => {
  await app.launchApp({ settings: { persistentNotif: true, transcribe: true } });
  await panel.getByLabel('Recogniser').selectOption('foregroundOnly');
  await getButton(panel, 'Close the app').click();

  await speakFromTile(panel, phone);
  const notice = panel.getByRole('button', { name: 'Voice note saved, no reminder yet' });
  await expect(notice).toBeVisible();
  await expect(panel.getByText('Reminding you')).toBeHidden();

  await notice.click();
  await expect(getInboxRow(phone, /^call the vet/)).toContainText('Reminding you tomorrow 09:00');
});
