import { writeSync } from 'node:fs';

import { createRandom } from '@/bench/library/random';
import { createServices, type Services } from '@/services/createServices';

import { writeToFullDisk } from './fullDisk';
import type { ChildJob, JournalEvent, LibraryState, Transition } from './protocol';
import { createStressPlatform } from './stressPlatform';
import { interceptWrites } from './writeInterceptor';

const STDOUT_DESCRIPTOR = 1;

/** A database copy counts as this many writes, so that more faults hit a restore's commit point. */
const COPY_WEIGHT = 20;

/** Synchronous, so that the runner receives every event that precedes the kill. */
function writeEvent(event: JournalEvent) {
  writeSync(STDOUT_DESCRIPTOR, `${JSON.stringify(event)}\n`);
}

/** The app inside the child. The fault starts at one of the operation's first `writeCount` writes. */
export function createChildSession(job: ChildJob, writeCount: number) {
  const { rootDirectory, state, fault } = job;
  const random = createRandom(job.seed);
  const platform = createStressPlatform(rootDirectory);
  let remainingWriteCount = random.drawInteger(1, writeCount);
  let isInsideOperation = false;
  let services: Services | null = null;

  interceptWrites(platform, async (call) => {
    writeEvent({ type: 'writeStart', kind: call.kind });
    if (isInsideOperation && remainingWriteCount > 0) {
      const weight = call.kind === 'copy' ? COPY_WEIGHT : 1;
      remainingWriteCount = Math.max(0, remainingWriteCount - weight);
      if (remainingWriteCount === 0 && fault === 'kill') writeEvent({ type: 'killRequest' });
    }
    try {
      if (remainingWriteCount === 0 && fault !== 'kill') return await writeToFullDisk(call, fault);
      return await call.invokeMethod(...call.parameters);
    } finally {
      writeEvent({ type: 'writeEnd', kind: call.kind });
    }
  });

  async function runTransition<Result>(transition: Transition, action: () => Promise<Result>) {
    writeEvent({ type: 'begin', ...transition });
    isInsideOperation = transition.operation !== null;
    const result = await action();
    isInsideOperation = false;
    writeEvent({ type: 'end' });
    Object.assign(state, transition.changes);
    return result;
  }

  return {
    rootDirectory,
    platform,
    random,
    state,
    isFirstLaunch: Object.keys(state).length === 0,
    hasFaultStarted: () => remainingWriteCount === 0,
    openServices: async () => (services ??= await createServices(platform)),
    async closeServices() {
      await services?.dispose();
      services = null;
    },
    /** Runs the operation under test. When `action` resolves, `changes` are acknowledged. */
    runOperation: <Result>(changes: LibraryState, action: () => Promise<Result>) =>
      runTransition({ operation: job.operation, changes }, action),
    runPreparation: <Result>(changes: LibraryState, action: () => Promise<Result>) =>
      runTransition({ operation: null, changes }, action),
  };
}

export type ChildSession = ReturnType<typeof createChildSession>;
