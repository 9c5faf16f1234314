import type { HardwareKeyboard } from '@/types/hardwareKeyboard';

export function createBrowserHardwareKeyboard(): HardwareKeyboard {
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
  };
}
