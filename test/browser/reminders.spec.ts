import type { Locator } from '@playwright/test';

import { MINUTE_MS } from '@/constants/time';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

const IN_3_MIN = '2027-01-08T10:03:00.000Z';
const IN_30_MIN = '2027-01-08T10:30:00.000Z';

const getNotification = (panel: Locator, title: string) =>
  panel.getByRole('group', { name: title });

async function openTask(phone: Locator, title: string) {
  await phone.getByRole('tab', { name: 'Tasks' }).click();
  await phone.getByText(title, { exact: true }).click();
}

async function openReminderSettings(phone: Locator) {
  await getButton(phone, 'Settings').click();
  await phone.getByRole('button', { name: /^Reminders/ }).click();
}

test('Acceptance 7: a reminder fires, and tapping it opens Task Detail', async ({
  app,
  phone,
  panel,
}) => {
  await app.launchApp();
  await app.addTask('Call the dentist', { dueAt: IN_3_MIN, reminderOffsetMin: 0 });
  await expect(panel.getByText('1 pending')).toBeVisible();
  await app.advanceClock(MINUTE_MS);
  await expect(getNotification(panel, 'Call the dentist')).toBeHidden();

  await app.advanceClock(2 * MINUTE_MS);
  await getNotification(panel, 'Call the dentist').getByText('Due now').click();

  await expect(phone.getByRole('textbox', { name: 'Title' })).toHaveValue('Call the dentist');
  await expect(phone.getByText('Last: Today, 10:03')).toBeVisible();
});

test('a tap opens Task Detail from a closed app', async ({ app, phone, panel }) => {
  await app.launchApp();
  await app.addTask('Call the dentist', { dueAt: IN_3_MIN });
  await expect(panel.getByText('1 pending')).toBeVisible();
  await app.restartApp();
  await getButton(panel, 'Close the app').click();
  await getButton(panel, 'Skip to next alarm').click();
  await getNotification(panel, 'Call the dentist').getByText('Due now').click();
  await expect(phone.getByRole('textbox', { name: 'Title' })).toHaveValue('Call the dentist');
});

test('Snooze, Tomorrow and Done work with the app closed', async ({ app, panel }) => {
  await app.launchApp();
  const { id } = await app.addTask('Call the dentist', { dueAt: IN_3_MIN });
  const notification = getNotification(panel, 'Call the dentist');
  await getButton(panel, 'Close the app').click();

  for (const [action, expectedAlarm] of [
    ['Snooze', 'the next on Fri 8 Jan, 10:13'],
    ['Tomorrow', 'the next on Sat 9 Jan, 10:03'],
    ['Done', 'None pending'],
  ] as const) {
    await getButton(panel, 'Skip to next alarm').click();
    await getButton(notification, action).click();
    await expect(notification).toBeHidden();
    await expect(panel.getByText(expectedAlarm)).toBeVisible();
  }
  const task = await app.runWithServices(({ tasks }, taskId) => tasks.getTask(taskId), id);
  expect(task?.doneAt).toContain('2027-01-09T10:03');
});

test('a reminder that is swiped away nudges again', async ({ app, phone, panel }) => {
  await app.launchApp();
  await app.addTask('Take the pills', { dueAt: IN_30_MIN });
  await openTask(phone, 'Take the pills');
  await getButton(phone, /^Keep nudging/).click();
  await phone.getByRole('radio', { name: 'Every 15 min' }).click();
  await expect(panel.getByText(/^\d\d pending/)).toBeVisible();

  const notification = getNotification(panel, 'Take the pills');
  await getButton(panel, 'Skip to next alarm').click();
  await getButton(notification, 'Dismiss').click();
  await getButton(panel, '+1 hour').click();
  await expect(notification).toHaveCount(1);
  await expect(notification).toContainText('Still to do');
});

test('a past reminder time warns and offers "at time"', async ({ app, phone }) => {
  await app.launchApp();
  await app.addTask('Call the dentist', { dueAt: IN_30_MIN });
  await openTask(phone, 'Call the dentist');
  await getButton(phone, /^Reminder, .*At time$/).click();
  await phone.getByRole('radio', { name: '1 hour before' }).click();

  await expect(phone.getByText('That time has passed, so no reminder is set.')).toBeVisible();
  await getButton(phone, 'Remind at time').click();
  await expect(phone.getByText('Next: Today, 10:30')).toBeVisible();
});

