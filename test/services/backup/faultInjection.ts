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

  function wrapMethods<Target extends object>(target: Target): Target {
    const entries = Object.entries(target).map(([name, value]) => {
      if (typeof value !== 'function') return [name, value];
      const callMethod = async (...parameters: unknown[]) => {
        // SQLite also rolls back the open transaction of a killed process.
        if (parameters[0] !== 'ROLLBACK') runStep(name);
        const result = await value(...parameters);
        return name.startsWith('open') ? wrapMethods(result) : result;
      };
      return [name, callMethod];
    });
    return Object.fromEntries(entries);
  }

  platform.files = wrapMethods(platform.files);
  platform.databaseDriver = wrapMethods(platform.databaseDriver);
  platform.settingsStore = wrapMethods(platform.settingsStore);
  platform.backupStore = wrapMethods(platform.backupStore);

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
