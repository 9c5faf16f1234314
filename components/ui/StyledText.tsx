import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorToken, TEXT_STYLES, type TextVariant, useTheme } from '@/design';

interface StyledTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
  /** Marks the text as a heading. A screen's title is level 1. */
  headingLevel?: 1 | 2 | 3;
}

export function StyledText({
  variant = 'body',
  color = 'text',
  align,
  headingLevel,
  style,
  ...textProps
}: StyledTextProps): ReactNode {
  const { colors } = useTheme();
  const isLiveRegion = textProps['aria-live'] === 'polite' || textProps.role === 'alert';
  return (
    <Text
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      // On Android, `Text` ignores `aria-live`, and the alert role announces nothing.
      accessibilityLiveRegion={isLiveRegion ? 'polite' : undefined}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
