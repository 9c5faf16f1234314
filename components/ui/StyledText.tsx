import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken, TextVariant } from '@/design';

import { useTextColors } from './colorStyles';
import { useStyles } from './StyledText.styles';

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
  const styles = useStyles();
  const textColors = useTextColors();
  const isLiveRegion = textProps['aria-live'] === 'polite' || textProps.role === 'alert';
  return (
    <Text
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      // On Android, `Text` ignores `aria-live`, and the alert role announces nothing.
      accessibilityLiveRegion={isLiveRegion ? 'polite' : undefined}
      style={[styles[variant], textColors[color], align && styles[align], style]}
      {...textProps}
    />
  );
}
