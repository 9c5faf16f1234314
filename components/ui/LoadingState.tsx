import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/design';

import { useStyles } from './LoadingState.styles';

// Most local reads finish sooner, and a spinner that flashes looks slower than none.
const SPINNER_DELAY_MS = 250;

export function LoadingState(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      {isSpinnerVisible && (
        <ActivityIndicator size="large" color={colors.brand} aria-label="Loading" />
      )}
    </View>
  );
}
