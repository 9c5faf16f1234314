import dayjs from 'dayjs';
import { expect, test } from 'vitest';

import { chooseFocusTask } from '@/services/tasks/focusRules';
import { createTestApp } from '@/test/support/testApp';

async function listFocusTitles(app) {
  const tasks = [];
  let task = await app.services.tasks.getFocusTask([]);
  while (task) {
    tasks.push(task);
    task = await app.services.tasks.getFocusTask(tasks.map(({ id }) => id));
  }
  return tasks.map(({ title }) => title);
}

test('orders tasks by due time, then by age', async () => {
  const app = await createTestApp({ now: '2027-01-08T10:00' });
  const fieldsByTitle = {
    'ten minutes late': { dueAt: '2027-01-08T09:50:00.000Z' },
    'in an hour': { dueAt: '2027-01-08T11:00:00.000Z' },
    'all day today': { dueAt: '2027-01-08' },
    yesterday: { dueAt: '2027-01-07' },
    'last month': { dueAt: '2026-12-07' },
    tonight: { dueAt: '2027-01-08T20:00:00.000Z' },
    'old undated': { createdAt: '2026-11-01T10:00:00.000Z' },
    'new undated': {},
    tomorrow: { dueAt: '2027-01-09' },
  };
  for (const [title, fields] of Object.entries(fieldsByTitle).reverse()) {
    await app.addTask(title, fields);
  }

  expect(await listFocusTitles(app)).toEqual(Object.keys(fieldsByTitle));
});

test.each([
  ['done', { doneAt: '2027-01-08T09:00:00.000Z' }],
  ['trashed', { deletedAt: '2027-01-08T09:00:00.000Z' }],
  ['parked', { parkedAt: '2027-01-08T09:00:00.000Z' }],
  ['repeating and next due tomorrow', { dueAt: '2027-01-09', repeatRule: 'FREQ=DAILY' }],
])('never offers a task that is %s', async (_name, fields) => {
  const app = await createTestApp();
  await app.addTask('task', fields);

  expect(await app.services.tasks.getFocusTask([])).toBeNull();
});

test('skipping reaches tasks beyond the candidate limit', async () => {
  const app = await createTestApp();
  for (let index = 0; index < 25; index++) await app.addTask(`task ${index}`);

  expect(await listFocusTitles(app)).toHaveLength(25);
});

test('over 90 days at one task a day, dated tasks come on time and the rest oldest first', () => {
  const start = dayjs('2027-01-08T10:00');
  const getDate = (dayIndex) => start.add(dayIndex, 'day').format('YYYY-MM-DD');
  const expectedTasks = Array.from({ length: 90 }, (_, dayIndex) => ({
    createdAt: start.add(dayIndex - 100, 'day').toISOString(),
    dueAt: dayIndex % 3 === 0 ? getDate(dayIndex) : null,
  }));

  const openTasks = new Set(expectedTasks.toReversed());
  const chosenTasks = expectedTasks.map((_, dayIndex) => {
    const task = chooseFocusTask([...openTasks], start.add(dayIndex, 'day').toDate());
    openTasks.delete(task);
    return task;
  });

  expect(chosenTasks).toEqual(expectedTasks);
});
