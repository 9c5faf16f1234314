import dayjs, { type Dayjs } from 'dayjs';

import type { DueAt } from '@/types/items';

/** The three forms of `DueAt`. Matches the `tasks.due_kind` column. */
export const DUE_KINDS = ['date', 'local', 'instant'] as const;
export type DueKind = (typeof DUE_KINDS)[number];

const DATE_FORMAT = 'YYYY-MM-DD';
const LOCAL_TIME_FORMAT = 'YYYY-MM-DDTHH:mm';

export function getDueKind(dueAt: DueAt): DueKind {
  if (dueAt.length === DATE_FORMAT.length) return 'date';
  return dueAt.length === LOCAL_TIME_FORMAT.length ? 'local' : 'instant';
}

export function isAllDay(dueAt: DueAt): boolean {
  return getDueKind(dueAt) === 'date';
}

/** Resolves `dueAt` in the device's zone. An all-day date resolves to local midnight. */
export function parseDueAt(dueAt: DueAt): Dayjs {
  return dayjs(dueAt);
}

export function serializeDueAt(time: Dayjs | Date, kind: DueKind): DueAt {
  if (kind === 'instant') return time.toISOString();
  return dayjs(time).format(kind === 'date' ? DATE_FORMAT : LOCAL_TIME_FORMAT);
}
