import { defineTask } from 'expo-task-manager';
import { expect, test, vi } from 'vitest';

import { decodeRequest, defineReminderActionTask } from '@/services/device/notificationResponses';

vi.mock('expo-task-manager', () => ({ defineTask: vi.fn() }));

const request = { id: 'task-1#1799402400000', payload: { title: 'Pills' } };

/** The shape that `NotificationSerializer.toBundle` gives a headless task. */
function buildNativeResponse(actionIdentifier) {
  const content = { title: 'Pills', dataString: JSON.stringify({ request }) };
  return { actionIdentifier, notification: { request: { identifier: 'task-1', content } } };
}

async function runActionTask(data) {
  const handleAction = vi.fn();
  defineReminderActionTask(handleAction);
  const [, executeTask] = vi.mocked(defineTask).mock.lastCall;
  await executeTask({ data });
  return handleAction;
}

test('the headless task decodes an action from the native bundle', async () => {
  const handleAction = await runActionTask(buildNativeResponse('snooze'));
  expect(handleAction).toHaveBeenCalledWith({ ...request, action: 'snooze' });
});

test('the headless task ignores an unknown action', async () => {
  expect(await runActionTask(buildNativeResponse('reply'))).not.toHaveBeenCalled();
});

test('a notification that the Notifier did not post decodes to null', () => {
  const content = { data: { 'android.title': 'Quick Capture' } };
  expect(decodeRequest({ request: { content } })).toBeNull();
});
