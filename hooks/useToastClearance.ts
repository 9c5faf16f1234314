import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useUiActions } from '@/contexts/UiContext';

/** While the screen is focused, keeps toasts off the bottom `height` pixels of the window. */
export function useToastClearance(height: number): void {
  const isFocused = useIsFocused();
  const { setToastClearance } = useUiActions();

  useEffect(() => {
    if (!isFocused) return;
    setToastClearance(height);
    return () => setToastClearance(0);
  }, [isFocused, height, setToastClearance]);
}
