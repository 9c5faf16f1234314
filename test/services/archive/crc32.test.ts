import { crc32 } from 'node:zlib';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { updateCrc32 } from '@/services/archive/crc32';

test("the checksum equals zlib's wherever the bytes are split", () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 2000, size: 'max' }), fc.nat(50), (bytes, offset) => {
      const headCrc = updateCrc32(0, bytes.subarray(0, offset));

      expect(updateCrc32(headCrc, bytes.subarray(offset))).toBe(crc32(bytes));
    }),
    { seed: 1, numRuns: 500 },
  );
});
