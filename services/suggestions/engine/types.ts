export type ThoughtType = 'task' | 'memory';

export interface AnalysisContext {
  /** Local clock time of the capture, as `YYYY-MM-DDTHH:mm`. */
  now: string;
  /** True when "3/4" is 3 April. */
  isDayFirst: boolean;
  hasTaskHint: boolean;
}

/** One item found in a text. Times are local clock times, without a zone. */
export interface Thought {
  type: ThoughtType;
  title: string;
  /** Notes or body. Empty when the title holds everything except filler, date and hashtags. */
  details: string;
  /** `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`. Always null for a memory. */
  due: string | null;
  /** Minutes after `now` when `due` comes from a duration, which must not shift with DST. */
  dueInMin: number | null;
  /** RRULE text without the `RRULE:` prefix or a time of day. Non-null only with `due`. */
  repeat: string | null;
  tags: string[];
  /** The exact substring of the analysed text, trimmed. */
  sourceText: string;
  isClearTask: boolean;
}
