import { expect, test, vi } from 'vitest';

import { findMemoryParts } from '@/services/memories/memoryParts';
import { createTestApp } from '@/test/support/testApp';

const FIRST_BODY = 'one '.repeat(2499).trim();
const SECOND_BODY = 'two '.repeat(2000).trim();
const LONG_ENTRY = 'new '.repeat(900).trim();

async function createDiary(title = 'Diary') {
  const app = await createTestApp();
  const { memories } = app.services;
  await app.addMemory(title, { body: `${FIRST_BODY}\n\n${SECOND_BODY}` });
  const listParts = async () => (await memories.listMemories(null)).items;
  const appendText = async ({ id }, text) =>
    memories.appendCapture(id, (await app.addTextCapture(text)).id);
  return { app, memories, parts: await listParts(), listParts, appendText };
}

test.each(['Diary', 'Taxes (2024)', 'long '.repeat(40).trim()])(
  'a capture added to "%s" continues in its last part',
  async (title) => {
    const { parts, listParts, appendText } = await createDiary(title);
    await appendText(parts[0], 'saw a heron');
    expect(await listParts()).toMatchObject([
      { title, body: FIRST_BODY },
      { title: parts[1].title, body: `${SECOND_BODY}\n\nsaw a heron` },
    ]);
  },
);

test.each([0, 1])('a long capture added at part index %i starts part 3', async (index) => {
  const { parts, listParts, appendText } = await createDiary();
  await appendText(parts[index], LONG_ENTRY);
  expect(await listParts()).toMatchObject([
    { title: 'Diary', body: FIRST_BODY },
    { title: 'Diary (2)', body: SECOND_BODY },
    { title: 'Diary (3)', body: LONG_ENTRY },
  ]);
});

test('undo removes the part that a capture started', async () => {
  const { parts, listParts, appendText } = await createDiary();
  await (await appendText(parts[0], LONG_ENTRY)).undo();
  expect(await listParts()).toEqual(parts);
});

test('a capture continues in a last part that is pinned', async () => {
  const { memories, parts, appendText } = await createDiary();
  await memories.setMemoriesPinned([parts[1].id], true);
  await appendText(parts[0], 'saw a heron');
  expect((await memories.getMemory(parts[1].id)).body).toContain('heron');
});

test('a capture does not continue in a part that is in Trash', async () => {
  const { app, parts, listParts, appendText } = await createDiary();
  await app.services.trash.moveToTrash([parts[1].id]);
  await appendText(parts[0], 'saw a heron');
  expect(await listParts()).toMatchObject([{ body: FIRST_BODY }, { body: 'saw a heron' }]);
});

test('a capture does not continue in the part of another memory with the same title', async () => {
  const { app, memories, appendText } = await createDiary();
  app.platform.clock.advanceBy(500);
  const otherDiary = await app.addMemory('Diary');
  await appendText(otherDiary, 'saw a heron');
  expect((await memories.getMemory(otherDiary.id)).body).toBe('saw a heron');
});

test('finding parts reads no other memory with the same createdAt', async () => {
  const { app, parts } = await createDiary();
  const [firstPart, secondPart] = parts;
  for (let index = 0; index < 20; index += 1) {
    await app.addMemory(`Diary ${index}`, { createdAt: firstPart.createdAt });
  }
  await app.services.database.runRead(async (reader) => {
    const queryRows = vi.fn(reader.queryRows);
    const { laterParts } = await findMemoryParts({ ...reader, queryRows }, firstPart);
    expect(laterParts).toEqual([secondPart]);
    expect(queryRows.mock.settledResults.flatMap(({ value }) => value)).toHaveLength(1);
  });
});

test('an edit that overflows the first part again renumbers the later parts', async () => {
  const { memories, parts, listParts } = await createDiary();
  await memories.updateMemory(parts[0].id, { body: `${FIRST_BODY}\n\ninserted` });
  expect(await listParts()).toMatchObject([
    { title: 'Diary', body: FIRST_BODY },
    { title: 'Diary (2)', body: 'inserted' },
    { title: 'Diary (3)', body: SECOND_BODY },
  ]);
});

test('the later parts get their numbers back when the editor removes the overflow', async () => {
  const { memories, parts, listParts } = await createDiary();
  const { id } = parts[0];
  const [, overflow] = await memories.updateMemory(id, { body: `${FIRST_BODY}\n\ninserted` });
  await memories.updateMemory(id, { body: FIRST_BODY }, [overflow.id]);
  expect(await listParts()).toEqual(parts);
});
