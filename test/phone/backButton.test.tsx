import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { loadServices } from './support/appProcess';
import { addCapture, addTask, listInboxCaptures } from './support/items';
import {
  exitApp,
  openHome,
  pressButton,
  pressHardwareBack,
  pressTab,
  waitForRoute,
  waitForSheet,
} from './support/phone';

async function openTaskDetail() {
  const task = await addTask('Renew the lease');
  await openHome();
  await pressTab('Tasks');
  await pressButton(/^Renew the lease/);
  return task;
}

test('Back leaves the app from the Inbox', async () => {
  await openHome();

  await pressHardwareBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('Back returns to the Inbox from another tab', async () => {
  await openHome();
  await pressTab('Memories');

  await pressHardwareBack();

  await waitForRoute('Inbox');
  expect(exitApp).not.toHaveBeenCalled();
});

test('Back closes one screen at a time', async () => {
  await openHome();
  await pressButton('Settings');
  await pressButton(/^About/);

  await pressHardwareBack();

  await waitForRoute('Settings');
});

test('Back closes only the top sheet', async () => {
  await openTaskDetail();
  await pressButton(/^Due/);
  await pressButton(/^Time/);

  await pressHardwareBack();

  await waitForSheet('Due date');
});

test('Back saves the text in the Capture Sheet', async () => {
  await openHome();
  await pressButton('Capture');
  await fireEvent.changeText(await screen.findByLabelText('Your thought'), 'half a thou');

  await pressHardwareBack();

  await screen.findByText('Saved');
  expect(await listInboxCaptures()).toMatchObject([{ text: 'half a thou' }]);
});

test('Back saves an edit before it closes the editor', async () => {
  const { id } = await openTaskDetail();
  await fireEvent.changeText(await screen.findByLabelText('Notes'), 'ask about parking');

  await pressHardwareBack();

  await waitForRoute('Tasks');
  const { tasks } = await loadServices();
  expect(await tasks.getTask(id)).toMatchObject({ notes: 'ask about parking' });
});

test('Back ends a selection that TalkBack started', async () => {
  await addCapture('the blue door');
  await openHome();
  const row = await screen.findByRole('button', { name: /^the blue door/ });
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
  await screen.findByLabelText('1 selected');

  await pressHardwareBack();

  expect(screen.queryByLabelText('1 selected')).toBeNull();
  expect(exitApp).not.toHaveBeenCalled();
});
