import { expect, test, vi } from 'vitest';

import { buildCsv, importFile } from '@/test/services/transfer/support';
import { silenceWarnings } from '@/test/support/warnings';

import { createReminderApp, NOON } from './reminderApp';

/** Each reconcile calls `listPresented` once. */
const spyOnReconciles = (app) => vi.spyOn(app.platform.notifier, 'listPresented');

/** Unlike `listAlarmTimes`, starts no reconcile. */
const getAlarmTimes = (app) => app.platform.notifier.getState().alarms.map(({ atISO }) => atISO);

async function createAppWithTrashedTask() {
  const app = await createReminderApp();
  const capture = await app.addTextCapture('buy milk');
  const { result } = await app.services.suggestions.acceptSuggestions([capture.id]);
  await app.services.trash.moveToTrash([result[0].id]);
  await app.reconcileReminders();
  return app;
}

test('an import of several batches causes one reconcile', async () => {
  const app = await createReminderApp();
  const reconciles = spyOnReconciles(app);

  await importFile(app, 'tasks.csv', buildCsv(200));

  expect(reconciles).toHaveBeenCalledOnce();
});

test('an import has scheduled its reminders when it resolves', async () => {
  const app = await createReminderApp();

  await importFile(app, 'tasks.csv', `Title,Due\nDentist,${NOON}`);

  expect(getAlarmTimes(app)).toEqual([NOON]);
});

test('an import succeeds although its reconcile fails', async () => {
  silenceWarnings();
  const app = await createReminderApp();
  spyOnReconciles(app).mockRejectedValue(new Error('injected failure'));

  expect(await importFile(app, 'tasks.csv', buildCsv(1))).toMatchObject({ importedCount: 1 });
});

test('a purge causes no reconcile', async () => {
  const app = await createAppWithTrashedTask();
  const reconciles = spyOnReconciles(app);

  await app.services.trash.emptyTrash();

  expect(reconciles).not.toHaveBeenCalled();
});

test('a purge repeats a reconcile that failed', async () => {
  silenceWarnings();
  const app = await createAppWithTrashedTask();
  const reconciles = spyOnReconciles(app).mockRejectedValueOnce(new Error('injected failure'));
  await app.addTask('Dentist', { dueAt: NOON });
  await expect.poll(() => reconciles.mock.settledResults[0]?.type).toBe('rejected');

  await app.services.trash.emptyTrash();

  await expect.poll(() => getAlarmTimes(app)).toEqual([NOON]);
});

test.each([
  [{ body: 'Press twice' }, 0],
  [{ tags: ['home'] }, 0],
  [{ title: 'Side gate code' }, 1],
])('editing a memory with %o causes %i reconciles', async (patch, expectedCount) => {
  const app = await createReminderApp();
  const { id } = await app.addMemory('Gate code');
  await app.reconcileReminders();
  const reconciles = spyOnReconciles(app);

  await app.services.memories.updateMemory(id, patch);
  await app.services.reminders.waitUntilReconciled();

  expect(reconciles).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [{ notes: 'Ask for Sam' }, null, 0],
  [{ steps: [{ id: 'step-1', text: 'Find the number', done: false }] }, null, 0],
  [{ title: 'Call the vet' }, null, 1],
  [{ notes: 'Ask for Sam' }, 0, 1],
])(
  'editing a task with %o and a reminder offset of %s causes %i reconciles',
  async (patch, reminderOffsetMin, expectedCount) => {
    const app = await createReminderApp();
    const { id } = await app.addTask('Call the dentist', { dueAt: NOON, reminderOffsetMin });
    await app.reconcileReminders();
    const reconciles = spyOnReconciles(app);

    await app.services.tasks.updateTask(id, patch);
    await app.services.reminders.waitUntilReconciled();

    expect(reconciles).toHaveBeenCalledTimes(expectedCount);
  },
);
