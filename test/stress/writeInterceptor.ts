import { interceptMethods, type MethodCall } from '@/test/support/methodInterception';
import type { NodePlatform } from '@/test/support/nodePlatform';

import type { WriteKind } from './protocol';

export interface WriteCall extends MethodCall {
  kind: WriteKind;
}

const WRITE_KIND_BY_METHOD: Record<string, WriteKind> = {
  executeScript: 'statement',
  runStatement: 'statement',
  copyToFile: 'copy',
  replaceFromFile: 'copy',
  writeText: 'file',
  appendBytes: 'file',
  copyFile: 'file',
  moveFile: 'file',
  deleteFile: 'file',
  deleteDirectory: 'file',
  setValue: 'file',
};

/** Routes every write to files, databases and settings through `runWrite`. */
export function interceptWrites(
  platform: NodePlatform,
  runWrite: (call: WriteCall) => Promise<unknown>,
) {
  function runCall(call: MethodCall) {
    const kind = call.parameters[0] === 'COMMIT' ? 'commit' : WRITE_KIND_BY_METHOD[call.methodName];
    return kind ? runWrite({ ...call, kind }) : call.invokeMethod(...call.parameters);
  }

  platform.files = interceptMethods(platform.files, runCall);
  platform.databaseDriver = interceptMethods(platform.databaseDriver, runCall);
  platform.settingsStore = interceptMethods(platform.settingsStore, runCall);
}
