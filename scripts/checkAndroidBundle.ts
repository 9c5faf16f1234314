// Exports the Android release bundle and checks its contents and size. Needs no Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 6;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench|scripts)\//;

/** Returns the path of the Hermes bytecode file. */
function exportBundle(outputDirectory: string): string {
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory],
    { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const filePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  const bytecodePath = filePaths.find((filePath) => filePath.endsWith('.hbc'));
  if (!bytecodePath) throw new Error(`No .hbc file in ${outputDirectory}`);
  return join(outputDirectory, bytecodePath);
}

function checkSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  // Without this, a change in the format of the paths would make the next check always pass.
  if (!sources.includes('/index.ts')) throw new Error('The source map does not list /index.ts');
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The Android bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`Android bundle: ${sources.length} modules, none from dev/ or test/`);
}

function checkSize(bytecodePath: string): void {
  const sizeMb = statSync(bytecodePath).size / BYTES_PER_MB;
  console.log(`Android bytecode: ${sizeMb.toFixed(2)} MB (limit ${MAX_BYTECODE_MB} MB)`);
  if (sizeMb > MAX_BYTECODE_MB) throw new Error(`The bytecode exceeds ${MAX_BYTECODE_MB} MB`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'ohalso-export-'));
try {
  const bytecodePath = exportBundle(outputDirectory);
  checkSources(`${bytecodePath}.map`);
  checkSize(bytecodePath);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
