import { describe, expect, test } from 'vitest';

import { DAY_MS } from '@/constants/time';
import { editItem, listSplitWords } from '@/services/sorting/proposalEditing';
import { restoreFile, saveArchive } from '@/test/services/backup/support';
import { buildSortAnswer } from '@/test/support/fakeAiClient';
import { createTestApp } from '@/test/support/testApp';

import { captureAndSort, createAutoSortApp, deferAnswers } from './support';

const DENTIST = 'call the dentist on Thursday at 3pm';
const RAMBLE = `${DENTIST}, oh also buy milk`;
const NOTES = 'reference 88213';
const TEXT_DUE_AT = '2027-01-14T15:00:00.000Z';
const CHOSEN_SCHEDULE = { dueAt: '2027-01-20T09:00:00.000Z', reminderOffsetMin: 0 };
const LONG_TEXT = Array.from({ length: 300 }, (_, index) => `word${index}`).join(' ');

/** The user's actions on the capture `id`. Each one in Sort Review stores a draft. */
function createEditor(app, id) {
  const { captures, memories, review, suggestions } = app.services;

  async function saveItems(changeItems) {
    const { capture, proposal } = await review.loadReview(id);
    const items = await changeItems(proposal.items, capture);
    await review.saveProposal(id, { ...proposal, items });
  }

  return {
    app,
    id,
    editDraft: (patch, index = 0) =>
      saveItems((items) => items.with(index, editItem(items[index], patch))),
    dropItem: (index) => saveItems((items) => items.toSpliced(index, 1)),
    mergeItems: () =>
      saveItems(async (items, capture) => [await review.mergeItems(capture, ...items)]),
    splitAtWord: (word) =>
      saveItems(([item], capture) => {
        const { startIndex } = listSplitWords(item).find(({ text }) => text === word);
        return review.splitItem(capture, item, startIndex);
      }),
    editText: (text) => captures.editCaptureText(id, text),
    acceptDraft: async () => (await suggestions.acceptSuggestions([id])).result,
    async addToEmptyMemory() {
      const memory = await app.addMemory('Journal');
      await memories.appendCapture(memory.id, id);
      return (await memories.getMemory(memory.id)).body;
    },
  };
}

/** A recording without a transcript when `text` is null. */
async function createCapture(text) {
  const app = await createTestApp();
  const { id } = await (text === null ? app.addVoiceCapture() : app.addTextCapture(text));
  return createEditor(app, id);
}

describe('after a text edit that suggests a task, and one that suggests a memory', () => {
  async function acceptAfterEdits(patch) {
    const editor = await createCapture('the gate code is 4821');
    await editor.editDraft(patch);
    await editor.editText('change the gate code to 4821');
    await editor.editDraft({ body: NOTES });
    await editor.editText('the gate code is now 4821');
    return editor.acceptDraft();
  }

  test('an item that the user made a task stays one', async () => {
    expect(await acceptAfterEdits({ type: 'task' })).toMatchObject([{ type: 'task' }]);
  });

  test('an item that the user only tagged is a memory', async () => {
    expect(await acceptAfterEdits({ tags: ['home'] })).toMatchObject([{ type: 'memory' }]);
  });
});

test('a date typed later makes a task of a chosen memory that the text also suggested', async () => {
  const editor = await createCapture('change the gate code to 4821');
  await editor.editDraft({ type: 'memory' });
  await editor.editText('the gate code is now 4821');
  await editor.editDraft({ body: NOTES });

  await editor.editText('change the gate code to 4821 on Thursday at 3pm');

  expect(await editor.acceptDraft()).toMatchObject([{ type: 'task', dueAt: TEXT_DUE_AT }]);
});

