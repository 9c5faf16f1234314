import type { BackButton } from '@/types/system';

import type { SimulatedLifecycle } from './simulatedLifecycle';

export interface SimulatedBackButton extends BackButton {
  /** Closes the app when no listener handles the press, as Android does. */
  pressBack(): void;
}

export function createSimulatedBackButton(lifecycle: SimulatedLifecycle): SimulatedBackButton {
  const listeners = new Set<() => boolean>();
  const dispatchPress = (): boolean => [...listeners].reverse().some((listener) => listener());

  // Escape also goes back, but never closes the app. Text fields stop the event from bubbling.
  window.addEventListener(
    'keydown',
    (event) => {
      if (event.key === 'Escape' && !event.isComposing) dispatchPress();
    },
    { capture: true },
  );

  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    pressBack() {
      if (!dispatchPress()) lifecycle.closeApp();
    },
  };
}
