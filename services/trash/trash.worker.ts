import { DAY_MS } from '@/constants/time';
import type { CoreServices } from '@/services/coreServices';
import type { Worker } from '@/types/worker';
import { coalesceCalls } from '@/utils/concurrency';
import { combineSubscriptions } from '@/utils/emitter';
import { addForegroundListener } from '@/utils/lifecycle';
import { startInterval } from '@/utils/timers';

import type { TrashService } from './trash.service';

export function createTrashWorker(
  { platform, settings, crashLog }: CoreServices,
  trash: TrashService,
): Worker {
  const processPendingWork = coalesceCalls(trash.purgeExpiredItems);
  const startPurge = (): void => crashLog.runInBackground('trash.purge', processPendingWork);

  return {
    processPendingWork,
    subscribeToEvents: () =>
      combineSubscriptions([
        startInterval(platform.clock, startPurge, DAY_MS),
        addForegroundListener(platform.lifecycle, startPurge),
        settings.addChangeListener(({ previous, current }) => {
          if (previous.trashRetentionDays !== current.trashRetentionDays) startPurge();
        }),
      ]),
  };
}
