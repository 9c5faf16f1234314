import { join } from 'node:path';

import { transformSync } from '@babel/core';
import { describe, expect, test } from 'vitest';

import { extractMatches, PROJECT_DIRECTORY } from './nativeSources';

const WORKLET_SOURCE = `
  export function addPair([left, right]) {
    'worklet';
    return left + right;
  }
`;
const RELEASE_CALLER = { name: 'metro', platform: 'android', engine: 'hermes', isDev: false };

function compileLibraryWorklet() {
  return transformSync(WORKLET_SOURCE, {
    cwd: PROJECT_DIRECTORY,
    filename: join(PROJECT_DIRECTORY, 'node_modules/react-native-reanimated/src/index.ts'),
    envName: 'production',
    caller: RELEASE_CALLER,
  })!.code!;
}

describe("a library's worklet", () => {
  test('has a factory without an array pattern', () => {
    expect(compileLibraryWorklet()).toMatch(/Factory\(\w+\)/);
  });

  test('reaches the UI runtime unchanged', () => {
    const [workletCode] = extractMatches(compileLibraryWorklet(), /code: ?"(.+?)"/g);
    expect(workletCode).toContain('([left,right]){return left+right;}');
  });
});
