/** Scores the suggestion engine on labelled JSONL files. See docs/suggestions.md for the format. */
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { parseExamples, scoreExamples } from '@/test/services/suggestions/scoring';

const DEFAULT_FILES = ['untuned-final', 'untuned-hard', 'untuned'].map(
  (name) => `test/fixtures/suggestions/${name}.jsonl`,
);

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { misses: { type: 'boolean' } },
});

for (const file of positionals.length > 0 ? positionals : DEFAULT_FILES) {
  console.log(file);
  const scores = scoreExamples(parseExamples(readFileSync(file, 'utf8')));
  for (const [measure, { totalCount, missedTexts }] of Object.entries(scores)) {
    const correctCount = totalCount - missedTexts.length;
    const percentage = ((100 * correctCount) / totalCount).toFixed(1);
    console.log(`  ${measure.padEnd(14)}${percentage.padStart(6)}%  ${correctCount}/${totalCount}`);
    if (values.misses) for (const text of missedTexts) console.log(`    ${JSON.stringify(text)}`);
  }
}
