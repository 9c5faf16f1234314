import { getButton, pressAndHold } from './support/controls';
import { expect, test } from './support/fixtures';
import { expectEmptyInbox, getInboxRow } from './support/inboxPage';

test.beforeEach(({ app }) => app.launchApp());

for (const [action, expectedMessage] of [
  ['Make Task', 'Made a Task'],
  ['Make Memory', 'Made a Memory'],
  ['Delete', 'Moved to Trash'],
]) {
  test(`${action} takes one tap and can be undone`, async ({ app, phone }) => {
    await app.addTextCapture('buy milk');

    await getButton(getInboxRow(phone, 'buy milk'), action).click();
    await expect(phone.getByRole('status')).toContainText(expectedMessage);
    await expectEmptyInbox(phone);

    await getButton(phone, 'Undo').click();
    await expect(getInboxRow(phone, 'buy milk')).toBeVisible();
  });
}

test('Make Task uses the suggested date', async ({ app, phone }) => {
  await app.addTextCapture('call the vet tomorrow at nine');
  await getButton(phone, 'Make Task · Sat 9 Jan, 09:00').click();
  await expectEmptyInbox(phone);

  const { items } = await app.runWithServices(({ tasks }) => tasks.listSection('upcoming'));
  expect(items).toMatchObject([{ title: 'Call the vet', dueAt: '2027-01-09T09:00:00.000Z' }]);
});

test('a selection is accepted at once, and a capture without words stays', async ({
  app,
  phone,
}) => {
  await app.addTextCapture('call the vet tomorrow');
  await app.addTextCapture('the gate code is 4417');
  await app.addVoiceCapture(2000);

  await pressAndHold(getButton(phone, /^call the vet/));
  await getButton(phone, /^the gate code/).click();
  await getButton(phone, /^Voice note/).click();
  await getButton(phone, 'Accept suggestions').click();

  await expect(phone.getByRole('status')).toContainText(
    'Made a Task and a Memory. 1 had no suggestion.',
  );
  await expect(getInboxRow(phone, /./)).toHaveCount(1);
});

test('a capture that repeats an open task is merged into it', async ({ app, phone }) => {
  const task = await app.addTask('Call the dentist');
  await app.addTextCapture('ring the dentist tomorrow');

  const row = getInboxRow(phone, 'ring the dentist tomorrow');
  await expect(row).toContainText('Already said it?');
  await getButton(row, 'Merge').click();
  await expectEmptyInbox(phone);

  const { items } = await app.runWithServices(({ tasks }) => tasks.listSection('upcoming'));
  expect(items).toMatchObject([{ id: task.id, dueAt: '2027-01-09' }]);
});

test.describe('capture detail', () => {
  test('keeps an edit when Back follows at once', async ({ app, phone, page }) => {
    await app.addTextCapture('gate');
    await getButton(phone, /^gate/).click();
    await phone.getByRole('textbox', { name: 'Text' }).fill('gate 4417');
    await page.keyboard.press('Escape');

    await expect(getInboxRow(phone, 'gate 4417')).toBeVisible();
  });

  test('makes a Task from the transcript as just edited', async ({ app, phone }) => {
    await app.addVoiceCapture(2000, { transcript: 'by silk' });
    await getButton(phone, /^by silk/).click();
    await phone.getByRole('textbox', { name: 'Transcript' }).fill('buy milk');
    await getButton(phone, 'Make Task').click();
    await expectEmptyInbox(phone);

    const { items } = await app.runWithServices(({ tasks }) => tasks.listSection('noDate'));
    expect(items).toMatchObject([{ title: 'Buy milk' }]);
  });
});

test('a dated suggestion and the other actions share one line at 320 px', async ({
  app,
  page,
  phone,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.addTextCapture('call the vet on wednesday at nine');

  const suggestionBox = await getButton(phone, 'Make Task · Wed 13 Jan, 09:00').boundingBox();
  const deleteBox = await getButton(phone, 'Delete').boundingBox();
  expect(deleteBox.y).toBe(suggestionBox.y);
});

test('a long suggestion keeps the indent of the title at 320 px', async ({ app, page, phone }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.addTextCapture('call the vet on wednesday at nine');

  const suggestionBox = await getButton(phone, 'Make Task · Wed 13 Jan, 09:00').boundingBox();
  const titleBox = await phone.getByText('call the vet on wednesday at nine').boundingBox();
  expect(suggestionBox.x).toBe(titleBox.x);
});

test('a row has no sorting buttons until its suggestion decides their positions', async ({
  app,
  phone,
}) => {
  await app.runWithServices(({ suggestions }) => {
    suggestions.suggestForCapture = () => new Promise(() => {});
  });
  await app.addTextCapture('buy milk');

  const row = getInboxRow(phone, 'buy milk');
  await expect(getButton(row, 'More actions')).toBeVisible();
  await expect(getButton(row, /^Make /)).toHaveCount(0);
});

test('a row can be sorted when its suggestion fails', async ({ app, phone }) => {
  await app.runWithServices(({ suggestions }) => {
    suggestions.suggestForCapture = () => Promise.reject(new Error('Injected failure'));
  });
  await app.addTextCapture('buy milk');

  await getButton(getInboxRow(phone, 'buy milk'), 'Make Memory').click();

  await expectEmptyInbox(phone);
});
