import { expect, test } from 'vitest';

import { MINUTE_MS } from '@/constants/time';
import { isInSection } from '@/services/tasks/taskSections';
import { readAllPages } from '@/test/support/libraryState';
import { createTestApp } from '@/test/support/testApp';

async function listTitles(app, section, pageSize = 40) {
  const tasks = await readAllPages((cursor) =>
    app.services.tasks.listSection(section, cursor, pageSize),
  );
  return tasks.map((task) => task.title);
}

const SECTIONS = ['overdue', 'today', 'upcoming', 'noDate', 'done'];
const SECTION_EXAMPLES = [
  ['overdue', { dueAt: '2027-01-07' }],
  ['overdue', { dueAt: '2027-01-08T09:59:00.000Z' }],
  ['today', { dueAt: '2027-01-08' }],
  ['today', { dueAt: '2027-01-08T10:00:00.000Z' }],
  ['today', { dueAt: '2027-01-08T23:59' }],
  ['upcoming', { dueAt: '2027-01-09T00:00:00.000Z' }],
  ['noDate', {}],
  ['done', { dueAt: '2027-01-07', doneAt: '2027-01-07T12:00:00.000Z' }],
];

test.each(SECTION_EXAMPLES)('only the %s section holds a task with %o', async (section, fields) => {
  const app = await createTestApp();
  await app.addTask('task', fields);

  expect(await listTitles(app, section)).toEqual(['task']);
  expect(await app.services.tasks.countSections()).toEqual({
    overdue: 0,
    today: 0,
    upcoming: 0,
    noDate: 0,
    done: 0,
    [section]: 1,
  });
});

test.each(['deletedAt', 'parkedAt'])('no section holds a task with %s', async (field) => {
  const app = await createTestApp();
  await app.addTask('task', { dueAt: '2027-01-01', [field]: '2027-01-08T09:00:00.000Z' });

  expect(Object.values(await app.services.tasks.countSections())).toEqual([0, 0, 0, 0, 0]);
});

test.each(SECTIONS)('isInSection agrees with the rows of %s', async (section) => {
  const app = await createTestApp();
  const now = app.platform.clock.getNow();
  const tasks = [];
  for (const [, fields] of SECTION_EXAMPLES) {
    for (const state of [{}, { deletedAt: now.toISOString() }, { parkedAt: now.toISOString() }]) {
      tasks.push(await app.addTask(`task ${tasks.length}`, { ...fields, ...state }));
    }
  }

  const titles = tasks.filter((task) => isInSection(task, section, now)).map((task) => task.title);

  expect(new Set(titles)).toEqual(new Set(await listTitles(app, section)));
});

test('all-day tasks change section at local midnight', async () => {
  const app = await createTestApp({ now: '2027-01-08T23:59', timeZone: 'America/New_York' });
  await app.addTask('friday', { dueAt: '2027-01-08' });
  await app.addTask('saturday', { dueAt: '2027-01-09' });
  expect(await listTitles(app, 'today')).toEqual(['friday']);

  app.platform.clock.advanceBy(MINUTE_MS);

  expect(await listTitles(app, 'overdue')).toEqual(['friday']);
  expect(await listTitles(app, 'today')).toEqual(['saturday']);
});

test.each([
  ['Pacific/Honolulu', '00:00'],
  ['Pacific/Honolulu', '23:59'],
  ['Pacific/Kiritimati', '00:00'],
  ['Pacific/Kiritimati', '23:59'],
])('an all-day task for 20 July is due today in %s at %s', async (timeZone, clockTime) => {
  const app = await createTestApp();
  await app.addTask('birthday', { dueAt: '2027-07-20' });
  app.platform.clock.setTimeZone(timeZone);
  app.platform.clock.setTime(`2027-07-20T${clockTime}`);

  expect(await listTitles(app, 'today')).toEqual(['birthday']);
});

test('pages merge all-day, local and instant due dates in time order', async () => {
  const app = await createTestApp();
  const dueDates = [
    '2027-01-09',
    '2027-01-09T08:00',
    '2027-01-09T09:00:00.000Z',
    '2027-01-09T10:00',
    '2027-01-10',
    '2027-01-10T07:00:00.000Z',
    '2027-01-11',
  ];
  for (const dueAt of dueDates.toReversed()) await app.addTask(dueAt, { dueAt });

  expect(await listTitles(app, 'upcoming', 2)).toEqual(dueDates);
});

test('overdue pages list the most recently due first', async () => {
  const app = await createTestApp();
  const dueDates = [
    '2027-01-08T09:00:00.000Z',
    '2027-01-07T08:00',
    '2027-01-07',
    '2027-01-05',
    '2027-01-02T09:00:00.000Z',
  ];
  for (const dueAt of dueDates.toReversed()) await app.addTask(dueAt, { dueAt });

  expect(await listTitles(app, 'overdue', 2)).toEqual(dueDates);
});

test.each([
  ['today', { dueAt: '2027-01-08' }],
  ['noDate', {}],
  ['done', { doneAt: '2027-01-07T12:00:00.000Z' }],
])('pages of %s list each task once when sort keys are equal', async (section, fields) => {
  const app = await createTestApp();
  const titles = ['a', 'b', 'c', 'd', 'e'];
  for (const title of titles) await app.addTask(title, fields);

  expect((await listTitles(app, section, 2)).sort()).toEqual(titles);
});
