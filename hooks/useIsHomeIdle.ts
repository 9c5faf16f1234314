import { useUiState } from '@/contexts/UiContext';
import { selectIsHomeCovered } from '@/contexts/uiStore';

/** True when Home is the focused screen, with no sheet open and no rows selected. */
export function useIsHomeIdle(): boolean {
  return useUiState((state) => !selectIsHomeCovered(state) && !state.selectionBar);
}
