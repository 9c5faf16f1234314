import { createContext, type ReactNode, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from './useRequiredContext';

interface ActivePlayer {
  id: string;
  audioPath: string;
}

interface CaptureUiState {
  isCaptureSheetOpen: boolean;
  isExplainerOpen: boolean;
  /** The only `AudioPlayer` that holds a native player. */
  activePlayer: ActivePlayer | null;
  playbackRate: number;
}

interface CaptureSetters {
  setCaptureSheetOpen(isOpen: boolean): void;
  setExplainerOpen(isOpen: boolean): void;
  setActivePlayer(player: ActivePlayer | null): void;
  setPlaybackRate(playbackRate: number): void;
}

type CaptureStore = StoreApi<CaptureUiState & CaptureSetters>;

function createCaptureStore(): CaptureStore {
  return createStore<CaptureUiState & CaptureSetters>((set) => ({
    isCaptureSheetOpen: false,
    isExplainerOpen: false,
    activePlayer: null,
    playbackRate: 1,
    setCaptureSheetOpen: (isCaptureSheetOpen) => set({ isCaptureSheetOpen }),
    setExplainerOpen: (isExplainerOpen) => set({ isExplainerOpen }),
    setActivePlayer: (activePlayer) => set({ activePlayer }),
    setPlaybackRate: (playbackRate) => set({ playbackRate }),
  }));
}

const CaptureContext = createContext<CaptureStore | null>(null);

export function CaptureProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createCaptureStore);
  return <CaptureContext value={store}>{children}</CaptureContext>;
}

export function useCaptureState<Value>(selectValue: (state: CaptureUiState) => Value): Value {
  return useStore(useRequiredContext(CaptureContext, 'CaptureProvider'), selectValue);
}

/** The setters never change, so this adds no subscription. */
export function useCaptureSetters(): CaptureSetters {
  return useRequiredContext(CaptureContext, 'CaptureProvider').getInitialState();
}
