import type { FocusGuardProps } from '@/types/hardwareKeyboard';
import { type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';

export function BrowserFocusGuard({ isActive, restoresFocus }: FocusGuardProps): ReactNode {
  const guardRef = useRef<HTMLSpanElement>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);

  useLayoutEffect(() => {
    const scope = guardRef.current?.parentElement;
    function recordFocus({ target }: FocusEvent): void {
      // Returning to a text field would reopen an on-screen keyboard.
      if (target instanceof HTMLElement && !target.matches('input, textarea')) {
        lastFocusedRef.current = target;
      }
    }
    scope?.addEventListener('focusin', recordFocus);
    return () => scope?.removeEventListener('focusin', recordFocus);
  }, []);

  useLayoutEffect(() => {
    guardRef.current?.parentElement?.toggleAttribute('inert', !isActive);
  }, [isActive]);

  const wasActiveRef = useRef(isActive);
  useEffect(() => {
    if (restoresFocus && isActive && !wasActiveRef.current) lastFocusedRef.current?.focus();
    wasActiveRef.current = isActive;
  }, [isActive, restoresFocus]);

  return <span ref={guardRef} hidden />;
}