describe('edits stay with their thought', () => {
  test('when another is typed before it', async () => {
    const editor = await createCapture(DENTIST);
    await editor.editDraft({ body: NOTES, ...CHOSEN_SCHEDULE });
    await editor.editText(`buy milk, oh also ${DENTIST}`);
    expect(await editor.acceptDraft()).toMatchObject([
      { title: 'Call the dentist', notes: NOTES, ...CHOSEN_SCHEDULE },
      { title: 'Buy milk', notes: '', dueAt: null },
    ]);
  });

  test('when it is reworded and the one before it is deleted', async () => {
    const editor = await createCapture(RAMBLE);
    await editor.editDraft({ body: NOTES }, 1);
    await editor.editText('buy oat milk');
    expect(await editor.acceptDraft()).toMatchObject([{ title: 'Buy oat milk', notes: NOTES }]);
  });

  test('when it is deleted and an unrelated one is typed elsewhere', async () => {
    const editor = await createCapture(RAMBLE);
    await editor.editDraft({ body: NOTES });
    await editor.editText('buy milk, oh also walk the dog');
    expect(await editor.acceptDraft()).toMatchObject([
      { title: 'Call the dentist', notes: NOTES },
      { title: 'Buy milk', notes: '' },
      { title: 'Walk the dog', notes: '' },
    ]);
  });

  test.each([
    'phone my mother, oh also call the bank',
    'call the bank, oh also phone my mother',
    'email the bank, oh also call the vet',
  ])('when "%s" has no clear version of it', async (text) => {
    const editor = await createCapture('call mum, oh also email the bank');
    await editor.editDraft({ body: NOTES, ...CHOSEN_SCHEDULE });
    await editor.editText(text);
    expect(await editor.acceptDraft()).toMatchObject([
      { title: 'Call mum', notes: NOTES, ...CHOSEN_SCHEDULE },
      { notes: '', dueAt: null },
      { notes: '', dueAt: null },
    ]);
  });

  test('when only the date tells it from a deleted one', async () => {
    const editor = await createCapture(`call the dentist on Monday at 9am, oh also ${DENTIST}`);
    await editor.editDraft({ body: NOTES }, 1);
    await editor.editText(DENTIST.replace('3pm', '4pm'));
    expect(await editor.acceptDraft()).toMatchObject([
      { notes: NOTES, dueAt: '2027-01-14T16:00:00.000Z' },
    ]);
  });

  test('when two new ones resemble it equally', async () => {
    const editor = await createCapture('buy milk');
    await editor.editDraft({ body: NOTES });
    await editor.editText('buy milk chocolate, oh also buy oat milk');
    expect(await editor.acceptDraft()).toMatchObject([
      { title: 'Buy milk', notes: NOTES },
      { notes: '' },
      { notes: '' },
    ]);
  });

  test('when they are only tags and every thought is corrected', async () => {
    const editor = await createCapture('call the dentsit, oh also call the bnak');
    await editor.editDraft({ tags: ['health'] });
    await editor.editText('call the dentist, oh also call the bank');
    expect(await editor.acceptDraft()).toMatchObject([
      { title: 'Call the dentist', tags: ['health'] },
      { title: 'Call the bank', tags: [] },
    ]);
  });

  test.each([
    ['call the dentsit, oh also buy mlik', 'the dentist'],
    ['call the dentsit', 'the dentist'],
    ['call Shawn, oh also buy mlik', 'Sean'],
  ])('when "%s" is corrected and another thought changes', async (text, name) => {
    const editor = await createCapture(text);
    await editor.editDraft({ body: NOTES, ...CHOSEN_SCHEDULE });
    await editor.editText(`call ${name}, oh also buy milk`);
    expect(await editor.acceptDraft()).toMatchObject([
      { title: `Call ${name}`, notes: NOTES, ...CHOSEN_SCHEDULE },
      { title: 'Buy milk', notes: '', dueAt: null },
    ]);
  });

  test.each([
    ['call Carl', 'call the bank'],
    ['pay Pat', 'pay the plumber'],
    ['book the dentist', 'book dinner'],
    ['buy bread', 'buy beer'],
    ['buy batteries', 'buy berries'],
    ['call 07700900123', 'call 07700900456'],
  ])('when "%s" is deleted and "%s" only has similar letters', async (baseText, text) => {
    const editor = await createCapture(`${baseText}, oh also water the plants`);
    await editor.editDraft({ body: NOTES, ...CHOSEN_SCHEDULE });
    await editor.editText(`water the plants, oh also ${text}`);
    expect(await editor.acceptDraft()).toMatchObject([
      { title: expect.stringContaining(baseText.slice(1)), notes: NOTES, ...CHOSEN_SCHEDULE },
      { title: 'Water the plants' },
      { title: expect.stringContaining(text.slice(1)), notes: '', dueAt: null },
    ]);
  });

  test.each([
    ['book the resteraunt', 'Book the restaurant'],
    ['collect the perscripshun', 'Collect the prescription'],
    ['call the elektrishun', 'Call the electrician'],
  ])('when "%s" is moved and corrected by several letters', async (baseText, text) => {
    const editor = await createCapture(`${baseText}, oh also water the plants`);
    await editor.editDraft({ body: NOTES, ...CHOSEN_SCHEDULE });
    await editor.editText(`water the plants, oh also ${text}`);
    expect(await editor.acceptDraft()).toMatchObject([
      { title: text, notes: NOTES, ...CHOSEN_SCHEDULE },
      { title: 'Water the plants' },
    ]);
  });

  test('when they are only tags and it is moved and rewritten', async () => {
    const editor = await createCapture('call mum, oh also water the plants');
    await editor.editDraft({ tags: ['family'] });
    await editor.editText('water the plants, oh also phone my mother');
    expect(await editor.acceptDraft()).toMatchObject([
      { title: 'Call mum', tags: ['family'] },
      { title: 'Water the plants' },
      { title: 'Phone my mother', tags: [] },
    ]);
  });

  test('when they are only a type and it is moved and rewritten', async () => {
    const editor = await createCapture('call mum, oh also water the plants');
    await editor.editDraft({ type: 'memory' });
    await editor.editText('water the plants, oh also phone my mother');
    expect(await editor.acceptDraft()).toMatchObject([
      { title: 'Call mum', type: 'memory' },
      { title: 'Water the plants' },
      { title: 'Phone my mother', type: 'task' },
    ]);
  });

  test('when they are only tags and it is corrected before it is moved and rewritten', async () => {
    const editor = await createCapture('call mum, oh also water the plants');
    await editor.editDraft({ tags: ['family'] });
    await editor.editText('call my mum, oh also water the plants');
    await editor.editDraft({ body: NOTES }, 1);
    await editor.editText('water the plants, oh also phone my mother');
    expect((await editor.acceptDraft())[0]).toMatchObject({ tags: ['family'] });
  });

  test('when they are only tags and it is rewritten in the position of a deleted one', async () => {
    const editor = await createCapture('call mum, oh also buy milk, oh also water the plants');
    await editor.editDraft({ tags: ['family'] });
    await editor.editText('water the plants, oh also phone my mother');
    expect(await editor.acceptDraft()).toMatchObject([
      { title: 'Call mum', tags: ['family'] },
      { title: 'Phone my mother', tags: [] },
      { title: 'Water the plants', tags: [] },
    ]);
  });

  test.each([0, 1])(
    'when they are only tags of item %i and it is merged, split, moved and rewritten',
    async (index) => {
      const editor = await createCapture('call mum, oh also water the plants');
      await editor.editDraft({ tags: ['family'] }, index);
      await editor.mergeItems();
      await editor.splitAtWord('oh');
      await editor.editText('water the plants, oh also phone my mother');
      expect((await editor.acceptDraft())[0]).toMatchObject({ tags: ['family'] });
    },
  );

  test('when a pasted key in it is corrected and it is moved', async () => {
    const key = 'abcdefghij'.repeat(390);
    const editor = await createCapture(`copy ${key}, oh also water the plants`);
    await editor.editDraft(CHOSEN_SCHEDULE);
    await editor.editText(`water the plants, oh also copy ${key}x`);
    expect(await editor.acceptDraft()).toMatchObject([
      { notes: expect.stringContaining(`${key}x`), ...CHOSEN_SCHEDULE },
      { title: 'Water the plants' },
    ]);
  });

  test('when its only word is corrected', async () => {
    const editor = await createCapture('Dentsit');
    await editor.editDraft({ type: 'task', body: NOTES });
    await editor.editText('Dentist');
    expect(await editor.acceptDraft()).toMatchObject([{ title: 'Dentist', notes: NOTES }]);
  });
});

