import { DAY_MS } from '@/constants/time';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { expectEmptyInbox, getInboxRow } from './support/inboxPage';
import {
  disableClockTimers,
  getField,
  getItemButton,
  openItem,
  openTab,
  selectItem,
} from './support/itemPages';

const LONG_BODY = 'twelve chars '.repeat(800).trim();

const listStoredMemories = (app) =>
  app.runWithServices(async ({ memories }) => (await memories.listMemories(null)).items);

test.beforeEach(({ app }) => app.launchApp());

test('tag chips show counts and filter the cards', async ({ app, phone }) => {
  await app.addMemory('Stopcock', { tags: ['home'] });
  await app.addMemory('Pancakes', { tags: ['recipes'] });
  await openTab(phone, 'Memories');
  await getButton(phone, 'home, 1').click();

  await expect(getItemButton(phone, '(Stopcock|Pancakes)')).toHaveText([/Stopcock/]);
});

test.describe('with 80 tags', () => {
  test.beforeEach(async ({ app, phone }) => {
    const tags = Array.from({ length: 80 }, (_, index) => `tag${index + 10}`);
    while (tags.length > 0) await app.addMemory('Stopcock', { tags: tags.splice(0, 20) });
    await openTab(phone, 'Memories');
  });

  test('scrolling the chips reaches the last tag', async ({ page, phone }) => {
    await phone.getByRole('group', { name: 'Filter by tag' }).hover();

    await expect(async () => {
      await page.mouse.wheel(2000, 0);
      await expect(getButton(phone, 'tag89, 1')).toBeInViewport({ timeout: 250 });
    }).toPass();
  });

  test('the chosen chip scrolls to the centre of the row', async ({ phone }) => {
    const getCenterX = async (locator) => {
      const { x, width } = await locator.boundingBox();
      return x + width / 2;
    };
    const chip = getButton(phone, 'tag15, 1');
    await chip.click();

    const rowCenterX = await getCenterX(phone.getByRole('group', { name: 'Filter by tag' }));
    await expect.poll(() => getCenterX(chip)).toBeCloseTo(rowCenterX, -1);
  });
});

test('deleting the last memory of the chosen tag shows all memories', async ({ app, phone }) => {
  await app.addMemory('Stopcock', { tags: ['home'] });
  await app.addMemory('Pancakes');
  await openTab(phone, 'Memories');
  await getButton(phone, 'home, 1').click();
  await expect(getItemButton(phone, 'Pancakes')).toBeHidden();

  await selectItem(phone, 'Stopcock');
  await getButton(phone, 'Delete').click();

  await expect(getItemButton(phone, '(Stopcock|Pancakes)')).toHaveText([/Pancakes/]);
});

test('a pinned memory is listed above newer ones', async ({ app, phone }) => {
  await app.addMemory('Stopcock', { createdAt: '2027-01-07T10:00:00.000Z' });
  await app.addMemory('Pancakes');
  await openItem(phone, 'Memories', 'Stopcock');
  await getButton(phone, 'Pin').click();
  await getButton(phone, 'Back').click();

  await expect(getItemButton(phone, 'Stopcock')).toContainText('Pinned');
  const getTop = async (title) => (await getItemButton(phone, title).boundingBox()).y;
  await expect.poll(async () => (await getTop('Stopcock')) < (await getTop('Pancakes'))).toBe(true);
});

test('a line added to a memory survives a kill with the editor open', async ({ app, phone }) => {
  await app.addMemory('Codes', { body: 'door 12' });
  await openItem(phone, 'Memories', 'Codes');
  await getField(phone, 'Body').fill('door 12\ngate 4417');
  await expect(phone.getByText('Saved', { exact: true })).toBeVisible();

  await app.restartApp();
  await openItem(phone, 'Memories', 'Codes');
  await expect(getField(phone, 'Body')).toHaveValue('door 12\ngate 4417');
});

test('moving to the background saves before the autosave delay', async ({ app, page, phone }) => {
  await app.addMemory('Codes');
  await openItem(phone, 'Memories', 'Codes');
  await disableClockTimers(app);
  await getField(phone, 'Body').fill('gate 4417');

  await page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect(phone.getByText('Saved', { exact: true })).toBeVisible();
});

test('a body edited past 10,000 characters continues in one memory', async ({ app, phone }) => {
  await app.addMemory('Journal');
  await openItem(phone, 'Memories', 'Journal');
  for (const body of [LONG_BODY, `${LONG_BODY} the end`]) {
    await getField(phone, 'Body').fill(body);
    await expect(phone.getByText('Saved', { exact: true })).toBeVisible();
  }

  await expect(phone.getByText('The rest continues in a further memory.')).toBeVisible();
  const items = await listStoredMemories(app);
  expect(items.map(({ title }) => title)).toEqual(['Journal', 'Journal (2)']);
  expect(items.map(({ body }) => body).join(' ')).toBe(`${LONG_BODY} the end`);
});

test('an edited continuation survives a later edit of the first part', async ({ app, phone }) => {
  await app.addMemory('Journal');
  await openItem(phone, 'Memories', 'Journal');
  await getField(phone, 'Body').fill(LONG_BODY);
  await getButton(phone, 'Journal (2)').click();
  await expect(getField(phone, 'Title')).toHaveValue('Journal (2)');
  await getField(phone, 'Body').fill('second part');
  await getButton(phone, 'Back').click();
  await expect(getField(phone, 'Title')).toHaveValue('Journal');
  await getField(phone, 'Body').fill('first part');

  await expect
    .poll(() => listStoredMemories(app))
    .toMatchObject([{ body: 'first part' }, { body: 'second part' }]);
});

test('one older memory returns each day until it is answered', async ({ app, phone }) => {
  const answersByTitle = { Stopcock: 'Keep', Pancakes: "Don't show again", Whitby: 'Make Task' };
  for (const [index, title] of Object.keys(answersByTitle).entries()) {
    await app.addMemory(title, { createdAt: `2026-0${index + 1}-01T10:00:00.000Z` });
  }
  await openTab(phone, 'Memories');
  const card = phone.getByRole('group', { name: 'Remember this?' });
  await expect(card).toBeVisible();

  for (const [title, answer] of Object.entries(answersByTitle)) {
    await expect(card).toContainText(title);
    await getButton(card, answer).click();
    await expect(card).toBeHidden();
    await app.advanceClock(DAY_MS);
  }

  await openTab(phone, 'Tasks');
  await expect(getItemButton(phone, 'Whitby')).toBeVisible();
});

test('a voice capture added to a memory keeps its words and audio', async ({ app, phone }) => {
  await app.addMemory('Gift ideas', { body: 'scarf' });
  await app.addVoiceCapture(3000, { transcript: 'a teapot for Mum' });
  await getInboxRow(phone, 'a teapot for Mum').getByText('a teapot for Mum').first().click();
  await getButton(phone, 'Add to a Memory').click();
  await getField(phone, 'Find a memory').fill('gift');
  await getItemButton(phone, 'Gift ideas').click();
  await expectEmptyInbox(phone);

  await openItem(phone, 'Memories', 'Gift ideas');
  await expect(getField(phone, 'Body')).toHaveValue('scarf\n\na teapot for Mum');
  await getButton(phone, 'Play').click();
  await expect(getButton(phone, 'Pause')).toBeVisible();
});
