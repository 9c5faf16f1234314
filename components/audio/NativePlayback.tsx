import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';

import { useStyles } from './NativePlayback.styles';

const PROGRESS_INTERVAL_SEC = 0.1;

interface NativePlaybackProps {
  uri: string;
  isPlaying: boolean;
  playbackRate: number;
  /** Each new object causes one seek. */
  seekRequest: { positionSec: number };
  onLoad(durationSec: number): void;
  onProgress(positionSec: number): void;
  /** Also fires when the system pauses playback, as for a call. */
  onPause(): void;
  onEnd(): void;
  onError(): void;
}

type PlayerSettings = Partial<
  Pick<VideoPlayer, 'currentTime' | 'playbackRate' | 'preservesPitch' | 'timeUpdateEventInterval'>
>;

function configurePlayer(player: VideoPlayer, settings: PlayerSettings): void {
  Object.assign(player, settings);
}

/** Also reports the current status, because the player starts loading before effects run. */
function subscribeToStatus(
  player: VideoPlayer,
  listener: (status: VideoPlayerStatus) => void,
): () => void {
  const subscription = player.addListener('statusChange', ({ status }) => listener(status));
  listener(player.status);
  return () => subscription.remove();
}

/** Holds one expo-video player while it is mounted, and draws nothing. */
export function NativePlayback({
  uri,
  isPlaying,
  playbackRate,
  seekRequest,
  onLoad,
  onProgress,
  onPause,
  onEnd,
  onError,
}: NativePlaybackProps): ReactNode {
  const styles = useStyles();
  const player = useVideoPlayer(uri);
  const [isLoaded, setIsLoaded] = useState(false);
  // The status in event order. `player.status` can be ahead of an event that is still queued.
  const reportedStatusRef = useRef<VideoPlayerStatus>('idle');

  const handleStatus = useEffectEvent((status: VideoPlayerStatus) => {
    reportedStatusRef.current = status;
    if (status === 'error') onError();
    if (status !== 'readyToPlay' || isLoaded) return;
    setIsLoaded(true);
    onLoad(player.duration);
  });
  useEffect(() => subscribeToStatus(player, (status) => handleStatus(status)), [player]);

  useEventListener(player, 'playingChange', (event) => {
    // The player also stops briefly while it buffers after a seek; its status is then `loading`.
    if (!event.isPlaying && reportedStatusRef.current === 'readyToPlay') onPause();
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (isPlaying) onProgress(currentTime);
  });
  useEventListener(player, 'playToEnd', onEnd);

  useEffect(() => {
    if (isLoaded) configurePlayer(player, { playbackRate, preservesPitch: true });
  }, [player, isLoaded, playbackRate]);

  useEffect(() => {
    if (isLoaded) configurePlayer(player, { currentTime: seekRequest.positionSec });
  }, [player, isLoaded, seekRequest]);

  useEffect(() => {
    if (!isLoaded) return;
    configurePlayer(player, { timeUpdateEventInterval: isPlaying ? PROGRESS_INTERVAL_SEC : 0 });
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isLoaded, isPlaying]);

  return (
    <View aria-hidden style={styles.hidden}>
      <VideoView player={player} nativeControls={false} style={styles.hidden} />
    </View>
  );
}
