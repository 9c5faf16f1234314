import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { loadServices } from './support/appProcess';
import { addCapture, addMemory, addTask } from './support/items';
import { openHome, pressButton, pressHardwareBack, pressTab, waitForRoute } from './support/phone';

async function coverHome() {
  await pressButton('Settings');
  await waitForRoute('Settings');
}

async function openSearchResult() {
  await addMemory('Gate code');
  await openHome();
  await pressButton('Search');
  await fireEvent.changeText(await screen.findByRole('searchbox'), 'gate');
  await pressButton(/Gate code/);
  await waitForRoute('MemoryDetail');
}

describe('a list under another screen', () => {
  test('is not reread after a commit', async () => {
    await openHome();
    await coverHome();
    const listInbox = jest.spyOn((await loadServices()).captures, 'listInbox');

    await act(() => addCapture('the blue door'));

    expect(listInbox).not.toHaveBeenCalled();
  });

  test('shows the change after Back', async () => {
    await openHome();
    await coverHome();
    await act(() => addCapture('the blue door'));

    await pressHardwareBack();

    expect(await screen.findByText('the blue door')).toBeOnTheScreen();
  });

  test.each([
    ['the change', 'the blue door'],
    ['the next page', 'the green gate'],
  ])('shows %s when a commit interrupted the read of a page', async (_name, expectedText) => {
    const { captures } = await loadServices();
    for (const text of ['the red shed', 'the green gate']) await addCapture(text);
    const { listInbox } = captures;
    let isSecondPageBlocked = true;
    // One row per page, so that the list requests the second page without a scroll.
    const readPage = jest
      .spyOn(captures, 'listInbox')
      .mockImplementation((cursor) =>
        cursor && isSecondPageBlocked ? new Promise(() => {}) : listInbox(cursor, 1),
      );
    await openHome();
    await waitFor(() => expect(readPage).toHaveBeenCalledWith(expect.anything()));
    await coverHome();
    isSecondPageBlocked = false;
    await act(() => addCapture('the blue door'));
    await act(() => new Promise((resolve) => setTimeout(resolve, 50)));

    await pressHardwareBack();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

test('a tab beside the visible one is reread after a commit', async () => {
  await openHome();
  await pressTab('Tasks');
  await screen.findByText('No tasks yet.');
  await pressTab('Inbox');

  await act(() => addTask('Buy milk'));

  expect(await screen.findByText('Buy milk', { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('a search under an editor', () => {
  test('does not run again after a commit', async () => {
    await openSearchResult();
    const searchItems = jest.spyOn((await loadServices()).search, 'searchItems');

    await act(() => addMemory('Gate key'));

    expect(searchItems).not.toHaveBeenCalled();
  });

  test('shows the change after Back', async () => {
    await openSearchResult();
    await act(() => addMemory('Gate key'));

    await pressHardwareBack();

    expect(await screen.findByRole('button', { name: /Gate key/ })).toBeOnTheScreen();
  });
});
