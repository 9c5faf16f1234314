import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useValueAfterFrame } from '@/hooks/useValueAfterFrame';

interface FocusScopeProps extends ViewProps {
  isActive: boolean;
  /** False for a page of a pager, where focus stays on the control that changed the page. */
  restoresFocus?: boolean;
}

/**
 * While inactive, hides its content from screen readers and from keyboard focus. On becoming active
 * again, it returns focus to the control that last had it.
 */
export function FocusScope({
  isActive,
  restoresFocus = true,
  children,
  ...viewProps
}: FocusScopeProps): ReactNode {
  const { FocusGuard } = useServices().platform.hardwareKeyboard;
  // Blocking or unblocking a whole subtree is slow, so the response to the tap is painted first.
  const isFocusable = useValueAfterFrame(isActive);
  return (
    // Not collapsable, so that on Android this view is the parent of the guard and the children.
    <View aria-hidden={!isActive || !isFocusable} collapsable={false} {...viewProps}>
      <FocusGuard isActive={isFocusable} restoresFocus={restoresFocus} />
      {children}
    </View>
  );
}
