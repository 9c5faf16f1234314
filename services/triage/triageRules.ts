export const ROUND_SIZE = 5;

export interface TriageCandidate {
  id: string;
  /** When the capture was last deferred with "Later", or else when it was created. */
  waitingSince: string;
}

/** The ids of the next round: longest wait first, so that every capture is shown. */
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
