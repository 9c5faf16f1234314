import type { Locator } from '@playwright/test';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getInboxRow } from './support/inboxPage';
import { disableClockTimers, getField } from './support/itemPages';

const TRANSCRIPT = 'the spare key is in the shed';

const getSwitch = (phone: Locator) => phone.getByRole('switch', { name: 'Transcribe voice notes' });

test('accepting the offer transcribes the first recording', async ({ app, phone, panel }) => {
  await app.launchApp();
  await panel.getByLabel('Words heard').fill(TRANSCRIPT);
  await app.addVoiceCapture(3000);
  await expect(phone.getByText('Turn voice notes into text?')).toBeVisible();

  await getButton(phone, 'Transcribe').click();

  await expect(getInboxRow(phone, TRANSCRIPT)).toBeVisible();
});

test('declining the offer leaves transcription off', async ({ app, phone }) => {
  await app.launchApp();
  await app.addVoiceCapture(3000);

  await getButton(phone, 'No thanks').click();

  await expect(phone.getByText('Turn voice notes into text?')).toBeHidden();
  await getButton(phone, 'Settings').click();
  await expect(getSwitch(phone)).not.toBeChecked();
});

test('Settings offers the language download', async ({ app, phone, panel }) => {
  await app.launchApp({ settings: { transcribe: true } });
  await panel.getByLabel('Words heard').fill(TRANSCRIPT);
  await panel.getByLabel('Recogniser').selectOption('languageNotInstalled');
  await app.addVoiceCapture(3000);
  await getButton(phone, 'Settings').click();

  await getButton(phone, /^Download your language/).click();

  await getButton(phone, 'Back').click();
  await expect(getInboxRow(phone, TRANSCRIPT)).toBeVisible();
});

test('Settings retries a failed recording', async ({ app, phone, panel }) => {
  await app.launchApp({ settings: { transcribe: true } });
  await panel.getByLabel('Words heard').fill(TRANSCRIPT);
  await panel.getByLabel('Recogniser').selectOption('failing');
  await getButton(phone, 'Settings').click();
  await app.addVoiceCapture(3000);
  await expect(phone.getByText("1 couldn't be transcribed")).toBeVisible();
  await app.runWithPhone(({ platform }) =>
    platform.transcriber.store.setState({ mode: 'available' }),
  );

  await getButton(phone, /^Transcribe again/).click();

  await getButton(phone, 'Back').click();
  await expect(getInboxRow(phone, TRANSCRIPT)).toBeVisible();
});

test('Settings says why an old phone cannot transcribe', async ({ app, phone, panel }) => {
  await app.launchApp();
  await panel.getByLabel('Recogniser').selectOption('unsupportedDevice');

  await getButton(phone, 'Settings').click();

  await expect(getSwitch(phone)).toContainText('Needs Android 13 or later');
  await expect(getSwitch(phone)).toBeDisabled();
});

for (const [typedText, expectedText] of [
  ['', TRANSCRIPT],
  ['ask Sam', `${TRANSCRIPT}\n\nask Sam`],
]) {
  test(`a transcript is added to the unsaved text "${typedText}"`, async ({
    app,
    phone,
    panel,
  }) => {
    await app.launchApp();
    await panel.getByLabel('Words heard').fill(TRANSCRIPT);
    await app.addVoiceCapture(3000);
    await getButton(phone, /^Voice note/).click();
    await disableClockTimers(app);
    await getField(phone, 'Transcript').fill('a');
    await getField(phone, 'Transcript').fill(typedText);

    await app.runWithServices(({ settings }) => settings.updateSettings({ transcribe: true }));

    await expect(getField(phone, 'Transcript')).toHaveValue(expectedText);
  });
}

test('a typed transcript is not announced as transcribed', async ({ app, phone, panel }) => {
  await app.launchApp();
  await app.addVoiceCapture(3000);
  await getButton(phone, /^Voice note/).click();

  await getField(phone, 'Transcript').fill('call the vet tomorrow at 9');

  await expect(panel.getByText('1 pending')).toBeVisible();
  await expect(phone.getByText('Saved', { exact: true })).toBeVisible();
  expect(await phone.getByText('Voice note transcribed').count()).toBe(0);
});

test('a recording with a date announces its reminder', async ({ app, phone, panel }) => {
  await app.launchApp({ settings: { transcribe: true } });
  await panel.getByLabel('Words heard').fill('call the vet tomorrow at 9');

  await app.addVoiceCapture(3000);

  await expect(phone.getByRole('status')).toContainText('Voice note transcribed. Reminding you');
});
