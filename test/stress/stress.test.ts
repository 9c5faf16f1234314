import { expect, test } from 'vitest';

import { OPERATION_NAMES } from './protocol';
import { formatReport } from './report';
import { runStress } from './runStress';

const OPTIONS = { seed: 1, killCount: 0, fullDiskCount: 0, concurrency: 1 };

test('a kill inside each operation loses nothing', async () => {
  const results = await runStress({ ...OPTIONS, killCount: OPERATION_NAMES.length });

  expect(results.flatMap((result) => result.problems)).toEqual([]);
  expect(results.flatMap((result) => result.operation ?? [])).toEqual(OPERATION_NAMES);
  expect(formatReport(results)).toMatch(/\n7 kills, 0 lost$/);
});

test('a full disk during each operation loses nothing', async () => {
  const results = await runStress({ ...OPTIONS, fullDiskCount: OPERATION_NAMES.length });

  expect(results.flatMap((result) => result.problems)).toEqual([]);
  expect(results.map((result) => result.operation)).toEqual(OPERATION_NAMES);
});
