export interface MethodCall {
  methodName: string;
  parameters: unknown[];
  /** The unwrapped store, connection or file handle. */
  target: object;
  invokeMethod(...parameters: unknown[]): Promise<unknown>;
}

/** Routes each method call on `target`, and on the handles that it opens, through `runCall`. */
export function interceptMethods<Target extends object>(
  target: Target,
  runCall: (call: MethodCall) => Promise<unknown>,
): Target {
  const entries = Object.entries(target).map(([methodName, invokeMethod]) => {
    if (typeof invokeMethod !== 'function') return [methodName, invokeMethod];
    const callMethod = async (...parameters: unknown[]) => {
      const result = await runCall({ methodName, parameters, target, invokeMethod });
      return methodName.startsWith('open') ? interceptMethods(result as object, runCall) : result;
    };
    return [methodName, callMethod];
  });
  return Object.fromEntries(entries);
}
