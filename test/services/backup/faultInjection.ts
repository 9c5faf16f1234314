import { interceptMethods, type MethodCall } from '@/test/support/methodInterception';
import type { NodePlatform } from '@/test/support/nodePlatform';

/** `error` fails one step. `kill` also fails every later step, so no clean-up can run. */
export type FaultMode = 'error' | 'kill';

// A failed query has the effect of a failure at the next step, and `close` must release its handle.
const EXEMPT_METHODS = ['queryRows', 'getFileInfo', 'close'];

/** Makes each call to files, databases, the settings store and the backup store a numbered step. */
export function installFaultInjector(platform: NodePlatform) {
  let fault: { stepIndex: number; mode: FaultMode } | null = null;
  let stepCount = 0;

  function runStep(methodName: string) {
    if (!fault || EXEMPT_METHODS.includes(methodName)) return;
    const stepIndex = stepCount++;
    if (stepIndex === fault.stepIndex || (fault.mode === 'kill' && stepIndex > fault.stepIndex)) {
      throw new Error(`Injected failure in ${methodName}`);
    }
  }

  function runCall({ methodName, parameters, invokeMethod }: MethodCall) {
    // SQLite also rolls back the open transaction of a killed process.
    if (parameters[0] !== 'ROLLBACK') runStep(methodName);
    return invokeMethod(...parameters);
  }

  platform.files = interceptMethods(platform.files, runCall);
  platform.databaseDriver = interceptMethods(platform.databaseDriver, runCall);
  platform.settingsStore = interceptMethods(platform.settingsStore, runCall);
  platform.backupStore = interceptMethods(platform.backupStore, runCall);

  return async function runWithFault(
    stepIndex: number,
    mode: FaultMode,
    job: () => Promise<unknown>,
  ) {
    fault = { stepIndex, mode };
    const [{ status }] = await Promise.allSettled([job()]);
    fault = null;
    return { hasSucceeded: status === 'fulfilled', isFaultReached: stepCount > stepIndex };
  };
}
