import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/design';

import { useStyles } from './Button.styles';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { useBackgroundColors } from './colorStyles';
import { Icon, type IconName } from './Icon';
import { StyledText } from './StyledText';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonAction {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'>, ButtonAction {
  variant?: ButtonVariant;
  /** `small` is drawn 34 px high inside the same 48 px touch area. */
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const backgroundColors = useBackgroundColors();
  const { background, foreground } = BUTTON_VARIANTS[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.touchArea, style]}
      {...touchableProps}
    >
      <View
        // On Android, a flattened view that later gains a background loses its corner radius.
        collapsable={false}
        style={[styles.pill, styles[size], background && backgroundColors[background]]}
      >
        {isBusy && <ActivityIndicator size="small" color={colors[foreground]} aria-hidden />}
        {icon && !isBusy && <Icon name={icon} size={isSmall ? 'sm' : 'md'} color={foreground} />}
        <StyledText
          variant={isSmall ? 'label' : 'bodyStrong'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </StyledText>
      </View>
    </Touchable>
  );
}
