import { describe, expect, test } from 'vitest';

import { DAY_MS } from '@/constants/time';
import {
  expandKeyword,
  extractKeywords,
  findClosestTask,
} from '@/services/duplicates/duplicateRules';
import { createTestApp } from '@/test/support/testApp';

function findClosestTitle(text, titles) {
  const tasks = titles.map((title) => ({ title }));
  return findClosestTask(extractKeywords(text).map(expandKeyword), tasks)?.title ?? null;
}

async function findDuplicate(app, text) {
  const capture = await app.addTextCapture(text);
  const suggestions = await app.services.suggestions.suggestForCapture(capture);
  return app.services.duplicates.findDuplicate(capture, suggestions);
}

async function mergeText(app, text, task) {
  const capture = await app.addTextCapture(text);
  await app.services.duplicates.mergeIntoTask(capture.id, task.id);
  return app.services.tasks.getTask(task.id);
}

const DUPLICATE_PAIRS = [
  ['call dentist', 'Call the dentist'],
  ['I really need to ring the dentist', 'Call the dentist'],
  ['call the dentist about the crown', 'Call the dentist'],
  ['renew pasport', 'Renew passport'],
  ['get batteries', 'Buy a battery'],
  ['passport renew', 'Renew my passport'],
  ['laundry', 'Laundry'],
  ['купить молоко', 'Купить молоко'],
];

describe('the similarity rule', () => {
  test.each(DUPLICATE_PAIRS)('"%s" repeats "%s"', (text, title) => {
    expect(findClosestTitle(text, [title])).toBe(title);
  });

  test.each([
    ['call mum', 'Call dad'],
    ['buy milk', 'Buy bread'],
    ['call Maria', 'Call Mario'],
    ['pay invoice 104417', 'Pay invoice 104418'],
    [
      'email the final quarterly sales report to Anna',
      'Email the final quarterly sales report to Ben',
    ],
    ['call', 'Call the dentist'],
    ['buy milk, eggs, bread and jam', 'Buy milk'],
    ['to the', 'On it'],
  ])('"%s" does not repeat "%s"', (text, title) => {
    expect(findClosestTitle(text, [title])).toBeNull();
  });

  test('prefers the closest title', () => {
    expect(findClosestTitle('buy milk', ['Buy oat milk', 'Buy milk'])).toBe('Buy milk');
  });
});

describe('finding a duplicate', () => {
  test.each(DUPLICATE_PAIRS)('"%s" finds the stored task "%s"', async (text, title) => {
    const app = await createTestApp();
    const task = await app.addTask(title);
    expect(await findDuplicate(app, text)).toEqual({ task, newDueAt: null });
  });

  test.each(['doneAt', 'deletedAt'])('ignores a task with %s set', async (field) => {
    const app = await createTestApp();
    await app.addTask('Buy milk', { [field]: '2027-01-07T10:00:00.000Z' });
    expect(await findDuplicate(app, 'buy milk')).toBeNull();
  });

  test('reports the date that merging would set', async () => {
    const app = await createTestApp();
    await app.addTask('Call the vet');
    expect((await findDuplicate(app, 'call the vet tomorrow')).newDueAt).toBe('2027-01-09');
  });

  test('ignores a capture of several thoughts', async () => {
    const app = await createTestApp();
    await app.addTask('Call the vet');
    expect(await findDuplicate(app, 'call the vet, oh also bin bags')).toBeNull();
  });

  test('does not offer a one-off date to a repeating task', async () => {
    const app = await createTestApp();
    const schedule = { dueAt: '2027-01-10', repeatStart: '2027-01-10', repeatRule: 'FREQ=WEEKLY' };
    await app.addTask('Call mum', schedule);
    expect(await findDuplicate(app, 'call mum tomorrow')).toBeNull();
  });
});

