import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/design';
import { useHasElapsed } from '@/hooks/useHasElapsed';

import { useStyles } from './LoadingState.styles';

// Most local reads finish sooner, and a spinner that flashes looks slower than none.
const SPINNER_DELAY_MS = 250;

export function LoadingState(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isSpinnerVisible = useHasElapsed(SPINNER_DELAY_MS);

  return (
    <View style={styles.container}>
      {isSpinnerVisible && (
        <ActivityIndicator size="large" color={colors.brand} aria-label="Loading" />
      )}
    </View>
  );
}
