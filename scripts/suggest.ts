/** Reads JSON lines with `text` and `now` from stdin and prints the engine's items for each. */
import { createInterface } from 'node:readline';

import { z } from 'zod';

import { analyzeText } from '@/services/suggestions/engine';
import { isDayFirstLocale } from '@/services/suggestions/textOrigin';

const NOW_ERROR = '"now" must be a local time in the form YYYY-MM-DDTHH:mm';

const requestSchema = z.object(
  {
    text: z.string('"text" must be a string'),
    now: z.iso
      .datetime({ local: true, precision: -1, error: NOW_ERROR })
      .refine((now) => !now.endsWith('Z'), NOW_ERROR),
    locale: z.string('"locale" must be a language tag such as en-GB').default('en-US'),
  },
  'expected a JSON object with "text" and "now"',
);

function answerLine(line: string): string {
  const { text, now, locale } = requestSchema.parse(JSON.parse(line));
  const context = { now, isDayFirst: isDayFirstLocale(locale), hasTaskHint: false };
  const items = analyzeText(text, context).map(({ type, title, due, repeat, tags }) => ({
    type,
    title,
    due,
    repeat,
    tags,
  }));
  return JSON.stringify({ items });
}

function describeInputError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return [...new Set(error.issues.map((issue) => issue.message))].join('; ');
  }
  if (error instanceof SyntaxError) return `invalid JSON (${error.message})`;
  throw error;
}

async function main(): Promise<void> {
  let lineNumber = 0;
  for await (const rawLine of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber += 1;
    // trim() also removes a byte order mark.
    const line = rawLine.trim();
    if (!line) continue;
    try {
      console.log(answerLine(line));
    } catch (error) {
      console.error(`suggest: line ${lineNumber}: ${describeInputError(error)}`);
      process.exitCode = 1;
      process.stdin.destroy();
      return;
    }
  }
}

void main();
