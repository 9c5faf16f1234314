import type { Unsubscribe } from './system';

/** Work that runs after a commit and off the save path. */
export interface Worker {
  /** Processes all pending work and resolves when it is finished. Safe to call concurrently. */
  processPendingWork(): Promise<void>;
  /** Subscribes to the events that create work. Does not process anything by itself. */
  subscribeToEvents(): Unsubscribe;
}
