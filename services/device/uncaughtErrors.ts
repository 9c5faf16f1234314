import type { LoadServices } from '@/services/servicesLoader';

const REPORT_TIMEOUT_MS = 1000;

/** Writes uncaught errors to the crash log before React Native's handler ends the process. */
export function registerUncaughtErrorHandler(loadServices: LoadServices): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const callDefaultHandler = (): void => defaultHandler(error, isFatal);
    Promise.race([
      loadServices().then(({ crashLog }) => crashLog.reportError('uncaught', error)),
      new Promise((resolve) => setTimeout(resolve, REPORT_TIMEOUT_MS)),
    ]).then(callDefaultHandler, callDefaultHandler);
  });
}
