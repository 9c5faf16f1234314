import { createContext, type ReactNode, useState } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { createUiStore, type UiActions, type UiState } from './uiStore';
import { useRequiredContext } from './useRequiredContext';

const UiContext = createContext<StoreApi<UiState & UiActions> | null>(null);

export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createUiStore);
  return <UiContext value={store}>{children}</UiContext>;
}

/** For reading the state outside a render. Adds no subscription. */
export function useUiStore(): StoreApi<UiState & UiActions> {
  return useRequiredContext(UiContext, 'UiProvider');
}

export function useUiState<Value>(selectValue: (state: UiState) => Value): Value {
  return useStore(useUiStore(), selectValue);
}

/** The actions never change, so this adds no subscription. */
export function useUiActions(): UiActions {
  return useUiStore().getInitialState();
}
