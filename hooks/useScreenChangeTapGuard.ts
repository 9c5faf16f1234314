import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { useUiActions } from '@/contexts/UiContext';

/** Opening or closing a screen puts the controls of another screen under the finger. */
export function useScreenChangeTapGuard(): void {
  const container = use(NavigationContainerRefContext);
  const { startTapGuard } = useUiActions();

  useEffect(() => {
    const getScreenKey = (): string | undefined => container?.getRootState()?.routes.at(-1)?.key;
    let screenKey = getScreenKey();
    return container?.addListener('state', () => {
      if (getScreenKey() === screenKey) return;
      screenKey = getScreenKey();
      startTapGuard();
    });
  }, [container, startTapGuard]);
}
