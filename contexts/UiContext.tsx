import { createContext, type ReactNode, useState } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { createUiStore, type UiActions, type UiState } from './uiStore';
import { useRequiredContext } from './useRequiredContext';

const UiContext = createContext<StoreApi<UiState & UiActions> | null>(null);

export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createUiStore);
  return <UiContext value={store}>{children}</UiContext>;
}

export function useUiState<Value>(selectValue: (state: UiState) => Value): Value {
  return useStore(useRequiredContext(UiContext, 'UiProvider'), selectValue);
}

/** The actions never change, so this adds no subscription. */
export function useUiActions(): UiActions {
  return useRequiredContext(UiContext, 'UiProvider').getInitialState();
}
