import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getAudioFilePath } from '@/services/audio/audioFiles';
import { readLibrary } from '@/test/support/libraryState';
import { createTestApp, type TestApp } from '@/test/support/testApp';

import { restoreFile, saveArchive } from './support';

const text = fc.string({ unit: 'grapheme', maxLength: 20 }).map((value) => `a${value}`);

const itemInput = fc.record({
  text,
  details: text,
  tags: fc.subarray(['home', 'pä ß 🔑', '银行', "mum's"]),
  audio: fc.option(fc.uint8Array({ minLength: 1, maxLength: 2000 }), { freq: 2 }),
  sortedAs: fc.constantFrom(null, 'task', 'memory'),
  dueAt: fc.constantFrom(null, '2026-12-31', '2027-07-20', '2027-07-20T08:00:00.000Z'),
  isTrashed: fc.boolean(),
});

type ItemInput = typeof itemInput extends fc.Arbitrary<infer Value> ? Value : never;

async function addCapture(app: TestApp, { audio, text }: ItemInput) {
  if (!audio) return app.addTextCapture(text);
  const capture = await app.addVoiceCapture();
  const file = await app.platform.files.openForWriting(getAudioFilePath(capture.audioPath!));
  await file.appendBytes(audio);
  await file.close();
  return capture;
}

async function addItem(app: TestApp, input: ItemInput) {
  const { text: title, details, tags, dueAt, sortedAs } = input;
  let { id } = await addCapture(app, input);
  if (sortedAs) {
    const { result } = await app.services.captures.convertCaptures([id], () => [
      sortedAs === 'task'
        ? { type: 'task', title, tags, dueAt, notes: details }
        : { type: 'memory', title, tags, body: details },
    ]);
    id = result[0]!.id;
  }
  if (input.isTrashed) await app.services.trash.moveToTrash([id]);
}

test('any library round-trips unchanged, over any other library', async () => {
  // Each run restores over the library of the run before.
  const app = await createTestApp();
  await fc.assert(
    fc.asyncProperty(fc.array(itemInput, { maxLength: 12 }), async (inputs) => {
      const source = await createTestApp();
      for (const input of inputs) await addItem(source, input);

      await restoreFile(app, await saveArchive(source));
      await app.services.backup.deleteSafetyCopies();

      expect(await readLibrary(app)).toEqual(await readLibrary(source));
    }),
    { seed: 6, numRuns: 20 },
  );
});
