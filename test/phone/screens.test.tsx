import { beforeEach, describe, expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { loadServices } from './support/appProcess';
import { addCapture, addMemory, addTask } from './support/items';
import { navigationRef } from './support/navigationRef';
import { openHome, pressButton, pressTab, startActivity, waitForRoute } from './support/phone';

interface Visit {
  route: string;
  tab?: string;
  /** The accessible names of the buttons that lead to `route`. */
  buttons?: (string | RegExp)[];
  /** Shown only after the screen has loaded its data. */
  text: string | RegExp;
}

const ONBOARDING_VISITS: Visit[] = [
  { route: 'Onboarding', text: 'Catch it before it goes' },
  { route: 'Restore', buttons: ['Restore a backup'], text: 'Restore from Drive' },
];

const HOME_VISITS: Visit[] = [
  { route: 'Inbox', text: 'call the dentist tomorrow at 3pm' },
  { route: 'CaptureDetail', buttons: [/^call the dentist/], text: 'Suggestion' },
  { route: 'SortReview', buttons: [/^call the dentist/, 'Review'], text: 'Confirm' },
  { route: 'Triage', buttons: ['Sort one at a time'], text: '1 of 2' },
  { route: 'Parked', buttons: [/^Parked/], text: 'Paint the fence' },
  { route: 'Tasks', tab: 'Tasks', text: 'Water the plants' },
  { route: 'TaskDetail', tab: 'Tasks', buttons: [/^Water the plants/], text: 'When' },
  { route: 'JustOneThing', tab: 'Tasks', buttons: ['Just one thing'], text: 'Open task' },
  { route: 'Memories', tab: 'Memories', text: 'travel' },
  { route: 'MemoryDetail', tab: 'Memories', buttons: [/^The passport/], text: 'Pin' },
  { route: 'Search', buttons: ['Search'], text: 'Half a word is enough' },
  { route: 'Trash', buttons: ['Trash'], text: 'Return the ladder' },
  { route: 'Settings', buttons: ['Settings'], text: 'Trash retention' },
  { route: 'ReminderSettings', buttons: ['Settings', /^Reminders/], text: 'Not restricted' },
  { route: 'AiSettings', buttons: ['Settings', /^AI sorting/], text: 'Test connection' },
  { route: 'Backup', buttons: ['Settings', /^Backup/], text: 'Connect Drive' },
  { route: 'Import', buttons: ['Settings', /^Import/], text: 'Choose a file' },
  { route: 'CrashLog', buttons: ['Settings', 'Crash log'], text: 'Nothing logged.' },
  { route: 'About', buttons: ['Settings', /^About/], text: /^Version/ },
  { route: 'Licenses', buttons: ['Settings', /^About/, /^Open-source/], text: 'MIT' },
];

async function visitRoute({ route, tab, buttons = [] }: Visit) {
  if (tab) await pressTab(tab);
  for (const name of buttons) await pressButton(name);
  await waitForRoute(route);
}

test('every registered route has a visit', async () => {
  await startActivity();
  const onboardingState = navigationRef.getRootState();
  await pressButton('Skip');
  await waitForRoute('Inbox');
  const homeState = navigationRef.getRootState();

  const states = [onboardingState, homeState, homeState?.routes[0]?.state];
  const registeredRoutes = states.flatMap((state) => state?.routeNames);
  const visitedRoutes = [...ONBOARDING_VISITS, ...HOME_VISITS].map((visit) => visit.route);
  expect(new Set(['Home', ...visitedRoutes])).toEqual(new Set(registeredRoutes));
});

describe('on the first launch', () => {
  test.each(ONBOARDING_VISITS)('$route renders', async (visit) => {
    await startActivity();
    await visitRoute(visit);

    expect(await screen.findAllByText(visit.text)).not.toHaveLength(0);
  });
});

describe('with items in every list', () => {
  beforeEach(async () => {
    const now = new Date().toISOString();
    const { settings } = await loadServices();
    await settings.updateSettings({ aiEnabled: true, crashReports: true });
    await addCapture('call the dentist tomorrow at 3pm');
    await addCapture('the blue door');
    await addTask('Water the plants');
    await addTask('Paint the fence', { parkedAt: now });
    await addTask('Return the ladder', { deletedAt: now });
    await addMemory('The passport is in the desk', ['travel']);
    await openHome();
  });

  test.each(HOME_VISITS)('$route renders', async (visit) => {
    await visitRoute(visit);

    expect(await screen.findAllByText(visit.text)).not.toHaveLength(0);
  });

  test('Search finds half a word through expo-sqlite', async () => {
    await pressButton('Search');
    await fireEvent.changeText(await screen.findByPlaceholderText('Search'), 'passp');

    expect(await screen.findByText('The passport is in the desk')).toBeOnTheScreen();
  });
});
