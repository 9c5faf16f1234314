import { describe, expect, test, vi } from 'vitest';

import { findItemsByCaptureIds } from '@/services/items/itemRead.repository';
import { updateItem } from '@/services/items/itemWrite.repository';
import { RAMBLE } from '@/test/support/sampleText';
import { silenceWarnings } from '@/test/support/warnings';

import { createReminderApp } from './reminderApp';

const NINE_TOMORROW = '2027-01-09T09:00:00.000Z';
const TWO_DATES_TEXT = 'call mum today at 11am and pay the rent today at 5pm';

async function createAppWithCapture(text = RAMBLE, settings = {}) {
  const app = await createReminderApp({ settings });
  const capture = await app.addTextCapture(text);
  await app.reconcileReminders();
  const listResults = () =>
    app.services.database.runRead((reader) => findItemsByCaptureIds(reader, [capture.id]));
  return { app, capture, listResults };
}

describe('an unsorted capture', () => {
  test('rings with no process running and stays in the Inbox', async () => {
    const { app } = await createAppWithCapture();
    await app.advanceWithoutProcessTo(NINE_TOMORROW);
    expect(app.listShadeTitles()).toEqual(['Call the vet']);
    expect(await app.services.captures.countInbox()).toBe(1);
  });

  test('follows its repeat', async () => {
    const { app } = await createAppWithCapture('take my pills every day at 8am');
    expect((await app.listAlarmTimes()).slice(0, 2)).toEqual(['01-09 08:00', '01-10 08:00']);
  });

  test.each(['buy sun cream', 'the gate code is 4417', 'saw a heron yesterday at nine'])(
    'sets no alarm for "%s"',
    async (text) => {
      const { app } = await createAppWithCapture(text);
      expect(await app.listAlarmTimes()).toEqual([]);
    },
  );

  test('is not parsed again when the index is rebuilt', async () => {
    const { app } = await createAppWithCapture();
    const findDatedTasks = vi.spyOn(app.services.suggestions, 'findDatedTasks');
    await app.changeTimeZone('Asia/Tokyo');
    expect(findDatedTasks).not.toHaveBeenCalled();
  });

  test('follows an edit of its text', async () => {
    const { app, capture } = await createAppWithCapture();
    await app.services.captures.editCaptureText(capture.id, 'call the vet tomorrow at 3pm');
    expect(await app.listAlarmTimes()).toEqual(['01-09 15:00']);
  });

  test('reminds once a recording has a transcript', async () => {
    const app = await createReminderApp();
    const capture = await app.addVoiceCapture();
    expect(await app.listAlarmTimes()).toEqual([]);
    await app.services.captures.editCaptureText(capture.id, RAMBLE);
    expect(await app.listAlarmTimes()).toEqual(['01-09 09:00']);
  });

  test.each([
    [{ state: 'failed' }, ['01-09 09:00']],
    [{ parkedAt: '2027-01-08T10:00:00.000Z' }, []],
  ])('with %j has the alarms %j', async (patch, expected) => {
    const { app, capture } = await createAppWithCapture();
    await app.services.database.runTransaction((writer) => updateItem(writer, capture, patch));
    expect(await app.listAlarmTimes()).toEqual(expected);
  });

  test.each([
    ['refusing the suggestion', (services, id) => services.suggestions.rejectSuggestion(id)],
    ['deleting it', (services, id) => services.trash.moveToTrash([id])],
  ])('loses its alarm on %s, until Undo', async (_, removeReminder) => {
    const { app, capture } = await createAppWithCapture();
    const { undo } = await removeReminder(app.services, capture.id);
    expect(await app.listAlarmTimes()).toEqual([]);
    await undo();
    expect(await app.listAlarmTimes()).toEqual(['01-09 09:00']);
  });

  test('reminds only while the Settings switch is on', async () => {
    const { app } = await createAppWithCapture();
    await app.services.settings.updateSettings({ remindUnsorted: false });
    expect(await app.listAlarmTimes()).toEqual([]);
    await app.services.settings.updateSettings({ remindUnsorted: true });
    expect(await app.listAlarmTimes()).toEqual(['01-09 09:00']);
  });
});

describe('sorting', () => {
  test('hands the one alarm over to the task', async () => {
    const { app, capture } = await createAppWithCapture();
    const { result } = await app.services.suggestions.acceptSuggestions([capture.id]);
    await app.reconcileReminders();
    expect(app.platform.notifier.getState().alarms).toMatchObject([
      { atISO: NINE_TOMORROW, payload: { target: { type: 'task', itemId: result[0].id } } },
    ]);
  });

  test('Undo hands the alarm back to the capture', async () => {
    const { app, capture } = await createAppWithCapture();
    const { undo } = await app.services.suggestions.acceptSuggestions([capture.id]);
    await app.reconcileReminders();
    await undo();
    expect(await app.services.reminders.getScheduledReminder(capture.id)).toBe(NINE_TOMORROW);
  });

  test('keeps the nudges that have already begun', async () => {
    const { app, capture } = await createAppWithCapture(RAMBLE, { defaultNudgeIntervalMin: 30 });
    await app.advanceTo('2027-01-09T09:10');
    await app.services.suggestions.acceptSuggestions([capture.id]);
    expect((await app.listAlarmTimes())[0]).toBe('01-09 09:30');
  });

  test('makes a tap on the earlier notification open the task', async () => {
    const { app, capture } = await createAppWithCapture();
    await app.advanceTo(NINE_TOMORROW);
    await app.services.suggestions.acceptSuggestions([capture.id]);
    const { target } = app.findPresented('Call the vet').payload;
    expect(await app.services.reminders.findTargetItem(target)).toMatchObject({
      type: 'task',
      title: 'Call the vet',
    });
  });
});

