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
      onFocus={(event) => {
        lastFocusedRef.current = event.target;
      }}
      {...getInertProps(!isActive)}
      {...viewProps}
    />
  );
}

interface InertProps {
  /** Hides the subtree from screen readers. */
  'aria-hidden': boolean;
  /** Removes the subtree from the tab order. */
  inert: boolean;
  /** Keeps Android from reparenting the children whenever `aria-hidden` changes. */
  collapsable: false;
}

export function getInertProps(isInert: boolean): InertProps {
  return { 'aria-hidden': isInert, inert: isInert, collapsable: false };
}
