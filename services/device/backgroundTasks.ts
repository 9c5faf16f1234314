import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';

import { WAKE_TASK_NAME } from '@/modules/ohalso/constants';
import type { LoadServices } from '@/services/servicesLoader';

const PERIODIC_TASK_NAME = 'OhAlsoPeriodic';
const PERIODIC_INTERVAL_MIN = 120;

/** Must be called at module scope: Android can start either task without any screen. */
export function registerBackgroundTasks(loadServices: LoadServices): void {
  async function processPendingWork(): Promise<BackgroundTaskResult> {
    try {
      await (await loadServices()).processPendingWork();
      return BackgroundTaskResult.Success;
    } catch {
      // Only `loadServices` rejects, and it has logged the cause. A rejected headless task would
      // hold its wake lock until the timeout.
      return BackgroundTaskResult.Failed;
    }
  }

  AppRegistry.registerHeadlessTask(WAKE_TASK_NAME, () => async () => {
    await processPendingWork();
  });

  defineTask(PERIODIC_TASK_NAME, processPendingWork);
  registerTaskAsync(PERIODIC_TASK_NAME, { minimumInterval: PERIODIC_INTERVAL_MIN }).catch(
    async (error: unknown) => (await loadServices()).crashLog.reportError('task.register', error),
  );
}