test('the field is disabled until notifications are allowed', async ({ app, phone, panel }) => {
  await app.launchApp({ permissions: { notifications: 'denied' } });
  await app.addTask('Call the dentist', { dueAt: IN_30_MIN });
  await openTask(phone, 'Call the dentist');
  await expect(getButton(phone, /^Reminder, .*At time$/)).toBeDisabled();
  await expect(
    phone.getByText('Enable notifications to get reminders').filter({ visible: true }),
  ).toBeVisible();

  await panel.getByRole('combobox', { name: 'Notifications' }).selectOption('granted');
  await expect(getButton(phone, /^Reminder, .*At time$/)).toBeEnabled();
  await expect(panel.getByText('1 pending')).toBeVisible();
});

test('a custom repeat on chosen days rings on the first of them', async ({ app, phone, panel }) => {
  await app.launchApp();
  await app.addTask('Put the bins out');
  await openTask(phone, 'Put the bins out');
  await getButton(phone, "Repeat, Doesn't repeat").click();
  await getButton(phone, 'Custom repeat').click();

  const sheet = phone.getByRole('dialog', { name: 'Custom repeat' });
  for (const name of ['Mon', 'Thu', 'Fri']) await sheet.getByRole('checkbox', { name }).click();
  await getButton(sheet, 'Increase').click();
  await getButton(sheet, 'Set repeat').click();

  await expect(getButton(phone, 'Repeat, Every 2 weeks on Monday and Thursday')).toBeVisible();
  await expect(panel.getByText('the next on Mon 11 Jan, 09:00')).toBeVisible();
});

test('reminders missed while the phone was off come as one', async ({ app, phone, panel }) => {
  await app.launchApp();
  await app.addTask('Call the dentist', { dueAt: IN_3_MIN });
  await app.addTask('Take the pills', { dueAt: IN_30_MIN });
  await expect(panel.getByText('2 pending')).toBeVisible();
  await getButton(panel, 'Phone off for a day').click();

  const notification = getNotification(panel, "2 reminders couldn't ring earlier");
  await notification.getByText('Take the pills, Call the dentist').click();
  await expect(phone.getByRole('tab', { name: 'Tasks', selected: true })).toBeVisible();
});

test('Reminder health fixes a problem and sends a test reminder', async ({ app, phone, panel }) => {
  await app.launchApp();
  await panel.getByRole('switch', { name: 'Exact alarms denied' }).check();
  await openReminderSettings(phone);
  await getButton(phone, 'Allow exact alarms').click();
  await expect(phone.getByText('Allowed', { exact: true })).toBeVisible();

  await getButton(phone, 'Send a test reminder').click();
  await expect(phone.getByText('It will ring in 5 seconds')).toBeVisible();
  await app.advanceClock(MINUTE_MS);
  await expect(getNotification(panel, 'Test reminder')).toBeVisible();
});

test('the daily note is offered once, and names real things at the chosen time', async ({
  app,
  phone,
  panel,
}) => {
  await app.launchApp();
  await app.addTextCapture('a shelf for the hall', { createdAt: '2027-01-05T10:00:00.000Z' });
  await app.addTask('Post the form', { dueAt: '2027-01-09', reminderOffsetMin: null });
  await app.addMemory('Gate code 4417', { createdAt: '2026-10-01T10:00:00.000Z' });
  await expect(phone.getByText('One note a day?')).toBeVisible();
  await expect(panel.getByText('None pending')).toBeVisible();

  await getButton(phone, 'Pick a time').click();
  await getButton(phone, 'Set time').click();
  await expect(phone.getByText('One note a day?')).toBeHidden();
  await expect(panel.getByText('the next on Sat 9 Jan, 08:30')).toBeVisible();

  await getButton(panel, 'Skip to next alarm').click();
  await expect(getNotification(panel, 'Your daily note')).toContainText(
    'Due today: Post the form In your Inbox: a shelf for the hall Remember this: Gate code 4417',
  );

  await openReminderSettings(phone);
  await phone.getByRole('switch', { name: 'One daily note' }).click();
  await expect(panel.getByText('None pending')).toBeVisible();
});
