import { readFileSync } from 'node:fs';

import { expect, jest, test } from '@jest/globals';

const [, packageList] = /CONSTANT_REEXPORT_PACKAGES = \[(.+?)\]/s.exec(
  readFileSync('babel.config.js', 'utf8'),
)!;

// With Babel's `constantReexports`, a re-export inside an import cycle stays undefined.
test.each([...packageList!.match(/[^\s',]+/g)!])('%s has no undefined export', (packageName) => {
  const exports = jest.requireActual<Record<string, unknown>>(packageName);

  expect(Object.keys(exports).filter((name) => exports[name] === undefined)).toEqual([]);
});
