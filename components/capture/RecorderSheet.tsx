import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { Waveform } from '@/components/audio/Waveform';
import { ConfirmSheet, Icon, Sheet, Touchable, StyledText } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { SECOND_MS } from '@/constants/time';
import { useServices } from '@/contexts/ServicesContext';
import { useRunAction } from '@/hooks/useRunAction';
import { formatDuration } from '@/utils/items';

import { LIVE_WAVEFORM_HEIGHT, useStyles } from './RecorderSheet.styles';

/** Subscribes to the state by itself, so that metering does not render the whole sheet. */
function RecordingMeter(): ReactNode {
  const styles = useStyles();
  const { recording } = useServices();
  const { durationMs, recentLevels } = useSyncExternalStore(
    recording.addStateListener,
    recording.getState,
  );
  const padding = new Array<number>(LIMITS.waveformLevelCount - recentLevels.length).fill(0);
  const isNearLimit = durationMs >= LIMITS.recordingWarningMs;
  const timeLimit = formatDuration(LIMITS.maxRecordingMs / SECOND_MS);

  return (
    <View style={styles.meter}>
      <View style={styles.heading}>
        <View style={styles.recordingDot} />
        <StyledText variant="label" color="textSecondary" headingLevel={1}>
          Recording
        </StyledText>
      </View>
      <StyledText variant="display" role="timer" align="center" style={styles.timer}>
        {formatDuration(durationMs / SECOND_MS)}
      </StyledText>
      <View accessible role="img" aria-label="Microphone level">
        <Waveform
          levels={[...padding, ...recentLevels]}
          progress={1}
          height={LIVE_WAVEFORM_HEIGHT}
        />
      </View>
      <StyledText
        variant={isNearLimit ? 'captionStrong' : 'caption'}
        color={isNearLimit ? 'brandText' : 'textSecondary'}
        align="center"
        aria-live="polite"
      >
        {isNearLimit
          ? `Nearly full. It stops and saves at ${timeLimit}.`
          : 'It keeps going if you switch apps.'}
      </StyledText>
    </View>
  );
}

/** Mounted only while a recording is running. Back stops and saves it. */
export function RecorderSheet(): ReactNode {
  const styles = useStyles();
  const { recording } = useServices();
  const runAction = useRunAction();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);

  function discardRecording(): void {
    void runAction(() => recording.cancelRecording());
  }

  function handleCancel(): void {
    if (recording.getState().durationMs > LIMITS.cancelConfirmationMs) setIsConfirmingCancel(true);
    else discardRecording();
  }

  const controls = (
    <View style={styles.controls}>
      <Touchable aria-label="Cancel" onPress={handleCancel} style={styles.control}>
        <View style={[styles.circle, styles.cancelCircle]}>
          <Icon name="close" size="lg" />
        </View>
        <StyledText variant="label">Cancel</StyledText>
      </Touchable>
      <Touchable aria-label="Stop" onPress={recording.stopRecording} style={styles.control}>
        <View style={[styles.circle, styles.stopCircle]}>
          <Icon name="stop" size="lg" color="onBrand" />
        </View>
        <StyledText variant="label">Stop</StyledText>
      </Touchable>
    </View>
  );

  return (
    <>
      <Sheet
        isOpen
        title="Recording"
        isHeaderHidden
        isDismissible={false}
        onClose={recording.stopRecording}
        footer={controls}
      >
        <RecordingMeter />
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingCancel}
        title="Discard this recording?"
        message="It won't be saved, and it can't be brought back."
        confirmLabel="Discard"
        cancelLabel="Keep recording"
        isDestructive
        onConfirm={discardRecording}
        onClose={() => setIsConfirmingCancel(false)}
      />
    </>
  );
}