describe('a thought that the AI sorted', () => {
  const REWRITTEN_TEXT = 'water the plants, oh also phone my mother';

  async function createSortedCapture() {
    const app = await createAutoSortApp();
    app.platform.aiClient.getAnswer = async (text) =>
      buildSortAnswer({ title: text.replace(',', ''), tags: ['home'] });
    const { capture } = await captureAndSort(app, 'call mum, oh also water the plants');
    return createEditor(app, capture.id);
  }

  test.each([{ tags: ['home', 'family'] }, { type: 'memory' }])(
    'keeps the edit %j when it is moved and rewritten',
    async (patch) => {
      const editor = await createSortedCapture();
      await editor.editDraft(patch);
      await editor.editText(REWRITTEN_TEXT);
      expect((await editor.acceptDraft())[0]).toMatchObject({ title: 'call mum', ...patch });
    },
  );

  test.each([
    [{ tags: [] }, 0],
    [{ tags: ['home', 'garden'] }, 1],
  ])('leaves no item when it is rewritten after the edit %j of item %i', async (patch, index) => {
    const editor = await createSortedCapture();
    await editor.editDraft(patch, index);
    await editor.editText(REWRITTEN_TEXT);
    expect(await editor.acceptDraft()).toMatchObject([
      { title: expect.stringContaining('water the plants') },
      { title: 'Phone my mother' },
    ]);
  });

  test('leaves no item when it is tagged and then only deleted', async () => {
    const editor = await createSortedCapture();
    await editor.editDraft({ tags: ['home', 'family'] });
    await editor.editText('water the plants');
    expect(await editor.acceptDraft()).toHaveLength(1);
  });
});

