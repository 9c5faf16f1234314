import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { addRecipeMemories } from './support/itemPages';
import { moveToTrash } from './support/trash';

/** Runs in the page. */
function getListHeightInRows(row) {
  let list = row;
  while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
  return list.scrollHeight / row.offsetHeight;
}

/** Runs in the page. A row's divider is drawn in the gap below its button. */
function getMinimumGapPx(buttons) {
  const boxes = buttons.map((button) => button.getBoundingClientRect()).sort((a, b) => a.y - b.y);
  return Math.min(...boxes.slice(1).map((box, index) => box.top - boxes[index].bottom));
}

async function scrollRecipeResults(phone, page, { distancePx = 10_000, rowCount = 25 } = {}) {
  await phone.getByRole('searchbox').fill('recipe');
  await expect(phone.getByText(`${rowCount}+ results`)).toBeVisible();
  const row = getButton(phone, /Recipe/).first();
  // The rows are added one by one, so the list reaches the height of its page after the count.
  await expect.poll(() => row.evaluate(getListHeightInRows)).toBeGreaterThanOrEqual(rowCount);
  await row.hover();
  await page.mouse.wheel(0, distancePx);
}

test.beforeEach(async ({ app, phone }) => {
  await app.launchApp();
  await getButton(phone, 'Search').click();
});

test('typing with a typo finds the item and highlights the match', async ({ app, phone, page }) => {
  await app.addMemory('Side door', { body: 'The gate code is 4417' });
  await expect(phone.getByRole('searchbox')).toBeFocused();

  await page.keyboard.type('gaet code');

  await expect(getButton(phone, /Side door/).getByTestId('search-match')).toHaveText([
    'gate',
    'code',
  ]);
});

test('a heading separates partial matches from the items with all the words', async ({
  app,
  phone,
}) => {
  await app.addMemory('Gate code');
  await app.addMemory('Lease', { body: `The side gate. ${'More terms. '.repeat(30)}Our number.` });

  await phone.getByRole('searchbox').fill('gate number');

  const getTop = async (locator) => (await locator.boundingBox()).y;
  const heading = phone.getByRole('heading', { name: 'With fewer of the words' });
  await expect.poll(() => getTop(heading)).toBeGreaterThan(await getTop(getButton(phone, /Lease/)));
  expect(await getTop(heading)).toBeLessThan(await getTop(getButton(phone, /Gate code/)));
});

test('a result opens its detail screen', async ({ app, phone }) => {
  await app.addTask('Call the dentist');
  await phone.getByRole('searchbox').fill('dentist');

  await getButton(phone, /Call the dentist/).click();

  await expect(phone.getByRole('textbox', { name: 'Title' })).toHaveValue('Call the dentist');
});

test('the type filter narrows the results', async ({ app, phone }) => {
  await app.addTextCapture('dentist parking');
  await app.addTask('Call the dentist');
  await app.addMemory('Dentist address');
  await phone.getByRole('searchbox').fill('dentist');
  await expect(getButton(phone, /dentist/i)).toHaveCount(3);

  await getButton(phone, 'Tasks').click();

  await expect(getButton(phone, /dentist/i)).toHaveText([/Call the dentist/]);
});

test('a partial match is labelled as one', async ({ app, phone }) => {
  await app.addMemory('Gate code');

  await phone.getByRole('searchbox').fill('purple gate code');

  await expect(phone.getByText('Nothing has all those words.')).toBeVisible();
  await expect(getButton(phone, /Gate code/)).toBeVisible();
});

test('"2 more in Trash" opens only the matching trashed items', async ({ app, phone }) => {
  await moveToTrash(app, [
    await app.addTask('Call the dentist'),
    await app.addMemory('Dentist address'),
    await app.addMemory('Gate code'),
  ]);
  await phone.getByRole('searchbox').fill('dentist');
  await expect(phone.getByText('No matches')).toBeVisible();

  await getButton(phone, '2 more in Trash').click();

  await expect(getButton(phone, /Deleted/)).toHaveText([/dentist/i, /dentist/i]);
});

test('scrolling loads the results after the first page', async ({ app, phone, page }) => {
  await addRecipeMemories(app, 60);

  await scrollRecipeResults(phone, page);

  await expect(phone.getByText('60 results')).toBeVisible();
});

test('the second page of results loads as soon as scrolling starts', async ({
  app,
  phone,
  page,
}) => {
  await addRecipeMemories(app, 60);

  await scrollRecipeResults(phone, page, { distancePx: 50 });

  await expect(phone.getByText('60 results')).toBeVisible();
});

test('no row covers the divider of the row above it', async ({ app, phone, page }) => {
  // These rows differ by 2 px, so the list's estimate of a row's height is within 1 px of it.
  // A unique word is each title's keyword, so the two heights stay interleaved.
  const inputs = Array.from({ length: 40 }, (_, index) =>
    index % 3 === 0
      ? { type: 'memory', title: `Recipe number${index}`, body: 'Serves four' }
      : { type: 'memory', title: `Recipe number${index}: the cake from the fair in May` },
  );
  await app.runWithPhone(({ seeder }, items) => seeder.addItems(items), inputs);
  await scrollRecipeResults(phone, page, { distancePx: 50 });
  await expect(phone.getByText('40 results')).toBeVisible();

  await page.mouse.wheel(0, 1500);

  // The first row is recycled when the rows at the new offset are rendered.
  await expect(getButton(phone, /Recipe number39/)).toHaveCount(0);
  expect(await getButton(phone, /Recipe/).evaluateAll(getMinimumGapPx)).toBeGreaterThanOrEqual(1);
});

test('loading more results does not change the count in Trash', async ({ app, phone, page }) => {
  await moveToTrash(app, [await app.addMemory('Old recipe'), await app.addMemory('Recite')]);
  await addRecipeMemories(app, 30);

  await scrollRecipeResults(phone, page);

  await expect(phone.getByText('30 results')).toBeVisible();
  await expect(getButton(phone, '1 more in Trash')).toBeVisible();
});

test('the items of one capture are one result across two pages', async ({ app, phone, page }) => {
  const { id } = await app.addTextCapture('for the recipe: eggs, oh also flour');
  await app.runWithServices(async ({ captures }, captureId) => {
    await captures.convertCaptures([captureId], () => [
      { type: 'task', title: 'Eggs' },
      { type: 'task', title: 'Flour' },
    ]);
  }, id);
  await addRecipeMemories(app, 24);

  // The first page ends before the capture's items.
  await scrollRecipeResults(phone, page, { rowCount: 24 });

  await expect(phone.getByText('25 results')).toBeVisible();
});

test('a slow earlier query does not overwrite a later one', async ({ app, phone, page }) => {
  await app.addMemory('Apple pie');
  await app.addMemory('Banana bread');
  await app.runWithServices(({ search }) => {
    const { searchItems } = search;
    search.searchItems = async (query, options) => {
      const response = await searchItems(query, options);
      if (query === 'apple') await new Promise((resolve) => (window.resolveSlowQuery = resolve));
      return response;
    };
  });
  await phone.getByRole('searchbox').fill('apple');
  await page.waitForFunction(() => 'resolveSlowQuery' in window);
  await phone.getByRole('searchbox').fill('banana');
  await expect(getButton(phone, /Banana bread/)).toBeVisible();

  await page.evaluate(async () => {
    window.resolveSlowQuery();
    await new Promise((resolve) => requestIdleCallback(resolve));
  });

  await expect(getButton(phone, /Memory/)).toHaveText([/Banana bread/]);
});
