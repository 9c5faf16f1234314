import { HOUR_MS } from '@/constants/time';
import type { Task } from '@/types/items';
import { isAllDay, parseDueAt } from '@/utils/dueAt';

const IMMINENT_WINDOW_MS = 2 * HOUR_MS;

const FOCUS_TIERS = ['imminent', 'today', 'overdue', 'laterToday', 'undated', 'upcoming'] as const;

interface FocusRank {
  tier: (typeof FOCUS_TIERS)[number];
  /** Ascending order within the tier. */
  sortValue: number;
}

function getFocusRank({ dueAt, createdAt }: Task, now: Date): FocusRank {
  if (!dueAt) return { tier: 'undated', sortValue: Date.parse(createdAt) };
  const dueTime = parseDueAt(dueAt);
  const sortValue = Math.abs(dueTime.diff(now));
  if (!isAllDay(dueAt) && sortValue <= IMMINENT_WINDOW_MS) return { tier: 'imminent', sortValue };
  if (dueTime.isSame(now, 'day')) {
    return { tier: dueTime.isAfter(now) ? 'laterToday' : 'today', sortValue };
  }
  return { tier: dueTime.isAfter(now) ? 'upcoming' : 'overdue', sortValue };
}

/** The task for "Just one thing": by tier, then the due time nearest to `now`, then the oldest. */
export function chooseFocusTask(candidates: readonly Task[], now: Date): Task | null {
  const [best] = candidates
    .map((task) => ({ task, ...getFocusRank(task, now) }))
    .sort(
      (a, b) =>
        FOCUS_TIERS.indexOf(a.tier) - FOCUS_TIERS.indexOf(b.tier) ||
        a.sortValue - b.sortValue ||
        Date.parse(a.task.createdAt) - Date.parse(b.task.createdAt),
    );
  return best?.task ?? null;
}
