import { describe, expect, test } from 'vitest';

import { findItemsByCaptureIds } from '@/services/items/itemRead.repository';
import { RAMBLE } from '@/test/support/sampleText';

import { createReminderApp } from './reminderApp';

/** The capture is made on 8 January, and the clock then moves to `time`. */
async function createAppWithCapture(text, time) {
  const app = await createReminderApp();
  const capture = await app.addTextCapture(text);
  await app.advanceTo(time);
  const listResults = () =>
    app.services.database.runRead((reader) => findItemsByCaptureIds(reader, [capture.id]));
  return { app, capture, dueCaptures: app.services.dueCaptures, listResults };
}

describe('listDueCaptureIds', () => {
  describe.each(['call the vet tomorrow at nine', 'pay rent tomorrow', 'pills every day at 8am'])(
    'for "%s"',
    (text) => {
      test('is empty the day before', async () => {
        const { dueCaptures } = await createAppWithCapture(text, '2027-01-08T23:59');
        expect(await dueCaptures.listDueCaptureIds()).toEqual([]);
      });

      test('holds the capture from the start of the due day', async () => {
        const { capture, dueCaptures } = await createAppWithCapture(text, '2027-01-09T00:00');
        expect(await dueCaptures.listDueCaptureIds()).toEqual([capture.id]);
      });
    },
  );

  test('holds a capture whose reminder was ignored for days', async () => {
    const { capture, dueCaptures } = await createAppWithCapture(RAMBLE, '2027-01-14T12:00');
    expect(await dueCaptures.listDueCaptureIds()).toEqual([capture.id]);
  });

  test('holds a capture that was saved just before the call', async () => {
    const app = await createReminderApp();
    const capture = await app.addTextCapture('call the bank today at 4pm');
    expect(await app.services.dueCaptures.listDueCaptureIds()).toEqual([capture.id]);
  });

  test('uses the local day after travel', async () => {
    const { app, capture, dueCaptures } = await createAppWithCapture(RAMBLE, '2027-01-08T20:00');
    await app.changeTimeZone('Asia/Tokyo');
    expect(await dueCaptures.listDueCaptureIds()).toEqual([capture.id]);
  });

  test('omits a sorted capture', async () => {
    const { app, capture, dueCaptures } = await createAppWithCapture(RAMBLE, '2027-01-09T12:00');
    await app.services.suggestions.acceptSuggestions([capture.id]);
    expect(await dueCaptures.listDueCaptureIds()).toEqual([]);
  });
});

test('findDueTask puts yesterday evening before an all-day task of today west of UTC', async () => {
  const app = await createReminderApp({ timeZone: 'America/Los_Angeles' });
  const capture = await app.addTextCapture('pay rent tomorrow, oh also call the vet today at 6pm');
  await app.advanceTo('2027-01-09T08:00');
  expect(await app.services.dueCaptures.findDueTask(capture.id)).toMatchObject({
    title: 'Call the vet',
  });
});

describe('completeDueTask', () => {
  test('completes the due task and keeps the other items of a ramble', async () => {
    const { capture, dueCaptures, listResults } = await createAppWithCapture(
      RAMBLE,
      '2027-01-09T12:00',
    );

    await dueCaptures.completeDueTask(capture.id);

    const items = await listResults();
    expect(items).toHaveLength(3);
    expect(items.filter((item) => item.doneAt).map((item) => item.title)).toEqual(['Call the vet']);
  });

  test('removes the notification from the shade', async () => {
    const { app, capture, dueCaptures } = await createAppWithCapture(RAMBLE, '2027-01-09T12:00');
    await dueCaptures.completeDueTask(capture.id);
    await app.reconcileReminders();
    expect(app.listShadeTitles()).toEqual([]);
  });

  test('moves a repeat to its next round', async () => {
    const { capture, dueCaptures, listResults } = await createAppWithCapture(
      'pills every day at 8am',
      '2027-01-11T12:00',
    );
    await dueCaptures.completeDueTask(capture.id);
    expect(await listResults()).toMatchObject([{ dueAt: '2027-01-12T08:00', doneAt: null }]);
  });

  test('takes effect once when it is called twice', async () => {
    const { capture, dueCaptures, listResults } = await createAppWithCapture(
      RAMBLE,
      '2027-01-09T12:00',
    );

    const completions = await Promise.all([
      dueCaptures.completeDueTask(capture.id),
      dueCaptures.completeDueTask(capture.id),
    ]);

    expect(completions.filter(Boolean)).toHaveLength(1);
    expect(await listResults()).toHaveLength(3);
  });

  test('is reverted by undo', async () => {
    const { capture, dueCaptures, listResults } = await createAppWithCapture(
      RAMBLE,
      '2027-01-09T12:00',
    );
    const completion = await dueCaptures.completeDueTask(capture.id);

    await completion.undo();

    expect(await listResults()).toEqual([]);
    expect(await dueCaptures.listDueCaptureIds()).toEqual([capture.id]);
  });
});