describe('a later edit of the text', () => {
  test('reaches the draft when it changes only case or punctuation', async () => {
    const editor = await createCapture('The wifi password is blue-fox');
    await editor.editDraft({ body: NOTES });
    await editor.editText('The wifi password is Blue_Fox');
    expect(await editor.acceptDraft()).toMatchObject([{ title: 'The wifi password is Blue_Fox' }]);
  });

  test('replaces a tag that it corrects', async () => {
    const editor = await createCapture('buy milk #shoping');
    await editor.editDraft({ body: NOTES });
    await editor.editText('buy milk #shopping');
    expect(await editor.acceptDraft()).toMatchObject([{ tags: ['shopping'] }]);
  });

  test('does not repeat a long body that the draft changed elsewhere', async () => {
    const editor = await createCapture(LONG_TEXT);
    const correctedText = LONG_TEXT.replace('word150', 'corrected');
    await editor.editDraft({ type: 'memory', body: `${LONG_TEXT}\n${NOTES}` });
    await editor.editText(correctedText);
    expect(await editor.acceptDraft()).toMatchObject([{ body: `${correctedText}\n${NOTES}` }]);
  });

  test.each([
    ['Call the new dentist about pain', 'Call the new dentist about tooth pain'],
    ['Call the old dentist about pain', 'Call the new dentist about pain'],
    ['Ask the nurse or the dentist about pain', 'Call the nurse or the dentist about tooth pain'],
  ])('leaves the title "%s" alone when it inserts at the same position', async (title, text) => {
    const editor = await createCapture('call the dentist about pain');
    await editor.editDraft({ title });
    await editor.editText(text);
    expect(await editor.acceptDraft()).toMatchObject([{ title, notes: text }]);
  });

  test('repeats only the line that the draft changed too', async () => {
    const editor = await createCapture('Safe\nleft 10\nright 20');
    await editor.app.services.suggestions.rejectSuggestion(editor.id);
    await editor.editDraft({ body: 'left 10\nright 25' });
    await editor.editText('Safe\nleft 10\nright 2');
    expect(await editor.acceptDraft()).toMatchObject([{ body: 'left 10\nright 25\n\nright 2' }]);
  });

  test('does not bring back a dropped thought that only moved', async () => {
    const editor = await createCapture(RAMBLE);
    await editor.dropItem(1);
    await editor.editText(`buy milk, oh also ${DENTIST}`);
    expect(await editor.acceptDraft()).toMatchObject([{ title: 'Call the dentist' }]);
  });

  test('never leaves the draft without an item', async () => {
    const editor = await createCapture(RAMBLE);
    await editor.dropItem(0);
    await editor.editText(DENTIST);
    expect(await editor.acceptDraft()).toMatchObject([{ title: 'Call the dentist' }]);
  });

  test.each([
    JSON.stringify({ type: 'task', title: 'Send 500', body: 'To Sam', dueAt: null, tags: [] }),
    'not JSON',
  ])('replaces the unedited wording of the answer %s', async (answer) => {
    const app = await createAutoSortApp();
    app.platform.aiClient.getAnswer = async () => answer;
    const editor = createEditor(app, (await captureAndSort(app, 'pay Sam 500')).capture.id);
    await editor.editDraft({ type: 'task', tags: ['money'] });
    await editor.editText('pay Kim 50');
    expect(await editor.acceptDraft()).toMatchObject([
      { title: 'Pay Kim 50', notes: '', tags: ['money'] },
    ]);
  });
});

