import type { Unsubscribe } from './system';

export interface HardwareKeyboard {
  /** Ctrl+Enter or Cmd+Enter. The press inserts no line break. */
  addSubmitListener(listener: () => void): Unsubscribe;
}
