import { expectAccessibleView } from './support/accessibility';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('a crash while rendering keeps the text being typed', async ({ app, phone, page }) => {
  await app.launchApp();
  const capture = await app.addTextCapture('buy milk');
  await getButton(phone, 'Capture').click();
  await phone.getByRole('textbox').fill('ask about the deposit');

  // A row with an invalid date throws while it renders.
  await app.runWithServices(({ captures, database }, storedCapture) => {
    const { listInbox } = captures;
    window.restoreListInbox = () => (captures.listInbox = listInbox);
    captures.listInbox = async () => ({
      items: [{ ...storedCapture, createdAt: 'invalid' }],
      nextCursor: null,
    });
    return database.runTransaction(async () => undefined);
  }, capture);
  await expect(phone.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await expectAccessibleView(phone, 'error screen');
  await page.evaluate(() => void window.restoreListInbox());
  await getButton(phone, 'Back to Inbox').click();

  await expect(phone.getByText('ask about the deposit', { exact: true })).toHaveCount(1);
});

test('a database that does not open is kept, and Retry opens it', async ({ app, phone, page }) => {
  await app.launchApp();
  await app.addTextCapture('buy milk');
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    window.restoreDatabaseWorker = () => (Worker.prototype.postMessage = postMessage);
    Worker.prototype.postMessage = () => {
      throw new Error('SQLITE_CANTOPEN');
    };
  });

  await app.restartApp();
  await expect(phone.getByRole('heading', { name: "Couldn't open your thoughts" })).toBeVisible();
  await expectAccessibleView(phone, 'error screen');
  await page.evaluate(() => void window.restoreDatabaseWorker());
  await getButton(phone, 'Retry').click();

  await expect(phone.getByText('buy milk', { exact: true })).toBeVisible();
});
