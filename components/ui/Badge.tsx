import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '@/design';

import { useStyles } from './Badge.styles';
import { useBackgroundColors } from './colorStyles';
import { Icon, type IconName } from './Icon';
import { StyledText } from './StyledText';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const styles = useStyles();
  const backgroundColors = useBackgroundColors();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, backgroundColors[background]]}>
      {icon && <Icon name={icon} size="xs" color={foreground} />}
      <StyledText variant="badge" color={foreground} style={styles.label}>
        {label}
      </StyledText>
    </View>
  );
}
