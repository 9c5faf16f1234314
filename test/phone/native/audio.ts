// The native half of expo-audio.
import { createNativeModule, createPermissionResponse } from './nativeModule';

export const audioState = { isPermissionGranted: true, recorders: [] as AudioRecorder[] };

export function resetAudio() {
  audioState.isPermissionGranted = true;
  audioState.recorders = [];
}

class AudioRecorder extends globalThis.expo.EventEmitter<{
  recordingStatusUpdate(status: { isFinished: boolean }): void;
}> {
  currentTime = 0;
  isRecording = false;
  isReleased = false;
  preparedOptions: object | null = null;

  constructor() {
    super();
    audioState.recorders.push(this);
  }

  async prepareToRecordAsync(options: object) {
    this.preparedOptions = options;
  }

  record() {
    this.isRecording = this.preparedOptions !== null;
  }

  getStatus() {
    if (this.isReleased) throw new Error('AudioRecorder was already released');
    return { isRecording: this.isRecording, metering: -20 };
  }

  async stop() {
    this.isRecording = false;
    this.emit('recordingStatusUpdate', { isFinished: true });
  }

  release() {
    this.isRecording = false;
    this.isReleased = true;
  }
}

const getPermission = async () => createPermissionResponse(audioState.isPermissionGranted);

export const audioModule = createNativeModule({
  AudioRecorder,
  AudioPlayer: class {},
  AudioPlaylist: class {},
  setAudioModeAsync: async () => {},
  getRecordingPermissionsAsync: getPermission,
  requestRecordingPermissionsAsync: getPermission,
});
