import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join, resolve } from 'node:path';

import { generateWavBytes } from '@/dev/sampleData/generatedAudio';

// The headless shell is first, because it has no browser UI to draw.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const MICROPHONE_INPUT_MS = 20_000;

export function findChromium() {
  const directories: string[] = (process.env.PATH ?? '').split(delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

/** Writes the audio that Chromium loops as its microphone, and returns the file's path. */
export function writeMicrophoneInput() {
  const filePath = resolve(__dirname, '../../../.cache/microphone-input.wav');
  if (!existsSync(filePath)) {
    mkdirSync(dirname(filePath), { recursive: true });
    writeFileSync(filePath, generateWavBytes(MICROPHONE_INPUT_MS));
  }
  return filePath;
}
