// Exports the Android release bundle and checks its contents and size. Needs no Android SDK.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { exportBytecode, getSizeMb, MAX_BYTECODE_MB } from './androidBundle';

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench|scripts)\//;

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
  const sizeMb = getSizeMb(bytecodePath);
  console.log(`Android bytecode: ${sizeMb.toFixed(2)} MB (limit ${MAX_BYTECODE_MB} MB)`);
  if (sizeMb > MAX_BYTECODE_MB) throw new Error(`The bytecode exceeds ${MAX_BYTECODE_MB} MB`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'ohalso-export-'));
try {
  const bytecodePath = exportBytecode(outputDirectory);
  checkSources(`${bytecodePath}.map`);
  checkSize(bytecodePath);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
