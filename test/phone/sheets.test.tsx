import { beforeEach, describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { HANDLE_AREA_HEIGHT } from '@/components/ui/SheetFrame.styles';
import { SPACING } from '@/design';

import { setKeyboardHeight } from './native/keyboard';
import { ohAlsoModule } from './native/ohAlso';
import { loadServices } from './support/appProcess';
import { addCapture, addMemory, addTask, listInboxCaptures } from './support/items';
import { dispatchSheetLayout, getSheetTop, INSETS, WINDOW } from './support/layout';
import { openHome, pressButton, pressTab, waitForSheet } from './support/phone';

describe('the Capture Sheet', () => {
  beforeEach(async () => {
    await openHome();
    await pressButton('Capture');
    await fireEvent.changeText(await screen.findByLabelText('Your thought'), 'buy milk');
  });

  test('Save stores the text', async () => {
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(await listInboxCaptures()).toMatchObject([{ text: 'buy milk' }]);
  });

  test('Ctrl+Enter on a hardware keyboard stores the text', async () => {
    await fireEvent(screen.getByLabelText('Your thought'), 'focus');
    await act(() => ohAlsoModule.emit('onSubmitShortcut'));

    await screen.findByText('Saved');
    expect(await listInboxCaptures()).toMatchObject([{ text: 'buy milk' }]);
  });

  test('the field is read-only during a slow save', async () => {
    const { database } = await loadServices();
    let releaseQueue;
    void database.runRead(() => new Promise((resolve) => (releaseQueue = resolve)));

    await pressButton('Save');

    await waitFor(() => expect(screen.getByLabelText('Your thought')).toHaveProp('readOnly', true));
    await act(() => releaseQueue());
  });

  test('a change event after the save does not become a second capture', async () => {
    const { drafts } = await loadServices();
    const { onChangeText } = screen.getByLabelText('Your thought').props;
    await pressButton('Save');
    await screen.findByText('Saved');

    await act(() => onChangeText('buy milk '));
    await drafts.recoverDrafts();

    expect(await listInboxCaptures()).toMatchObject([{ text: 'buy milk' }]);
  });

  test('TalkBack announces it', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('New capture');
  });

  test('it moves to the top when the keyboard leaves less room than it needs', async () => {
    const initialTop = 200;
    const contentHeight = WINDOW.height - initialTop - HANDLE_AREA_HEIGHT;
    await dispatchSheetLayout(contentHeight);
    await waitFor(() => expect(getSheetTop()).toBe(initialTop));

    await act(() => setKeyboardHeight(300));
    await dispatchSheetLayout(contentHeight);

    await waitFor(() => expect(getSheetTop()).toBe(INSETS.top + SPACING.lg));
  });
});

test('a capture is added to a memory from its menu', async () => {
  await addCapture('it expires in May');
  await addMemory('Passport');
  await openHome();

  await pressButton('More actions');
  await pressButton('Add to a Memory');
  await pressButton('Passport');

  expect(await screen.findByText('Added to “Passport”')).toBeOnTheScreen();
});

test('Empty Trash asks for confirmation', async () => {
  await addTask('Return the ladder', { deletedAt: new Date().toISOString() });
  await openHome();

  await pressButton('Trash');
  await pressButton('Empty Trash');

  await waitForSheet('Empty Trash?');
});

describe('the sheets of Task Detail', () => {
  let taskId: string;

  async function waitForTask(expectedFields: Record<string, unknown>) {
    const { tasks } = await loadServices();
    await waitFor(async () => expect(await tasks.getTask(taskId)).toMatchObject(expectedFields));
  }

  beforeEach(async () => {
    taskId = (await addTask('Renew the lease', { dueAt: '2099-07-10' })).id;
    await openHome();
    await pressTab('Tasks');
    await pressButton(/^Renew the lease/);
  });

  test('the calendar and the time sheet set the due time', async () => {
    await pressButton(/^Due/);
    await fireEvent.press(await screen.findByText('21'));
    await pressButton(/^Time/);
    await pressButton('15:00');
    await pressButton('Set time');
    await pressButton('Set due date');

    await waitForTask({ dueAt: '2099-07-21T14:00:00.000Z' });
  });

  test('the custom repeat sheet sets a rule', async () => {
    await pressButton(/^Repeat/);
    await pressButton('Custom repeat');
    await pressButton('Years');
    await pressButton('Set repeat');

    await waitForTask({ repeatRule: expect.stringContaining('FREQ=YEARLY') });
  });
});
