import { readdirSync, readFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';

import { ITEM_JOURNEYS } from './itemJourneys';
import { SETTINGS_JOURNEYS } from './settingsJourneys';
import type { Step, StepContext } from './views';
import { expectAccessibleView } from '../support/accessibility';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

const JOURNEYS = [...ITEM_JOURNEYS, ...SETTINGS_JOURNEYS];
const PROJECT_ROOT = resolve(__dirname, '../../..');
const ROUTE_PATTERN = /\.Screen\b[^>]*?component=\{(\w+)\}/g;
const SHEET_PATTERN = /<(Sheet|ChoiceSheet|ConfirmSheet)\b/;

/** The id of every registered route, and of every component outside `ui` that declares a sheet. */
function listDeclaredViewIds() {
  const filePaths = ['app', 'components']
    .map((name) => join(PROJECT_ROOT, name))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((path) => join(directory, path)),
    )
    .filter((path) => path.endsWith('.tsx') && !path.includes(join('components', 'ui')));

  return filePaths.flatMap((filePath) => {
    const source = readFileSync(filePath, 'utf8');
    const screenIds = [...source.matchAll(ROUTE_PATTERN)].map(([, name]) => `screen ${name}`);
    const sheetIds = SHEET_PATTERN.test(source) ? [`sheet ${basename(filePath, '.tsx')}`] : [];
    return [...screenIds, ...sheetIds];
  });
}

function runStep(step: Step, context: StepContext) {
  return typeof step === 'function'
    ? step(context)
    : getButton(context.phone, step).first().click();
}

test.use({ viewport: { width: 360, height: 740 } });

test('the tour has every route and every sheet', () => {
  const visitedIds = JOURNEYS.flatMap(({ views }) => views.map(({ id }) => id));

  expect(new Set(visitedIds.filter((id) => !id.startsWith('state')))).toEqual(
    new Set(listDeclaredViewIds()),
  );
});

for (const { title, launchOptions, views } of JOURNEYS) {
  test(`tour: ${title}`, async ({ app, baseURL, page, phone }) => {
    test.slow();
    const context = { app, page, phone };
    const requestOrigins = new Set<string>();
    page.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
    page.on('websocket', (socket) => requestOrigins.add(new URL(socket.url()).origin));
    await app.launchApp(launchOptions);

    for (const view of views) {
      await test.step(view.id, async () => {
        for (const step of view.steps) await runStep(step, context);
        await expect(view.getMarker(phone)).toBeVisible();
        await expectAccessibleView(phone, view.id);
      });
    }

    expect([...requestOrigins]).toEqual([baseURL]);
  });
}
