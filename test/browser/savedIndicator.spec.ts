import type { Locator, Page } from '@playwright/test';

import type { AppDriver } from './support/appDriver';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getField, getItemButton, openItem } from './support/itemPages';
import { emulateLargeText } from './support/largeText';

// Both fit on one line at every size, so the edit itself moves nothing.
const STORED_TEXT = 'Milk';
const EDITED_TEXT = 'Eggs';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 412, height: 915 },
];

async function openTaskEditor(app: AppDriver, phone: Locator) {
  await app.addTask(STORED_TEXT);
  await openItem(phone, 'Tasks', STORED_TEXT);
}

async function openMemoryEditor(app: AppDriver, phone: Locator) {
  await app.addMemory(STORED_TEXT);
  await openItem(phone, 'Memories', STORED_TEXT);
}

async function openCaptureEditor(app: AppDriver, phone: Locator) {
  await app.addTextCapture(STORED_TEXT);
  await getItemButton(phone, STORED_TEXT).click();
}

async function openSortReview(app: AppDriver, phone: Locator) {
  await openCaptureEditor(app, phone);
  await getButton(phone, 'Review').click();
}

const EDITORS = [
  { title: 'Task', fieldName: 'Title', label: 'Saved', openEditor: openTaskEditor },
  { title: 'Memory', fieldName: 'Title', label: 'Saved', openEditor: openMemoryEditor },
  { title: 'Capture', fieldName: 'Text', label: 'Saved', openEditor: openCaptureEditor },
  { title: 'Sort Review', fieldName: 'Title', label: 'Draft kept', openEditor: openSortReview },
];

/** The layout of the header and the top of `field`, in each viewport at normal and 200% text. */
async function measureLayouts(page: Page, heading: Locator, field: Locator) {
  const layouts = [];
  for (const isLargeText of [true, false]) {
    const restoreTextSize = isLargeText ? await emulateLargeText(page) : null;
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      layouts.push({
        viewport,
        isLargeText,
        headingBox: await heading.boundingBox(),
        actionsBox: await heading.locator('+ div').boundingBox(),
        fieldTop: (await field.boundingBox()).y,
      });
    }
    await restoreTextSize?.();
  }
  return layouts;
}

test.beforeEach(async ({ app, page }) => {
  await page.setViewportSize(VIEWPORTS[0]);
  await app.launchApp();
});

for (const { title, fieldName, label, openEditor } of EDITORS) {
  test(`"${label}" does not change the layout of ${title}`, async ({ app, page, phone }) => {
    await openEditor(app, phone);
    const heading = phone.getByRole('heading', { name: title, exact: true });
    const field = getField(phone, fieldName);
    await expect(field).toHaveValue(STORED_TEXT);
    const expectedLayouts = await measureLayouts(page, heading, field);

    await field.fill(EDITED_TEXT);

    await expect(phone.getByText(label, { exact: true })).toBeInViewport({ ratio: 1 });
    expect(await measureLayouts(page, heading, field)).toEqual(expectedLayouts);
  });
}
