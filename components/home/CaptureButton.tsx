import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui';
import { SIZE, SPACING } from '@/design';
import { useCaptureLauncher } from '@/hooks/useCaptureLauncher';
import { useToastClearance } from '@/hooks/useToastClearance';

import { useStyles } from './CaptureButton.styles';

export function CaptureButton(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { openCaptureSheet, startRecording } = useCaptureLauncher();
  useToastClearance(insets.bottom + SPACING.xl + SIZE.floatingButton);

  return (
    <IconButton
      icon="add"
      iconSize="xl"
      label="Capture"
      accessibilityHint="Touch and hold to record"
      variant="primary"
      diameter={SIZE.floatingButton}
      onPress={() => openCaptureSheet()}
      onLongPress={() => void startRecording()}
      style={[styles.button, { marginBottom: insets.bottom }]}
    />
  );
}
