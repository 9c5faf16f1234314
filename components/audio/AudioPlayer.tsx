import { type ReactNode, useDeferredValue, useId, useState } from 'react';
import { View } from 'react-native';

import { IconButton, Touchable, StyledText } from '@/components/ui';
import { useCaptureSetters, useCaptureState } from '@/contexts/CaptureContext';
import { useServices } from '@/contexts/ServicesContext';
import { usePlaybackState } from '@/hooks/usePlaybackState';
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

/** Only the player that was started last holds a native player, so one plays at a time. */
export function AudioPlayer({ audioPath, durationSec, levels }: AudioPlayerProps): ReactNode {
  const styles = useStyles();
  const { files } = useServices().platform;
  const showToast = useToast();
  const playerId = `${useId()}:${audioPath}`;
  const isActive = useCaptureState((state) => state.activePlayerId === playerId);
  const { setActivePlayerId, setPlaybackRate } = useCaptureSetters();
  const playbackRate = useCaptureState((state) => state.playbackRate);
  const [{ uri, isPaused, positionSec, fileDurationSec }, updatePlayback] =
    usePlaybackState(audioPath);
  const [seekRequest, setSeekRequest] = useState({ positionSec: 0 });
  const totalSec = durationSec ?? fileDurationSec;
  const isPlaying = isActive && !isPaused;

  const pausePlayback = (): void => updatePlayback({ isPaused: true });
  useScreenBlur(pausePlayback);

  function seekTo(targetSec: number): void {
    updatePlayback({ positionSec: targetSec });
    setSeekRequest({ positionSec: targetSec });
  }

  function handleError(): void {
    setActivePlayerId(null);
    showToast({ message: "Couldn't play this recording.", isError: true });
  }

  function startPlayback(): void {
    if (!uri) {
      files
        .getFileUri(getAudioFilePath(audioPath))
        .then((fileUri) => updatePlayback({ uri: fileUri }), handleError);
    }
    if (!isActive) seekTo(positionSec);
    setActivePlayerId(playerId);
    updatePlayback({ isPaused: false });
  }

  function handleEnd(): void {
    setActivePlayerId(null);
    updatePlayback({ positionSec: 0 });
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
        onPress={isPlaying ? pausePlayback : startPlayback}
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
          onLoad={(loadedSec) =>
            updatePlayback({ fileDurationSec: Number.isFinite(loadedSec) ? loadedSec : 0 })
          }
          onProgress={(currentSec) => updatePlayback({ positionSec: currentSec })}
          onPause={pausePlayback}
          onEnd={handleEnd}
          onError={handleError}
        />
      )}
    </View>
  );
}
