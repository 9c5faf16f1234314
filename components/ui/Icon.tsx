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

function getGlyph(name: IconName): string {
  return String.fromCodePoint(Number(Ionicons.glyphMap[name]));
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
      {getGlyph(name)}
    </Text>
  );
}

/** An icon inside a text, with that text's size and colour. The text needs an `aria-label`. */
export function InlineIcon({ name }: { name: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <Text aria-hidden style={styles.glyph}>
      {getGlyph(name)}
    </Text>
  );
}
