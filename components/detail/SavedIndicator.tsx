import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Badge } from '@/components/ui';
import { DURATION_MS } from '@/design';
import { useHasElapsed } from '@/hooks/useHasElapsed';

import { useStyles } from './SavedIndicator.styles';

// Longer than the gap between keystrokes, so the badge is not mounted while the user types.
const BADGE_DELAY_MS = 500;

interface SavedIndicatorProps {
  label: string;
  isVisible: boolean;
}

function DelayedBadge({ label }: { label: string }): ReactNode {
  if (!useHasElapsed(BADGE_DELAY_MS)) return null;
  return (
    <Animated.View entering={FadeIn.duration(DURATION_MS.fast)}>
      <Badge icon="checkmark" label={label} />
    </Animated.View>
  );
}

/** A badge over the header's hairline. It takes no space, so it cannot move the editor. */
export function SavedIndicator({ label, isVisible }: SavedIndicatorProps): ReactNode {
  const styles = useStyles();
  return (
    // Not a live region, which would interrupt a screen reader at every pause in typing.
    <View style={styles.container}>{isVisible && <DelayedBadge label={label} />}</View>
  );
}
