import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import { formatDuration } from '@/utils/items';

import { useStyles, WAVEFORM_HEIGHT } from './SeekBar.styles';
import { Waveform } from './Waveform';

/** Below the pager's touch slop, so a drag on the waveform seeks and does not change the tab. */
const DRAG_ACTIVATION_DISTANCE = 6;
const STEP_FRACTION = 0.1;
const STEP_DIRECTIONS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
};

interface SeekBarProps {
  levels: readonly number[];
  positionSec: number;
  /** 0 while unknown. */
  durationSec: number;
  onSeek(positionSec: number): void;
}

export function SeekBar({ levels, positionSec, durationSec, onSeek }: SeekBarProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const progress = durationSec > 0 ? Math.min(1, positionSec / durationSec) : 0;

  // Stable, because each new callback sends the gestures' configuration to native code again.
  const seekToFraction = useLatestCallback((fraction: number) => {
    onSeek(Math.min(1, Math.max(0, fraction)) * durationSec);
  });

  /** `command` is the name of an accessibility action or of a key. */
  function seekByStep(command: string): void {
    const direction = STEP_DIRECTIONS[command];
    if (direction) seekToFraction(progress + direction * STEP_FRACTION);
  }

  const tapGesture = useTapGesture({
    runOnJS: true,
    onActivate: ({ x }) => seekToFraction(x / width),
  });
  const panGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    onUpdate: ({ x }) => seekToFraction(x / width),
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label="Playback position"
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={(event) => seekByStep(event.nativeEvent.actionName)}
        onKeyDown={(event) => seekByStep(event.nativeEvent.key)}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.touchArea}
      >
        <Waveform levels={levels} progress={progress} height={WAVEFORM_HEIGHT} />
      </View>
    </GestureDetector>
  );
}
