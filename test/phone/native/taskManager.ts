// The native half of expo-task-manager.
import { randomUUID } from 'node:crypto';

import { createNativeModule } from './nativeModule';

const resolversByEventId = new Map<string, (result: unknown) => void>();

export const taskManagerModule = createNativeModule({
  // Makes `LegacyEventEmitter` listen to this module, as it does for a JSI module.
  __expo_module_name__: 'ExpoTaskManager',
  EVENT_NAME: 'TaskManager.executeTask',
  isTaskRegisteredAsync: async () => false,
  async notifyTaskFinishedAsync(_name: string, response: { eventId: string; result: unknown }) {
    resolversByEventId.get(response.eventId)?.(response.result);
  },
});

/** Resolves to the task's result when JavaScript reports that the task has finished. */
export function executeTask(taskName: string, data: object = {}) {
  return new Promise((resolve) => {
    const executionInfo = { eventId: randomUUID(), taskName };
    resolversByEventId.set(executionInfo.eventId, resolve);
    taskManagerModule.emit(taskManagerModule.EVENT_NAME, { data, error: null, executionInfo });
  });
}
