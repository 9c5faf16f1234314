import { create } from 'zustand';

/** Replaces the hook of react-native-keyboard-controller, whose own mock never shows a keyboard. */
export const useKeyboardState = create(() => ({ isVisible: false, height: 0 }));

export function setKeyboardHeight(height: number) {
  useKeyboardState.setState({ isVisible: height > 0, height });
}
