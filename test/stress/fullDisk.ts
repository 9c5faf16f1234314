import type { SqlExecutor } from '@/types/database';

import type { Fault } from './protocol';
import type { WriteCall } from './writeInterceptor';

const ALLOCATING_METHODS = ['writeText', 'appendBytes', 'copyFile', 'copyToFile', 'setValue'];

/** Writes the first half of the data, as a disk that fills during the write does. */
async function writePartially({ methodName, parameters, invokeMethod }: WriteCall) {
  if (methodName !== 'writeText' && methodName !== 'appendBytes') return;
  const data = parameters.at(-1) as string | Uint8Array;
  await invokeMethod(...parameters.slice(0, -1), data.slice(0, Math.floor(data.length / 2)));
}

/** Runs `call` as a full disk would. Renames and deletions need no space, so they succeed. */
export async function writeToFullDisk(call: WriteCall, fault: Exclude<Fault, 'kill'>) {
  const { kind, methodName, parameters, target } = call;
  if (ALLOCATING_METHODS.includes(methodName)) {
    await writePartially(call);
    throw new Error(`ENOSPC: no space left on device, ${methodName}`);
  }
  if (kind === 'copy' || (kind === 'commit' && fault === 'noSpace')) {
    throw new Error('database or disk is full');
  }
  // SQLite raises a lower value to the current page count.
  if (kind === 'statement')
    await (target as SqlExecutor).executeScript('PRAGMA max_page_count = 1');
  return call.invokeMethod(...parameters);
}
