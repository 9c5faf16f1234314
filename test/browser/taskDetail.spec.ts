import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  disableClockTimers,
  getCheckbox,
  getField,
  getItemButton,
  openItem,
} from './support/itemPages';

const TASK_ID = 'passport-task';

const pollStoredTask = (app) =>
  expect.poll(() => app.runWithServices(({ tasks }, id) => tasks.getTask(id), TASK_ID));

test.beforeEach(async ({ app, phone }) => {
  await app.launchApp();
  await app.addTask('Renew passport', { id: TASK_ID });
  await openItem(phone, 'Tasks', 'Renew passport');
});

test.describe('lost text', () => {
  test('Back before the autosave delay keeps every character', async ({ app, phone }) => {
    await disableClockTimers(app);
    await getField(phone, 'Notes').pressSequentially('gate 4417');
    await getButton(phone, 'Back').click();
    await expect(getItemButton(phone, 'Renew passport')).toBeVisible();
    await app.restartApp();

    await pollStoredTask(app).toMatchObject({ notes: 'gate 4417' });
  });

  test('a step and a tag that were not submitted are saved', async ({ app, phone }) => {
    await getField(phone, 'Add a step').fill('Get photos');
    await getField(phone, 'Add a tag').fill('travel');
    await getButton(phone, 'Back').click();

    await pollStoredTask(app).toMatchObject({ steps: [{ text: 'Get photos' }], tags: ['travel'] });
  });

  test('an emptied title keeps its last valid value and says so', async ({ app, phone }) => {
    const titleField = getField(phone, 'Title');
    await titleField.fill('Visa');
    for (let index = 0; index < 'Visa'.length; index++) await titleField.press('Backspace');

    await expect(phone.getByRole('alert')).toHaveText('A title is needed, so it stays “Visa”.');
    await expect(phone.getByText('Saved', { exact: true })).toBeVisible();
    await pollStoredTask(app).toMatchObject({ title: 'Visa' });
  });

  test('a title over 200 characters is kept whole in the notes', async ({ app, phone }) => {
    const longTitle = 'word '.repeat(50).trim();
    await getField(phone, 'Title').fill(longTitle);

    await expect(phone.getByText('A title shows up to 200 characters.')).toBeVisible();
    await pollStoredTask(app).toMatchObject({ notes: longTitle });
  });

  test('a failed save keeps the text until a retry succeeds', async ({ app, panel, phone }) => {
    const storageFullSwitch = panel.getByRole('switch', { name: 'Storage full' });
    await storageFullSwitch.check();
    await getField(phone, 'Notes').fill('gate 4417');
    await expect(phone.getByText("your phone's storage is full")).toBeVisible();

    await getButton(phone, 'Back').click();
    await getButton(phone, 'Keep editing').click();
    await expect(getField(phone, 'Notes')).toHaveValue('gate 4417');

    await storageFullSwitch.uncheck();
    await getButton(phone, 'Try again').click();
    await pollStoredTask(app).toMatchObject({ notes: 'gate 4417' });
  });
});

test('a quick date sets an all-day date that reminds at time', async ({ app, phone }) => {
  await getButton(phone, 'Next week').click();

  await expect(getButton(phone, /^Due, Mon,? 11 Jan$/)).toBeVisible();
  await pollStoredTask(app).toMatchObject({ dueAt: '2027-01-11', reminderOffsetMin: 0 });
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('an all-day 20 July is stored and listed as 20 July', async ({ app, phone }) => {
      await getButton(phone, 'Due, No date').click();
      await getButton(phone, 'Next month').click({ clickCount: 6 });
      for (const name of [/20 July 2027$/, 'Set due date', 'Back']) {
        await getButton(phone, name).click();
      }

      await expect(getItemButton(phone, 'Renew passport')).toContainText('20 Jul');
      await pollStoredTask(app).toMatchObject({ dueAt: '2027-07-20' });
    });
  });
}

