import { spawnSync } from 'node:child_process';

import { describe, expect, test } from 'vitest';

const VALID_LINE = '{"text":"pay rent by 4/5 #home","now":"2027-03-03T14:05"}';

function runSuggest(input: string) {
  return spawnSync('npm', ['run', '-s', 'suggest'], { input, encoding: 'utf8' });
}

describe('npm run suggest', () => {
  test('prints one line for each line of a file saved on Windows', () => {
    const expectedLine =
      '{"items":[{"type":"task","title":"Pay rent","due":"2027-04-05","repeat":null,"tags":["home"]}]}\n';
    expect(runSuggest(`\uFEFF${VALID_LINE}\r\n${VALID_LINE}\r\n\r\n`)).toMatchObject({
      status: 0,
      stdout: expectedLine.repeat(2),
    });
  });

  test.each([
    ['buy milk', 'invalid JSON'],
    ['{"now":"2027-03-03T14:05"}', '"text" must be a string'],
    ['{"text":"milk","now":"2027-02-30T14:05"}', '"now" must be a local time'],
  ])('names the line and the cause for %s', (line, cause) => {
    expect(runSuggest(`${VALID_LINE}\n${line}\n`)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`line 2: ${cause}`),
    });
  });
});
