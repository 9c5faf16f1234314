import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { loadServices } from './support/appProcess';
import { addTask } from './support/items';
import { openHome, pressButton, pressTab } from './support/phone';

test('a note that is saved after Undo leaves the restored steps checked', async () => {
  const steps = [{ id: 'fill', text: 'Fill the can', done: true }];
  const dueAt = '2099-01-08';
  const { id } = await addTask('Water the plants', { dueAt, repeatRule: 'FREQ=DAILY', steps });
  const { tasks } = await loadServices();
  await openHome();
  await pressTab('Tasks');
  await pressButton(/^Water the plants/);
  await screen.findByLabelText('Notes');
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Water the plants' }));
  await screen.findByRole('checkbox', { name: /Fill the can/, checked: false });
  const undoButton = await screen.findByRole('button', { name: 'Undo' });

  await fireEvent.changeText(screen.getByLabelText('Notes'), 'rain water');
  await fireEvent.press(undoButton);

  await waitFor(async () =>
    expect(await tasks.getTask(id)).toMatchObject({ dueAt, notes: 'rain water' }),
  );
  expect(await tasks.getTask(id)).toMatchObject({ steps });
});
