import { describe, expect, test } from 'vitest';

import { LIMITS } from '@/constants/limits';
import { buildVerbatimInput } from '@/services/captures/captureConversion';
import { listInboxTexts } from '@/test/support/libraryState';
import { createTestApp } from '@/test/support/testApp';

const convertVerbatim = (app, capture, type) =>
  app.services.captures.convertCaptures([capture.id], (stored) => [
    buildVerbatimInput(stored, type),
  ]);

describe('the Inbox', () => {
  test('lists the newest capture first', async () => {
    const app = await createTestApp();
    await app.addTextCapture('older');
    app.platform.clock.advanceBy(1000);
    await app.addTextCapture('newer');
    expect(await listInboxTexts(app)).toEqual(['newer', 'older']);
  });

  test('pages through captures of the same instant without gaps or repeats', async () => {
    const app = await createTestApp();
    for (const text of ['a', 'b', 'c']) await app.addTextCapture(text);
    const firstPage = await app.services.captures.listInbox(null, 2);
    const lastPage = await app.services.captures.listInbox(firstPage.nextCursor, 2);
    const texts = [...firstPage.items, ...lastPage.items].map((capture) => capture.text);
    expect(texts.sort()).toEqual(['a', 'b', 'c']);
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('editing', () => {
  test('replaces the text', async () => {
    const app = await createTestApp();
    const { id } = await app.addTextCapture('by milk');
    await app.services.captures.editCaptureText(id, 'buy milk');
    expect(await listInboxTexts(app)).toEqual(['buy milk']);
  });

  test('refuses empty text and keeps the previous text', async () => {
    const app = await createTestApp();
    const { id } = await app.addTextCapture('buy milk');
    await expect(app.services.captures.editCaptureText(id, ' ')).rejects.toThrow('text is empty');
    expect(await listInboxTexts(app)).toEqual(['buy milk']);
  });

  test('continues text over maxCaptureLength in a new capture', async () => {
    const app = await createTestApp();
    const { id } = await app.addTextCapture('short');
    const paragraphs = ['a'.repeat(3000), 'b'.repeat(3000)];
    await app.services.captures.editCaptureText(id, paragraphs.join('\n\n'));
    expect(await listInboxTexts(app)).toEqual(paragraphs);
  });

  test('replaces the continuation when long text is saved again', async () => {
    const app = await createTestApp();
    const { id } = await app.addTextCapture('short');
    const [first, second] = ['a'.repeat(3000), 'b'.repeat(3000)];
    const [, part] = await app.services.captures.editCaptureText(id, `${first} ${second}`);
    await app.services.captures.editCaptureText(id, `${first} ${second}!`, [part.id]);
    expect(await listInboxTexts(app)).toEqual([first, `${second}!`]);
  });

  test('does not split a transcript', async () => {
    const app = await createTestApp();
    const { id } = await app.addVoiceCapture();
    const transcript = 'word '.repeat(LIMITS.maxCaptureLength).trim();
    await app.services.captures.editCaptureText(id, transcript);
    expect(await listInboxTexts(app)).toEqual([transcript]);
  });

  test('turns a cleared transcript back into a voice note', async () => {
    const app = await createTestApp();
    const { id } = await app.addVoiceCapture(42_000);
    await app.services.captures.editCaptureText(id, 'misheard');
    await app.services.captures.editCaptureText(id, '');
    expect(await listInboxTexts(app)).toEqual(['Voice note, 0:42']);
  });
});

describe('conversion', () => {
  test('creates the item and marks the capture as sorted', async () => {
    const app = await createTestApp();
    const capture = await app.addTextCapture('buy milk\nsemi-skimmed');
    const { result } = await convertVerbatim(app, capture, 'task');
    expect(result).toMatchObject([{ title: 'buy milk', notes: 'semi-skimmed' }]);
    expect(await app.services.captures.getCapture(capture.id)).toMatchObject({
      state: 'sorted',
      resultId: result[0].id,
    });
  });

  test('keeps the full text in the body when the title is shortened', async () => {
    const app = await createTestApp();
    const capture = await app.addTextCapture('long thought '.repeat(40));
    const [memory] = (await convertVerbatim(app, capture, 'memory')).result;
    expect(memory.title.length).toBeLessThanOrEqual(LIMITS.maxTitleLength);
    expect(memory.body).toBe(capture.text);
  });

  test('shares the audio file with the item', async () => {
    const app = await createTestApp();
    const capture = await app.addVoiceCapture(42_000);
    const { result } = await convertVerbatim(app, capture, 'memory');
    expect(result).toMatchObject([{ title: 'Voice note, 0:42', audioPath: capture.audioPath }]);
  });

  test('creates one item for a double tap', async () => {
    const app = await createTestApp();
    const capture = await app.addTextCapture('buy milk');
    await Promise.all([1, 2].map(() => convertVerbatim(app, capture, 'task')));
    expect((await app.services.tasks.listSection('noDate')).items).toHaveLength(1);
  });

  test('skips a capture in Trash', async () => {
    const app = await createTestApp();
    const capture = await app.addTextCapture('buy milk');
    await app.services.trash.moveToTrash([capture.id]);
    expect((await convertVerbatim(app, capture, 'task')).result).toEqual([]);
  });

  test('is reverted exactly by undo', async () => {
    const app = await createTestApp();
    const capture = await app.addTextCapture('buy milk');
    app.platform.clock.advanceBy(1000);
    const { result, undo } = await convertVerbatim(app, capture, 'task');
    await undo();
    expect(await app.services.captures.getCapture(capture.id)).toEqual(capture);
    expect(await app.services.tasks.getTask(result[0].id)).toBeNull();
  });
});
