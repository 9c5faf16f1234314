import { describe, expect, test } from 'vitest';

import { MIGRATIONS } from '@/services/database/migrations';
import { editItem } from '@/services/sorting/proposalEditing';
import { createReminderApp } from '@/test/services/reminders/reminderApp';

const TEXT = 'call the dentist on Thursday at 3pm';
const NOTES = 'reference 88213';
const TOMORROW_AT_3PM = '2027-01-09T15:00:00.000Z';

async function saveEdit(app, { capture, proposal }, patch) {
  const items = proposal.items.map((item) => editItem(item, patch));
  await app.services.review.saveProposal(capture.id, { ...proposal, items });
}

async function createAppWithDraft(patch) {
  const app = await createReminderApp();
  const { id } = await app.addTextCapture(TEXT);
  await app.reconcileReminders();
  await saveEdit(app, await app.services.review.loadReview(id), patch);
  return { app, id };
}

describe('unconfirmed edits', () => {
  test.each([
    ['task', 'notes'],
    ['memory', 'body'],
  ])('are kept when the capture is made a %s', async (type, field) => {
    const { app, id } = await createAppWithDraft({ body: NOTES });
    const { result } = await app.services.suggestions.convertCapturesToType([id], type);
    expect(result).toMatchObject([{ type, [field]: NOTES }]);
  });

  test("with a blank title take the capture's text as the title", async () => {
    const { app, id } = await createAppWithDraft({ title: ' ' });
    const { result } = await app.services.suggestions.acceptSuggestions([id]);
    expect(result).toMatchObject([{ title: TEXT }]);
  });

  test.each([{ body: NOTES }, { tags: ['teeth'] }])(
    '%j survives an edit of the capture',
    async (patch) => {
      const { app, id } = await createAppWithDraft(patch);
      await app.services.captures.editCaptureText(id, `${TEXT}!`);
      expect((await app.services.review.loadReview(id)).proposal.items).toMatchObject([patch]);
    },
  );

  test('are followed in Sort Review by a thought that was added to the capture', async () => {
    const { app, id } = await createAppWithDraft({ body: NOTES });
    await app.services.captures.editCaptureText(id, `${TEXT}, oh also buy milk`);

    await saveEdit(app, await app.services.review.loadReview(id), {});

    const { items } = (await app.services.review.loadReview(id)).proposal;
    expect(items.map(({ title }) => title)).toEqual(['Call the dentist', 'Buy milk']);
  });

  test('are accepted along with a thought that was added to the capture', async () => {
    const { app, id } = await createAppWithDraft({ body: NOTES });
    await app.services.captures.editCaptureText(id, `${TEXT}, oh also buy milk`);
    const { result } = await app.services.suggestions.acceptSuggestions([id]);
    expect(result).toMatchObject([{ notes: NOTES }, { title: 'Buy milk' }]);
  });
});

describe('the reminder of a capture with unconfirmed edits', () => {
  test.each([
    [{ dueAt: TOMORROW_AT_3PM }, ['01-09 15:00']],
    [{ reminderOffsetMin: 60 }, ['01-14 14:00']],
    [{ reminderOffsetMin: null }, []],
    [{ type: 'memory' }, []],
  ])('follows %j', async (patch, expectedAlarms) => {
    const { app } = await createAppWithDraft(patch);
    expect(await app.listAlarmTimes()).toEqual(expectedAlarms);
  });

  test('is scheduled without another trigger', async () => {
    const { app, id } = await createAppWithDraft({ dueAt: TOMORROW_AT_3PM });
    expect(await app.services.reminders.getScheduledReminder(id)).toBe(TOMORROW_AT_3PM);
  });

  test('follows the text again after Discard', async () => {
    const { app, id } = await createAppWithDraft({ dueAt: TOMORROW_AT_3PM });
    await app.reconcileReminders();
    await app.services.review.discardProposal(id);
    expect(await app.listAlarmTimes()).toEqual(['01-14 15:00']);
  });

  test('includes a date in a transcript that arrived during the editing', async () => {
    const app = await createReminderApp();
    const review = await app.services.review.loadReview((await app.addVoiceCapture()).id);
    await app.services.captures.editCaptureText(review.capture.id, TEXT);

    await saveEdit(app, review, { title: 'From the car' });

    expect(await app.listAlarmTimes()).toEqual(['01-14 15:00']);
  });
});

test.each([
  ['suggestion', TEXT, 'Stored title'],
  ['ai', null, 'Stored title'],
  ['ai', TEXT, 'Buy milk'],
])(
  'a version 14 proposal from %s with sourceText %j starts with "%s" after a text edit',
  async (origin, sourceText, expectedTitle) => {
    const item = {
      key: 'k',
      type: 'memory',
      title: 'Stored title',
      body: '',
      tags: [],
      sourceText,
    };
    const app = await createReminderApp({
      async configurePlatform(platform) {
        const connection = await platform.databaseDriver.openMainDatabase();
        await connection.executeScript(`
          BEGIN;
          ${MIGRATIONS.slice(0, 14).join('')}
          PRAGMA user_version = 14;
          INSERT INTO captures (id, created_at, updated_at, source, kind, hint, state,
            suggestion_rejected, time_zone, utc_offset_min, audio_levels, text)
          VALUES ('c', '2027-01-08T09:00:00.000Z', '2027-01-08T09:00:00.000Z', 'app', 'text', 'none',
            'inbox', 0, 'UTC', 0, '[]', '${TEXT}');
          INSERT INTO sort_proposals VALUES ('c', '${JSON.stringify({ origin, items: [item] })}');
          COMMIT;`);
        await connection.close();
      },
    });

    await app.services.captures.editCaptureText('c', 'buy milk');

    expect((await app.services.review.loadReview('c')).proposal.items[0].title).toBe(expectedTitle);
  },
);
