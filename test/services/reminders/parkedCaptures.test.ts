import { describe, expect, test, vi } from 'vitest';

import { createReminderApp } from './reminderApp';

const DATED_TEXT = 'call the vet on 20 January at 3pm';
const EXPECTED_ALARMS = ['01-20 15:00'];

async function createFixture(addCapture = (app) => app.addTextCapture('call the vet')) {
  const app = await createReminderApp();
  const { id } = await addCapture(app);
  await app.advanceTo('2027-01-15T10:00');
  await app.services.parking.parkStaleItems();
  await app.advanceTo('2027-01-15T10:01');

  async function editText(text) {
    await app.services.captures.editCaptureText(id, text);
    await app.reconcileReminders();
  }
  return { app, id, editText };
}

describe('a parked capture', () => {
  test('rings at a date typed into its text', async () => {
    const { app, editText } = await createFixture();
    await editText(DATED_TEXT);
    expect(await app.listAlarmTimes()).toEqual(EXPECTED_ALARMS);
  });

  test('rings at a date typed into its transcript', async () => {
    const { app, editText } = await createFixture((newApp) => newApp.addVoiceCapture());
    await editText(DATED_TEXT);
    expect(await app.listAlarmTimes()).toEqual(EXPECTED_ALARMS);
  });

  test('rings at a date in text that continues in a further capture', async () => {
    const { app, editText } = await createFixture();
    await editText(`${'heron '.repeat(665)}\n\n${DATED_TEXT}`);
    expect(await app.listAlarmTimes()).toEqual(EXPECTED_ALARMS);
  });

  test('rings at a date picked in Sort Review', async () => {
    const { app, id } = await createFixture();
    const { proposal } = await app.services.review.loadReview(id);
    const schedule = { dueAt: '2027-01-20T15:00:00.000Z', reminderOffsetMin: 0 };
    const items = [{ ...proposal.items[0], ...schedule }];
    await app.services.review.saveProposal(id, { ...proposal, items });
    expect(await app.listAlarmTimes()).toEqual(EXPECTED_ALARMS);
  });

  test('returns to the Inbox, with a change event, when it gains a future date', async () => {
    const { app, editText } = await createFixture();
    const listener = vi.fn();
    app.services.database.addChangeListener(listener);
    await editText(DATED_TEXT);
    expect(listener.mock.lastCall[0].itemChanges).toMatchObject([{ current: { parkedAt: null } }]);
  });

  test.each(['call the new vet', 'call the vet on 12 January at 3pm'])(
    'stays parked when edited to "%s"',
    async (text) => {
      const { app, editText } = await createFixture();
      await editText(text);
      expect(await app.services.parking.countParkedItems()).toBe(1);
    },
  );
});
