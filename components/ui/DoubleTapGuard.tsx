import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasElapsed } from '@/hooks/useHasElapsed';

/** Android's `ViewConfiguration.getDoubleTapTimeout`. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Blocks touches on its parent briefly after it mounts. Mount it when a tap puts another control
 * under the finger, so that the second tap of a double tap does not press that control.
 */
export function DoubleTapGuard(): ReactNode {
  if (useHasElapsed(DOUBLE_TAP_TIMEOUT_MS)) return null;
  return (
    <View
      collapsable={false}
      testID="double-tap-guard"
      // Keeps the focus in a field that the first tap focused.
      onPointerDown={(event) => event.preventDefault()}
      style={StyleSheet.absoluteFill}
    />
  );
}
