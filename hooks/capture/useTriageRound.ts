import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { playHaptic } from '@/hooks/haptics';
import { useRunAction } from '@/hooks/useRunAction';
import type { Capture, Undoable } from '@/types/items';

/** The outcome of one card. */
export interface TriageDecision extends Undoable {
  message: string;
}

export interface TriageRound {
  status: 'pending' | 'error' | 'success';
  captures: Capture[];
  /** One per finished card, in the order of `captures`. */
  decisions: TriageDecision[];
  /** The captures of this round and of the earlier rounds of this visit. */
  seenIds: string[];
  /** Resolves to false when `decide` fails or another change is still running. */
  recordDecision(decide: () => Promise<TriageDecision>): Promise<boolean>;
  undoDecision(): void;
  startNextRound(): void;
  retryLoad(): void;
}

/** The cards of a round stay fixed, and no capture is shown twice in one visit. */
export function useTriageRound(): TriageRound {
  const { triage } = useServices();
  const runAction = useRunAction();
  const visitId = useId();
  const [earlierIds, setEarlierIds] = useState<string[]>([]);
  const [decisions, setDecisions] = useState<TriageDecision[]>([]);
  const [isBusy, setIsBusy] = useState(false);
  const {
    data: captures = [],
    status,
    refetch,
  } = useQuery({
    queryKey: ['triageRound', visitId, earlierIds],
    queryFn: () => triage.loadRound(earlierIds),
    staleTime: Infinity,
    gcTime: 0,
  });
  const seenIds = [...earlierIds, ...captures.map((capture) => capture.id)];

  async function runChange(change: () => Promise<void>): Promise<boolean> {
    if (isBusy) return false;
    setIsBusy(true);
    const isSuccess = await runAction(change);
    setIsBusy(false);
    return isSuccess;
  }

  return {
    status,
    captures,
    decisions,
    seenIds,
    recordDecision: (decide) =>
      runChange(async () => {
        setDecisions([...decisions, await decide()]);
        playHaptic('success');
      }),
    undoDecision: () =>
      void runChange(async () => {
        await decisions.at(-1)?.undo();
        setDecisions(decisions.slice(0, -1));
      }),
    startNextRound() {
      setEarlierIds(seenIds);
      setDecisions([]);
    },
    retryLoad: () => void refetch(),
  };
}
