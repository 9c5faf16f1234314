import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '@/design';

import { useBackgroundColors } from './colorStyles';
import { Icon, type IconName } from './Icon';
import { useStyles } from './RoundIcon.styles';

interface RoundIconProps {
  name: IconName;
  tone?: Tone;
  /** Replaces the icon with a check mark on the brand colour. */
  isSelected?: boolean;
}

export function RoundIcon({ name, tone = 'brand', isSelected }: RoundIconProps): ReactNode {
  const styles = useStyles();
  const backgroundColors = useBackgroundColors();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.circle, backgroundColors[isSelected ? 'brand' : background]]}>
      {isSelected ? (
        <Icon name="checkmark" color="onBrand" />
      ) : (
        <Icon name={name} color={foreground} />
      )}
    </View>
  );
}
