import type { DueAt, Task } from './items';

export interface SortResult {
  type: 'task' | 'memory';
  title: string;
  body: string;
  /** An ISO 8601 date or date-time. Without an offset it is local to the capture's time zone. */
  dueAt: string | null;
  tags: string[];
}

export interface Sorter {
  /**
   * `nowISO` is the capture's creation time with its UTC offset, and `timeZone` its IANA zone.
   * Rejects with `InvalidAnswerError` when the model's answer does not match `SortResult`.
   */
  sort(text: string, nowISO: string, timeZone: string): Promise<SortResult>;
}

export interface StepPlanner {
  /** Resolves to at least one step. */
  proposeSteps(title: string, notes: string): Promise<string[]>;
}

export interface AiClient extends Sorter, StepPlanner {
  listModels(): Promise<string[]>;
}

export interface AiConnection {
  /** Normalized, without a trailing slash. */
  baseUrl: string;
  /** Empty until the user has chosen one. */
  model: string;
  /** Null unless a key was entered for `baseUrl`. */
  apiKey: string | null;
}

/** `getConnection` rejects with a `UserFacingError` while the address is missing or invalid. */
export type AiClientFactory = (getConnection: () => Promise<AiConnection>) => AiClient;

export type ProposedSchedule = Pick<
  Task,
  'dueAt' | 'reminderOffsetMin' | 'repeatRule' | 'repeatStart' | 'repeatFromDone'
>;

/** A memory keeps its schedule fields, so switching the type back and forth loses nothing. */
export interface ProposedItem extends ProposedSchedule {
  /** Unique within the proposal. Not the id of the item that Confirm creates. */
  key: string;
  type: 'task' | 'memory';
  title: string;
  body: string;
  tags: string[];
  /** The capture's words behind this item. Null once the user has edited what they produced. */
  sourceText: string | null;
  /** The `sourceText` that an edit cleared. */
  formerSourceText?: string;
  /** True once the user has changed `type` or added a tag, which leaves `sourceText` set. */
  isRelabeled?: boolean;
  /** True once the user's `type` has outlasted a change of the capture's text. */
  hasChosenType?: boolean;
}

export interface Proposal {
  /** `fallback` means that the AI's answer was unusable. */
  origin: 'ai' | 'fallback' | 'suggestion';
  items: ProposedItem[];
  /** True once it holds the user's edits. It then outlives a change of the capture's text. */
  isEdited?: boolean;
  /** The capture's text when Sort Review loaded the proposal. */
  captureText?: string;
  /** The due dates of `items` before any edit. */
  proposedDueAts?: DueAt[];
}

export type SortStatus =
  'idle' | 'queued' | 'offline' | 'awaitingTranscript' | 'processing' | 'failed' | 'ready';
