import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useUiStore } from '@/contexts/UiContext';
import { selectIsHomeCovered, type UiState } from '@/contexts/uiStore';

function selectIsHomeIdle(state: UiState): boolean {
  return !selectIsHomeCovered(state) && !state.selectionBar;
}

/** Opens a proposal that arrives while Home is idle. Any other waits as "Ready to review". */
export function useAutoOpenSortReview(): void {
  const { sorting, platform } = useServices();
  const navigation = useNavigation();
  const uiStore = useUiStore();

  useEffect(
    () =>
      sorting.addProposalListener((captureId) => {
        if (selectIsHomeIdle(uiStore.getState()) && platform.lifecycle.isForeground()) {
          navigation.navigate('SortReview', { captureId });
        }
      }),
    [sorting, platform, navigation, uiStore],
  );
}
