/** An Expo module with `members`. A test sends its events with `emit`. */
export function createNativeModule<Members extends object>(members: Members) {
  const nativeModule = new globalThis.expo.EventEmitter<Record<string, (event?: object) => void>>();
  return Object.assign(nativeModule, members);
}

export function createPermissionResponse(isGranted: boolean) {
  const status = isGranted ? 'granted' : 'denied';
  return { status, granted: isGranted, canAskAgain: true, expires: 'never' };
}
