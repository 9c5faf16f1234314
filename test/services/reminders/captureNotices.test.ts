import { describe, expect, test } from 'vitest';

import { silenceWarnings } from '@/test/support/warnings';

import { createReminderApp } from './reminderApp';

const NOTICE_TITLE = 'Voice note saved, no reminder yet';

async function createBackgroundApp(settings = {}) {
  const app = await createReminderApp({ settings: { transcribe: true, ...settings } });
  app.platform.lifecycle.setForeground(false);
  return app;
}

async function replyInShade(app, text) {
  await app.services.intake.saveCapture({
    kind: 'text',
    source: 'notification',
    hint: 'task',
    text,
  });
  await app.services.processPendingWork();
}

describe('shade status', () => {
  test('says when a dated reply will ring', async () => {
    const app = await createBackgroundApp();
    await replyInShade(app, 'call the vet thursday at nine');
    expect(app.platform.quickAccess.shade.status).toBe('Reminding you Thu 09:00');
  });

  test('repeats the stated duration late in a minute', async () => {
    const app = await createBackgroundApp();
    app.platform.clock.advanceBy(40_000);
    await replyInShade(app, 'check the oven in 20 minutes');
    expect(app.platform.quickAccess.shade.status).toBe('Reminding you in 20 min');
  });

  test('promises nothing for a reply without a date', async () => {
    const app = await createBackgroundApp();
    await replyInShade(app, 'call the vet');
    expect(app.platform.quickAccess.shade.status).toBeNull();
  });

  test('promises nothing while Inbox reminders are off', async () => {
    const app = await createBackgroundApp({ remindUnsorted: false });
    await replyInShade(app, 'call the vet thursday at nine');
    expect(app.platform.quickAccess.shade.status).toBeNull();
  });

  test('follows a background transcription before the headless task ends', async () => {
    const app = await createBackgroundApp();
    app.platform.transcriber.recognizeSpeech = async () => 'call the vet tomorrow at nine';
    await app.addVoiceCapture();
    await app.services.processPendingWork();
    expect(app.platform.quickAccess.shade.status).toBe('Reminding you tomorrow 09:00');
  });
});

describe('a recording that cannot be transcribed in the background', () => {
  async function createAppWithDeferredRecording(settings?) {
    const app = await createBackgroundApp(settings);
    silenceWarnings();
    app.platform.transcriber.recognizeSpeech = () => Promise.reject(new Error('not-allowed'));
    await app.addVoiceCapture();
    await app.services.processPendingWork();
    return app;
  }

  test('gets a quiet notice that opens the Inbox', async () => {
    const app = await createAppWithDeferredRecording();
    expect(app.findPresented(NOTICE_TITLE).payload).toMatchObject({
      channel: 'notices',
      target: { tab: 'Inbox' },
    });
  });

  test('loses the notice when the app opens', async () => {
    const app = await createAppWithDeferredRecording();
    app.platform.lifecycle.setForeground(true);
    await app.services.processPendingWork();
    expect(app.listShadeTitles()).toEqual([]);
  });

  test('gets no notice while transcription is off', async () => {
    const app = await createAppWithDeferredRecording({ transcribe: false });
    expect(app.listShadeTitles()).toEqual([]);
  });
});
