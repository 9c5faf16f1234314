import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/design';
import { resampleLevels } from '@/services/recording/audioLevels';

const BAR_WIDTH = 3;
const MIN_BAR_PITCH = 5;

interface WaveformProps {
  /** From 0 to 1. Without levels the waveform is a flat line. */
  levels: readonly number[];
  /** The share of bars, from the start, that have the brand colour. */
  progress: number;
  height: number;
}

/** One SVG path segment per bar. */
function buildBars(levels: readonly number[], width: number, height: number): string[] {
  const maxBarCount = Math.floor(width / MIN_BAR_PITCH);
  const barLevels =
    levels.length === 0
      ? new Array<number>(maxBarCount).fill(0)
      : resampleLevels(levels, Math.min(levels.length, maxBarCount));
  return barLevels.map((level, index) => {
    const x = ((index + 0.5) * width) / barLevels.length;
    // Squaring separates speech from room noise, which a decibel scale draws at a similar height.
    const barLength = Math.max(1, level ** 2 * (height - BAR_WIDTH));
    return `M${x} ${(height - barLength) / 2}v${barLength}`;
  });
}

export function Waveform({ levels, progress, height }: WaveformProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const bars = buildBars(levels, width, height);
  const playedBarCount = Math.round(progress * bars.length);

  return (
    <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={height} strokeWidth={BAR_WIDTH} strokeLinecap="round">
        <Path d={bars.slice(0, playedBarCount).join('')} stroke={colors.brand} />
        <Path d={bars.slice(playedBarCount).join('')} stroke={colors.outline} />
      </Svg>
    </View>
  );
}