describe('a schedule chosen in Sort Review', () => {
  test.each(['call the dentist', 'the dentist is called Patel'])(
    'survives the later text "%s"',
    async (text) => {
      const editor = await createCapture(DENTIST);
      await editor.editDraft(CHOSEN_SCHEDULE);
      await editor.editText(text);
      expect(await editor.acceptDraft()).toMatchObject([{ type: 'task', ...CHOSEN_SCHEDULE }]);
    },
  );

  test('survives a transcript whose date was spoken before it', async () => {
    const editor = await createCapture(null);
    await editor.editDraft({ type: 'task', ...CHOSEN_SCHEDULE });
    await editor.editText(DENTIST);
    expect(await editor.acceptDraft()).toMatchObject([
      { title: 'Call the dentist', notes: DENTIST, ...CHOSEN_SCHEDULE },
    ]);
  });

  test.each([
    [{ reminderOffsetMin: 60 }, '2027-01-09T15:00:00.000Z'],
    [{ reminderOffsetMin: null }, '2027-01-09T15:00:00.000Z'],
    [{ repeatRule: 'FREQ=DAILY' }, '2027-01-09T15:00'],
  ])('keeps %j when the text changes the date', async (patch, dueAt) => {
    const editor = await createCapture(DENTIST);
    await editor.editDraft(patch);
    await editor.editText('call the dentist tomorrow at 3pm');
    expect(await editor.acceptDraft()).toMatchObject([{ ...patch, dueAt }]);
  });
});

describe('thoughts that were merged', () => {
  test.each([{ tags: ['errands'] }, { body: NOTES }])(
    'after the edit %j stay one task when the text changes',
    async (patch) => {
      const editor = await createCapture(RAMBLE);
      await editor.editDraft(patch);
      await editor.mergeItems();
      await editor.editText(RAMBLE.replace('milk', 'oat milk'));
      expect(await editor.acceptDraft()).toMatchObject([
        { title: expect.stringMatching(/^Call the dentist.* oat milk$/), dueAt: TEXT_DUE_AT },
      ]);
    },
  );

  test.each([
    ['buy milk tomorrow', 'buy milk', null],
    ['buy milk on Thursday at 3pm', 'buy milk', null],
    ['buy milk tomorrow', 'buy milk on Sunday', '2027-01-10'],
    ['buy milk', 'buy milk on Sunday', '2027-01-10'],
  ])('keep the first date when "%s" becomes "%s"', async (baseText, text, dueAt) => {
    const editor = await createCapture(`${DENTIST}, oh also ${baseText}`);
    await editor.mergeItems();
    await editor.editText(`${DENTIST}, oh also ${text}`);
    expect(await editor.acceptDraft()).toMatchObject([
      { dueAt: TEXT_DUE_AT, reminderOffsetMin: 0 },
      { title: 'Buy milk', dueAt },
    ]);
  });

  test.each([
    ['Thursday at 3pm', 'Thursday at 3pm'],
    ['Thursday at 3pm', 'Sunday'],
  ])('stay one task when the dates "%s" and "%s" become one date', async (first, second) => {
    const editor = await createCapture(`call mum on ${first}, oh also buy milk on ${second}`);
    await editor.mergeItems();
    await editor.editText('call mum on Monday at 9am, oh also buy milk on Monday at 9am');
    expect(await editor.acceptDraft()).toMatchObject([
      { dueAt: '2027-01-11T09:00:00.000Z', reminderOffsetMin: 0 },
    ]);
  });

  test('do not keep the former date in their title', async () => {
    const editor = await createCapture('call mum on Sunday, oh also buy milk on Sunday');
    await editor.mergeItems();
    await editor.editText('call mum on Monday, oh also buy milk on Monday');
    expect(await editor.acceptDraft()).toMatchObject([
      { title: 'Call mum, oh also buy milk on Monday', dueAt: '2027-01-11' },
    ]);
  });

  test('keep a reminder for each of two different new dates', async () => {
    const editor = await createCapture(`${RAMBLE} tomorrow`);
    await editor.mergeItems();
    await editor.editText(`${RAMBLE.replace('3pm', '4pm')} on Sunday`);
    expect(await editor.acceptDraft()).toMatchObject([
      { dueAt: '2027-01-14T16:00:00.000Z', reminderOffsetMin: 0 },
      { title: 'Buy milk', dueAt: '2027-01-10', reminderOffsetMin: 0 },
    ]);
  });

  test("keep both reminders when the first takes the second's former date", async () => {
    const editor = await createCapture('call mum on Sunday, oh also buy milk on Monday');
    await editor.mergeItems();
    await editor.editText('call mum on Monday, oh also buy milk on Tuesday');
    expect(await editor.acceptDraft()).toMatchObject([
      { dueAt: '2027-01-11', reminderOffsetMin: 0 },
      { title: 'Buy milk', dueAt: '2027-01-12', reminderOffsetMin: 0 },
    ]);
  });

  test('keep a chosen date when the text gains one', async () => {
    const editor = await createCapture(RAMBLE);
    await editor.mergeItems();
    await editor.editDraft(CHOSEN_SCHEDULE);
    await editor.editText(`${RAMBLE} tomorrow`);
    expect(await editor.acceptDraft()).toMatchObject([CHOSEN_SCHEDULE, { dueAt: '2027-01-09' }]);
  });

  test('stay a dated task when one becomes a memory', async () => {
    const editor = await createCapture(RAMBLE);
    await editor.mergeItems();
    await editor.editText(`${DENTIST}, oh also the gate code is 4417`);
    expect(await editor.acceptDraft()).toMatchObject([{ type: 'task', dueAt: TEXT_DUE_AT }]);
  });

  test('stay one task through alternating edits of the text and the draft', async () => {
    const editor = await createCapture(RAMBLE);
    await editor.mergeItems();
    await editor.editText(RAMBLE.replace('milk', 'eggs'));
    await editor.editDraft({ tags: ['errands'] });
    await editor.editText(RAMBLE.replace('milk', 'eggs').replace('3pm', '4pm'));
    expect(await editor.acceptDraft()).toMatchObject([{ dueAt: '2027-01-14T16:00:00.000Z' }]);
  });
});

