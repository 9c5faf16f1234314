import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { StyledText } from '@/components/ui';
import { DURATION_MS } from '@/design';
import { useHasElapsed } from '@/hooks/useHasElapsed';

import { useStyles } from './SavedIndicator.styles';

// Longer than the gap between keystrokes, so the label is not mounted while the user types.
const LABEL_DELAY_MS = 500;

interface SavedIndicatorProps {
  label: string;
  isVisible: boolean;
}

function DelayedLabel({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  if (!useHasElapsed(LABEL_DELAY_MS)) return null;
  return (
    <Animated.View entering={FadeIn.duration(DURATION_MS.fast)}>
      <StyledText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </StyledText>
    </Animated.View>
  );
}

/** Keeps its width while hidden, so the header does not reflow on every edit. */
export function SavedIndicator({ label, isVisible }: SavedIndicatorProps): ReactNode {
  const [minWidth, setMinWidth] = useState(0);
  return (
    <View style={{ minWidth }} onLayout={(event) => setMinWidth(event.nativeEvent.layout.width)}>
      {isVisible && <DelayedLabel label={label} />}
    </View>
  );
}
