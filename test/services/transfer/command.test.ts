import { spawnSync } from 'node:child_process';

import { expect, test } from 'vitest';

const runCommand = (filePath) =>
  spawnSync('npm', ['run', '-s', 'import-preview', '--', filePath], { encoding: 'utf8' });

test('import-preview prints the records as JSON', () => {
  const { records } = JSON.parse(runCommand('test/fixtures/import/todo.txt').stdout);
  expect(records[0]).toMatchObject({ dueAt: '2027-01-28', repeatRule: 'FREQ=MONTHLY' });
});

test('import-preview fails with the message of the app', () => {
  expect(runCommand('package.json')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("This JSON file isn't from Google Keep"),
  });
});
