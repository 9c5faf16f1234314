import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATION_MS } from '@/design';

import { Icon } from './Icon';
import { THUMB_TRAVEL, useStyles } from './SwitchIndicator.styles';

/** Only the drawing of a switch. The enclosing row is the control, so no control is nested. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATION_MS.fast }) },
    ],
  }));

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbPosition]}>
        {isOn && <Icon name="checkmark" size="xs" color="brandText" />}
      </Animated.View>
    </View>
  );
}
