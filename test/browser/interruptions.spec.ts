import { DAY_MS } from '@/constants/time';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getCheckbox, openTab } from './support/itemPages';

const DATED_CAPTURE = 'call the vet tomorrow at nine';

test('Home warns about a reminder until notifications are allowed', async ({ app, phone }) => {
  await app.launchApp({ permissions: { notifications: 'undetermined' } });
  await app.addTextCapture(DATED_CAPTURE);
  const warning = phone.getByText("“Call the vet” can't ring");
  await expect(warning).toBeVisible();

  await getButton(phone, 'Turn on').click();

  await expect(phone.getByText('Reminder set')).toBeVisible();
  await expect(warning).toBeHidden();
});

test('the next Home prompt waits for the next visit', async ({ app, phone }) => {
  await app.launchApp();
  await app.addVoiceCapture(2000);
  await expect(phone.getByText('Turn voice notes into text?')).toBeVisible();
  await app.advanceClock(3 * DAY_MS);

  await getButton(phone, 'No thanks').click();
  await openTab(phone, 'Tasks');
  await expect(getButton(phone, 'No thanks')).toBeHidden();

  await app.runWithPhone(({ platform }) => platform.lifecycle.notifyResumed());
  await expect(phone.getByText('One note a day?')).toBeVisible();
});

test('allowing the microphone from the tile starts the recording', async ({
  app,
  panel,
  phone,
}) => {
  await app.launchApp({ permissions: { microphone: 'undetermined' } });
  await getButton(panel, 'Record thought').click();

  await getButton(phone, 'Allow and record').click();

  await expect(getButton(phone, 'Stop')).toBeVisible();
});

test('a retry that succeeds removes the error toast', async ({ app, panel, phone }) => {
  await app.launchApp();
  await getButton(phone, 'Settings').click();
  await getButton(phone, /^Backup/).click();
  await panel.getByLabel('Airplane mode').check();
  await getButton(phone, 'Connect Drive').click();
  const errorToast = phone.getByText("Couldn't reach Google Drive");
  await expect(errorToast).toBeVisible();
  await panel.getByLabel('Airplane mode').uncheck();

  await getButton(phone, 'Connect Drive').click();

  await expect(getButton(phone, 'Disconnect Drive')).toBeVisible();
  expect(await errorToast.count()).toBe(0);
});

test.describe('an unsorted capture that has rung', () => {
  test.beforeEach(async ({ app, phone }) => {
    await app.launchApp();
    await app.addTextCapture(DATED_CAPTURE);
    await expect(phone.getByText('Reminder set')).toBeVisible();
    await app.advanceClock(DAY_MS);
  });

  test('joins Overdue in one tap from the Tasks tab', async ({ phone }) => {
    await openTab(phone, 'Tasks');

    await getButton(phone, 'Add 1 due from your Inbox').click();

    await expect(getButton(phone, 'Overdue, 1')).toBeVisible();
    await expect(getCheckbox(phone, 'Call the vet')).toBeVisible();
  });

  test('is completed from its own screen', async ({ phone }) => {
    await getButton(phone, /^call the vet/).click();

    await getButton(phone, 'Mark “Call the vet” done').click();

    await openTab(phone, 'Tasks');
    await expect(getButton(phone, 'Done, 1')).toBeVisible();
  });

  test('saves and closes the Capture Sheet when its notification is tapped', async ({
    app,
    panel,
    phone,
  }) => {
    await getButton(phone, 'Capture').click();
    await phone.getByLabel('Your thought').fill('email sam ab');

    await getButton(panel, /Call the vet/).click();

    await expect(phone.getByRole('dialog')).toBeHidden();
    expect(await app.runWithServices(({ captures }) => captures.countInbox())).toBe(2);
  });
});
