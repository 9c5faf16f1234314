/** True for a null `since`. Uses the absolute difference, so a clock set back delays nothing. */
export function hasElapsed(since: string | number | null, durationMs: number, now: Date): boolean {
  return since === null || Math.abs(now.getTime() - new Date(since).getTime()) >= durationMs;
}
