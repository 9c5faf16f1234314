import type { Locator, Page } from '@playwright/test';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getInboxRow } from './support/inboxPage';
import { getItemButton, openTab } from './support/itemPages';

const ROW_COUNT = 16;

test.beforeEach(({ app }) => app.launchApp());

async function scrollToRow(page: Page, phone: Locator, row: Locator) {
  await phone.getByRole('tabpanel').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(row).toBeInViewport({ ratio: 0.9, timeout: 250 });
  }).toPass();
}

test('the buttons of a recycled row act on the capture that it shows', async ({
  app,
  page,
  phone,
}) => {
  for (let index = 0; index < ROW_COUNT; index++) await app.addTextCapture(`note ${index}`);
  await app.restartApp();

  const oldestRow = getInboxRow(phone, 'note 0');
  await scrollToRow(page, phone, oldestRow);
  await getButton(oldestRow, 'Make Memory').click();

  await expect(phone.getByRole('status')).toContainText('Made a Memory');
  const { items } = await app.runWithServices(({ memories }) => memories.listMemories(null));
  expect(items).toMatchObject([{ title: 'Note 0' }]);
});

test('a recycled row does not keep the playback of its previous recording', async ({
  app,
  page,
  phone,
}) => {
  for (let index = 0; index < ROW_COUNT; index++) {
    await app.addVoiceCapture(index === ROW_COUNT - 1 ? 60_000 : 1000, {
      transcript: `note ${index}`,
    });
  }
  const newestRow = getInboxRow(phone, `note ${ROW_COUNT - 1}`);
  await newestRow.getByRole('slider').click();
  await getButton(newestRow, 'Play').click();
  await expect(getButton(newestRow, 'Pause')).toBeVisible();

  await scrollToRow(page, phone, getInboxRow(phone, 'note 0'));

  // The newest row itself can stay mounted off screen until its view is needed.
  const olderRows = getInboxRow(phone, /^note/).filter({ hasNotText: `note ${ROW_COUNT - 1}` });
  await expect(getButton(olderRows, 'Pause')).toHaveCount(0);
  await expect(olderRows.locator('[role=slider]:not([aria-valuenow="0"])')).toHaveCount(0);
});

test('a recording keeps playing while its row is scrolled out of view', async ({
  app,
  page,
  phone,
}) => {
  for (let index = 0; index < ROW_COUNT; index++) await app.addTextCapture(`note ${index}`);
  await app.addVoiceCapture(60_000);
  const voiceRow = getInboxRow(phone, /^Voice note/);
  await getButton(voiceRow, 'Play').click();
  await expect(getButton(voiceRow, 'Pause')).toBeVisible();

  await scrollToRow(page, phone, getInboxRow(phone, 'note 0'));

  await expect(getButton(voiceRow, 'Pause')).toBeAttached();
});

test("a recording's row keeps its height when its controls replace the skeleton", async ({
  app,
  page,
  phone,
}) => {
  const rowHeights = await page.evaluateHandle(() => {
    const heights: { skeleton?: number; controls?: number } = {};
    new MutationObserver(() => {
      const row = document.querySelector('[role=tabpanel] [role=group]');
      const hasControls = row?.querySelector('[aria-label=Play]');
      if (row) heights[hasControls ? 'controls' : 'skeleton'] = row.clientHeight;
    }).observe(document.body, { childList: true, subtree: true });
    return heights;
  });

  await app.addVoiceCapture(1000);
  await expect(getInboxRow(phone, /^Voice note/).getByRole('slider')).toBeVisible();

  const { skeleton, controls } = await rowHeights.jsonValue();
  expect(skeleton).toBe(controls);
});

test('a tag chosen far down the list shows only its memories, from the top', async ({
  app,
  page,
  phone,
}) => {
  for (let index = 0; index < 2 * ROW_COUNT; index++) {
    await app.addMemory(`Note ${index};`, { tags: [index % 2 === 0 ? 'even' : 'odd'] });
  }
  await openTab(phone, 'Memories');
  await scrollToRow(page, phone, getItemButton(phone, 'Note 0;'));

  await getButton(phone, `even, ${ROW_COUNT}`).click();

  await expect(getItemButton(phone, 'Note 30;')).toBeInViewport({ ratio: 1 });
  await expect(getItemButton(phone, 'Note \\d*[13579];')).toHaveCount(0);
});

test('a list that another screen covers mounts no more rows', async ({ app, phone }) => {
  for (let index = 0; index < 2 * ROW_COUNT; index++) await app.addTextCapture(`note ${index}`);
  await app.restartApp();
  await expect(getInboxRow(phone, `note ${2 * ROW_COUNT - 1}`)).toBeVisible();

  await getButton(phone, 'Trash').click();
  await getButton(phone, 'Back').click();

  await expect(getInboxRow(phone, `note ${2 * ROW_COUNT - 1}`)).toBeVisible();
  await expect(getInboxRow(phone, 'note 0')).toHaveCount(0);
});
