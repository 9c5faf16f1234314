import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) =>
  app.launchApp({
    settings: { onboardingCompleted: false },
    permissions: { notifications: 'undetermined' },
  }),
);

test('the three cards lead to Home', async ({ phone }) => {
  await expect(phone.getByRole('heading', { name: 'Catch it before it goes' })).toBeVisible();
  await getButton(phone, 'Next').click();
  await expect(phone.getByRole('heading', { name: 'Sort it later. Or never.' })).toBeVisible();
  await getButton(phone, 'Next').click();
  await expect(phone.getByRole('heading', { name: 'It stays on your phone' })).toBeVisible();
  await getButton(phone, 'Get started').click();

  await expect(getButton(phone, 'Capture')).toBeVisible();
});

test('Skip still requests notification permission', async ({ app, phone }) => {
  await getButton(phone, 'Skip').click();

  await expect
    .poll(() => app.runWithPhone(({ platform }) => platform.permissions.getStatus('notifications')))
    .toBe('granted');
});

test('onboarding does not return after a restart', async ({ app, phone }) => {
  await getButton(phone, 'Skip').click();
  await expect(getButton(phone, 'Capture')).toBeVisible();

  await app.restartApp();

  await expect(getButton(phone, 'Capture')).toBeVisible();
});

test('Acceptance 1: a new install has three empty tabs and no records', async ({ app, phone }) => {
  await getButton(phone, 'Skip').click();

  await expect(phone.getByText('Nothing waiting. Capture something.')).toBeInViewport();
  await phone.getByRole('tab', { name: 'Tasks' }).click();
  await expect(phone.getByText('No tasks yet.')).toBeInViewport();
  await phone.getByRole('tab', { name: 'Memories' }).click();
  await expect(phone.getByText('No memories yet.')).toBeInViewport();

  const rows = await app.runWithServices(({ database }) =>
    database.runRead((reader) =>
      reader.queryRows(
        'SELECT id FROM captures UNION SELECT id FROM tasks UNION SELECT id FROM memories',
      ),
    ),
  );
  expect(rows).toEqual([]);
});
