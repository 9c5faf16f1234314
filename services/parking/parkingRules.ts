import dayjs from 'dayjs';

import type { Capture, Task } from '@/types/items';
import { parseDueAt } from '@/utils/dueAt';

export type ParkableItem = Capture | Task;

/** A fresh start parks what has been waiting for more than this many days. */
export const PARKING_AGE_DAYS = 3;
/** It is offered once `MIN_OFFER_ITEM_COUNT` items have been waiting for more than this. */
export const OFFER_AGE_DAYS = 7;
export const MIN_OFFER_ITEM_COUNT = 10;
const OFFER_COOLDOWN_DAYS = 7;

export const DAILY_RETURN_COUNT = 3;

export function getStaleCutoff(now: Date, ageDays: number): Date {
  return dayjs(now).subtract(ageDays, 'day').startOf('day').toDate();
}

/** True for an Inbox capture created, or an open task due, before `cutoff` and not edited since. */
export function isStale(item: ParkableItem, cutoff: Date): boolean {
  const isBeforeCutoff = (timestamp: string): boolean => Date.parse(timestamp) < cutoff.getTime();
  if (item.deletedAt || item.parkedAt || !isBeforeCutoff(item.updatedAt)) return false;
  if (item.type === 'capture') return item.state !== 'sorted' && isBeforeCutoff(item.createdAt);
  return !item.doneAt && item.dueAt !== null && parseDueAt(item.dueAt).isBefore(cutoff);
}

export function isOfferInCooldown(dismissedAt: string | null, now: Date): boolean {
  return dismissedAt !== null && dayjs(now).diff(dismissedAt, 'day') < OFFER_COOLDOWN_DAYS;
}

export interface ParkedReturnCandidate {
  id: string;
  createdAt: string;
  parkedAt: string;
  /** Local date of the latest return; null when the item has not returned yet. */
  shownOn: string | null;
}

/**
 * The ids that return on the local date `today`: those never shown, newest first, then those least
 * recently shown. Ignored items therefore rotate. Nothing returns on the day it was parked.
 */
export function chooseReturningIds(
  candidates: readonly ParkedReturnCandidate[],
  today: string,
): string[] {
  const getShownMs = ({ shownOn }: ParkedReturnCandidate): number =>
    shownOn ? Date.parse(shownOn) : 0;
  return candidates
    .filter((candidate) => dayjs(candidate.parkedAt).isBefore(today))
    .sort(
      (a, b) => getShownMs(a) - getShownMs(b) || Date.parse(b.createdAt) - Date.parse(a.createdAt),
    )
    .slice(0, DAILY_RETURN_COUNT)
    .map((candidate) => candidate.id);
}
