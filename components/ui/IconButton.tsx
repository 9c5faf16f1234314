import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorToken, type ICON_SIZE, SIZE, useTheme } from '@/design';

import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { useStyles } from './IconButton.styles';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** Overrides the icon colour of `variant`. */
  color?: ColorToken;
  /** Diameter of the drawn circle. The touch area is at least 48 px. */
  diameter?: number;
  iconSize?: keyof typeof ICON_SIZE;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  diameter = SIZE.roundIcon,
  iconSize = 'lg',
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[styles.circle, styles.touchArea, style]}
      {...touchableProps}
    >
      <View
        collapsable={false}
        style={[
          styles.circle,
          { width: diameter, height: diameter },
          background && { backgroundColor: colors[background] },
        ]}
      >
        <Icon name={icon} size={iconSize} color={color ?? foreground} />
      </View>
    </Touchable>
  );
}