describe('a thought that was split', () => {
  test.each([
    ['buy oat milk birthday card', [{ title: 'Buy oat milk' }, { title: 'Birthday card' }]],
    ['buy eggs birthday card', [{ title: 'Buy eggs' }, { title: 'Birthday card' }]],
    ['buy milk birthday cake', [{ title: 'Buy milk' }, { title: 'Birthday cake' }]],
    ['buy eggs birthday cake', [{ title: 'Buy eggs' }, { title: 'Birthday cake' }]],
  ])('takes the later text "%s" in the part that changed', async (text, expectedItems) => {
    const editor = await createCapture('buy milk birthday card');
    await editor.splitAtWord('birthday');
    await editor.editText(text);
    expect(await editor.acceptDraft()).toMatchObject(expectedItems);
  });

  test.each([
    ['before', 'buy milk and a card for Sam tomorrow'],
    ['after', 'buy oat milk and a card for Sam tomorrow'],
  ])('keeps a date chosen %s the split when the text becomes "%s"', async (order, text) => {
    const editor = await createCapture('buy milk and a card for Sam');
    if (order === 'before') await editor.editDraft(CHOSEN_SCHEDULE);
    await editor.splitAtWord('and');
    if (order === 'after') await editor.editDraft(CHOSEN_SCHEDULE);
    await editor.editText(text);
    const tasks = await editor.acceptDraft();
    expect(tasks[0]).toMatchObject({ title: 'Buy milk', ...CHOSEN_SCHEDULE });
    expect(tasks.at(-1)).toMatchObject({
      title: expect.stringContaining('card for Sam'),
      dueAt: '2027-01-09',
    });
  });

  test('keeps the edits of its parts when the text changes in both', async () => {
    const editor = await createCapture('buy milk birthday card');
    await editor.splitAtWord('birthday');
    await editor.editDraft(CHOSEN_SCHEDULE);
    await editor.editDraft({ type: 'task', body: NOTES }, 1);
    await editor.editText('buy oat milk birthday cake');
    expect(await editor.acceptDraft()).toMatchObject([
      { title: 'Buy oat milk', ...CHOSEN_SCHEDULE },
      { title: 'Birthday cake', notes: NOTES },
    ]);
  });

  test.each([
    ['buy milk wedding card', 'Buy milk', 'Wedding card'],
    ['buy milk wedding cake', 'Buy milk', 'Wedding cake'],
    ['buy milk card', 'Buy milk', 'Card'],
    ['buy oat milk wedding card', 'Buy oat milk', 'Wedding card'],
    ['buy eggs wedding card', 'Buy eggs', 'Wedding card'],
    ['Buy milk, Birthday card', 'Buy milk', 'Birthday card'],
    ['Buy milk, wedding cake', 'Buy milk', 'Wedding cake'],
    ['buy free range eggs, Birthday cake', 'Buy free range eggs', 'Birthday cake'],
  ])('stays split when "%s" changes the words at the split', async (text, first, second) => {
    const editor = await createCapture('buy milk birthday card');
    await editor.splitAtWord('birthday');
    await editor.editDraft({ type: 'task', body: NOTES, ...CHOSEN_SCHEDULE }, 1);
    await editor.editText(text);
    expect(await editor.acceptDraft()).toMatchObject([
      { title: first, notes: '', dueAt: null },
      { title: second, notes: NOTES, ...CHOSEN_SCHEDULE },
    ]);
  });

  test('keeps the type of a part that is reworded', async () => {
    const editor = await createCapture('collect the perscripshun');
    await editor.splitAtWord('the');
    await editor.editDraft({ type: 'memory' }, 1);
    await editor.editText('collect the prescription');
    expect(await editor.acceptDraft()).toMatchObject([
      { type: 'task', title: 'Collect' },
      { type: 'memory', title: 'The prescription' },
    ]);
  });

  test('loses no word that the title of a part would omit', async () => {
    const editor = await createCapture('buy milk birthday card');
    await editor.splitAtWord('birthday');
    await editor.editText('buy eggs plus card');
    expect((await editor.acceptDraft()).at(-1)).toMatchObject({ title: 'Buy eggs plus card' });
  });

  test('keeps a typed title when the word at the split changes', async () => {
    const editor = await createCapture('buy milk birthday card');
    await editor.splitAtWord('birthday');
    await editor.editDraft({ type: 'task', title: 'Something for Sam' }, 1);
    await editor.editText('buy eggs wedding card');
    expect(await editor.acceptDraft()).toMatchObject([
      { title: 'Buy eggs' },
      { title: 'Something for Sam', notes: 'Wedding card' },
    ]);
  });

  test.each([
    'buy eggs wedding cake',
    'buy birthday candles birthday cake',
    'buy card milk powder',
  ])('becomes a further item when "%s" has no single word to split at', async (text) => {
    const editor = await createCapture('buy milk birthday card');
    await editor.splitAtWord('birthday');
    await editor.editText(text);
    expect(await editor.acceptDraft()).toMatchObject([
      { title: 'Buy milk' },
      { title: 'Birthday card' },
      { title: text.replace('buy', 'Buy') },
    ]);
  });

  test('becomes a further item when no part holds its date', async () => {
    const editor = await createCapture('buy milk birthday card tomorrow');
    await editor.splitAtWord('birthday');
    await editor.editDraft({ type: 'memory' }, 1);
    await editor.editText('buy eggs birthday cake tomorrow');
    expect((await editor.acceptDraft()).at(-1)).toMatchObject({
      title: 'Buy eggs birthday cake',
      dueAt: '2027-01-09',
    });
  });

  test('before its transcript arrived gains the transcript as a further item', async () => {
    const editor = await createCapture(null);
    await editor.editDraft({ title: 'Ring Patel find card' });
    await editor.splitAtWord('find');
    await editor.editText('buy milk');
    expect(await editor.acceptDraft()).toMatchObject([
      { title: 'Ring Patel' },
      { title: 'Find card' },
      { title: 'Buy milk' },
    ]);
  });

  test('does not take the new date of a dropped part', async () => {
    const editor = await createCapture('buy milk and a card for Sam');
    await editor.editDraft(CHOSEN_SCHEDULE);
    await editor.splitAtWord('and');
    await editor.dropItem(1);
    await editor.editText('buy milk and a card for Sam tomorrow');
    expect(await editor.acceptDraft()).toMatchObject([CHOSEN_SCHEDULE, { dueAt: '2027-01-09' }]);
  });

  test('after it was renamed keeps its date, and the new date becomes a further item', async () => {
    const editor = await createCapture(DENTIST);
    await editor.editDraft({ title: 'Ring Patel find card' });
    await editor.splitAtWord('find');
    await editor.editText(DENTIST.replace('3pm', '4pm'));
    expect(await editor.acceptDraft()).toMatchObject([
      { title: 'Ring Patel', dueAt: TEXT_DUE_AT },
      { title: 'Find card' },
      { title: 'Call the dentist', dueAt: '2027-01-14T16:00:00.000Z' },
    ]);
  });
});

