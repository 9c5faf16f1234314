import { type ReactNode, useDeferredValue, useId, useState } from 'react';
import { View } from 'react-native';

import { IconButton, Touchable, StyledText } from '@/components/ui';
import { useCaptureSetters, useCaptureState } from '@/contexts/CaptureContext';
import { useServices } from '@/contexts/ServicesContext';
import { useScreenBlur } from '@/hooks/useScreenBlur';
import { useToast } from '@/hooks/useToast';
import { getAudioFilePath } from '@/services/audio/audioFiles';
import { formatDuration } from '@/utils/items';

import { PLAY_BUTTON_SIZE, useStyles } from './AudioPlayer.styles';
import { NativePlayback } from './NativePlayback';
import { SeekBar } from './SeekBar';

const PLAYBACK_RATES = [1, 1.5, 2];

interface AudioPlayerProps {
  audioPath: string;
  /** Null when unknown; it is then read from the file on the first play. */
  durationSec: number | null;
  levels: readonly number[];
}

function PlayerControls({ audioPath, durationSec, levels }: AudioPlayerProps): ReactNode {
  const styles = useStyles();
  const { files } = useServices().platform;
  const showToast = useToast();
  const playerId = useId();
  const isActive = useCaptureState((state) => state.activePlayer?.id === playerId);
  const { setActivePlayer, setPlaybackRate } = useCaptureSetters();
  const playbackRate = useCaptureState((state) => state.playbackRate);
  const [uri, setUri] = useState<string | null>(null);
  const [isPaused, setIsPaused] = useState(true);
  const [positionSec, setPositionSec] = useState(0);
  const [seekRequest, setSeekRequest] = useState({ positionSec: 0 });
  const [fileDurationSec, setFileDurationSec] = useState(0);
  const totalSec = durationSec ?? fileDurationSec;
  const isPlaying = isActive && !isPaused;

  useScreenBlur(() => setIsPaused(true));

  function seekTo(targetSec: number): void {
    setPositionSec(targetSec);
    setSeekRequest({ positionSec: targetSec });
  }

  function handleError(): void {
    setActivePlayer(null);
    showToast({ message: "Couldn't play this recording.", isError: true });
  }

  function startPlayback(): void {
    if (!uri) files.getFileUri(getAudioFilePath(audioPath)).then(setUri, handleError);
    if (!isActive) seekTo(positionSec);
    setActivePlayer({ id: playerId, audioPath });
    setIsPaused(false);
  }

  function handleEnd(): void {
    setActivePlayer(null);
    setPositionSec(0);
  }

  function cyclePlaybackRate(): void {
    setPlaybackRate(PLAYBACK_RATES.find((rate) => rate > playbackRate) ?? 1);
  }

  // Deferred, because the gestures and the waveform are most of the cost of a recording's row.
  const seekBar = useDeferredValue<ReactNode>(
    <SeekBar levels={levels} positionSec={positionSec} durationSec={totalSec} onSeek={seekTo} />,
    null,
  );

  return (
    <View style={styles.player}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        variant="primary"
        iconSize="md"
        diameter={PLAY_BUTTON_SIZE}
        style={styles.playButton}
        onPress={isPlaying ? () => setIsPaused(true) : startPlayback}
      />
      <View style={styles.seekBar}>{seekBar}</View>
      {totalSec > 0 && (
        <StyledText variant="caption" color="textSecondary" aria-hidden style={styles.time}>
          {formatDuration(isPlaying || positionSec > 0 ? positionSec : totalSec)}
        </StyledText>
      )}
      <Touchable
        aria-label={`Speed ${playbackRate}×`}
        onPress={cyclePlaybackRate}
        style={styles.speedButton}
      >
        <StyledText
          variant="captionStrong"
          color={playbackRate === 1 ? 'textSecondary' : 'brandText'}
        >
          {`${playbackRate}×`}
        </StyledText>
      </Touchable>
      {isActive && uri !== null && (
        <NativePlayback
          uri={uri}
          isPlaying={isPlaying}
          playbackRate={playbackRate}
          seekRequest={seekRequest}
          onLoad={(loadedSec) => setFileDurationSec(Number.isFinite(loadedSec) ? loadedSec : 0)}
          onProgress={setPositionSec}
          onPause={() => setIsPaused(true)}
          onEnd={handleEnd}
          onError={handleError}
        />
      )}
    </View>
  );
}

/** Only the player that was started last holds a native player, so one plays at a time. */
export function AudioPlayer(props: AudioPlayerProps): ReactNode {
  return <PlayerControls key={props.audioPath} {...props} />;
}

/** Reserves the height of an `AudioPlayer` that has not been rendered yet. */
export function AudioPlayerSkeleton(): ReactNode {
  const styles = useStyles();
  return <View style={styles.skeleton} />;
}
