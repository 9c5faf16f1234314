import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { createTemporaryDirectory } from '@/test/support/testApp';

import { createAppWithItems, saveArchive } from './support';

test('unzip and sqlite3 open the archive', async () => {
  const archivePath = await saveArchive(await createAppWithItems('pä ß 🔑'));
  const outputDirectory = createTemporaryDirectory();

  execFileSync('unzip', ['-q', archivePath, '-d', outputDirectory]);
  const output = execFileSync('sqlite3', [
    join(outputDirectory, 'ohalso.db'),
    'SELECT title FROM tasks',
  ]);

  expect(output.toString()).toBe('pä ß 🔑\n');
});
