import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useIsHomeIdle } from '@/hooks/useIsHomeIdle';

/** Opens a proposal that arrives while Home is idle. Any other waits as "Ready to review". */
export function useAutoOpenSortReview(): void {
  const { sorting, platform } = useServices();
  const navigation = useNavigation();
  const isHomeIdle = useIsHomeIdle();

  useEffect(() => {
    if (!isHomeIdle) return;
    return sorting.addProposalListener((captureId) => {
      if (platform.lifecycle.isForeground()) navigation.navigate('SortReview', { captureId });
    });
  }, [isHomeIdle, sorting, platform, navigation]);
}
