import { useEffect, useState } from 'react';

interface PlaybackState {
  /** Null until the first play. */
  uri: string | null;
  isPaused: boolean;
  positionSec: number;
  /** 0 until the file has loaded. */
  fileDurationSec: number;
}

const INITIAL_STATE: PlaybackState = {
  uri: null,
  isPaused: true,
  positionSec: 0,
  fileDurationSec: 0,
};

/**
 * The state of a player that a list can recycle. It resets when `audioPath` changes, and a late
 * update from the previous recording does not reach the new one.
 */
export function usePlaybackState(
  audioPath: string,
): [PlaybackState, (patch: Partial<PlaybackState>) => void] {
  const [statesByPath, setStatesByPath] = useState<Record<string, PlaybackState> | null>(null);
  useEffect(() => () => setStatesByPath(null), [audioPath]);

  function updateState(patch: Partial<PlaybackState>): void {
    setStatesByPath((states) => ({
      ...states,
      [audioPath]: { ...INITIAL_STATE, ...states?.[audioPath], ...patch },
    }));
  }

  return [statesByPath?.[audioPath] ?? INITIAL_STATE, updateState];
}
