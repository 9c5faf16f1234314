import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DETAIL_ROUTES } from '@/constants/routes';
import { DAY_MS } from '@/constants/time';
import { REMINDER_ACTION_TASK } from '@/services/device/notificationResponses';
import { findItems, selectItems } from '@/services/items/itemRead.repository';
import { deleteItems, updateItem } from '@/services/items/itemWrite.repository';
import { confirmRestore } from '@/test/support/backupActions';
import type { Capture, Item } from '@/types/items';
import { AUTOSAVE_DELAY_MS } from '@/utils/autosaver';
import { yieldToEventLoop } from '@/utils/concurrency';
import { UserFacingError } from '@/utils/errors';

import { createResponse } from './native/notifications';
import { executeTask } from './native/taskManager';
import { loadServices } from './support/appProcess';
import { addCapture, addTask, listInboxCaptures } from './support/items';
import { navigationRef } from './support/navigationRef';
import { openHome, pressButton } from './support/phone';

const UNCHECKED_STEP = { id: 'fill', text: 'Fill the can', done: false };
const CHECKED_STEP = { ...UNCHECKED_STEP, done: true };

let timerSpy: { mockRestore(): void } | undefined;

afterEach(() => timerSpy?.mockRestore());

/** The autosave delay never elapses, so an edit stays pending until something flushes it. */
async function openEditor({ type, id }: Item) {
  const { clock } = (await loadServices()).platform;
  const { startTimer } = clock;
  timerSpy = jest
    .spyOn(clock, 'startTimer')
    .mockImplementation((callback, delayMs) =>
      delayMs === AUTOSAVE_DELAY_MS ? () => {} : startTimer(callback, delayMs),
    );
  await openHome();
  await act(() => navigationRef.navigate(DETAIL_ROUTES[type], { id }));
}

async function typeText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function flushEdits() {
  const { pendingEdits } = await loadServices();
  await act(() => pendingEdits.flushEdits());
}

async function readItem(id: string) {
  const { database } = await loadServices();
  const [item] = await database.runRead((reader) => findItems(reader, [id]));
  return item;
}

/** Resolves to a function that restores the library as it is now. */
async function saveBackup() {
  const { backup, platform } = await loadServices();
  await backup.saveBackupFile();
  const file = (await platform.sharing.pickFile())!;
  return () => act(() => confirmRestore(backup, backup.restoreFromFile(file)));
}

describe('Undo', () => {
  test('of a round checks a step that has an unsaved edit', async () => {
    const fields = { dueAt: '2099-01-08', repeatRule: 'FREQ=DAILY', steps: [CHECKED_STEP] };
    const task = await addTask('Water the plants', fields);
    await openEditor(task);
    await fireEvent.press(await screen.findByRole('checkbox', { name: 'Water the plants' }));
    await screen.findByRole('checkbox', { name: /Fill the can/, checked: false });
    await typeText('Step 1', 'Fill the big can');

    await pressButton('Undo');

    await screen.findByRole('checkbox', { name: /Fill the big can/, checked: true });
    expect(await readItem(task.id)).toMatchObject({
      dueAt: fields.dueAt,
      steps: [{ text: 'Fill the big can', done: true }],
    });
  });

  test('of a conversion does not drop an unsaved edit', async () => {
    const task = await addTask('Gate');
    await openEditor(task);
    await pressButton('Make Memory');
    await screen.findByRole('button', { name: 'Make Task' });
    await typeText('Title', 'Gate 4417');

    await pressButton('Undo');

    await screen.findByText("That has changed since, so it can't be undone.");
    expect(await readItem(task.id)).toMatchObject({ type: 'memory', title: 'Gate 4417' });
  });
});

test('Done on a notification unchecks a step that has an unsaved edit', async () => {
  const { reminders } = await loadServices();
  const task = await addTask('Water the plants', {
    dueAt: new Date(Date.now() + DAY_MS).toISOString(),
    reminderOffsetMin: 0,
    repeatRule: 'FREQ=YEARLY',
    steps: [CHECKED_STEP],
  });
  await openEditor(task);
  await act(() => reminders.processPendingWork());
  await typeText('Step 1', 'Fill the big can');

  await act(() => executeTask(REMINDER_ACTION_TASK, createResponse(task.title, 'done')));
  await flushEdits();

  expect(await readItem(task.id)).toMatchObject({
    steps: [{ text: 'Fill the big can', done: false }],
  });
});

