import { getAudioFilePath } from '@/services/audio/audioFiles';
import type { FileStore } from '@/types/files';
import type { RecordingRequest, RecordingSession } from '@/types/recorder';
import type { Clock } from '@/types/system';

/** Records for as long as `clock` advances, at the current `amplitude`. */
export function createFakeRecorder(files: FileStore, clock: Clock) {
  const recorder = {
    amplitude: 0.5,
    requests: [] as RecordingRequest[],

    async startRecording(request: RecordingRequest): Promise<RecordingSession> {
      recorder.requests.push(request);
      const startMs = clock.getNow().getTime();
      const getDurationMs = () => clock.getNow().getTime() - startMs;
      return {
        getDurationMs,
        getAmplitude: () => recorder.amplitude,
        async stop() {
          const audio = { audioPath: `${request.id}.m4a`, durationMs: getDurationMs() };
          await files.writeText(getAudioFilePath(audio.audioPath), `audio of ${request.id}`);
          return audio;
        },
        cancel: async () => {},
      };
    },
    interruptRecording: (): void => recorder.requests.at(-1)?.onEnded(),
  };
  return recorder;
}
