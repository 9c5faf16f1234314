import { expect, test } from 'vitest';

import { MAX_STEP_COUNT, parseStepLines } from '@/services/tasks/taskSteps';
import { createTestApp } from '@/test/support/testApp';

const parseSteps = (text) => parseStepLines(text, () => crypto.randomUUID());

test.each([
  ['plain lines', 'Find form\nSign it'],
  ['Windows line endings and blank lines', '\r\nFind form\r\n\r\n  Sign it  \r\n'],
  ['bullets', '- Find form\n\t•\tSign it\n-'],
  ['numbers', '1. Find form\n2) Sign it'],
  ['checkboxes', '- [ ] Find form\n☐ Sign it'],
])('parses %s', (_name, text) => {
  expect(parseSteps(text)).toMatchObject([
    { text: 'Find form', done: false },
    { text: 'Sign it', done: false },
  ]);
});

test.each(['- [x] Sign it', '☑ Sign it', '✔️ Sign it'])('parses "%s" as done', (text) => {
  expect(parseSteps(text)).toMatchObject([{ text: 'Sign it', done: true }]);
});

test.each(['1.5 litres of milk', '-5 degrees', '2 eggs'])('keeps "%s" whole', (text) => {
  expect(parseSteps(text)).toMatchObject([{ text }]);
});

test('steps are searchable', async () => {
  const app = await createTestApp();
  const task = await app.addTask('Renew passport');
  await app.services.tasks.updateTask(task.id, { steps: parseSteps('Get photographs') });

  const { results } = await app.services.search.searchItems('photographs');
  expect(results.map((result) => result.item.id)).toEqual([task.id]);
});

test('a blank step is not stored', async () => {
  const app = await createTestApp();
  const task = await app.addTask('Renew passport');
  const steps = [{ id: 'step', text: '  ', done: false }];

  expect(await app.services.tasks.updateTask(task.id, { steps })).toMatchObject({ steps: [] });
});

test('more than MAX_STEP_COUNT steps are refused with a message', async () => {
  const app = await createTestApp();
  const task = await app.addTask('Renew passport');
  const steps = parseSteps('step\n'.repeat(MAX_STEP_COUNT + 1));

  await expect(app.services.tasks.updateTask(task.id, { steps })).rejects.toMatchObject({
    userMessage: 'A task can have up to 200 steps.',
  });
});

test('an imported task with more than MAX_STEP_COUNT steps can be edited', async () => {
  const app = await createTestApp();
  const steps = parseSteps('step\n'.repeat(MAX_STEP_COUNT + 1));
  const task = await app.addTask('Shopping', { steps });

  const editedTask = await app.services.tasks.updateTask(task.id, { title: 'Groceries', steps });

  expect(editedTask).toMatchObject({ title: 'Groceries', steps });
});

test.each([
  ['a repeating task unchecks its steps', { dueAt: '2027-01-08', repeatRule: 'FREQ=DAILY' }, false],
  ['a one-off task leaves its steps checked', {}, true],
])('completing %s', async (_name, fields, expectedDone) => {
  const app = await createTestApp();
  const task = await app.addTask('Pack the bag', { ...fields, steps: parseSteps('[x] Keys') });

  const { result } = await app.services.tasks.completeTasks([task.id]);
  expect(result).toMatchObject([{ steps: [{ text: 'Keys', done: expectedDone }] }]);
});
