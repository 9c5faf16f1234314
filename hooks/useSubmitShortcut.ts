import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Calls `onPress` on Ctrl+Enter or Cmd+Enter while `isEnabled` is true. */
export function useSubmitShortcut(isEnabled: boolean, onPress: () => void): void {
  const { hardwareKeyboard } = useServices().platform;
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled) return;
    return hardwareKeyboard.addSubmitListener(() => handlePress());
  }, [hardwareKeyboard, isEnabled]);
}
