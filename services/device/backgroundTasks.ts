import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';

import { MAINTENANCE_TASK_NAME, WAKE_TASK_NAME } from '@/modules/ohalso/constants';
import type { Services } from '@/services/createServices';
import type { LoadServices } from '@/services/servicesLoader';

const PERIODIC_TASK_NAME = 'OhAlsoPeriodic';
const PERIODIC_INTERVAL_MIN = 120;

/** Must be called at module scope: Android can start each task without any screen. */
export function registerBackgroundTasks(loadServices: LoadServices): void {
  async function runTask(
    job: (services: Services) => Promise<void>,
  ): Promise<BackgroundTaskResult> {
    try {
      await job(await loadServices());
      return BackgroundTaskResult.Success;
    } catch {
      // Only `loadServices` rejects, and it has logged the cause. A rejected headless task would
      // hold its wake lock until the timeout.
      return BackgroundTaskResult.Failed;
    }
  }

  AppRegistry.registerHeadlessTask(WAKE_TASK_NAME, () => async () => {
    await runTask((services) => services.processPendingWork());
  });
  AppRegistry.registerHeadlessTask(MAINTENANCE_TASK_NAME, () => async () => {
    await runTask((services) => services.runPeriodicTask());
  });

  // This one waits for a network connection, which a backup and a queued sort need.
  defineTask(PERIODIC_TASK_NAME, () => runTask((services) => services.runPeriodicTask()));
  registerTaskAsync(PERIODIC_TASK_NAME, { minimumInterval: PERIODIC_INTERVAL_MIN }).catch(
    async (error: unknown) => (await loadServices()).crashLog.reportError('task.register', error),
  );
}
