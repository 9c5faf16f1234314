import type { CaptureTime } from '@/services/captures/captureTime';
import type { ImportRecord, NoticeKind, ReadOptions } from '@/types/transfer';

import type { ReportProgress } from '../progress';

/** A value that has no field in OhAlso. It becomes a line of the notes unless it is empty. */
export type ExtraField = [label: string, value: string | null | undefined | false];

/** What a reader produces. `normalizeDraft` applies the defaults and OhAlso's limits. */
export interface RecordDraft extends Partial<ImportRecord> {
  type: ImportRecord['type'];
  title: string;
  extraFields?: ExtraField[];
  /** Identifies the record across exports. Without it, the content identifies the record. */
  stableId?: string;
  /** Replaces `dueAt` in the fingerprint when that depends on the day of the import. */
  relativeDueText?: string;
  /** The key that the `parentKey` of a subtask in the same file refers to. */
  key?: string;
  parentKey?: string;
}

/** The environment of a reader, for one file or one zip entry. */
export interface ReadContext {
  /** Without directories. */
  fileName: string;
  isZipEntry: boolean;
  options: ReadOptions;
  /** The time and zone of the import. */
  time: CaptureTime;
  reportProgress: ReportProgress;
  addNotice(kind: NoticeKind, example?: string): void;
  reportAmbiguousDate(text: string): void;
  /** Marks the zip entry at `relativePath` as handled and returns its name; null if absent. */
  claimAttachment(relativePath: string): string | null;
}
