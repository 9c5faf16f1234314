import type { Locator } from '@playwright/test';

import { SECOND_MS } from '@/constants/time';

import type { AppDriver } from './support/appDriver';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { expectEmptyInbox, getInboxRow } from './support/inboxPage';
import { waitForRecordedSeconds } from './support/recordingOverlay';

const getExplainer = (phone: Locator) =>
  phone.getByRole('dialog', { name: 'Recording needs the microphone' });

const listInbox = (app: AppDriver) =>
  app.runWithServices(async ({ captures, outbox }) => {
    await outbox.processPendingWork();
    return (await captures.listInbox()).items;
  });

async function expectPlayback(row: Locator) {
  await getButton(row, 'Play').click();
  await expect(row.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
}

test.describe('with the app closed', () => {
  test.beforeEach(async ({ app, panel }) => {
    await app.launchApp({ settings: { persistentNotif: true, transcriptionOffered: true } });
    await expect(getButton(panel, 'Add Task')).toBeVisible();
    await getButton(panel, 'Close the app').click();
  });

  test('Acceptance 3: a reply in the shade is in the Inbox with the Task hint', async ({
    phone,
    panel,
  }) => {
    await getButton(panel, 'Add Task').click();
    await panel.getByLabel('What needs doing?').fill('call dentist');
    await getButton(panel, 'Send').click();
    await expect(phone.getByRole('status')).toHaveText('Saved');

    await getButton(phone, 'Open OhAlso').click();

    await expect(getInboxRow(phone, 'call dentist')).toContainText('Task hint');
  });

  test('Acceptance 4: ten seconds recorded from the tile play back', async ({ phone, panel }) => {
    await getButton(panel, 'Record thought').click();
    await waitForRecordedSeconds(phone, 10);
    await getButton(phone, 'Stop').click();

    await getButton(phone, 'Open OhAlso').click();

    await expectPlayback(getInboxRow(phone, /^Voice note, 0:1[0-2]/));
  });

  test('Acceptance 11: with the microphone denied, the widget mic and every other Record action open the explainer', async ({
    app,
    phone,
    panel,
  }) => {
    await panel.getByLabel('Microphone').selectOption('denied');

    for (const buttonName of ['Small widget', 'Speak', 'Record thought', 'Record']) {
      await getButton(panel, buttonName).click();
      await getButton(getExplainer(phone), 'Close').click();
      await expect(phone.getByRole('dialog')).toBeHidden();
    }

    await expect(phone.getByRole('timer')).toBeHidden();
    expect(await listInbox(app)).toEqual([]);
  });

  test('the microphone link does not record even when the microphone is allowed', async ({
    app,
    phone,
  }) => {
    await app.runWithPhone(({ platform }) => platform.links.openUrl('ohalso://microphone'));

    await expectEmptyInbox(phone);
    expect(await app.runWithServices(({ recording }) => recording.getState().status)).toBe('idle');
  });

  for (const buttonName of ['Save', 'System home', 'System back']) {
    test(`text typed from the widget is saved once by ${buttonName}`, async ({
      app,
      page,
      phone,
      panel,
    }) => {
      await getButton(panel, 'Type').click();
      await expect(phone.getByRole('textbox')).toBeFocused();
      await page.keyboard.type('ask about the deposit');

      await page.getByRole('button', { name: buttonName, exact: true }).click();
      await expect(phone.getByRole('status')).toHaveText('Saved');
      await app.restartApp();

      expect(await listInbox(app)).toMatchObject([
        { text: 'ask about the deposit', source: 'widget' },
      ]);
    });
  }

  test('text typed from the widget survives a kill', async ({ app, phone, panel }) => {
    await getButton(panel, 'Type').click();
    await phone.getByRole('textbox').fill('gate 4417');

    await app.restartApp();

    await expect(getInboxRow(phone, 'gate 4417')).toHaveCount(1);
  });

  test('shared text is saved', async ({ app, phone, panel }) => {
    await panel.getByLabel('Text or link').fill('https://example.com/soup');
    await getButton(panel, 'Save to OhAlso').click();
    await expect(phone.getByRole('status')).toHaveText('Saved');

    expect(await listInbox(app)).toMatchObject([
      { text: 'https://example.com/soup', source: 'share' },
    ]);
  });

  test('a call saves the recording so far', async ({ app, phone, panel }) => {
    await getButton(panel, 'Speak').click();
    await waitForRecordedSeconds(phone, 2);

    await getButton(panel, 'Incoming call').click();

    await expect(phone.getByRole('status')).toHaveText('Saved');
    expect(await listInbox(app)).toMatchObject([{ kind: 'voice', source: 'widget' }]);
  });

  test('Cancel leaves neither a capture nor audio', async ({ app, phone, panel }) => {
    await getButton(panel, 'Small widget').click();
    await waitForRecordedSeconds(phone, 1);

    await getButton(phone, 'Cancel').click();
    await expect(phone.getByRole('status')).toHaveText('Discarded');
    await app.restartApp();

    expect(await listInbox(app)).toEqual([]);
    expect(await app.runWithPhone(({ platform }) => platform.files.listFileNames('audio'))).toEqual(
      [],
    );
  });

  test('a kill after 40 seconds leaves at least 38 seconds that play', async ({
    app,
    phone,
    panel,
  }) => {
    await getButton(panel, 'Record thought').click();
    await waitForRecordedSeconds(phone, 0);
    await app.extendRecording(37 * SECOND_MS);
    await waitForRecordedSeconds(phone, 40);

    await app.restartApp();

    await expectPlayback(getInboxRow(phone, /^Voice note, 0:(38|39|4\d)/));
  });
});

test.describe('set-up', () => {
  test('onboarding adds the notification, the tile and a widget in one tap each', async ({
    app,
    phone,
    panel,
  }) => {
    await app.launchApp({
      settings: { onboardingCompleted: false },
      permissions: { notifications: 'undetermined' },
    });

    await phone.getByRole('switch', { name: 'Capture notification' }).click();
    await getButton(phone, /^Quick Settings tile/).click();
    await getButton(phone, /^Wide widget/).click();

    await expect(getButton(panel, 'Add Task')).toBeVisible();
    await expect(getButton(phone, /^Quick Settings tile.*Added/)).toBeVisible();
    await expect(getButton(phone, /^Wide widget.*Added/)).toBeVisible();
  });

  test('Settings asks for the permission that the notification lacks', async ({
    app,
    phone,
    panel,
  }) => {
    await app.launchApp({
      settings: { persistentNotif: true },
      permissions: { notifications: 'undetermined' },
    });
    await getButton(phone, 'Settings').click();

    await getButton(phone, /^Allow notifications/).click();

    await expect(getButton(panel, 'Add Task')).toBeVisible();
  });

  test('Settings shows how to add the tile where Android has no prompt', async ({
    app,
    phone,
    panel,
  }) => {
    await app.launchApp();
    await panel.getByRole('switch', { name: 'Old Android' }).check();
    await getButton(phone, 'Settings').click();

    await getButton(phone, /^Quick Settings tile/).click();

    await expect(phone.getByRole('dialog')).toContainText('Drag “Record thought”');
  });
});
