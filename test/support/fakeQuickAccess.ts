import { createEmitter } from '@/utils/emitter';

export function createFakeOutbox() {
  const emitter = createEmitter();
  return {
    recoverCaptures: async () => {},
    addChangeListener: emitter.addListener,
    emitChange: emitter.emitEvent,
  };
}

export function createFakeQuickAccess() {
  const shade = { isEnabled: false, status: null as string | null };
  return {
    shade,
    async setShadeEnabled(isEnabled: boolean) {
      shade.isEnabled = isEnabled;
    },
    async setShadeStatus(text: string | null) {
      shade.status = text;
    },
    getState: async () => ({
      canRequestTile: true,
      isTileAdded: false,
      canPinWidget: true,
      hasSmallWidget: false,
      hasWideWidget: false,
    }),
    requestAddTile: async () => true,
    requestPinWidget: async () => true,
  };
}

export function createFakeLinks() {
  return createEmitter<string>();
}
