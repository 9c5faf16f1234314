import type { ComponentType } from 'react';

import type { Unsubscribe } from './system';

export interface FocusGuardProps {
  /** While false, no descendant of the parent view has or can take keyboard focus. */
  isActive: boolean;
  /** When `isActive` becomes true, focus returns to the descendant that last had it. */
  restoresFocus: boolean;
}

export interface HardwareKeyboard {
  /** Ctrl+Enter or Cmd+Enter. The press inserts no line break. */
  addSubmitListener(listener: () => void): Unsubscribe;
  /** An invisible view that controls keyboard focus in its parent view. */
  FocusGuard: ComponentType<FocusGuardProps>;
}
