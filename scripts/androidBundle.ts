import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const BYTES_PER_MB = 1_000_000;
export const MAX_BYTECODE_MB = 6;

/** Exports the Android release bundle, and returns the path of its Hermes bytecode file. */
export function exportBytecode(outputDirectory: string): string {
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory],
    { stdio: 'pipe', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const filePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  const bytecodePath = filePaths.find((filePath) => filePath.endsWith('.hbc'));
  if (!bytecodePath) throw new Error(`No .hbc file in ${outputDirectory}`);
  return join(outputDirectory, bytecodePath);
}

export function getSizeMb(filePath: string): number {
  return statSync(filePath).size / BYTES_PER_MB;
}
