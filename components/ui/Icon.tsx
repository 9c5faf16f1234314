import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { ColorToken, ICON_SIZE } from '@/design';

import { useTextColors } from './colorStyles';
import { useStyles } from './Icon.styles';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorToken;
}

/** Decorative: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactNode {
  const styles = useStyles();
  const textColors = useTextColors();
  // `App` loads the font first, so the two class components that `Ionicons` adds are not needed.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, styles[size], textColors[color]]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}
