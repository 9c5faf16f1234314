/** Amplitudes at or below this level, in dBFS, are silence. The Kotlin recorder uses the same. */
const NOISE_FLOOR_DB = -60;

/** Maps a linear amplitude to a bar height from 0 to 1 on a decibel scale. */
export function convertAmplitudeToLevel(amplitude: number): number {
  const level = 1 - (20 * Math.log10(amplitude)) / NOISE_FLOOR_DB;
  return Math.round(Math.min(1, Math.max(0, level)) * 100) / 100;
}

/** Returns `levelCount` levels, each the peak of its interval of `levels`. Empty stays empty. */
export function resampleLevels(levels: readonly number[], levelCount: number): number[] {
  if (levels.length === 0) return [];
  return Array.from({ length: levelCount }, (_, index) => {
    const start = Math.floor((index * levels.length) / levelCount);
    const end = Math.floor(((index + 1) * levels.length) / levelCount);
    return Math.max(...levels.slice(start, Math.max(end, start + 1)));
  });
}
