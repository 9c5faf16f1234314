export type TriageChoice = 'task' | 'memory' | 'later' | 'trash';

/** In density-independent pixels. */
const SWIPE_THRESHOLD = 96;

/** Right is Task, left is Memory, up is Later and down is Trash. Null for a short drag. */
export function getSwipeChoice(translationX: number, translationY: number): TriageChoice | null {
  'worklet';
  if (Math.max(Math.abs(translationX), Math.abs(translationY)) < SWIPE_THRESHOLD) return null;
  if (Math.abs(translationX) >= Math.abs(translationY)) return translationX > 0 ? 'task' : 'memory';
  return translationY < 0 ? 'later' : 'trash';
}