describe('actions', () => {
  test.each([
    ['done', { doneAt: NINE_TOMORROW }],
    ['snooze', { snoozedUntil: '2027-01-09T09:10:00.000Z' }],
    ['tomorrow', { dueAt: '2027-01-10T09:00:00.000Z' }],
  ])("%s changes one task and keeps the ramble's other items", async (action, expectedFields) => {
    const { app, listResults } = await createAppWithCapture();
    await app.advanceWithoutProcessTo(NINE_TOMORROW);
    const event = await app.pressAction('Call the vet', action);
    await app.services.reminders.handleAction(event);
    expect(await listResults()).toMatchObject([
      { type: 'task', title: 'Call the vet', ...expectedFields },
      { type: 'task', title: 'Bin bags', doneAt: null },
      { type: 'memory', title: expect.stringContaining('4417') },
    ]);
  });

  test('a second notification of the same capture still works after the first sorted it', async () => {
    const { app, listResults } = await createAppWithCapture(
      'call the vet tomorrow at nine, oh also pay the rent tomorrow at nine',
    );
    await app.advanceTo(NINE_TOMORROW);
    await app.pressAction('Pay the rent', 'done');
    await app.pressAction('Call the vet', 'snooze');
    expect(await listResults()).toMatchObject([
      { title: 'Call the vet', doneAt: null, snoozedUntil: '2027-01-09T09:10:00.000Z' },
      { title: 'Pay the rent', doneAt: NINE_TOMORROW },
    ]);
  });
});

test('Make Task keeps the second reminder of a capture whose first has passed', async () => {
  const { app, capture } = await createAppWithCapture(TWO_DATES_TEXT);
  await app.advanceTo('2027-01-08T12:00');

  await app.services.suggestions.convertCapturesToType([capture.id], 'task');

  expect(await app.listAlarmTimes()).toEqual(['01-08 17:00']);
});

test('Make Task takes the earliest date and keeps the other in the title', async () => {
  const text = 'call the vet on Thursday at 3pm, oh also pay the rent tomorrow at 9am';
  const { app, capture } = await createAppWithCapture(text);
  const { result } = await app.services.suggestions.convertCapturesToType([capture.id], 'task');
  expect(result).toMatchObject([{ title: text, dueAt: NINE_TOMORROW }]);
});

describe('getScheduledCaptureReminders', () => {
  test('gives the time of each reminding capture by id', async () => {
    const { app, capture } = await createAppWithCapture();
    await app.addTextCapture('the gate code is 4417');
    expect(await app.services.reminders.getScheduledCaptureReminders()).toEqual({
      [capture.id]: [NINE_TOMORROW],
    });
  });

  test('gives every time of a capture, earliest first', async () => {
    const { app, capture } = await createAppWithCapture(TWO_DATES_TEXT);
    expect(await app.services.reminders.getScheduledCaptureReminders()).toEqual({
      [capture.id]: ['2027-01-08T11:00:00.000Z', '2027-01-08T17:00:00.000Z'],
    });
  });

  test('omits a reminder that was handed over to a task', async () => {
    const { app, capture } = await createAppWithCapture();
    await app.services.suggestions.acceptSuggestions([capture.id]);
    expect(await app.services.reminders.getScheduledCaptureReminders()).toEqual({});
  });
});

describe('getScheduledReminder', () => {
  test('gives the time of a reminder that is set', async () => {
    const { app, capture } = await createAppWithCapture();
    expect(await app.services.reminders.getScheduledReminder(capture.id)).toBe(NINE_TOMORROW);
  });

  test('gives null while notifications are denied', async () => {
    const { app, capture } = await createAppWithCapture();
    app.platform.permissions.statuses.notifications = 'denied';
    expect(await app.services.reminders.getScheduledReminder(capture.id)).toBeNull();
  });

  test('gives null while the reminder channel is off', async () => {
    const { app, capture } = await createAppWithCapture();
    app.platform.notifier.setState({ restrictions: ['channel'] });
    expect(await app.services.reminders.getScheduledReminder(capture.id)).toBeNull();
  });

  test('gives null when the alarm cannot be registered', async () => {
    const app = await createReminderApp();
    silenceWarnings();
    vi.spyOn(app.platform.notifier, 'schedule').mockRejectedValue(new Error('Binder died'));
    vi.spyOn(app.platform.notifier, 'rescheduleAll').mockRejectedValue(new Error('Binder died'));
    const capture = await app.addTextCapture(RAMBLE);
    expect(await app.services.reminders.getScheduledReminder(capture.id)).toBeNull();
  });
});
