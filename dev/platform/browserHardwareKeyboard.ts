import type { HardwareKeyboard } from '@/types/hardwareKeyboard';

import { BrowserFocusGuard } from './BrowserFocusGuard';

const NON_BUTTON_SELECTOR = ['checkbox', 'link', 'radio', 'switch', 'tab']
  .map((role) => `div[role="${role}"]`)
  .join();

/** On Android, Space presses any control. In React Native for Web, it presses only buttons. */
function pressControlOnSpace(event: KeyboardEvent): void {
  const { key, repeat, target } = event;
  if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(NON_BUTTON_SELECTOR)) {
    return;
  }
  event.preventDefault();
  if (!repeat) target.click();
}

export function createBrowserHardwareKeyboard(): HardwareKeyboard {
  window.addEventListener('keydown', pressControlOnSpace, { capture: true });

  return {
    addSubmitListener(listener) {
      function handleKeyDown(event: KeyboardEvent): void {
        if (event.key !== 'Enter' || !(event.ctrlKey || event.metaKey)) return;
        event.preventDefault();
        event.stopPropagation();
        if (!event.repeat) listener();
      }
      // The capture phase precedes the focused field, as `dispatchKeyEvent` does on Android.
      window.addEventListener('keydown', handleKeyDown, { capture: true });
      return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
    },
    FocusGuard: BrowserFocusGuard,
  };
}
