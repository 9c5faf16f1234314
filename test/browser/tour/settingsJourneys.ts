import {
  defineScreen,
  defineSheet,
  defineState,
  type Journey,
  pressBack,
  pressControl,
  type StepContext,
} from './views';
import { getButton, waitForDoubleTapGuard } from '../support/controls';
import { pickFile } from '../support/filePicker';

const IMPORT_CSV = 'Title;Due\nBins;03/04/2027';

const disableSetupPrompts = ({ app }: StepContext) =>
  app.runWithPhone(({ platform }) =>
    platform.quickAccess.store.setState({ canRequestTile: false }),
  );

const logError = ({ app }: StepContext) =>
  app.runWithServices(({ crashLog }) => crashLog.reportError('render', new TypeError()));

const addExpiredTask = ({ app }: StepContext) =>
  app.addTask('Cancel the trial', { deletedAt: '2026-11-01T10:00:00.000Z' });

const failAiRequests = ({ app }: StepContext) =>
  app.runWithPhone(({ platform }) => platform.ai.store.setState({ behavior: 'error' }));

/** The return to Home mounts a tap guard, which must not appear in the middle of the next click. */
async function discardProposal({ phone }: StepContext) {
  await getButton(phone, 'Discard').click();
  await getButton(phone, 'Sort with AI').first().click({ trial: true });
  await waitForDoubleTapGuard(phone);
}

async function addThreeTasks({ app }: StepContext) {
  for (const id of ['first', 'second', 'third']) await app.addTask(`The ${id} task`, { id });
}

const purgeTwoTasks = ({ app }: StepContext) =>
  app.runWithServices(async ({ trash }) => {
    await trash.moveToTrash(['first', 'second']);
    await trash.emptyTrash();
  });

export const SETTINGS_JOURNEYS: Journey[] = [
  {
    title: 'onboarding',
    launchOptions: {
      settings: { onboardingCompleted: false },
      permissions: { microphone: 'denied' },
    },
    views: [
      defineScreen('OnboardingScreen', 'Catch it before it goes'),
      defineState('Sort it later. Or never.', 'Next'),
      defineState('Get started', 'Next'),
      defineScreen('RestoreScreen', 'Welcome back.', 'Restore a backup'),
      defineSheet(
        'MicrophoneExplainer',
        'Recording needs the microphone',
        'Back',
        'Skip',
        'Capture',
        'Record',
      ),
    ],
  },
  {
    title: 'settings',
    launchOptions: {
      settings: { crashReports: true, trashRetentionDays: null },
      permissions: { notifications: 'denied' },
    },
    views: [
      defineScreen(
        'SettingsScreen',
        'Your data',
        logError,
        disableSetupPrompts,
        addExpiredTask,
        'Settings',
      ),
      defineSheet('QuickAccessRow', 'Quick Settings tile', /^Quick Settings tile/),
      defineSheet('TrashRetentionRow', 'Trash retention', pressBack, /^Trash retention/),
      defineSheet('TrashRetentionRow', 'Keep Trash for 30 days?', pressControl('radio', '30 days')),
      defineScreen('ReminderSettingsScreen', 'Reminder health', 'Cancel', /^Reminders/),
      defineScreen('CrashLogScreen', 'render: TypeError', 'Back', /^Crash log/),
      defineScreen('AboutScreen', 'Open-source licences', 'Back', /^About OhAlso/),
      defineScreen('LicensesScreen', 'figtree', 'Open-source licences'),
      defineSheet('LicensesScreen', 'figtree', /figtree/),
    ],
  },
  {
    title: 'import and export',
    views: [
      defineSheet('ExportSheet', 'Export', 'Settings', /^Export,/),
      defineScreen('ImportScreen', 'Choose a file', pressBack, /^Import,/),
      defineState('Month first', ({ phone }) =>
        pickFile(getButton(phone, 'Choose a file'), 'list.csv', IMPORT_CSV),
      ),
      defineSheet('PreviewExamples', 'Task', 'Month first', /Bins.*4 Mar/),
      defineState('Recent imports', pressBack, 'Import 1 item', 'Dismiss'),
      defineSheet('RecentImports', 'Undo this import?', 'Undo import of list.csv'),
    ],
  },
  {
    title: 'AI, with its stand-in',
    launchOptions: { settings: { aiEnabled: true } },
    views: [
      defineScreen('AiSettingsScreen', 'Test connection', 'Settings', /^AI sorting/),
      defineSheet('ModelSheet', 'Choose a model', 'List models'),
      defineState(
        'Find the number',
        ({ app }) => app.addTask('Call the dentist'),
        'Close',
        'Back',
        'Back',
        pressControl('tab', 'Tasks'),
        /^Call the dentist/,
        'Break it down',
      ),
      defineState(
        'Proposed by AI',
        ({ app }) => app.addTextCapture('pay rent tomorrow'),
        'Back',
        pressControl('tab', 'Inbox'),
        'Sort with AI',
      ),
      defineState("Couldn't sort — try again", failAiRequests, discardProposal, 'Sort with AI'),
    ],
  },
  {
    title: 'backup, with its stand-in',
    views: [
      defineScreen('BackupScreen', 'Connect Drive', addThreeTasks, 'Settings', /^Backup,/),
      defineState('Last backup: Today', 'Connect Drive'),
      defineSheet('DisconnectDriveRow', 'Disconnect Drive?', 'Disconnect Drive'),
      defineSheet(
        'PausedBackupSheet',
        'Back up this phone?',
        'Cancel',
        purgeTwoTasks,
        /^Back up now/,
      ),
      defineSheet('BackupListSheet', 'Choose a backup', pressBack, 'Restore from Drive'),
      defineSheet('RestoreConfirmSheet', 'Restore this backup?', /3 tasks/),
      defineSheet('UndoRestoreGroup', 'Undo the restore?', 'Restore', 'Dismiss', /^Undo restore/),
      defineSheet(
        'UndoRestoreGroup',
        'Delete the replaced data?',
        'Cancel',
        'Delete the replaced data',
      ),
    ],
  },
];
