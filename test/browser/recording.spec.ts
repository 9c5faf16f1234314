import type { Locator } from '@playwright/test';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { expectEmptyInbox, getInboxRow, openCaptureSheet } from './support/inboxPage';
import { waitForRecordedSeconds } from './support/recordingOverlay';

async function pressRecord(phone: Locator) {
  await openCaptureSheet(phone);
  await getButton(phone, 'Record').click();
}

async function recordForAtLeast(phone: Locator, durationSec: number) {
  await pressRecord(phone);
  await waitForRecordedSeconds(phone, durationSec);
}

test('a recording survives a reload, plays back and becomes a Memory', async ({ app, phone }) => {
  await app.launchApp();
  await recordForAtLeast(phone, 3);
  await getButton(phone, 'Stop').click();
  await expect(phone.getByRole('status')).toHaveText('Saved');
  await app.restartApp();

  const { items } = await app.runWithServices(({ captures }) => captures.listInbox());
  expect(Math.max(...items[0].audioLevels)).toBeGreaterThan(0.3);

  const row = getInboxRow(phone, /^Voice note, 0:/);
  await getButton(row, 'Play').click();
  await expect(row.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');

  await getButton(row, 'Make Memory').click();
  await phone.getByRole('tab', { name: 'Memories' }).click();
  await expect(phone.getByRole('tabpanel', { name: 'Memories' })).toContainText('Voice note, 0:');
});

test('a recording cut off by a kill is recovered and plays', async ({ app, phone }) => {
  await app.launchApp();
  await recordForAtLeast(phone, 4);
  await app.restartApp();

  const row = getInboxRow(phone, /^Voice note, 0:0[3-9]/);
  await getButton(row, 'Play').click();
  await expect(row.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
});

test('an incoming call saves the recording so far', async ({ app, phone }) => {
  await app.launchApp();
  await recordForAtLeast(phone, 1);
  await app.runWithPhone(({ platform }) => platform.recorder.interruptRecording());

  await expect(phone.getByRole('status')).toHaveText('Saved. The recording was interrupted.');
  await expect(getInboxRow(phone, /^Voice note/)).toHaveCount(1);
});

test('a recording that fills the disk is kept until there is space', async ({
  app,
  phone,
  panel,
}) => {
  await app.launchApp();
  await recordForAtLeast(phone, 3);
  await panel.getByRole('switch', { name: 'Storage full' }).check();
  await expect(phone.getByRole('status')).toContainText("It's kept.");

  await panel.getByRole('switch', { name: 'Storage full' }).uncheck();
  await app.restartApp();
  await expect(getInboxRow(phone, /^Voice note/)).toHaveCount(1);
});

test('Cancel asks before discarding more than ten seconds', async ({ app, phone }) => {
  await app.launchApp();
  await recordForAtLeast(phone, 0);
  await app.extendRecording(11_000);
  await waitForRecordedSeconds(phone, 11);
  await getButton(phone, 'Cancel').click();
  await getButton(phone, 'Discard').click();
  await expect(phone.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  await app.restartApp();

  await app.runWithServices((services) => services.processPendingWork());
  await expectEmptyInbox(phone);
});

test('a blocked microphone opens the explainer and creates nothing', async ({ app, phone }) => {
  await app.launchApp({ permissions: { microphone: 'blocked' } });
  await pressRecord(phone);

  const explainer = phone.getByRole('dialog', { name: 'Recording needs the microphone' });
  await expect(getButton(explainer, 'Open settings')).toBeVisible();
  expect(await app.runWithServices(({ captures }) => captures.countInbox())).toBe(0);
});

test.describe('the player', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp();
    await app.addVoiceCapture(40_000);
  });

  test('plays from the tapped position at the chosen speed', async ({ phone }) => {
    await phone.getByRole('slider').click();
    await getButton(phone, 'Speed 1×').click();
    await getButton(phone, 'Play').click();

    const media = phone.locator('video');
    await expect(media).toHaveJSProperty('paused', false);
    await expect(media).toHaveJSProperty('playbackRate', 1.5);
    expect(await media.evaluate((video) => video.currentTime)).toBeGreaterThan(19);
  });

  test('is released and rewinds at the end', async ({ app, phone }) => {
    await app.addVoiceCapture(2000);
    const row = getInboxRow(phone, 'Voice note, 0:02');
    await getButton(row, 'Play').click();

    await expect(getButton(row, 'Play')).toBeVisible();
    await expect(row.getByRole('slider')).toHaveAttribute('aria-valuenow', '0');
    await expect(phone.locator('video')).toHaveCount(0);
  });

  test('stops when another player starts', async ({ app, phone }) => {
    await app.addVoiceCapture(30_000);
    await getButton(getInboxRow(phone, 'Voice note, 0:40'), 'Play').click();
    await expect(phone.locator('video')).toHaveJSProperty('paused', false);
    await getButton(getInboxRow(phone, 'Voice note, 0:30'), 'Play').click();

    await expect(getButton(getInboxRow(phone, 'Voice note, 0:40'), 'Play')).toBeVisible();
    await expect(phone.locator('video')).toHaveJSProperty('duration', 30);
  });

  test('says so when the file is missing', async ({ app, phone }) => {
    await app.runWithPhone(({ platform }) => platform.files.deleteDirectory('audio'));
    await getButton(phone, 'Play').click();

    await expect(phone.getByRole('status')).toContainText("Couldn't play this recording.");
  });
});
