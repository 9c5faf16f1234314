import { useUiActions } from '@/contexts/UiContext';
import type { ToastOptions } from '@/contexts/uiStore';

/** Returns `showToast`. A new toast replaces the visible one. */
export function useToast(): (options: ToastOptions) => void {
  return useUiActions().showToast;
}
