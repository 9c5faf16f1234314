import dayjs from 'dayjs';

import type { Memory } from '@/types/items';
import { serializeDueAt } from '@/utils/dueAt';

const FIRST_INTERVAL_DAYS = 7;
const MAX_INTERVAL_DAYS = 365;

export interface MemoryReturnCandidate {
  memory: Memory;
  shownCount: number;
  /** Local date of the latest showing; null when `shownCount` is 0. */
  shownOn: string | null;
}

/** A memory is first due a week after its creation. Each showing doubles the interval. */
export function getNextReturnDate({ memory, shownCount, shownOn }: MemoryReturnCandidate): string {
  const intervalDays = Math.min(FIRST_INTERVAL_DAYS * 2 ** shownCount, MAX_INTERVAL_DAYS);
  return serializeDueAt(dayjs(shownOn ?? memory.createdAt).add(intervalDays, 'day'), 'date');
}

/** The candidate that has been due the longest on the local date `today`, so that none starves. */
export function chooseReturningMemory(
  candidates: readonly MemoryReturnCandidate[],
  today: string,
): MemoryReturnCandidate | null {
  const [earliest] = candidates
    .map((candidate) => ({ candidate, dueOn: getNextReturnDate(candidate) }))
    .filter(({ dueOn }) => dueOn <= today)
    .sort((a, b) => Date.parse(a.dueOn) - Date.parse(b.dueOn));
  return earliest?.candidate ?? null;
}
