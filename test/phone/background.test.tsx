import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';

import { DAY_MS } from '@/constants/time';
import { MAINTENANCE_TASK_NAME, WAKE_TASK_NAME } from '@/modules/ohalso/constants';
import { hasVacuumRequest, insertVacuumRequest } from '@/services/database/vacuum.repository';
import { REMINDER_ACTION_TASK } from '@/services/device/notificationResponses';

import {
  createResponse,
  listScheduledRequests,
  queueResponse,
  tapNotification,
} from './native/notifications';
import { publishOutboxEntry } from './native/ohAlso';
import { executeTask } from './native/taskManager';
import { endProcess, loadServices } from './support/appProcess';
import { addTask, listInboxCaptures } from './support/items';
import { runHeadlessTask, skipOnboarding, startActivity } from './support/phone';

const TASK_TITLE = 'Renew the lease';

/** Leaves a scheduled reminder and no running process. */
async function scheduleReminder() {
  await skipOnboarding();
  const dueAt = new Date(Date.now() + DAY_MS).toISOString();
  const task = await addTask(TASK_TITLE, { dueAt, reminderOffsetMin: 0 });
  await endProcess();
  return task;
}

test('the wake task stores a reply from the shade without any screen', async () => {
  publishOutboxEntry({ kind: 'text', text: 'call dentist', source: 'notification', hint: 'task' });

  await runHeadlessTask(WAKE_TASK_NAME, { reason: 'outbox' });

  expect(await listInboxCaptures()).toMatchObject([{ text: 'call dentist', hint: 'task' }]);
});

test('the wake task schedules the reminder of a dated capture before it ends', async () => {
  publishOutboxEntry({ kind: 'text', text: 'call the dentist in 2 hours', source: 'widget' });

  await runHeadlessTask(WAKE_TASK_NAME, { reason: 'outbox' });

  const [request] = listScheduledRequests('Call the dentist');
  expect(request?.trigger).toMatchObject({ type: 'date', channelId: 'reminders' });
});

test('the periodic task purges expired Trash', async () => {
  const deletedAt = new Date(Date.now() - 31 * DAY_MS).toISOString();
  const { id } = await addTask(TASK_TITLE, { deletedAt });

  expect(await executeTask('OhAlsoPeriodic')).toBe(BackgroundTaskResult.Success);

  const { tasks } = await loadServices();
  expect(await tasks.getTask(id)).toBeNull();
});

test('the periodic task vacuums the database', async () => {
  const { database } = await loadServices();
  await database.runTransaction(insertVacuumRequest);

  await executeTask('OhAlsoPeriodic');

  expect(await database.runRead(hasVacuumRequest)).toBe(false);
});

test('the maintenance task, which needs no network, purges expired Trash and vacuums', async () => {
  const deletedAt = new Date(Date.now() - 31 * DAY_MS).toISOString();
  const { id } = await addTask(TASK_TITLE, { deletedAt });

  await runHeadlessTask(MAINTENANCE_TASK_NAME, {});

  const { database, tasks } = await loadServices();
  expect(await tasks.getTask(id)).toBeNull();
  expect(await database.runRead(hasVacuumRequest)).toBe(false);
});

test('the task that runs on leaving the app does not vacuum the database', async () => {
  const { database } = await loadServices();
  await database.runTransaction(insertVacuumRequest);

  await runHeadlessTask(WAKE_TASK_NAME, {});

  expect(await database.runRead(hasVacuumRequest)).toBe(true);
});

test('Done on a notification completes the task without any screen', async () => {
  const { id } = await scheduleReminder();

  await executeTask(REMINDER_ACTION_TASK, createResponse(TASK_TITLE, 'done'));

  expect(listScheduledRequests(TASK_TITLE)).toEqual([]);
  const { tasks } = await loadServices();
  expect(await tasks.getTask(id)).toMatchObject({ doneAt: expect.any(String) });
});

test('Done that was pressed before JavaScript started completes the task', async () => {
  const { id } = await scheduleReminder();

  queueResponse(TASK_TITLE, 'done');
  const { tasks } = await loadServices();

  await waitFor(async () => expect((await tasks.getTask(id))?.doneAt).toEqual(expect.any(String)));
});

test('a notification tap that starts the app opens the task', async () => {
  await scheduleReminder();

  tapNotification(TASK_TITLE);
  await startActivity();

  expect(await screen.findByDisplayValue(TASK_TITLE)).toBeOnTheScreen();
});

test('a notification tap opens the task in the running app', async () => {
  await scheduleReminder();
  await startActivity();

  await act(() => tapNotification(TASK_TITLE));

  expect(await screen.findByDisplayValue(TASK_TITLE)).toBeOnTheScreen();
});
