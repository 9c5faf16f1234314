import dayjs from 'dayjs';
import { expect, test } from 'vitest';

import { createReminderApp } from './reminderApp';

const createAppWithDailyNote = () => createReminderApp({ settings: { dailyNoteTime: '08:30' } });

test('the daily note is off by default', async () => {
  const app = await createReminderApp();
  await app.addTextCapture('bin bags');
  expect(await app.listAlarmTimes()).toEqual([]);
});

test('it names what is due, what waits in the Inbox and one memory', async () => {
  const app = await createAppWithDailyNote();
  await app.addTask('Post the form', { dueAt: '2027-01-09' });
  await app.addTask('Return the drill', { dueAt: '2027-01-02' });
  await app.addTask('Not yet due', { dueAt: '2027-01-20' });
  await app.addTextCapture('bin bags');
  await app.advanceTo('2027-01-08T11:00');
  await app.addTextCapture('a shelf for the hall');
  await app.addMemory('Gate code 4417', { createdAt: '2026-10-01T10:00:00.000Z' });
  await app.advanceWithoutProcessTo('2027-01-09T08:30');
  expect(app.findPresented('Your daily note').payload.body.split('\n')).toEqual([
    'Due today: Post the form',
    'Still open: Return the drill',
    'In your Inbox: a shelf for the hall and 1 more',
    'Remember this: Gate code 4417',
  ]);
});

test('it is silent on the days with nothing to say', async () => {
  const app = await createAppWithDailyNote();
  await app.addTask('Post the form', { dueAt: '2027-01-11', reminderOffsetMin: null });
  await app.advanceWithoutProcessTo('2027-01-11T12:00');
  expect(app.listDeliveryTimes()).toEqual(['01-11 08:30']);
});

test('it is cancelled when its last item is deleted', async () => {
  const app = await createAppWithDailyNote();
  const capture = await app.addTextCapture('bin bags');
  await app.reconcileReminders();
  await app.services.trash.moveToTrash([capture.id]);
  expect(await app.listAlarmTimes()).toEqual([]);
});

test('it backs off to once a fortnight over 90 ignored days', async () => {
  const app = await createAppWithDailyNote();
  await app.addTextCapture('bin bags');
  app.platform.lifecycle.setForeground(false);
  for (let dayIndex = 1; dayIndex <= 90; dayIndex++) {
    await app.advanceTo(dayjs('2027-01-08T10:00').add(dayIndex, 'day').toISOString());
  }
  expect(app.listDeliveryTimes().map((time) => time.replace(' 08:30', ''))).toEqual(
    '01-09 01-10 01-11 01-13 01-16 01-23 02-06 02-20 03-06 03-20 04-03'.split(' '),
  );
});

test('opening the app makes it daily again', async () => {
  const app = await createAppWithDailyNote();
  await app.addTextCapture('bin bags');
  await app.advanceWithoutProcessTo('2027-01-25T10:00');
  app.platform.lifecycle.setForeground(true);
  expect((await app.listAlarmTimes()).slice(0, 2)).toEqual(['01-26 08:30', '01-27 08:30']);
});

test('ignored notes replace each other in the shade', async () => {
  const app = await createAppWithDailyNote();
  await app.addTextCapture('bin bags');
  await app.advanceWithoutProcessTo('2027-01-12T10:00');
  expect(app.listShadeTitles()).toEqual(['Your daily note']);
});
