import type { Locator } from '@playwright/test';

import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';

async function openTask(app: AppDriver, phone: Locator) {
  await app.addTask('Call the dentist');
  await phone.getByRole('tab', { name: 'Tasks' }).click();
  await phone.getByRole('button', { name: /^Call the dentist/ }).click();
}

test('Break it down adds only the accepted steps', async ({ app, phone }) => {
  await app.launchApp({ settings: { aiEnabled: true } });
  await openTask(app, phone);

  await phone.getByRole('button', { name: 'Break it down' }).click();
  await phone.getByRole('checkbox', { name: 'Find the number' }).click();
  await phone.getByRole('button', { name: 'Add 3 steps' }).click();

  const stepFields = phone.getByRole('textbox', { name: /^Step \d/ });
  await expect(stepFields).toHaveCount(3);
  await expect(stepFields.first()).toHaveValue('Write down what to ask');
});

test('Break it down names the cause of a failure', async ({ app, phone, panel }) => {
  await app.launchApp({ settings: { aiEnabled: true } });
  await panel.getByLabel('AI service').selectOption('Returns errors');
  await openTask(app, phone);

  await phone.getByRole('button', { name: 'Break it down' }).click();

  await expect(phone.getByText('The server reported an error.')).toBeVisible();
});

test('Break it down is absent while AI is off', async ({ app, phone }) => {
  await app.launchApp();
  await openTask(app, phone);

  await expect(phone.getByRole('textbox', { name: 'Add a step' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Break it down' })).toHaveCount(0);
});
