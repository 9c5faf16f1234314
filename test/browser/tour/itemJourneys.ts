import { LIMITS } from '@/constants/limits';
import { DAY_MS } from '@/constants/time';

import {
  defineScreen,
  defineSheet,
  defineState,
  fillField,
  type Journey,
  pressBack,
  pressControl,
  selectRow,
  type StepContext,
} from './views';

const RAMBLE = 'call the vet tomorrow at nine, oh also bin bags, and the gate code is 4417';
const LONG_TAG = 'abcdefghijklmnopqrstuvwxyzabcd';
const WITHOUT_OFFERS = { settings: { dailyNoteOffered: true, transcriptionOffered: true } };

async function addTasks({ app }: StepContext) {
  await app.addTask('Return the library books', { dueAt: '2027-01-06' });
  await app.addTask('Water the plants', {
    dueAt: '2027-01-08T10:30',
    repeatRule: 'FREQ=WEEKLY',
    notes: 'The guide is at example.com/ferns',
    steps: [{ id: 'fill-can', text: 'Fill the can', done: false }],
    tags: [LONG_TAG],
  });
}

async function addMemories({ app }: StepContext) {
  await app.addMemory('Spare key', { body: 'In the blue tin.', tags: ['home', LONG_TAG] });
  await app.addMemory('Hallway paint', { createdAt: '2026-10-01T10:00:00.000Z', tags: ['home'] });
  await app.addMemory('Old key safe', { deletedAt: '2027-01-07T10:00:00.000Z' });
}

const addStaleTasks = ({ app }: StepContext) =>
  app.runWithPhone(({ seeder }) =>
    seeder.addItems(
      Array.from({ length: 15 }, (_, index) => ({
        type: 'task',
        title: `Errand ${index}`,
        dueAt: '2026-12-01',
        createdAt: '2026-11-01T10:00:00.000Z',
        updatedAt: '2026-11-01T10:00:00.000Z',
      })),
    ),
  );

const fillStorage = ({ app }: StepContext) =>
  app.runWithPhone(({ platform }) => platform.disk.store.setState({ isFull: true }));

export const ITEM_JOURNEYS: Journey[] = [
  {
    title: 'capturing',
    views: [
      defineScreen('HomeScreen', 'Nothing waiting. Capture something.'),
      defineSheet('CaptureSheet', 'New capture', 'Capture'),
      defineState('2 Tasks and a Memory', fillField('Your thought', RAMBLE)),
      defineScreen('InboxScreen', 'Split into 3', pressBack),
      defineState('Turn voice notes into text?', 'Dismiss', ({ app }) => app.addVoiceCapture(3000)),
      defineSheet('RecorderSheet', 'Recording', 'Capture', 'Record'),
      defineSheet(
        'RecorderSheet',
        'Discard this recording?',
        ({ app }) => app.extendRecording(LIMITS.cancelConfirmationMs),
        ({ phone }) => phone.getByText(/^0:[1-5]\d$/).waitFor(),
        'Cancel',
      ),
    ],
  },
  {
    title: 'sorting',
    launchOptions: WITHOUT_OFFERS,
    views: [
      defineSheet(
        'CaptureMenu',
        'More actions',
        addMemories,
        ({ app }) => app.addTextCapture(RAMBLE),
        'More actions',
      ),
      defineSheet('SortingProvider', 'AI is off', 'Sort with AI'),
      defineScreen('CaptureDetailScreen', 'Suggestion', pressBack, /^call the vet/),
      defineSheet('AddToMemorySheet', 'Add to a Memory', 'Add to a Memory'),
      defineScreen('SortReviewScreen', 'Confirm', pressBack, 'Review'),
      defineSheet('SplitSheet', 'Split in two', 'Split'),
    ],
  },
  {
    title: 'an unsorted reminder',
    launchOptions: { ...WITHOUT_OFFERS, permissions: { notifications: 'undetermined' } },
    views: [
      defineState("can't ring", ({ app }) => app.addTextCapture('call the vet tomorrow at nine')),
      defineState(
        'Mark “Call the vet” done',
        ({ app }) => app.advanceClock(DAY_MS),
        /^call the vet/,
      ),
      defineState('Add 1 due from your Inbox', 'Back', pressControl('tab', 'Tasks')),
    ],
  },
  {
    title: 'sorting one at a time',
    launchOptions: WITHOUT_OFFERS,
    views: [
      defineState(
        'Already said it?',
        ({ app }) => app.addTask('Call the dentist'),
        ({ app }) => app.addTextCapture('water the plants every monday at 8am #home'),
        ({ app }) => app.addTextCapture('ring the dentist tomorrow'),
      ),
      defineState('ring the dentist', selectRow(/^ring the dentist/)),
      defineScreen('TriageScreen', 'Suggestion', 'Cancel selection', 'Sort one at a time'),
      defineState("That's everything", 'Later', 'Merge'),
    ],
  },
  {
    title: 'tasks',
    launchOptions: WITHOUT_OFFERS,
    views: [
      defineScreen('TasksScreen', 'Water the plants', addTasks, pressControl('tab', 'Tasks')),
      defineScreen('JustOneThingScreen', 'Open task', 'Just one thing'),
      defineScreen('TaskDetailScreen', 'Keep nudging', 'Open task'),
      defineSheet('DueDateSheet', 'Due date', /^Due,/),
      defineSheet('TimeSheet', 'Time', /^Time,/),
      defineSheet('ChoiceRow', 'Reminder', 'Set time', 'Set due date', /^Reminder,/),
      defineSheet('RepeatField', 'Repeat', pressBack, /^Repeat,/),
      defineSheet('CustomRepeatSheet', 'Custom repeat', 'Custom repeat'),
      defineState('Every month', 'Months'),
      defineSheet('ShareItemButton', 'Share or copy', pressBack, 'Share or copy'),
      defineState('Not saved yet', 'Close', fillStorage, fillField('Title', 'Water the ferns')),
      defineSheet('EditorScreen', 'Leave without saving?', 'Back'),
    ],
  },
  {
    title: 'memories, search and Trash',
    launchOptions: WITHOUT_OFFERS,
    views: [
      defineScreen(
        'MemoriesScreen',
        'Remember this?',
        addMemories,
        pressControl('tab', 'Memories'),
      ),
      defineScreen('MemoryDetailScreen', 'Related', /^Spare key/),
      defineScreen('SearchScreen', '1 more in Trash', 'Back', 'Search', fillField('Search', 'key')),
      defineScreen('TrashScreen', 'Old key safe', 'Back', 'Trash'),
      defineSheet('TrashPreviewSheet', 'Deleted Memory', /^Old key safe/),
      defineSheet('TrashList', 'Delete forever?', 'Close', 'Delete forever'),
      defineSheet('EmptyTrashButton', 'Empty Trash?', 'Cancel', 'Empty Trash'),
    ],
  },
  {
    title: 'a fresh start',
    views: [
      defineState('Want a clear view?', addStaleTasks, pressControl('tab', 'Tasks')),
      defineState('Back from Parked', 'Fresh start', 'Dismiss', ({ app }) =>
        app.advanceClock(DAY_MS),
      ),
      defineScreen('ParkedScreen', 'No need to go through these.', /^Parked,/),
    ],
  },
];
