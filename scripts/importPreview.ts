/** Prints the records that the app's readers find in a file. Stores nothing. */
import { statSync } from 'node:fs';
import { basename, dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { describeAmbiguousDate, describeNotice } from '@/services/transfer/importText';
import { readImportFile } from '@/services/transfer/reading/readImportFile';
import { createNodeFileStore } from '@/test/support/nodeFileStore';
import type { ReadOptions } from '@/types/transfer';
import { getUserMessage } from '@/utils/errors';

const USAGE = 'Usage: npm run -s import-preview -- FILE [--day-first | --month-first] [--lines]';

function parseArguments(): { filePath: string; options: ReadOptions } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'day-first': { type: 'boolean' },
      'month-first': { type: 'boolean' },
      lines: { type: 'boolean' },
    },
  });
  const [path] = positionals;
  if (!path || positionals.length > 1 || (values['day-first'] && values['month-first'])) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the project root; INIT_CWD is the directory of the caller.
  const filePath = resolve(process.env.INIT_CWD ?? '.', path);
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`There is no file at ${path}.`);
  }
  const options: ReadOptions = { isCapturePerLine: values.lines };
  if (values['day-first']) options.dateOrder = 'dayFirst';
  if (values['month-first']) options.dateOrder = 'monthFirst';
  return { filePath, options };
}

async function main(): Promise<void> {
  const { filePath, options } = parseArguments();
  const fileName = basename(filePath);
  const now = new Date();
  const result = await readImportFile(createNodeFileStore(dirname(filePath)), fileName, {
    fileName,
    options,
    time: {
      createdAt: now.toISOString(),
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      utcOffsetMin: -now.getTimezoneOffset(),
    },
    reportProgress: () => undefined,
  });
  if (result.ambiguousDate && !options.dateOrder) {
    const question = describeAmbiguousDate(result.ambiguousDate);
    throw new Error(`${question} Pass --day-first or --month-first.`);
  }

  const output = {
    formats: result.formats,
    records: result.records.map((record) => ({ ...record, fingerprint: undefined })),
    notices: result.notices.map((notice) => ({ ...notice, message: describeNotice(notice) })),
  };
  console.log(JSON.stringify(output, null, 2));
}

main().catch((error: Error) => {
  console.error(getUserMessage(error, error.message));
  process.exitCode = 1;
});
