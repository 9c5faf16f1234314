import type { IntakeService } from '@/services/captures/intake.service';
import type { CoreServices } from '@/services/coreServices';
import type { Worker } from '@/types/worker';
import { coalesceCalls, createSerialQueue } from '@/utils/concurrency';
import { combineSubscriptions } from '@/utils/emitter';
import { addForegroundListener } from '@/utils/lifecycle';

import { drainOutbox } from './outboxIntake';

/** Saves the captures made outside the app. */
export interface OutboxWorker extends Worker {
  /**
   * Runs `job` while neither outbox intake nor audio adoption can run. Entries published meanwhile
   * are saved afterwards. `job` must not await `processPendingWork`, which would deadlock.
   */
  runWhilePaused<Result>(job: () => Promise<Result>): Promise<Result>;
}

export function createOutboxWorker(core: CoreServices, intake: IntakeService): OutboxWorker {
  const { crashLog } = core;
  const { lifecycle, outbox } = core.platform;
  const enqueueJob = createSerialQueue();

  const processPendingWork = coalesceCalls(async () => {
    // A failed recovery must not delay the entries that are already published.
    await outbox.recoverCaptures().catch((error) => crashLog.reportError('outbox.recover', error));
    await enqueueJob(() => drainOutbox(core, intake));
  });
  const startDrain = (): void => crashLog.runInBackground('outbox.drain', processPendingWork);

  return {
    processPendingWork,
    runWhilePaused: enqueueJob,
    subscribeToEvents: () =>
      combineSubscriptions([
        outbox.addChangeListener(startDrain),
        addForegroundListener(lifecycle, startDrain),
      ]),
  };
}
