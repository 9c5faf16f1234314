import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createRandom, type Random } from '@/bench/library/random';

import { checkLibrary } from './checker';
import { bundleChild, runChild } from './childProcess';
import {
  type ChildJob,
  type Fault,
  type LibraryState,
  OPERATION_NAMES,
  type OperationName,
  type WriteKind,
} from './protocol';

/** Each library goes through this many faults in a row, so that their effects can combine. */
const TRIALS_PER_LIBRARY = 4 * OPERATION_NAMES.length;

export interface StressOptions {
  seed: number;
  killCount: number;
  fullDiskCount: number;
  /** How many libraries are tested at the same time. */
  concurrency: number;
  onResult?: (result: TrialResult) => void;
}

export interface TrialResult {
  fault: Fault;
  /** Null for a kill that arrived between two operations. Such a trial is repeated. */
  operation: OperationName | null;
  /** Null when no write was running. */
  interruptedWrite: WriteKind | null;
  problems: string[];
}

type Trial = Pick<ChildJob, 'operation' | 'fault'>;

function planTrials(trialCount: number, faults: Fault[]): Trial[] {
  const round = faults.flatMap((fault) =>
    OPERATION_NAMES.map((operation) => ({ operation, fault })),
  );
  return Array.from({ length: trialCount }, (_, index) => round[index % round.length]!);
}

async function runTrial(bundlePath: string, job: ChildJob) {
  const child = await runChild(bundlePath, job);
  const { state, problems } = await checkLibrary(job.rootDirectory, child).catch((error) => ({
    state: {},
    problems: [`The library cannot be read: ${error}`],
  }));
  const isBetweenOperations = job.fault === 'kill' && !child.openTransition?.operation;
  const result: TrialResult = {
    fault: job.fault,
    operation: isBetweenOperations ? null : job.operation,
    interruptedWrite: child.openWrites.at(-1) ?? null,
    problems: [...(child.failure ? [child.failure] : []), ...problems].map(
      (problem) => `${job.operation}, ${job.fault}: ${problem}`,
    ),
  };
  return { state, result };
}

/** Stops at the first problem, because later trials would report the same damage again. */
async function* runLibraryTrials(
  bundlePath: string,
  rootDirectory: string,
  trials: Trial[],
  random: Random,
) {
  let state: LibraryState = {};
  for (let index = 0; index < trials.length;) {
    const seed = random.drawInteger(0, 2 ** 31);
    const outcome = await runTrial(bundlePath, { ...trials[index]!, rootDirectory, seed, state });
    yield outcome.result;
    if (outcome.result.problems.length > 0) return;
    state = outcome.state;
    if (outcome.result.operation) index += 1;
  }
}

export async function runStress(options: StressOptions): Promise<TrialResult[]> {
  const random = createRandom(options.seed);
  const workDirectory = mkdtempSync(join(tmpdir(), 'ohalso-stress-'));
  const remainingTrials = [
    ...planTrials(options.killCount, ['kill']),
    ...planTrials(options.fullDiskCount, ['pageLimit', 'noSpace']),
  ];
  const results: TrialResult[] = [];

  async function runRemainingTrials(bundlePath: string) {
    while (remainingTrials.length > 0) {
      const trials = remainingTrials.splice(0, TRIALS_PER_LIBRARY);
      const libraryRandom = createRandom(random.drawInteger(0, 2 ** 31));
      const directory = mkdtempSync(join(workDirectory, 'library-'));
      for await (const result of runLibraryTrials(bundlePath, directory, trials, libraryRandom)) {
        results.push(result);
        options.onResult?.(result);
      }
      rmSync(directory, { recursive: true });
    }
  }

  try {
    const bundlePath = await bundleChild(workDirectory);
    await Promise.all(
      Array.from({ length: options.concurrency }, () => runRemainingTrials(bundlePath)),
    );
    return results;
  } finally {
    rmSync(workDirectory, { recursive: true, force: true });
  }
}
