import type { Locator } from '@playwright/test';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getCaptureField, getInboxRow, typeCapture } from './support/inboxPage';

const AUTO_SORT = { settings: { aiEnabled: true, autoSort: true } };

async function captureText(phone: Locator, text: string) {
  await typeCapture(phone, text);
  await getButton(phone, 'Save').click();
}

test('Acceptance 5: AI proposes a Task due tomorrow, and Confirm puts it under Upcoming', async ({
  app,
  phone,
}) => {
  await app.launchApp(AUTO_SORT);
  await captureText(phone, 'pay internet bill tomorrow');

  await expect(phone.getByText('Proposed by AI')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Task', pressed: true })).toBeVisible();
  await expect(phone.getByRole('textbox', { name: 'Title' })).toHaveValue('Pay internet bill');
  await expect(phone.getByRole('button', { name: /^Due, .*Sat 9 Jan/ })).toBeVisible();

  await phone.getByRole('button', { name: 'Confirm' }).click();
  await expect(phone.getByText('Nothing waiting. Capture something.')).toBeVisible();
  await phone.getByRole('tab', { name: 'Tasks' }).click();
  await expect(phone.getByLabel('Upcoming, 1')).toBeVisible();
  await expect(phone.getByText('Pay internet bill', { exact: true })).toBeVisible();
});

test('Acceptance 6: an AI error leaves the capture failed, with Retry and its text', async ({
  app,
  phone,
  panel,
}) => {
  await app.launchApp(AUTO_SORT);
  await panel.getByLabel('AI service').selectOption('Returns errors');
  await captureText(phone, 'renew the passport');

  const row = getInboxRow(phone, 'renew the passport');
  await expect(row.getByText("Couldn't sort — try again")).toBeVisible();
  const { items } = await app.runWithServices(({ captures }) => captures.listInbox());
  expect(items).toMatchObject([{ state: 'failed', text: 'renew the passport' }]);

  await panel.getByLabel('AI service').selectOption('Answers normally');
  await row.getByRole('button', { name: 'Retry' }).click();
  await expect(phone.getByRole('textbox', { name: 'Title' })).toHaveValue('Renew the passport');
});

test('an offline capture is sorted on reconnect', async ({ app, phone, panel }) => {
  await app.launchApp(AUTO_SORT);
  await panel.getByRole('switch', { name: 'Airplane mode' }).check();
  await captureText(phone, 'renew the passport');
  await expect(phone.getByText('Will sort when online')).toBeVisible();

  await panel.getByRole('switch', { name: 'Airplane mode' }).uncheck();

  await expect(phone.getByRole('heading', { name: 'Sort Review' })).toBeVisible();
});

test('a proposal does not take the screen from someone who is typing', async ({ app, phone }) => {
  await app.launchApp(AUTO_SORT);
  await typeCapture(phone, 'half a thou');

  const { id } = await app.addTextCapture('renew the passport');

  await expect
    .poll(() => app.runWithServices(({ sorting }, id) => sorting.getSortStatus(id), id))
    .toBe('ready');
  await expect(getCaptureField(phone)).toBeFocused();
  await getCaptureField(phone).clear();
  await getButton(phone, 'Close').click();
  await expect(phone.getByText('Ready to review')).toBeVisible();
  await expect(phone.getByText('Sort Review')).toHaveCount(0);
});

test('with AI off, Sort with AI explains and links to the settings', async ({ app, phone }) => {
  await app.launchApp();
  await app.addTextCapture('renew the passport');
  await phone.getByRole('button', { name: 'More actions' }).click();
  await phone.getByRole('button', { name: 'Sort with AI' }).click();

  const explainer = phone.getByRole('dialog', { name: 'AI is off' });
  await explainer.getByRole('button', { name: 'Open AI settings' }).click();

  await expect(phone.getByRole('switch', { name: 'AI sorting' })).not.toBeChecked();
});

test('Sort with AI queues a whole selection', async ({ app, phone, panel }) => {
  await app.launchApp({ settings: { aiEnabled: true } });
  await panel.getByLabel('AI service').selectOption('Takes over 30 s');
  await app.addTextCapture('renew the passport');
  await app.addTextCapture('buy milk');
  await phone.getByRole('button', { name: /^buy milk/ }).press('Shift+Enter');
  await phone.getByRole('button', { name: /^renew the passport/ }).click();

  await phone.getByRole('button', { name: 'Sort with AI', disabled: false }).click();

  await expect(phone.getByText('Sorting…')).toHaveCount(2);
});
