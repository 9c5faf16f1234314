import type { AppLifecycle, Unsubscribe } from '@/types/system';

/** Calls `listener` each time the app enters the foreground. */
export function addForegroundListener(lifecycle: AppLifecycle, listener: () => void): Unsubscribe {
  return lifecycle.addChangeListener((isForeground) => {
    if (isForeground) listener();
  });
}