test.describe('with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('the picker sets a date and a PM time', async ({ app, phone }) => {
    await getButton(phone, 'Due, No date').click();
    await getButton(phone, 'Thursday, January 14, 2027').click();
    await getButton(phone, 'Time, All day').click();
    await getField(phone, 'Hour').fill('2');
    await getField(phone, 'Minute').fill('35');
    for (const name of ['PM', 'Set time', 'Set due date']) await getButton(phone, name).click();

    await expect(getButton(phone, /^Due, Thu, Jan 14, 2:35\sPM$/)).toBeVisible();
    await pollStoredTask(app).toMatchObject({ dueAt: '2027-01-14T14:35:00.000Z' });
  });
});

test('tags complete from those in use and ignore case', async ({ app, phone }) => {
  await app.addMemory('Packing list', { tags: ['Travel'] });
  await getField(phone, 'Add a tag').pressSequentially('tra');
  await getButton(phone, 'Add tag Travel').click();
  await getField(phone, 'Add a tag').pressSequentially('TRAVEL, #admin\n');

  await expect(getButton(phone, /^Remove tag/)).toHaveText([/Travel/, /admin/]);
  await pollStoredTask(app).toMatchObject({ tags: ['Travel', 'admin'] });
});

test('pasted lines become steps, and the row shows the next one', async ({ phone }) => {
  await getField(phone, 'Add a step').fill('1. Get photos\n2. Fill in the form\n3. Post it');
  await getCheckbox(phone, 'Get photos').click();
  await getButton(phone, 'Back').click();

  await expect(getItemButton(phone, 'Renew passport')).toHaveText(/Next: Fill in the form.*1\/3/);
});

test('a removed step can be put back', async ({ phone }) => {
  await getField(phone, 'Add a step').fill('Get photos\nPost it');
  await getButton(phone, 'Remove step 1').click();
  await expect(getField(phone, 'Step 1')).toHaveValue('Post it');

  await getButton(phone, /^Put back/).click();
  await expect(getField(phone, 'Step 1')).toHaveValue('Get photos');
});

test('completing a repeating task unchecks the steps on screen', async ({ app, phone }) => {
  await app.runWithServices(
    ({ tasks }, id) => tasks.updateSchedule(id, { dueAt: '2027-01-08', repeatRule: 'FREQ=DAILY' }),
    TASK_ID,
  );
  await getField(phone, 'Add a step').fill('Get photos\n');
  await getCheckbox(phone, 'Get photos').check();
  await getCheckbox(phone, 'Renew passport').click();

  await expect(getCheckbox(phone, 'Get photos')).not.toBeChecked();
});

test('a link in the notes opens', async ({ page, phone }) => {
  const url = `${page.url()}linked-page`;
  await page.context().route(url, (route) => route.fulfill({ body: 'linked page' }));
  await getField(phone, 'Notes').fill(`The form is at ${url}.`);

  const popupPromise = page.context().waitForEvent('page');
  await getButton(phone, /^Open .*linked-page$/).click();
  await expect(await popupPromise).toHaveURL(url);
});

test('a task becomes a memory with its latest edit, and Undo reverts it', async ({ phone }) => {
  await getField(phone, 'Notes').fill('Number 5501');
  await getButton(phone, 'Make Memory').click();
  await expect(getField(phone, 'Body')).toHaveValue('Number 5501');

  await getButton(phone, 'Undo').click();
  await expect(getField(phone, 'Notes')).toHaveValue('Number 5501');
});

test('Delete returns to the list and offers Undo', async ({ phone }) => {
  await getButton(phone, 'Delete').click();
  await expect(phone.getByText('No tasks yet.')).toBeVisible();

  await getButton(phone, 'Undo').click();
  await expect(getItemButton(phone, 'Renew passport')).toBeVisible();
});

test('an open task that is in Trash can be restored', async ({ app, phone }) => {
  await app.runWithServices(({ trash }, id) => trash.moveToTrash([id]), TASK_ID);
  await getButton(phone, 'Restore').click();

  await pollStoredTask(app).toMatchObject({ deletedAt: null });
});

test('a related item opens from the detail screen', async ({ app, phone }) => {
  await app.addMemory('Passport number');
  await getButton(phone, 'Passport number').click();

  await expect(getField(phone, 'Title')).toHaveValue('Passport number');
});