describe('a restore', () => {
  test('keeps an unsaved edit of an item that the backup lacks', async () => {
    const restoreBackup = await saveBackup();
    const task = await addTask('Pay the rent');
    await openEditor(task);
    await typeText('Notes', 'reference 88213');

    await restoreBackup();

    expect(await readItem(task.id)).toMatchObject({ notes: 'reference 88213' });
  });

  test('replaces a saved draft with the restored item', async () => {
    const task = await addTask('Pay the rent', { notes: 'in the backup' });
    const restoreBackup = await saveBackup();
    await openEditor(task);
    await typeText('Notes', 'before the restore');
    await flushEdits();

    await restoreBackup();

    expect(await screen.findByDisplayValue('in the backup')).toBeOnTheScreen();
  });

  test('replaces a saved draft when the restored item renders before the isReplaced event', async () => {
    const { database, tasks } = await loadServices();
    const task = await addTask('Pay the rent', { notes: 'in the backup' });
    const restoreBackup = await saveBackup();
    await openEditor(task);
    await typeText('Notes', 'before the restore');
    await flushEdits();
    const notifySpy = jest.spyOn(database, 'notifyReplaced').mockImplementationOnce(() => {});
    await restoreBackup();
    const getTaskSpy = jest.spyOn(tasks, 'getTask');
    await act(() => addCapture('causes a reread'));
    await waitFor(() => expect(getTaskSpy).toHaveBeenCalled());
    await act(() => getTaskSpy.mock.results.at(-1)?.value);
    await act(yieldToEventLoop);
    notifySpy.mockRestore();

    await act(() => database.notifyReplaced());

    expect(await screen.findByDisplayValue('in the backup')).toBeOnTheScreen();
  });
});

describe('an edit that overlaps the database replacement', () => {
  const BOTH_VERSIONS = [
    { title: 'Pay the rent', notes: 'only in the backup' },
    { title: 'Pay the rent!', notes: '' },
  ];

  async function readTasks() {
    const { database } = await loadServices();
    return database.runRead((reader) => selectItems(reader, 'task', 'ORDER BY title'));
  }

  /** Resolves to a function that restores notes which the open editor does not show. */
  async function openOutdatedEditor() {
    const { tasks } = await loadServices();
    const task = await addTask('Pay the rent', { notes: 'only in the backup' });
    const restoreBackup = await saveBackup();
    await tasks.updateTask(task.id, { notes: '' });
    await openEditor(task);
    return restoreBackup;
  }

  /** Types the title while the replacement holds the database, and then calls `onTyped`. */
  async function typeDuringReplacement(onTyped?: () => void) {
    const { database } = await loadServices();
    const { onChangeText } = (await screen.findByLabelText('Title')).props;
    const { runExclusive } = database;
    jest.spyOn(database, 'runExclusive').mockImplementationOnce((job) =>
      runExclusive((connection) => {
        onChangeText('Pay the rent!');
        onTyped?.();
        return job(connection);
      }),
    );
  }

  test("keeps the backup's version when it is saved after the restore", async () => {
    const restoreBackup = await openOutdatedEditor();
    await typeDuringReplacement();

    await restoreBackup();
    await flushEdits();

    expect(await readTasks()).toMatchObject(BOTH_VERSIONS);
  });

  test("keeps the backup's version when its save starts during the replacement", async () => {
    const { pendingEdits } = await loadServices();
    const restoreBackup = await openOutdatedEditor();
    await typeDuringReplacement(() => void pendingEdits.flushEdits());

    await restoreBackup();
    await flushEdits();

    expect(await readTasks()).toMatchObject(BOTH_VERSIONS);
  });

  test("keeps the backup's version when it is typed before the restored item renders", async () => {
    const { database } = await loadServices();
    const restoreBackup = await openOutdatedEditor();
    const { onChangeText } = (await screen.findByLabelText('Title')).props;
    const { notifyReplaced } = database;
    jest.spyOn(database, 'notifyReplaced').mockImplementationOnce(() => {
      onChangeText('Pay the rent!');
      notifyReplaced();
    });

    await restoreBackup();
    await flushEdits();

    expect(await readTasks()).toMatchObject(BOTH_VERSIONS);
  });

  test('is the only version after Undo restore', async () => {
    const { backup } = await loadServices();
    const restoreBackup = await openOutdatedEditor();
    await typeDuringReplacement();
    await restoreBackup();
    await flushEdits();

    await act(() => backup.undoRestore());

    expect(await readTasks()).toMatchObject([{ title: 'Pay the rent!', notes: '' }]);
  });

  test('is not assumed when the user deletes restored text that the editor shows', async () => {
    const restoreBackup = await openOutdatedEditor();
    await restoreBackup();
    await screen.findByDisplayValue('only in the backup');

    await typeText('Notes', '');
    await flushEdits();

    expect(await readTasks()).toMatchObject([{ title: 'Pay the rent', notes: '' }]);
  });
});

