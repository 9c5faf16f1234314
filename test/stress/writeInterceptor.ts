import type { NodePlatform } from '@/test/support/nodePlatform';

import type { WriteKind } from './protocol';

export interface WriteCall {
  kind: WriteKind;
  methodName: string;
  parameters: unknown[];
  /** The unwrapped store, connection or file handle. */
  target: object;
  invokeMethod(...parameters: unknown[]): Promise<unknown>;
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
  function wrapMethods<Target extends object>(target: Target): Target {
    const entries = Object.entries(target).map(([methodName, invokeMethod]) => {
      if (typeof invokeMethod !== 'function') return [methodName, invokeMethod];
      const callMethod = async (...parameters: unknown[]) => {
        const kind = parameters[0] === 'COMMIT' ? 'commit' : WRITE_KIND_BY_METHOD[methodName];
        if (kind) return runWrite({ kind, methodName, parameters, target, invokeMethod });
        const result = await invokeMethod(...parameters);
        return methodName.startsWith('open') ? wrapMethods(result) : result;
      };
      return [methodName, callMethod];
    });
    return Object.fromEntries(entries);
  }

  platform.files = wrapMethods(platform.files);
  platform.databaseDriver = wrapMethods(platform.databaseDriver);
  platform.settingsStore = wrapMethods(platform.settingsStore);
}
