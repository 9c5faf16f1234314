import { expect, test } from 'vitest';

import { createReminderApp } from './reminderApp';

async function createAppWithoutPermission(captureText, settings = {}) {
  const app = await createReminderApp({ settings });
  app.platform.permissions.statuses.notifications = 'denied';
  await app.addTextCapture(captureText);
  return { app, blockedReminders: app.services.blockedReminders };
}

test('the warning names the nearest reminder', async () => {
  const { app, blockedReminders } = await createAppWithoutPermission('pay rent on 30 January');
  await app.addTextCapture('call the vet tomorrow at nine');
  expect(await blockedReminders.findTitleToWarnAbout()).toBe('Call the vet');
});

test('there is no warning without a reminder', async () => {
  const { blockedReminders } = await createAppWithoutPermission('buy milk');
  expect(await blockedReminders.findTitleToWarnAbout()).toBeNull();
});

test('there is no warning for a capture while Remind from the Inbox is off', async () => {
  const { blockedReminders } = await createAppWithoutPermission('pay rent on 30 January', {
    remindUnsorted: false,
  });
  expect(await blockedReminders.findTitleToWarnAbout()).toBeNull();
});

test.each([
  ['2027-01-15T09:59', null],
  ['2027-01-15T10:01', 'Pay rent'],
])('at %s, a warning dismissed on 8 January at 10:00 names %s', async (time, expected) => {
  const { app, blockedReminders } = await createAppWithoutPermission('pay rent on 30 January');
  await blockedReminders.dismissWarning();
  await app.advanceTo(time);
  expect(await blockedReminders.findTitleToWarnAbout()).toBe(expected);
});
