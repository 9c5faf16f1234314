// The child process. It repeats one operation until it is killed or its disk is full.

import { readFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';

import { getUserMessage } from '@/utils/errors';

import { type ChildSession, createChildSession } from './childSession';
import type { ChildJob } from './protocol';
import { WORKLOADS } from './workloads';

const STDIN_DESCRIPTOR = 0;

/** Under `max_page_count`, an operation that reuses free pages never fails. */
const MAX_FULL_DISK_ITERATION_COUNT = 20;

async function repeatOperation(session: ChildSession, { operation, fault }: ChildJob) {
  let remainingCount = fault === 'kill' ? Infinity : MAX_FULL_DISK_ITERATION_COUNT;
  while (remainingCount > 0) {
    await WORKLOADS[operation].runIteration(session);
    if (session.hasFaultStarted()) remainingCount -= 1;
    await setImmediate();
  }
}

function assertReportedAsFullDisk(error: unknown) {
  if (!getUserMessage(error).includes('storage is full')) throw error;
}

async function restartApp(session: ChildSession) {
  await session.closeServices();
  const services = await session.openServices();
  await services.processPendingWork();
  await services.captures.listInbox();
}

async function runJob(job: ChildJob) {
  const session = createChildSession(job, WORKLOADS[job.operation].writeCount);
  // Recovers from the previous child's fault.
  if (!session.isFirstLaunch) await restartApp(session);
  if (job.fault === 'kill') return repeatOperation(session, job);
  await repeatOperation(session, job).catch(assertReportedAsFullDisk);
  // The app must start while the disk is still full, unless a migration needs space.
  if (job.operation !== 'migration') await restartApp(session);
}

// An unhandled rejection exits with code 1, which the runner reports.
void runJob(JSON.parse(readFileSync(STDIN_DESCRIPTOR, 'utf8')));
