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

interface RejectionTracking {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
}

/** Writes unhandled promise rejections to the crash log. The app keeps running. */
export function registerRejectionHandler(loadServices: LoadServices): void {
  // Hermes has one tracker, which React Native gives to LogBox in a development build.
  if (__DEV__) return;
  (HermesInternal as RejectionTracking).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled(_id, reason) {
      loadServices()
        .then(({ crashLog }) => crashLog.reportError('unhandledRejection', reason))
        // `loadServices` logs its own failure. Left unhandled, it would call this function again.
        .catch(() => undefined);
    },
  });
}
