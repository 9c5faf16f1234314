import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { StyledText } from '@/components/ui';
import { DURATION_MS } from '@/design';

import { useStyles } from './SavedIndicator.styles';

// Longer than the gap between keystrokes, so the label does not flash while the user types.
const ENTERING_DELAY_MS = 500;

interface SavedIndicatorProps {
  label: string;
  isVisible: boolean;
}

/** Keeps its width while hidden, so the header does not reflow on every edit. */
export function SavedIndicator({ label, isVisible }: SavedIndicatorProps): ReactNode {
  const styles = useStyles();
  const [minWidth, setMinWidth] = useState(0);
  return (
    <View style={{ minWidth }} onLayout={(event) => setMinWidth(event.nativeEvent.layout.width)}>
      {isVisible && (
        <Animated.View entering={FadeIn.delay(ENTERING_DELAY_MS).duration(DURATION_MS.fast)}>
          <StyledText variant="caption" color="textSecondary" style={styles.label}>
            {label}
          </StyledText>
        </Animated.View>
      )}
    </View>
  );
}
