import { createContext, type ReactNode, useState } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { createUiStore, type UiState } from './uiStore';
import { useRequiredContext } from './useRequiredContext';

const UiContext = createContext<StoreApi<UiState> | null>(null);

export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createUiStore);
  return <UiContext value={store}>{children}</UiContext>;
}

export function useUiState<Value>(selectValue: (state: UiState) => Value): Value {
  return useStore(useRequiredContext(UiContext, 'UiProvider'), selectValue);
}
