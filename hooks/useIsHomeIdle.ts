import { useUiState } from '@/contexts/UiContext';
import { selectHasOpenSheet } from '@/contexts/uiStore';

/** True when Home is the focused screen, with no sheet open and no rows selected. */
export function useIsHomeIdle(): boolean {
  return useUiState(
    (state) => state.isHomeFocused && !selectHasOpenSheet(state) && !state.selectionBar,
  );
}
