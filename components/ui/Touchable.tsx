import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { hasModifierKey } from './keyboardEvents';
import { useStyles } from './Touchable.styles';

/** Keeps a touch that starts a scroll from showing pressed feedback. It does not delay a tap. */
const PRESS_FEEDBACK_DELAY_MS = 50;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onLongPress' | 'disabled' | 'children'
> {
  onPress?(): void;
  /** On a keyboard, Shift+Enter is the long press. */
  onLongPress?(): void;
  isDisabled?: boolean;
  /** `fade` suits buttons and cards; `highlight` suits full-width rows. */
  feedback?: 'fade' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, pressed and disabled feedback, and keyboard activation. */
export function Touchable({
  role = 'button',
  onPress,
  onLongPress,
  isDisabled = false,
  feedback = 'fade',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const styles = useStyles();

  function handlePress(event: GestureResponderEvent): void {
    if (onLongPress && hasModifierKey(event, ['shiftKey'])) onLongPress();
    else onPress?.();
  }

  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      onLongPress={onLongPress && (() => onLongPress())}
      accessibilityActions={onLongPress && [{ name: 'longpress' }]}
      onAccessibilityAction={onLongPress && (() => onLongPress())}
      unstable_pressDelay={PRESS_FEEDBACK_DELAY_MS}
      style={({ pressed }) => [style, pressed && styles[feedback], isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}
