import { describe, expect, test } from 'vitest';

import { AUDIO_DIRECTORY } from '@/constants/storage';
import { MINUTE_MS } from '@/constants/time';
import { readAllPages } from '@/test/support/libraryState';
import { createTestApp } from '@/test/support/testApp';

function listMemories(app, tag = null, pageSize = 2) {
  return readAllPages((cursor) => app.services.memories.listMemories(tag, cursor, pageSize));
}

const listTitles = async (app, tag) => (await listMemories(app, tag)).map(({ title }) => title);

async function addMemories(app, titles, fields) {
  const memories = [];
  for (const title of titles) {
    app.platform.clock.advanceBy(MINUTE_MS);
    memories.push(await app.addMemory(title, fields));
  }
  return memories;
}

describe('listing', () => {
  test.each([null, 'home'])('lists pinned first, then newest first, with tag %s', async (tag) => {
    const app = await createTestApp();
    const [oldest] = await addMemories(app, ['a', 'b', 'c', 'd'], { tags: ['home'] });
    await app.services.memories.setMemoriesPinned([oldest.id], true);

    expect(await listTitles(app, tag)).toEqual(['a', 'd', 'c', 'b']);
  });

  test('the tag filter ignores case', async () => {
    const app = await createTestApp();
    await app.addMemory('tagged', { tags: ['Home'] });
    await app.addMemory('untagged');

    expect(await listTitles(app, 'HOME')).toEqual(['tagged']);
  });
});

describe('a body over 10,000 characters', () => {
  const LONG_BODY = Array.from({ length: 2000 }, (_, index) => `word${index}`).join(' ');

  async function saveBodies(bodies) {
    const app = await createTestApp();
    const { id } = await app.addMemory('Journal');
    let continuationIds = [];
    for (const body of bodies) {
      const parts = await app.services.memories.updateMemory(id, { body }, continuationIds);
      continuationIds = parts.slice(1).map((part) => part.id);
    }
    return listMemories(app);
  }

  test('continues in a further memory', async () => {
    const memories = await saveBodies([LONG_BODY]);

    expect(memories.map(({ title }) => title)).toEqual(['Journal', 'Journal (2)']);
    expect(memories.map(({ body }) => body).join(' ')).toBe(LONG_BODY);
  });

  test('is not duplicated by repeated saves', async () => {
    const memories = await saveBodies([LONG_BODY, `${LONG_BODY} more`]);

    expect(memories.map(({ body }) => body).join(' ')).toBe(`${LONG_BODY} more`);
  });

  test('loses its continuation when the editor shortens it again', async () => {
    expect(await saveBodies([LONG_BODY, 'short'])).toMatchObject([{ body: 'short' }]);
  });
});

describe('appendCapture', () => {
  async function createFixture() {
    const app = await createTestApp();
    const memory = await app.addMemory('Gift ideas', { body: 'scarf' });
    const capture = await app.addTextCapture('teapot');
    const { undo } = await app.services.memories.appendCapture(memory.id, capture.id);
    return { app, memory, capture, undo };
  }

  test('moves the text from the Inbox to the end of the body', async () => {
    const { app } = await createFixture();

    expect(await listMemories(app)).toMatchObject([{ body: 'scarf\n\nteapot' }]);
    expect(await app.services.captures.countInbox()).toBe(0);
  });

  test('is idempotent', async () => {
    const { app, memory, capture } = await createFixture();
    await app.services.memories.appendCapture(memory.id, capture.id);

    expect(await listMemories(app)).toMatchObject([{ body: 'scarf\n\nteapot' }]);
  });

  test('undo restores the memory and the capture', async () => {
    const { app, memory, capture, undo } = await createFixture();
    await undo();

    expect(await app.services.memories.getMemory(memory.id)).toEqual(memory);
    expect(await app.services.captures.getCapture(capture.id)).toEqual(capture);
  });

  test('refuses a memory that is in Trash', async () => {
    const app = await createTestApp();
    const memory = await app.addMemory('Gift ideas', { deletedAt: '2027-01-08T09:00:00.000Z' });
    const capture = await app.addTextCapture('teapot');

    await expect(app.services.memories.appendCapture(memory.id, capture.id)).rejects.toThrow(
      'in Trash',
    );
  });

  test('keeps the recording reachable, also after a conversion to a task', async () => {
    const app = await createTestApp();
    const memory = await app.addMemory('Song ideas');
    const { id, audioPath } = await app.addVoiceCapture();
    await app.services.memories.appendCapture(memory.id, id);
    const { result: task } = await app.services.conversion.convertMemoryToTask(memory.id);

    expect(await app.services.related.listOriginalCaptures(task)).toMatchObject([{ audioPath }]);
  });

  test('purging the memory removes the added capture and its audio', async () => {
    const app = await createTestApp();
    const memory = await app.addMemory('Song ideas');
    const capture = await app.addVoiceCapture();
    await app.services.memories.appendCapture(memory.id, capture.id);
    await app.services.trash.moveToTrash([memory.id]);
    await app.services.trash.emptyTrash();

    expect(await app.services.captures.getCapture(capture.id)).toBeNull();
    expect(await app.platform.files.listFileNames(AUDIO_DIRECTORY)).toEqual([]);
  });
});
