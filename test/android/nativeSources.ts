import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIRECTORY = join(fileURLToPath(import.meta.url), '../../..');
export const MODULE_DIRECTORY = join(PROJECT_DIRECTORY, 'modules/ohalso');
export const MODULE_SOURCE_DIRECTORY = join(MODULE_DIRECTORY, 'android/src/main');

export function readText(...pathSegments: string[]) {
  return readFileSync(join(...pathSegments), 'utf8');
}

export function listFilePaths(directory: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => join(directory, relativePath))
    .filter((path) => statSync(path).isFile());
}

/** Each match's groups, joined by `/`. Throws without a match, so no test passes vacuously. */
export function extractMatches(text: string, pattern: RegExp) {
  const matches = [...text.matchAll(pattern)].map((match) => match.slice(1).join('/'));
  if (matches.length === 0) throw new Error(`No match for ${pattern}`);
  return matches;
}

export const kotlinSources = listFilePaths(join(MODULE_SOURCE_DIRECTORY, 'java')).map((path) =>
  readText(path),
);

/** Fully qualified names of the public top-level declarations. */
export const kotlinDeclarations = kotlinSources.flatMap((source) => {
  const [packageName] = extractMatches(source, /^package (.+)$/gm);
  const pattern = /^(?:data |enum |const |suspend )?(?:class|object|fun|val) (?:\w+\.)?(\w+)/gm;
  return extractMatches(source, pattern).map((name) => `${packageName}.${name}`);
});
