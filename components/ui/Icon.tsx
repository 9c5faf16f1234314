import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { type ColorToken, ICON_SIZE, useTheme } from '@/design';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorToken;
}

/** Decorative: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={ICON_SIZE[size]} color={colors[color]} aria-hidden />;
}
