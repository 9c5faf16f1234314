import { execFileSync } from 'node:child_process';

import { describe, expect, test } from 'vitest';

import { OUTBOX_DIRECTORY } from '@/modules/ohalso/constants';
import { getAudioFilePath } from '@/services/audio/audioFiles';
import { findItemsOfType } from '@/services/items/itemRead.repository';

import { createTestApp } from '../support/testApp';

type Scenario = 'reply' | 'recording' | 'killedDraft' | 'killedRecording';

/** Runs OutboxWriter.kt on a new install's storage, then starts the app. */
async function captureWithKotlin(scenario: Scenario, text = '') {
  const classpath = process.env.KOTLIN_CLASSPATH;
  if (!classpath) throw new Error('KOTLIN_CLASSPATH is not set; run scripts/checkKotlin.sh');
  const app = await createTestApp();
  const id = app.platform.generateId();
  const mainClass = 'com.ohalso.capture.core.OutboxWriter';
  execFileSync('kotlin', ['-classpath', classpath, mainClass, app.rootDirectory, scenario, id], {
    input: text,
  });
  await app.restartApp();
  const [capture] = await app.services.database.runExclusive((connection) =>
    findItemsOfType(connection, 'capture', [id]),
  );
  return { app, id, capture };
}

describe('outbox files written by Kotlin', () => {
  test.each([
    ['quotes and backslashes', `say "hi" to mum's C:\\new\\u0041 \\"`],
    ['line breaks and tabs', 'one\ntwo\r\n\tthree\u2028four'],
    ['emoji', '🔑 👩‍👩‍👧 🇬🇧'],
    ['other scripts', 'crème καφές 明天去银行 مرحبا'],
  ])('keep %s', async (_description, text) => {
    const { capture } = await captureWithKotlin('reply', text);
    expect(capture?.text).toBe(text);
  });

  test('keep the time, zone, source and hint', async () => {
    const { capture } = await captureWithKotlin('reply', 'call dentist');
    expect(capture).toMatchObject({
      createdAt: '2027-01-08T19:21:04.005Z',
      timeZone: 'America/St_Johns',
      utcOffsetMin: -210,
      source: 'notification',
      hint: 'task',
    });
  });

  test('are deleted after the commit', async () => {
    const { app } = await captureWithKotlin('reply', 'call dentist');
    expect(await app.platform.files.listFileNames(OUTBOX_DIRECTORY)).toEqual([]);
  });

  test('give a voice capture with its audio file, duration and levels', async () => {
    const { app, id, capture } = await captureWithKotlin('recording');
    const audioPath = `${id}.m4a`;
    expect(capture).toMatchObject({ audioPath, durationSec: 10, audioLevels: [0, 0.5, 1] });
    expect(await app.platform.files.getFileInfo(getAudioFilePath(audioPath))).not.toBeNull();
  });

  test('restore a killed in-app recording', async () => {
    const { capture } = await captureWithKotlin('killedRecording');
    expect(capture).toMatchObject({ kind: 'voice', source: 'app', durationSec: 40 });
  });

  test('restore the draft of a killed text sheet', async () => {
    const text = 'ask about\nthe "deposit" 🔑';
    const { capture } = await captureWithKotlin('killedDraft', text);
    expect(capture).toMatchObject({ source: 'widget', text });
  });
});
