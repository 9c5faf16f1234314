import { expect, test } from 'vitest';

import { findItems } from '@/services/items/itemRead.repository';
import { createTestApp } from '@/test/support/testApp';

const readItems = (app, ids) => app.services.database.runRead((reader) => findItems(reader, ids));

test.each(['"a" \\n \\u0041 \\', '{"a":[1]}', 'null', '007', 'a\tb\nc\u2028d\u001b 👨‍👩‍👧 𐐷'])(
  'the text %j is read back unchanged',
  async (text) => {
    const app = await createTestApp();
    const items = [
      await app.addTextCapture(text),
      await app.addTask('task', { notes: text }),
      await app.addMemory('memory', { body: text }),
    ];
    const ids = items.map(({ id }) => id);
    expect(await readItems(app, ids)).toMatchObject([{ text }, { notes: text }, { body: text }]);
  },
);

test('items of several types are read in the order of their ids, each once', async () => {
  const app = await createTestApp();
  const capture = await app.addVoiceCapture();
  const task = await app.addTask('task');
  const memory = await app.addMemory('memory');

  const items = await readItems(app, [memory.id, 'unknown', capture.id, task.id, memory.id]);

  expect(items).toEqual([memory, capture, task]);
});
