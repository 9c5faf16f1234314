import { describe, expect, test } from 'vitest';

import { upsertProposal } from '@/services/sorting/proposal.repository';
import { editItem } from '@/services/sorting/proposalEditing';
import { createReminderApp } from '@/test/services/reminders/reminderApp';
import { previewFile } from '@/test/services/transfer/support';
import { buildOlderDatabaseScript } from '@/test/support/olderSchema';

const TEXT = 'call the dentist on Thursday at 3pm';
const NOTES = 'reference 88213';
const TOMORROW_AT_3PM = '2027-01-09T15:00:00.000Z';

async function saveEdit(app, { capture, proposal }, patch) {
  const items = proposal.items.map((item) => editItem(item, patch));
  await app.services.review.saveProposal(capture.id, { ...proposal, items });
}

async function createAppWithDraft(patch, text = TEXT) {
  const app = await createReminderApp();
  const { id } = await app.addTextCapture(text);
  await app.reconcileReminders();
  await saveEdit(app, await app.services.review.loadReview(id), patch);
  return { app, id };
}

describe('unconfirmed edits', () => {
  test.each([
    ['task', { notes: NOTES, dueAt: '2027-01-14T15:00:00.000Z' }],
    ['memory', { body: `${NOTES}\n\nDue Thu 14 Jan 2027, 15:00` }],
  ])('are kept, with the date, when the capture is made a %s', async (type, fields) => {
    const { app, id } = await createAppWithDraft({ body: NOTES });
    const { result } = await app.services.suggestions.convertCapturesToType([id], type);
    expect(result).toMatchObject([{ type, ...fields }]);
  });

  test('are kept when the capture is added to a memory', async () => {
    const { app, id } = await createAppWithDraft({ body: NOTES });
    const memory = await app.addMemory('Teeth');
    await app.services.memories.appendCapture(memory.id, id);
    expect((await app.services.memories.getMemory(memory.id)).body).toContain(NOTES);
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

test.each([
  [{ body: NOTES }, 'call the dentist tomorrow at 3pm', { notes: NOTES, dueAt: TOMORROW_AT_3PM }],
  [
    { dueAt: TOMORROW_AT_3PM },
    'call the doctor on Thursday at 3pm',
    { title: 'Call the doctor', dueAt: TOMORROW_AT_3PM },
  ],
  [
    { title: 'Ring Dr Patel' },
    'call the doctor on Thursday at 3pm',
    { title: 'Ring Dr Patel', notes: 'Call the doctor' },
  ],
  [{ tags: ['teeth'] }, 'call the dentist', { tags: ['teeth'], dueAt: null }],
])('the edit %j and the later text "%s" give one task', async (patch, text, expectedTask) => {
  const { app, id } = await createAppWithDraft(patch);
  await app.services.captures.editCaptureText(id, text);
  expect((await app.services.suggestions.acceptSuggestions([id])).result).toMatchObject([
    expectedTask,
  ]);
});

test.each([
  [{ tags: ['teeth'] }, ['Call the dentist']],
  [{ body: NOTES }, ['Call the dentist', 'Buy milk']],
])(
  'with the edit %j, deleting a thought from the text leaves %j',
  async (patch, expectedTitles) => {
    const { app, id } = await createAppWithDraft(patch, `${TEXT}, oh also buy milk`);
    await app.services.captures.editCaptureText(id, TEXT);
    const { result } = await app.services.suggestions.acceptSuggestions([id]);
    expect(result.map(({ title }) => title)).toEqual(expectedTitles);
  },
);

describe('the reminder of a capture with unconfirmed edits', () => {
  test.each([
    [{ dueAt: TOMORROW_AT_3PM }, ['01-09 15:00']],
    [{ reminderOffsetMin: 60 }, ['01-14 14:00']],
    [{ reminderOffsetMin: null }, []],
    [{ type: 'memory' }, []],
    [{ repeatRule: 'FREQ=DAILY', repeatFromDone: true }, ['01-14 15:00']],
  ])('follows %j', async (patch, expectedAlarms) => {
    const { app } = await createAppWithDraft(patch);
    expect(await app.listAlarmTimes()).toEqual(expectedAlarms);
  });

  test.each([
    ['never offered it', null, { tags: ['teeth'] }, ['01-14 15:00']],
    ['offered it', '2027-01-14T15:00:00.000Z', { dueAt: TOMORROW_AT_3PM }, ['01-09 15:00']],
  ])(
    "keeps the text's date only if the AI never offered it: %s",
    async (_, dueAt, patch, expectedAlarms) => {
      const app = await createReminderApp();
      const { database, review } = app.services;
      const { id } = await app.addTextCapture(TEXT);
      const [item] = (await review.loadReview(id)).proposal.items;
      const proposal = { origin: 'ai', items: [{ ...item, dueAt }] };
      await database.runTransaction((writer) => upsertProposal(writer, id, proposal));

      await saveEdit(app, await review.loadReview(id), patch);

      expect(await app.listAlarmTimes()).toEqual(expectedAlarms);
    },
  );

  test('keeps its notification when an earlier item is dropped', async () => {
    const app = await createReminderApp();
    const { id } = await app.addTextCapture(
      'call the vet today at 11am, oh also pay the rent today at 11am',
    );
    await app.advanceTo('2027-01-08T11:01');
    const { proposal } = await app.services.review.loadReview(id);

    await app.services.review.saveProposal(id, { ...proposal, items: proposal.items.slice(1) });
    await app.reconcileReminders();

    expect(app.listShadeTitles()).toEqual(['Pay the rent']);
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

describe('an imported capture with a date from Sort Review', () => {
  async function createAppWithImportedDraft() {
    const app = await createReminderApp();
    const { captures, review, transfer } = app.services;
    await previewFile(app, 'list.txt', 'renew the passport');
    await transfer.changeReadOptions({ isCapturePerLine: true });
    const run = await transfer.runImport({ parksLateTasks: false });
    const [{ id }] = (await captures.listInbox()).items;
    const patch = { type: 'task', dueAt: TOMORROW_AT_3PM, reminderOffsetMin: 0 };
    await saveEdit(app, await review.loadReview(id), patch);
    expect(await app.listAlarmTimes()).toEqual(['01-09 15:00']);
    return { app, id, run };
  }

  test('does not ring from Trash', async () => {
    const { app, id } = await createAppWithImportedDraft();
    await app.services.trash.moveToTrash([id]);
    expect(await app.listAlarmTimes()).toEqual([]);
  });

  test('is kept when the import is undone', async () => {
    const { app, run } = await createAppWithImportedDraft();
    await app.services.transfer.undoImport(run.runId);
    expect(await app.services.captures.countInbox()).toBe(1);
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
        await connection.executeScript(
          buildOlderDatabaseScript(
            14,
            `INSERT INTO captures (id, created_at, updated_at, source, kind, hint, state,
            suggestion_rejected, time_zone, utc_offset_min, audio_levels, text)
          VALUES ('c', '2027-01-08T09:00:00.000Z', '2027-01-08T09:00:00.000Z', 'app', 'text', 'none',
            'inbox', 0, 'UTC', 0, '[]', '${TEXT}');
          INSERT INTO sort_proposals VALUES ('c', '${JSON.stringify({ origin, items: [item] })}');`,
          ),
        );
        await connection.close();
      },
    });

    await app.services.captures.editCaptureText('c', 'buy milk');

    expect((await app.services.review.loadReview('c')).proposal.items[0].title).toBe(expectedTitle);
  },
);
