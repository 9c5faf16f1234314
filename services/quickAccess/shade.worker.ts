import type { CoreServices } from '@/services/coreServices';
import type { Worker } from '@/types/worker';
import { coalesceCalls } from '@/utils/concurrency';
import { combineSubscriptions } from '@/utils/emitter';
import { addForegroundListener } from '@/utils/lifecycle';

/** Keeps the capture notification consistent with the `persistentNotif` setting. */
export function createShadeWorker({ platform, settings, crashLog }: CoreServices): Worker {
  const processPendingWork = coalesceCalls(() =>
    platform.quickAccess.setShadeEnabled(settings.getSettings().persistentNotif),
  );
  const startUpdate = (): void => crashLog.runInBackground('shade.update', processPendingWork);

  return {
    processPendingWork,
    subscribeToEvents: () =>
      combineSubscriptions([
        settings.addChangeListener(({ previous, current }) => {
          if (previous.persistentNotif !== current.persistentNotif) startUpdate();
        }),
        // Android drops a notification posted without permission, which may now be granted.
        addForegroundListener(platform.lifecycle, startUpdate),
      ]),
  };
}
