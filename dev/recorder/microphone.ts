import { LIMITS } from '@/constants/limits';
import { UserFacingError } from '@/utils/errors';

const MAX_SAMPLE_VALUE = 32767;

const PROCESSOR_NAME = 'sample-forwarder';
const PROCESSOR_SOURCE = `
  registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
    process([[samples]]) {
      if (samples) this.port.postMessage(samples);
      return true;
    }
  });
`;

export function getPeakAmplitude(samples: Int16Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0) / MAX_SAMPLE_VALUE;
}

async function requestAudioStream(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: true });
  } catch (error) {
    throw new UserFacingError(
      'getUserMedia rejected',
      "This browser has no microphone, or doesn't allow this page to use it.",
      { cause: error },
    );
  }
}

/** Streams the real microphone as mono 16-bit samples. Resolves to a function that closes it. */
export async function openMicrophone(
  onSamples: (samples: Int16Array) => void,
): Promise<() => Promise<void>> {
  const stream = await requestAudioStream();
  const context = new AudioContext({ sampleRate: LIMITS.audioSampleRateHz });
  const moduleUrl = URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' }));
  await context.audioWorklet.addModule(moduleUrl);
  URL.revokeObjectURL(moduleUrl);

  const processor = new AudioWorkletNode(context, PROCESSOR_NAME, { numberOfOutputs: 0 });
  processor.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
    onSamples(
      Int16Array.from(data, (value) => Math.max(-1, Math.min(1, value)) * MAX_SAMPLE_VALUE),
    );
  };
  context.createMediaStreamSource(stream).connect(processor);

  return async () => {
    processor.port.onmessage = null;
    for (const track of stream.getTracks()) track.stop();
    await context.close();
  };
}