describe('merging', () => {
  test('marks the capture as sorted into the task', async () => {
    const app = await createTestApp();
    const task = await app.addTask('Buy milk');
    const { id } = await app.addTextCapture('buy milk');
    await app.services.duplicates.mergeIntoTask(id, task.id);
    expect(await app.services.captures.getCapture(id)).toMatchObject({
      state: 'sorted',
      resultId: task.id,
    });
  });

  test('appends new words to the notes', async () => {
    const app = await createTestApp();
    const task = await app.addTask('Call the dentist', { notes: '020 7946 0000' });
    const { notes } = await mergeText(app, 'call the dentist about the crown', task);
    expect(notes).toBe('020 7946 0000\n\ncall the dentist about the crown');
  });

  test('leaves the notes alone when no word is new', async () => {
    const app = await createTestApp();
    const task = await app.addTask('Call the dentist');
    expect((await mergeText(app, 'call dentist', task)).notes).toBe('');
  });

  test('hands the date and its reminder to the task', async () => {
    const app = await createTestApp();
    const task = await app.addTask('Call the vet');
    expect(await mergeText(app, 'call the vet tomorrow at 9am', task)).toMatchObject({
      dueAt: '2027-01-09T09:00:00.000Z',
      reminderOffsetMin: 0,
    });
  });

  test("keeps the task's time when the capture names only its day", async () => {
    const app = await createTestApp();
    const task = await app.addTask('Call the vet', { dueAt: '2027-01-09T15:00:00.000Z' });
    expect((await mergeText(app, 'call the vet tomorrow', task)).dueAt).toBe(task.dueAt);
  });

  test("keeps the task's date when the capture's date has passed", async () => {
    const app = await createTestApp();
    const task = await app.addTask('Call the vet', { dueAt: '2027-02-01' });
    const capture = await app.addTextCapture('call the vet tomorrow');
    app.platform.clock.advanceBy(3 * DAY_MS);
    await app.services.duplicates.mergeIntoTask(capture.id, task.id);
    expect((await app.services.tasks.getTask(task.id)).dueAt).toBe('2027-02-01');
  });

  test('brings a parked task back', async () => {
    const app = await createTestApp();
    const task = await app.addTask('Buy milk', { parkedAt: '2027-01-07T10:00:00.000Z' });
    expect((await mergeText(app, 'buy milk', task)).parkedAt).toBeNull();
  });

  test('refuses a task that was completed since the offer', async () => {
    const app = await createTestApp();
    const task = await app.addTask('Buy milk', { doneAt: '2027-01-07T10:00:00.000Z' });
    await expect(mergeText(app, 'buy milk', task)).rejects.toThrow('done or in Trash');
    expect(await app.services.captures.countInbox()).toBe(1);
  });

  test('is reverted exactly by undo', async () => {
    const app = await createTestApp();
    const task = await app.addTask('Call the vet');
    const capture = await app.addTextCapture('call the vet about Biscuit tomorrow');
    await (await app.services.duplicates.mergeIntoTask(capture.id, task.id)).undo();
    expect(await app.services.tasks.getTask(task.id)).toEqual(task);
    expect(await app.services.captures.getCapture(capture.id)).toEqual(capture);
  });
});

describe('acceptProposals', () => {
  async function acceptDuplicateAndNewCapture() {
    const app = await createTestApp();
    const task = await app.addTask('Call the dentist');
    const duplicate = await app.addTextCapture('ring the dentist tomorrow');
    const newCapture = await app.addTextCapture('buy milk');
    const accepted = await app.services.duplicates.acceptProposals([duplicate.id, newCapture.id]);
    return { app, task, accepted };
  }

  test('merges a duplicate instead of creating a second task', async () => {
    const { app, task, accepted } = await acceptDuplicateAndNewCapture();
    expect(accepted).toMatchObject({ createdItems: [{ title: 'Buy milk' }], mergedCount: 1 });
    expect(await app.services.tasks.getTask(task.id)).toMatchObject({ dueAt: '2027-01-09' });
  });

  test('is reverted by one undo', async () => {
    const { app, task, accepted } = await acceptDuplicateAndNewCapture();
    await accepted.undo();
    expect(await app.services.captures.countInbox()).toBe(2);
    expect(await app.services.tasks.getTask(task.id)).toEqual(task);
  });
});

describe('acceptDueCaptures', () => {
  const CAPTURE_DUE_AT = '2027-01-08T17:00:00.000Z';

  test.each([
    ['a later date', '2027-02-11', '12:00', ['2027-02-11', CAPTURE_DUE_AT]],
    ['a later date', '2027-02-11', '18:00', ['2027-02-11', CAPTURE_DUE_AT]],
    ['no date', null, '18:00', [null, CAPTURE_DUE_AT]],
    ['no date', null, '12:00', [CAPTURE_DUE_AT]],
    ['an overdue date', '2027-01-01', '12:00', [CAPTURE_DUE_AT]],
  ])(
    'beside a task with %s (%s), at %s, leaves tasks due %j',
    async (_, dueAt, clockTime, expectedDates) => {
      const app = await createTestApp();
      const task = await app.addTask('Pay the rent', { dueAt });
      const capture = await app.addTextCapture('pay the rent today at 5pm');
      app.platform.clock.setTime(new Date(`2027-01-08T${clockTime}`));

      const { createdItems } = await app.services.duplicates.acceptDueCaptures([capture.id]);

      const tasks = [await app.services.tasks.getTask(task.id), ...createdItems];
      expect(tasks.map((item) => item.dueAt)).toEqual(expectedDates);
    },
  );
});
