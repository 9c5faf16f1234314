import type { DueAt, Item, ItemType, TaskStep } from './items';

export type ImportFormat =
  | 'ohalso'
  | 'googleKeep'
  | 'googleTasks'
  | 'todoist'
  | 'tickTick'
  | 'tasksOrg'
  | 'iCalendar'
  | 'todoTxt'
  | 'text'
  | 'csv';

export type ExportFormat = 'json' | 'markdown' | 'iCalendar';

/** One item of an imported file, in the same shape for every format. */
export interface ImportRecord {
  type: ItemType;
  /** For a capture, its whole text. */
  title: string;
  notes: string;
  tags: string[];
  steps: Omit<TaskStep, 'id'>[];
  dueAt: DueAt | null;
  /** RRULE text without the `RRULE:` prefix. */
  repeatRule: string | null;
  repeatFromDone: boolean;
  /** Null selects the default reminder. */
  reminderOffsetMin: number | null;
  isDone: boolean;
  doneAt: string | null;
  createdAt: string | null;
  updatedAt: string | null;
  isPinned: boolean;
  /** The zip entry that holds the recording. Never used as a path. */
  audioEntryName: string | null;
  /** Set for OhAlso's own export. It is stored instead of the fields above. */
  exportedItem?: Item;
}

export interface FingerprintedRecord extends ImportRecord {
  /** Unique within a file, and equal each time that file is read. */
  fingerprint: string;
}

export interface ReadOptions {
  /** Applies only to dates whose order the file does not determine. */
  dateOrder?: 'dayFirst' | 'monthFirst';
  isCapturePerLine?: boolean;
}

/** Content that is left out, or that is imported in another form. */
export type NoticeKind =
  | 'image'
  | 'attachment'
  | 'missingAudio'
  | 'deleted'
  | 'event'
  | 'repeatOccurrence'
  | 'unreadableFile'
  | 'unreadableDate'
  | 'incompleteDate'
  | 'unsupportedRepeat';

export interface ImportNotice {
  kind: NoticeKind;
  count: number;
  /** The first few affected names or values. */
  examples: string[];
}

export interface ReadResult {
  formats: ImportFormat[];
  records: FingerprintedRecord[];
  notices: ImportNotice[];
  /** The first date whose meaning depends on `ReadOptions.dateOrder`. */
  ambiguousDate: string | null;
}

/** `records` holds only those that have not been imported before. */
export interface ImportPreview extends ReadResult {
  fileName: string;
  options: ReadOptions;
  countsByType: Record<ItemType, number>;
  doneCount: number;
  /** Including `missingRecordings`. */
  audioCount: number;
  /** Recordings in the zip whose items are already stored, as after an import of the JSON alone. */
  missingRecordings: { entryName: string; audioPath: string }[];
  duplicateCount: number;
  lateTaskCount: number;
}

export interface ImportOptions {
  parksLateTasks: boolean;
}

/** An import that can be undone. */
export interface ImportRun {
  id: string;
  fileName: string;
  startedAt: string;
  /** Less than `totalCount` while the import runs, and after a kill. */
  importedCount: number;
  totalCount: number;
}

export interface UndoResult {
  removedCount: number;
  /** Records that were edited after the import. */
  keptCount: number;
}