test('Confirm includes a transcript that arrived while Sort Review was open', async () => {
  const { app, id, editText } = await createCapture(null);
  const { proposal } = await app.services.review.loadReview(id);
  await editText(DENTIST);
  const items = [editItem(proposal.items[0], { body: NOTES })];
  const { result } = await app.services.review.confirmProposal(id, { ...proposal, items });
  expect(result).toMatchObject([{ title: 'Call the dentist', notes: NOTES, dueAt: TEXT_DUE_AT }]);
});

test('an answer of the AI that arrives after an edit leaves the draft alone', async () => {
  const app = await createAutoSortApp();
  const { waitForRequest } = deferAnswers(app);
  const editor = createEditor(app, (await app.addTextCapture(DENTIST)).id);
  const request = await waitForRequest();
  await editor.editDraft({ body: NOTES });
  request.resolve('not JSON');
  await app.services.processPendingWork();
  expect(await editor.acceptDraft()).toMatchObject([{ notes: NOTES }]);
});

describe('a draft and a later edit of the text both survive', () => {
  const EXPECTED_TASKS = [{ title: 'Call the doctor', notes: NOTES, ...CHOSEN_SCHEDULE }];

  async function createEditedCapture() {
    const editor = await createCapture('call the dentist');
    await editor.editDraft({ body: NOTES, ...CHOSEN_SCHEDULE });
    await editor.editText('call the doctor');
    return editor;
  }

  test('Trash', async () => {
    const { app, id, acceptDraft } = await createEditedCapture();
    await app.services.trash.moveToTrash([id]);
    await app.services.trash.restoreItems([id]);
    expect(await acceptDraft()).toMatchObject(EXPECTED_TASKS);
  });

  test('parking', async () => {
    const { app, id, acceptDraft } = await createEditedCapture();
    app.platform.clock.advanceBy(30 * DAY_MS);
    expect((await app.services.parking.parkStaleItems()).result).toBe(1);
    await app.services.parking.unparkItems([id]);
    expect(await acceptDraft()).toMatchObject(EXPECTED_TASKS);
  });

  test('the undo of Make Memory', async () => {
    const { app, id, acceptDraft } = await createEditedCapture();
    await (await app.services.suggestions.convertCapturesToType([id], 'memory')).undo();
    expect(await acceptDraft()).toMatchObject(EXPECTED_TASKS);
  });

  test('a backup and restore', async () => {
    const { app, id } = await createEditedCapture();
    const restoredApp = await createTestApp();
    await restoreFile(restoredApp, await saveArchive(app));
    expect(await createEditor(restoredApp, id).acceptDraft()).toMatchObject(EXPECTED_TASKS);
  });
});

