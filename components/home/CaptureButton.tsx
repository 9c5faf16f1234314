import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui';
import { SIZE } from '@/design';

import { useStyles } from './CaptureButton.styles';

interface CaptureButtonProps {
  onPress(): void;
  onLongPress(): void;
}

export function CaptureButton({ onPress, onLongPress }: CaptureButtonProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <IconButton
      icon="add"
      iconSize="xl"
      label="Capture"
      accessibilityHint="Touch and hold to record"
      variant="primary"
      diameter={SIZE.floatingButton}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.button, { marginBottom: insets.bottom }]}
    />
  );
}
