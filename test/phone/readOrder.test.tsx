import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { PAGE_SIZE } from '@/constants/limits';

import { loadServices } from './support/appProcess';
import { addCapture, addTask } from './support/items';
import { openHome, pressButton, pressTab, waitForSheet } from './support/phone';

const FUTURE_DATE = '2099-01-01';

test('the Inbox is read before the data of a Home prompt', async () => {
  const { captures, parking } = await loadServices();
  await addTask('Paint the fence', { parkedAt: '2020-01-01T10:00:00.000Z' });
  const listInbox = jest.spyOn(captures, 'listInbox');
  const loadReturningItems = jest.spyOn(parking, 'loadReturningItems');

  await openHome();
  await screen.findByText(/Paint the fence/);

  expect(listInbox.mock.invocationCallOrder[0]).toBeLessThan(
    loadReturningItems.mock.invocationCallOrder[0],
  );
});

test('a section that fills the screen is shown before the later ones are read', async () => {
  const { tasks } = await loadServices();
  for (let index = 0; index < PAGE_SIZE; index++) await addTask('Later', { dueAt: FUTURE_DATE });
  const { listSection } = tasks;
  jest
    .spyOn(tasks, 'listSection')
    .mockImplementation((section) =>
      section === 'done' ? new Promise(() => {}) : listSection(section),
    );

  await openHome();
  await pressTab('Tasks');

  expect(await screen.findByText('Upcoming')).toBeOnTheScreen();
});

test('completing a task rereads only the sections that it leaves and enters', async () => {
  const { tasks } = await loadServices();
  const task = await addTask('Buy milk', { dueAt: FUTURE_DATE });
  await openHome();
  await pressTab('Tasks');
  await screen.findByText('Buy milk');
  const listSection = jest.spyOn(tasks, 'listSection');

  await act(() => tasks.completeTasks([task.id]));
  await screen.findByRole('button', { name: 'Done, 1' });

  expect(listSection.mock.calls.map(([section]) => section)).toEqual(['upcoming', 'done']);
});

test('a task that moves is listed once while its old section is still being read', async () => {
  const { tasks } = await loadServices();
  const task = await addTask('Buy milk');
  await openHome();
  await pressTab('Tasks');
  await screen.findByText('Buy milk');
  const { listSection } = tasks;
  jest
    .spyOn(tasks, 'listSection')
    .mockImplementation((section) =>
      section === 'noDate' ? new Promise(() => {}) : listSection(section),
    );

  await act(() => tasks.updateDueAt(task.id, FUTURE_DATE));
  await screen.findByText('Upcoming');

  expect(screen.getAllByText('Buy milk')).toHaveLength(1);
});

describe('a capture that arrives while a sheet covers Home', () => {
  let getSortStatus;

  beforeEach(async () => {
    getSortStatus = jest.spyOn((await loadServices()).sorting, 'getSortStatus');
    await openHome();
    await pressButton('Capture');
    await waitForSheet('New capture');
    await act(() => addCapture('the blue door'));
    await screen.findByText('the blue door', { includeHiddenElements: true });
    await act(() => new Promise((resolve) => requestIdleCallback(resolve)));
  });

  test('is not analysed', () => {
    expect(getSortStatus).not.toHaveBeenCalled();
  });

  test('gets its buttons when the sheet closes', async () => {
    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Make Task' })).toBeOnTheScreen();
  });
});