describe('a restore does not duplicate an item that the editor has saved', () => {
  test('when a keystroke overlaps the last save before the replacement', async () => {
    const { database, tasks } = await loadServices();
    const task = await addTask('Pay the rent');
    const restoreBackup = await saveBackup();
    await openEditor(task);
    await typeText('Notes', 'ref');
    const { onChangeText } = (await screen.findByLabelText('Notes')).props;
    const { updateTask } = tasks;
    jest.spyOn(tasks, 'updateTask').mockImplementationOnce((id, patch) => {
      onChangeText('refe');
      return updateTask(id, patch);
    });

    await restoreBackup();
    await flushEdits();

    expect(await database.runRead((reader) => selectItems(reader, 'task', ''))).toMatchObject([
      { notes: 'refe' },
    ]);
  });

  test('when the stored title is a normalized form of the draft', async () => {
    const { database } = await loadServices();
    const task = await addTask('Pay');
    const restoreBackup = await saveBackup();
    await openEditor(task);
    await typeText('Title', 'Pay  the rent');
    await restoreBackup();

    await typeText('Notes', 'by Friday');
    await flushEdits();

    expect(await database.runRead((reader) => selectItems(reader, 'task', ''))).toMatchObject([
      { title: 'Pay the rent', notes: 'by Friday' },
    ]);
  });
});

test('Undo restore keeps an unsaved edit of a restored item', async () => {
  const { backup, database } = await loadServices();
  const task = await addTask('Pay the rent');
  const restoreBackup = await saveBackup();
  await database.runTransaction((writer) => deleteItems(writer, [task]));
  await restoreBackup();
  await openEditor(task);
  await typeText('Notes', 'reference 88213');

  await act(() => backup.undoRestore());

  expect(await readItem(task.id)).toMatchObject({ notes: 'reference 88213' });
});

test('an edit does not revert a change that was made after the previous save', async () => {
  const { tasks } = await loadServices();
  const task = await addTask('Water the plants', { steps: [UNCHECKED_STEP] });
  await openEditor(task);
  await typeText('Notes', 'rain');
  await flushEdits();
  await act(() => tasks.completeStep(task.id, UNCHECKED_STEP.id));

  await typeText('Notes', 'rain water');
  await flushEdits();

  expect(await readItem(task.id)).toMatchObject({ notes: 'rain water', steps: [CHECKED_STEP] });
});

test('the unsaved text of an item that is removed goes to the Inbox', async () => {
  const { database } = await loadServices();
  const task = await addTask('Pay the rent');
  await openEditor(task);
  await typeText('Notes', 'reference 88213');

  await act(() => database.runTransaction((writer) => deleteItems(writer, [task])));

  await screen.findByText('Your last edit is in the Inbox');
  expect(await listInboxCaptures()).toMatchObject([{ text: 'Pay the rent\n\nreference 88213' }]);
});

describe('a late transcript', () => {
  const TRANSCRIPT = 'the key is in the shed';

  async function openVoiceNote() {
    const { database, intake } = await loadServices();
    await intake.saveCapture({ kind: 'text', source: 'app', text: 'placeholder' });
    const [textCapture] = await listInboxCaptures();
    const capture: Capture = { ...textCapture!, kind: 'voice', text: null };
    await database.runTransaction((writer) => updateItem(writer, textCapture!, capture));
    await openEditor(capture);
    return capture;
  }

  async function storeTranscript(capture: Capture) {
    const { database } = await loadServices();
    await database.runTransaction((writer) =>
      updateItem(writer, capture, { transcript: TRANSCRIPT }),
    );
  }

  test('is added to text whose save failed', async () => {
    const { captures } = await loadServices();
    const capture = await openVoiceNote();
    const error = new UserFacingError('The save failed', "Couldn't save.");
    jest.spyOn(captures, 'editCaptureText').mockRejectedValueOnce(error);
    await typeText('Transcript', 'ask Sam');
    await flushEdits();

    await act(() => storeTranscript(capture));
    await flushEdits();

    expect(await readItem(capture.id)).toMatchObject({ transcript: `${TRANSCRIPT}\n\nask Sam` });
  });

  test('is not duplicated by the first save after a restore', async () => {
    const capture = await openVoiceNote();
    const restoreBackup = await saveBackup();
    await restoreBackup();
    await typeText('Transcript', 'ask Sam');

    await act(() => storeTranscript(capture));
    await flushEdits();

    expect(await listInboxCaptures()).toMatchObject([{ transcript: `${TRANSCRIPT}\n\nask Sam` }]);
  });

  test('is added to text whose save is queued behind it', async () => {
    const { pendingEdits } = await loadServices();
    const capture = await openVoiceNote();
    await typeText('Transcript', 'ask Sam');

    await act(() => Promise.all([storeTranscript(capture), pendingEdits.flushEdits()]));
    await flushEdits();

    expect(await readItem(capture.id)).toMatchObject({ transcript: `${TRANSCRIPT}\n\nask Sam` });
  });

  test('appears once in a field that was emptied and saved', async () => {
    const capture = await openVoiceNote();
    await typeText('Transcript', '');
    await flushEdits();

    await act(() => storeTranscript(capture));

    expect(await screen.findByDisplayValue(TRANSCRIPT)).toBeOnTheScreen();
  });

  test("is not confused with the editor's own first save", async () => {
    const capture = await openVoiceNote();
    await typeText('Transcript', 'ask Sam ');

    await flushEdits();
    await flushEdits();

    expect(await readItem(capture.id)).toMatchObject({ transcript: 'ask Sam' });
  });
});
