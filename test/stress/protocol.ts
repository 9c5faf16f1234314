// What the runner and its child process exchange.

/** `migration` is first, so that each new library begins with an interrupted first launch. */
export const OPERATION_NAMES = [
  'migration',
  'save',
  'outbox',
  'sort',
  'purge',
  'backup',
  'restore',
] as const;
export type OperationName = (typeof OPERATION_NAMES)[number];

/** `copy` is a copy or a replacement of the whole database. */
export const WRITE_KINDS = ['statement', 'commit', 'copy', 'file'] as const;
export type WriteKind = (typeof WRITE_KINDS)[number];

/** `pageLimit` stops the databases from growing; `noSpace` also fails every commit. */
export type Fault = 'kill' | 'pageLimit' | 'noSpace';

/** Maps each capture id to its status, and `SETTING_KEY` to the value of that setting. */
export type LibraryState = Record<string, string>;

export const SETTING_KEY = 'snoozeMin';

/** The status of a capture that was purged or never saved. */
export const ABSENT_STATUS = 'absent';

export function formatSortedStatus(itemCount: number) {
  return `sorted into ${itemCount}`;
}

/** Atomic: after a fault, all of `changes` are applied or none is. */
export interface Transition {
  /** Null for a step that only prepares an operation. */
  operation: OperationName | null;
  changes: LibraryState;
}

export interface ChildJob {
  rootDirectory: string;
  operation: OperationName;
  fault: Fault;
  seed: number;
  state: LibraryState;
}

/** One line of the child's stdout. `end` acknowledges the transition of the latest `begin`. */
export type JournalEvent =
  | ({ type: 'begin' } & Transition)
  | { type: 'end' | 'killRequest' }
  | { type: 'writeStart' | 'writeEnd'; kind: WriteKind };
