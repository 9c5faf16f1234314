import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { LIMITS } from '@/constants/limits';
import { AUDIO_DIRECTORY } from '@/constants/storage';
import { simulateFullDisk } from '@/test/support/diskFull';
import { listInboxTexts } from '@/test/support/libraryState';
import { createTestApp } from '@/test/support/testApp';
import { getUserMessage } from '@/utils/errors';

const saveText = (app, text, fields = {}) =>
  app.services.intake.saveCapture({ kind: 'text', source: 'app', text, ...fields });

describe('text', () => {
  test('is trimmed', async () => {
    const app = await createTestApp();
    expect(await app.addTextCapture('  buy milk\n')).toMatchObject({ text: 'buy milk' });
  });

  test('is stored with the time and zone of the capture', async () => {
    const app = await createTestApp({ now: '2027-07-20T13:00:00Z', timeZone: 'America/New_York' });
    const { id } = await app.addTextCapture('buy milk');
    expect(await app.services.captures.getCapture(id)).toMatchObject({
      text: 'buy milk',
      state: 'inbox',
      createdAt: '2027-07-20T13:00:00.000Z',
      timeZone: 'America/New_York',
      utcOffsetMin: -240,
    });
  });

  test('is discarded when blank', async () => {
    const app = await createTestApp();
    expect(await saveText(app, ' \n\t')).toEqual({ status: 'discarded', captures: [] });
  });

  test('keeps quotes, SQL, newlines and emoji', async () => {
    const app = await createTestApp();
    const text = `"mum's" key 🔑\n'); DROP TABLE captures; --`;
    await saveText(app, text);
    expect(await listInboxTexts(app)).toEqual([text]);
  });

  test('keeps the characters after a NUL', async () => {
    const app = await createTestApp();
    await saveText(app, 'gate\0 4417');
    expect(await listInboxTexts(app)).toEqual(['gate 4417']);
  });

  test('is saved once when two saves share an id', async () => {
    const app = await createTestApp();
    const results = await Promise.all([1, 2].map(() => saveText(app, 'buy milk', { id: 'a' })));
    expect(results.map((result) => result.status)).toEqual(['saved', 'duplicate']);
    expect(await listInboxTexts(app)).toEqual(['buy milk']);
  });

  test('is saved once when a batch repeats an id', async () => {
    const app = await createTestApp();
    const input = { kind: 'text', source: 'app', id: 'a', text: 'buy milk' };
    await app.services.intake.saveCaptures([input, input]);
    expect(await listInboxTexts(app)).toEqual(['buy milk']);
  });
});

describe('length limits', () => {
  test('text of exactly maxCaptureLength stays whole', async () => {
    const app = await createTestApp();
    const { captures } = await saveText(app, 'a'.repeat(LIMITS.maxCaptureLength));
    expect(captures).toHaveLength(1);
  });

  test('longer text splits between paragraphs and lists in reading order', async () => {
    const app = await createTestApp();
    const paragraphs = ['one ', 'two ', 'six '].map((word) => word.repeat(700).trim());
    await saveText(app, paragraphs.join('\n\n'));
    expect(await listInboxTexts(app)).toEqual(paragraphs);
  });

  test('splitting keeps every word, in order and within the limit', async () => {
    const app = await createTestApp();
    const word = fc.constantFrom('milk', 'καφές', '👨‍👩‍👧', '明天去银行', 'line\n', 'end.\n\n');
    await fc.assert(
      fc.asyncProperty(fc.array(word, { minLength: 800, maxLength: 3000 }), async (words) => {
        const text = words.join(' ').trim();
        const parts = (await saveText(app, text)).captures.map((capture) => capture.text);
        expect(parts.join(' ').split(/\s+/)).toEqual(text.split(/\s+/));
        expect(parts.filter((part) => part.length > LIMITS.maxCaptureLength)).toEqual([]);
      }),
      { seed: 1, numRuns: 15 },
    );
  });

  test('text over maxInputLength is refused with a message', async () => {
    const app = await createTestApp();
    const message = await saveText(app, 'a'.repeat(LIMITS.maxInputLength + 1)).catch(
      getUserMessage,
    );
    expect(message).toContain('100,000 characters');
    expect(await listInboxTexts(app)).toEqual([]);
  });
});

describe('recordings', () => {
  test('under one second are discarded with their file', async () => {
    const app = await createTestApp();
    expect(await app.addVoiceCapture(999)).toBeUndefined();
    expect(await app.platform.files.listFileNames(AUDIO_DIRECTORY)).toEqual([]);
  });

  test('of exactly one second are saved', async () => {
    const app = await createTestApp();
    expect(await app.addVoiceCapture(1000)).toMatchObject({ kind: 'voice', durationSec: 1 });
  });

  test('of unknown duration are saved', async () => {
    const app = await createTestApp();
    expect(await app.addVoiceCapture(null)).toMatchObject({ kind: 'voice', durationSec: null });
  });
});

describe('a full disk', () => {
  const LONG_TEXT = 'deposit '.repeat(2000).trim();

  test('rejects the save with a storage message and stores no part of it', async () => {
    const app = await createTestApp();
    await simulateFullDisk(app);
    expect(await saveText(app, LONG_TEXT).catch(getUserMessage)).toContain('storage is full');
    expect(await listInboxTexts(app)).toEqual([]);
  });

  test('allows a retry under the same id once space is free', async () => {
    const app = await createTestApp();
    const freeSpace = await simulateFullDisk(app);
    await expect(saveText(app, LONG_TEXT, { id: 'a' })).rejects.toThrow();
    await freeSpace();
    await saveText(app, LONG_TEXT, { id: 'a' });
    expect((await listInboxTexts(app)).join(' ')).toBe(LONG_TEXT);
  });
});
