import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { build } from 'esbuild';

import type { ChildJob, JournalEvent, LibraryState, Transition, WriteKind } from './protocol';

const CHILD_TIMEOUT_MS = 45_000;

export interface ChildResult {
  /** The job's state with every acknowledged transition applied. */
  acknowledgedState: LibraryState;
  /** The transition that the fault interrupted. */
  openTransition: Transition | null;
  /** The writes that had started and not finished. */
  openWrites: WriteKind[];
  /** Set when the child crashed or timed out. */
  failure: string | null;
}

/** One bundle starts several times faster than the same modules through tsx. */
export async function bundleChild(outputDirectory: string) {
  const bundlePath = join(outputDirectory, 'child.cjs');
  await build({
    entryPoints: [join(__dirname, 'childMain.ts')],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    external: ['@photostructure/sqlite'],
  });
  return bundlePath;
}

function applyEvent(result: ChildResult, event: JournalEvent) {
  if (event.type === 'begin') result.openTransition = event;
  if (event.type === 'end') {
    Object.assign(result.acknowledgedState, result.openTransition?.changes);
    result.openTransition = null;
  }
  if (event.type === 'writeStart') result.openWrites.push(event.kind);
  if (event.type === 'writeEnd') result.openWrites.splice(result.openWrites.indexOf(event.kind), 1);
}

/** The child keeps running after its `killRequest`, so the signal can arrive inside a write. */
export async function runChild(bundlePath: string, job: ChildJob): Promise<ChildResult> {
  const child = spawn(process.execPath, [bundlePath], {
    env: { TZ: process.env.TZ, NODE_PATH: join(__dirname, '../../node_modules') },
    timeout: CHILD_TIMEOUT_MS,
  });
  const result: ChildResult = {
    acknowledgedState: { ...job.state },
    openTransition: null,
    openWrites: [],
    failure: null,
  };
  createInterface({ input: child.stdout }).on('line', (line) => {
    const event: JournalEvent = JSON.parse(line);
    if (event.type === 'killRequest') child.kill('SIGKILL');
    applyEvent(result, event);
  });
  child.stdin.end(JSON.stringify(job));

  const [stderr, [exitCode, signal]] = await Promise.all([
    text(child.stderr),
    once(child, 'close'),
  ]);
  const isExpectedExit = job.fault === 'kill' ? signal === 'SIGKILL' : exitCode === 0;
  if (!isExpectedExit) result.failure = `Child ended with ${signal ?? exitCode}:\n${stderr}`;
  return result;
}