describe('Add to a Memory', () => {
  test('keeps notes that were typed before a split', async () => {
    const editor = await createCapture('buy milk');
    await editor.editDraft({ body: NOTES });
    await editor.splitAtWord('reference');
    expect(await editor.addToEmptyMemory()).toBe('buy milk\n\nReference 88213');
  });

  test('keeps a title whose edit changed only case or punctuation', async () => {
    const editor = await createCapture('Password blue-fox');
    await editor.editDraft({ title: 'Password Blue_Fox' });
    expect(await editor.addToEmptyMemory()).toBe('Password blue-fox\n\nPassword Blue_Fox');
  });

  test('keeps the tags of the draft as text', async () => {
    const editor = await createCapture('buy milk');
    await editor.editDraft({ tags: ['errands'] });
    expect(await editor.addToEmptyMemory()).toBe('buy milk\n\n#errands');
  });

  test("does not repeat the capture's words", async () => {
    const editor = await createCapture(LONG_TEXT);
    await editor.editDraft({ body: `${LONG_TEXT}\n${NOTES}` });
    expect(await editor.addToEmptyMemory()).toBe(`${LONG_TEXT}\n\n${NOTES}`);
  });

  test('does not bring back words that were corrected since', async () => {
    const editor = await createCapture('pay Sam 500');
    await editor.editDraft({ body: NOTES });
    await editor.editText('pay Sam 50');
    expect(await editor.addToEmptyMemory()).toBe(`pay Sam 50\n\n${NOTES}`);
  });
});
