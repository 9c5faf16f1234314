import { createContext, type ReactNode, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from './useRequiredContext';

interface CaptureUiState {
  isCaptureSheetOpen: boolean;
  isExplainerOpen: boolean;
  /** The only `AudioPlayer` that holds a native player. */
  activePlayerId: string | null;
  playbackRate: number;
  setCaptureSheetOpen(isOpen: boolean): void;
  setExplainerOpen(isOpen: boolean): void;
  setActivePlayerId(playerId: string | null): void;
  setPlaybackRate(playbackRate: number): void;
}

function createCaptureStore(): StoreApi<CaptureUiState> {
  return createStore<CaptureUiState>((set) => ({
    isCaptureSheetOpen: false,
    isExplainerOpen: false,
    activePlayerId: null,
    playbackRate: 1,
    setCaptureSheetOpen: (isCaptureSheetOpen) => set({ isCaptureSheetOpen }),
    setExplainerOpen: (isExplainerOpen) => set({ isExplainerOpen }),
    setActivePlayerId: (activePlayerId) => set({ activePlayerId }),
    setPlaybackRate: (playbackRate) => set({ playbackRate }),
  }));
}

const CaptureContext = createContext<StoreApi<CaptureUiState> | null>(null);

export function CaptureProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createCaptureStore);
  return <CaptureContext value={store}>{children}</CaptureContext>;
}

export function useCaptureState<Value>(selectValue: (state: CaptureUiState) => Value): Value {
  return useStore(useRequiredContext(CaptureContext, 'CaptureProvider'), selectValue);
}
