import { type ReactNode, useEffect, useRef } from 'react';
import { type FocusEvent, View, type ViewProps } from 'react-native';

interface FocusScopeProps extends ViewProps {
  isActive: boolean;
}

/**
 * While inactive, hides its content from screen readers and from keyboard focus. On becoming active
 * again, it returns focus to the control that last had it.
 */
export function FocusScope({ isActive, ...viewProps }: FocusScopeProps): ReactNode {
  const lastFocusedRef = useRef<FocusEvent['target'] | null>(null);
  const wasActiveRef = useRef(isActive);

  useEffect(() => {
    const lastFocused = lastFocusedRef.current;
    const isReactivated = isActive && !wasActiveRef.current;
    wasActiveRef.current = isActive;
    if (isReactivated && typeof lastFocused === 'object') lastFocused?.focus();
  }, [isActive]);

  return (
    <View
      collapsable={false}
      onFocus={(event) => {
        lastFocusedRef.current = event.target;
      }}
      {...getInertProps(!isActive)}
      {...viewProps}
    />
  );
}

/** `aria-hidden` hides a subtree from screen readers, and `inert` removes it from the tab order. */
export function getInertProps(isInert: boolean): { 'aria-hidden': boolean; inert: boolean } {
  return { 'aria-hidden': isInert, inert: isInert };
}
