import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorToken, type ICON_SIZE, SIZE } from '@/design';

import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { useBackgroundColors } from './colorStyles';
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
  const backgroundColors = useBackgroundColors();
  const { background, foreground } = BUTTON_VARIANTS[variant];
  const glyph = <Icon name={icon} size={iconSize} color={color ?? foreground} />;

  return (
    <Touchable
      aria-label={label}
      style={[styles.circle, styles.touchArea, style]}
      {...touchableProps}
    >
      {background ? (
        <View
          style={[
            styles.circle,
            backgroundColors[background],
            { width: diameter, height: diameter },
          ]}
        >
          {glyph}
        </View>
      ) : (
        glyph
      )}
    </Touchable>
  );
}
