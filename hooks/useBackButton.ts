import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Handles Android's Back button while `isEnabled`. The handler enabled last takes the press. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { backButton } = useServices().platform;
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled) return;
    return backButton.addListener(() => {
      handlePress();
      return true;
    });
  }, [backButton, isEnabled]);
}
