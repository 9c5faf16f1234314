import type { Unsubscribe } from '@/types/system';

export interface Emitter<Event> {
  addListener(listener: (event: Event) => void): Unsubscribe;
  emitEvent(event: Event): void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent(event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
}

export function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
