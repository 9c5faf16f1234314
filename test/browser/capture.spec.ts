import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  expectEmptyInbox,
  getCaptureField,
  getInboxRow,
  openCaptureSheet,
  typeCapture,
} from './support/inboxPage';

test.beforeEach(({ app }) => app.launchApp());

test('Acceptance 2: text is captured in airplane mode', async ({ phone, panel }) => {
  await panel.getByRole('switch', { name: 'Airplane mode' }).check();

  await typeCapture(phone, 'buy milk');
  await getButton(phone, 'Save').click();

  await expect(phone.getByRole('status')).toHaveText('Saved');
  await expect(getInboxRow(phone, 'buy milk')).toHaveCount(1);
});

test('a double tap on Save saves once', async ({ app, phone }) => {
  await typeCapture(phone, 'buy milk');
  await getButton(phone, 'Save').dblclick();

  await expect(phone.getByRole('status')).toHaveText('Saved');
  expect(await app.runWithServices(({ captures }) => captures.countInbox())).toBe(1);
});

test('Back straight after typing keeps every character', async ({ phone, page }) => {
  await openCaptureSheet(phone);
  await page.keyboard.type('gate 4417');
  await page.keyboard.press('Escape');

  await expect(getInboxRow(phone, 'gate 4417')).toHaveCount(1);
});

test('Undo after leaving the sheet moves the capture to Trash', async ({ app, phone }) => {
  await typeCapture(phone, 'never mind');
  await getButton(phone, 'Close').click();
  await getButton(phone, 'Undo').click();

  await expect(phone.getByRole('status')).toContainText('Moved to Trash');
  expect(await app.runWithServices(({ trash }) => trash.countTrash())).toBe(1);
});

test('text typed before a kill is in the Inbox once', async ({ app, phone }) => {
  await typeCapture(phone, 'ask about the deposit');
  // A read is queued behind the draft's write.
  await app.runWithServices(({ captures }) => captures.countInbox());

  await app.restartApp();
  await expect(getInboxRow(phone, 'ask about the deposit')).toHaveCount(1);
  await app.restartApp();
  await expect(getInboxRow(phone, 'ask about the deposit')).toHaveCount(1);
});

test('on a full disk the text stays in the field and can be saved later', async ({
  phone,
  panel,
}) => {
  await typeCapture(phone, 'buy milk');
  await panel.getByRole('switch', { name: 'Storage full' }).check();
  await getButton(phone, 'Save').click();

  await expect(phone.getByRole('alert')).toContainText('storage is full');
  await expect(getCaptureField(phone)).toHaveValue('buy milk');
  await expect(phone.getByRole('status')).toBeEmpty();

  await panel.getByRole('switch', { name: 'Storage full' }).uncheck();
  await getButton(phone, 'Save').click();
  await expect(getInboxRow(phone, 'buy milk')).toHaveCount(1);
});

test('text over 100,000 characters is refused and stays in the field', async ({ phone }) => {
  const text = 'word '.repeat(20_001);
  await typeCapture(phone, text);
  await getButton(phone, 'Close').click();

  await expect(phone.getByRole('alert')).toContainText('100,000 characters');
  await expect(getCaptureField(phone)).toHaveValue(text);
});

test('Save stays in view with 30 lines in the space above a keyboard', async ({ phone, page }) => {
  await page.setViewportSize({ width: 360, height: 340 });
  await typeCapture(phone, 'line\n'.repeat(30));

  await expect(getButton(phone, 'Save')).toBeInViewport({ ratio: 1 });
  await expect(getCaptureField(phone)).toBeInViewport({ ratio: 1 });
});

test('the chip shows the date that was understood', async ({ phone }) => {
  await typeCapture(phone, 'call the vet thursday at nine');

  await expect(getButton(phone, /^Remove suggestion/)).toContainText('Task · Thu 14 Jan, 09:00');
});

test('a refused date is not parsed again, and every word is kept', async ({ app, phone }) => {
  await typeCapture(phone, 'shred bills March 3');
  await getButton(phone, /^Remove suggestion.*3 Mar/).click();
  await getButton(phone, 'Save').click();
  await expect(phone.getByRole('status')).toHaveText('Saved');
  await app.restartApp();

  await getButton(getInboxRow(phone, 'shred bills March 3'), 'Make Task').click();
  await expectEmptyInbox(phone);

  const { items } = await app.runWithServices(({ tasks }) => tasks.listSection('noDate'));
  expect(items).toMatchObject([{ title: 'shred bills March 3', dueAt: null }]);
});

test('the toast and the row say when a dated capture will remind', async ({ phone }) => {
  await typeCapture(phone, 'call the vet thursday at nine');
  await getButton(phone, 'Save').click();

  await expect(phone.getByRole('status')).toContainText('Reminding you Thu 09:00');
  await expect(getInboxRow(phone, /^call the vet/)).toContainText(
    /Reminder set.*Thu 14 Jan, 09:00/,
  );
});

test('no reminder is promised while notifications are denied', async ({ app, phone, panel }) => {
  await panel.getByRole('combobox', { name: 'Notifications' }).selectOption('denied');
  await typeCapture(phone, 'call the vet thursday at nine');
  await getButton(phone, 'Save').click();
  await expect(getButton(phone, /^Make Task · /)).toBeVisible();
  await app.runWithServices(({ reminders }) => reminders.processPendingWork());

  await expect(phone).not.toContainText(/Reminding you|Reminder set/);
});
