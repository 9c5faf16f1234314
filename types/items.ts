export type ItemType = 'capture' | 'task' | 'memory';

/**
 * One of three ISO 8601 forms:
 * - `2027-07-20`: all day, the same date in every time zone.
 * - `2027-07-20T08:00:00.000Z`: an instant.
 * - `2027-07-20T08:00`: local clock time, used by repeating tasks so that they follow the zone.
 */
export type DueAt = string;

interface ItemBase {
  id: string;
  createdAt: string;
  updatedAt: string;
  /** Non-null while the item is in Trash. */
  deletedAt: string | null;
  /** File name inside the audio directory. A capture and its items share one file. */
  audioPath: string | null;
}

export type CaptureSource =
  'app' | 'widget' | 'tile' | 'notification' | 'share' | 'shortcut' | 'import';

export interface Capture extends ItemBase {
  type: 'capture';
  source: CaptureSource;
  kind: 'text' | 'voice';
  /** IANA zone at `createdAt`. Relative dates in the text are resolved against it. */
  timeZone: string;
  /** Minutes east of UTC at `createdAt`. */
  utcOffsetMin: number;
  text: string | null;
  transcript: string | null;
  durationSec: number | null;
  /** Waveform amplitudes from 0 to 1. Empty when none were measured. */
  audioLevels: number[];
  hint: 'none' | 'task';
  state: 'inbox' | 'processing' | 'failed' | 'sorted';
  error: string | null;
  /** The first item created from this capture. */
  resultId: string | null;
  suggestionRejected: boolean;
  parkedAt: string | null;
}

export interface TaskStep {
  id: string;
  text: string;
  done: boolean;
}

export interface Task extends ItemBase {
  type: 'task';
  title: string;
  notes: string;
  tags: string[];
  steps: TaskStep[];
  captureId: string | null;
  dueAt: DueAt | null;
  /** Minutes before `dueAt`; 0 is "at time" and null is no reminder. */
  reminderOffsetMin: number | null;
  /** Null disables "Keep nudging". */
  nudgeIntervalMin: number | null;
  /** One extra alert. The Snooze button sets an instant, and a move an instant or a local time. */
  snoozedUntil: DueAt | null;
  /** The round of that alert. It belongs to `dueAt` when this is null or no longer open. */
  snoozedRound: DueAt | null;
  /** False when a move set the snooze in place of the round's reminder. */
  snoozeFromButton: boolean;
  /** RRULE text without the `RRULE:` prefix. */
  repeatRule: string | null;
  /** DTSTART of `repeatRule`, as a plain date or local clock time. */
  repeatStart: DueAt | null;
  /** True when the next occurrence is counted from completion instead of from `dueAt`. */
  repeatFromDone: boolean;
  /** Last completion of a repeating task. */
  lastDoneAt: string | null;
  /** Non-null when the task is done. */
  doneAt: string | null;
  parkedAt: string | null;
}

export interface Memory extends ItemBase {
  type: 'memory';
  title: string;
  body: string;
  tags: string[];
  captureId: string | null;
  pinnedAt: string | null;
}

export type Item = Capture | Task | Memory;

export type ItemOfType<Type extends ItemType> = Extract<Item, { type: Type }>;

/** `previous` is null for an insert, and `current` is null for a delete. */
export interface ItemChange {
  previous: Item | null;
  current: Item | null;
}

export interface Undoable {
  undo(): Promise<void>;
}

export interface Page<Row, Cursor = PageCursor> {
  items: Row[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

/** Sort key and id of the last row of the previous page. */
export interface PageCursor {
  sortKey: string;
  id: string;
}

/** Selects the trashed items that a search counted. */
export interface TrashFilter {
  /** An FTS5 expression built by the search service. */
  expression: string;
  /** Null is every type. */
  type: ItemType | null;
}
