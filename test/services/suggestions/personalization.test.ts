import { describe, expect, test } from 'vitest';

import { createTestApp, type TestApp } from '@/test/support/testApp';

async function suggestItem(app: TestApp, text: string) {
  const [suggestion] = await app.services.suggestions.suggestForText(text);
  return suggestion!;
}

async function captureAsMemory(app: TestApp, text: string) {
  const capture = await app.addTextCapture(text);
  return app.services.suggestions.convertCapturesToType([capture.id], 'memory');
}

describe('learned tags', () => {
  test('takes the tag of a similar item', async () => {
    const app = await createTestApp();
    await app.addTask('Book the vet', { tags: ['Pets'] });
    expect((await suggestItem(app, 'call the vet tomorrow')).tags).toEqual(['Pets']);
  });

  test('takes no tag from one item that shares only its verb', async () => {
    const app = await createTestApp();
    await app.addTask('Call the vet', { tags: ['Pets'] });
    expect((await suggestItem(app, 'call the bank')).tags).toEqual([]);
  });

  test('takes the tag that the user always gives to a verb', async () => {
    const app = await createTestApp();
    for (const title of ['Buy milk', 'Buy eggs', 'Buy soap'])
      await app.addTask(title, { tags: ['shop'] });
    expect((await suggestItem(app, 'buy stamps')).tags).toEqual(['shop']);
  });

  test('takes no tag that most similar items lack', async () => {
    const app = await createTestApp();
    await app.addTask('Book the vet', { tags: ['urgent'] });
    await app.addTask('Pay the vet');
    expect((await suggestItem(app, 'call the vet')).tags).toEqual([]);
  });

  test('takes a tag that the text names', async () => {
    const app = await createTestApp();
    await app.addTask('Order compost', { tags: ['garden'] });
    expect((await suggestItem(app, 'fix the garden gate')).tags).toEqual(['garden']);
  });

  test('finds a similar item behind many newer captures with the same word', async () => {
    const app = await createTestApp();
    await app.addTask('Book the vet', { tags: ['Pets'] });
    for (let index = 0; index < 20; index++) await app.addTextCapture('the vet');
    expect((await suggestItem(app, 'call the vet tomorrow')).tags).toEqual(['Pets']);
  });

  test('ignores items in Trash', async () => {
    const app = await createTestApp();
    const task = await app.addTask('Book the vet', { tags: ['Pets'] });
    await app.services.trash.moveToTrash([task.id]);
    expect((await suggestItem(app, 'call the vet')).tags).toEqual([]);
  });
});

describe('learned type', () => {
  test('follows one correction of the same text', async () => {
    const app = await createTestApp();
    await captureAsMemory(app, 'watch Dune');
    expect((await suggestItem(app, 'watch Dune')).type).toBe('memory');
  });

  test('does not generalise from one correction', async () => {
    const app = await createTestApp();
    await captureAsMemory(app, 'watch Dune');
    expect((await suggestItem(app, 'watch Alien')).type).toBe('task');
  });

  test('generalises from two corrections', async () => {
    const app = await createTestApp();
    await captureAsMemory(app, 'watch Dune');
    await captureAsMemory(app, 'watch Past Lives');
    expect((await suggestItem(app, 'watch Alien')).type).toBe('memory');
  });

  test('learns from a memory that became a task', async () => {
    const app = await createTestApp();
    const { result } = await captureAsMemory(app, 'the kitchen tap is leaking');
    await app.services.conversion.convertMemoryToTask(result[0]!.id);
    expect((await suggestItem(app, 'the bathroom tap is leaking')).type).toBe('task');
  });

  test('unlearns a correction on Undo', async () => {
    const app = await createTestApp();
    const { undo } = await captureAsMemory(app, 'watch Dune');
    await undo();
    expect((await suggestItem(app, 'watch Dune')).type).toBe('task');
  });

  test('never turns a dated task into a memory', async () => {
    const app = await createTestApp();
    await captureAsMemory(app, 'watch Dune');
    expect((await suggestItem(app, 'watch Dune tomorrow')).type).toBe('task');
  });
});
