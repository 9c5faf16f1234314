export const ROUND_SIZE = 5;

export interface TriageCandidate {
  id: string;
  /** When the capture was last deferred with "Later", or else when it was created. */
  waitingSince: string;
}

/** The ids of the next round: longest wait first, so that every capture gets its turn. */
export function selectRoundIds(
  candidates: readonly TriageCandidate[],
  excludedIds: readonly string[],
): string[] {
  return candidates
    .filter((candidate) => !excludedIds.includes(candidate.id))
    .sort((a, b) => Date.parse(a.waitingSince) - Date.parse(b.waitingSince))
    .slice(0, ROUND_SIZE)
    .map((candidate) => candidate.id);
}

export type TriageChoice = 'task' | 'memory' | 'later' | 'trash';

/** In density-independent pixels. */
export const SWIPE_THRESHOLD = 96;

/** Right is Task, left is Memory, up is Later and down is Trash. Null for a short drag. */
export function getSwipeChoice(translationX: number, translationY: number): TriageChoice | null {
  'worklet';
  if (Math.max(Math.abs(translationX), Math.abs(translationY)) < SWIPE_THRESHOLD) return null;
  if (Math.abs(translationX) >= Math.abs(translationY)) return translationX > 0 ? 'task' : 'memory';
  return translationY < 0 ? 'later' : 'trash';
}
