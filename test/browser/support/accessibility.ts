import { expect, type Locator } from '@playwright/test';

import { waitForDoubleTapGuard } from './controls';
import { emulateLargeText } from './largeText';
import { findClippedText, findSmallTouchTargets, findUnreachableControls } from './layoutChecks';

const PAGE_COLORS = { light: 'rgb(248, 250, 252)', dark: 'rgb(17, 24, 39)' };

/** Resolves to one description per violating element inside `scope`. */
async function findAxeViolations(scope: Locator): Promise<string[]> {
  const page = scope.page();
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  return scope.evaluate(async (element) => {
    const { violations } = await window.axe.run(element, { resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  });
}

async function switchTheme(phone: Locator, colorScheme: keyof typeof PAGE_COLORS) {
  await phone.page().emulateMedia({ colorScheme });
  const appRoot = phone.locator('> div').first();
  await expect(appRoot).toHaveCSS('background-color', PAGE_COLORS[colorScheme]);
}

/** Polls, because lists and sheets lay themselves out again a few frames after a change. */
function expectNoDefects(message: string, findDefects: () => Promise<string[]>) {
  return expect.configure({ soft: true }).poll(findDefects, { message, timeout: 8000 }).toEqual([]);
}

/** Runs axe in both themes, and checks touch areas and the layout at 320 px with 200% text. */
export async function expectAccessibleView(phone: Locator, viewId: string) {
  await expectNoDefects(`${viewId}, light theme`, () => findAxeViolations(phone));
  await expectNoDefects(`${viewId}, touch areas`, () => findSmallTouchTargets(phone));

  const restoreTextSize = await emulateLargeText(phone.page());
  await switchTheme(phone, 'dark');
  await expectNoDefects(`${viewId}, dark theme`, () => findAxeViolations(phone));
  await waitForDoubleTapGuard(phone);
  await expectNoDefects(`${viewId}, 320 px at 200% text`, async () => [
    ...(await findClippedText(phone)),
    ...(await findUnreachableControls(phone)),
  ]);

  await switchTheme(phone, 'light');
  await restoreTextSize();
}
