// Usage: npm run stress -- [--seed N] [--kills N] [--full-disks N] [--concurrency N]

import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import { formatReport } from './report';
import { runStress } from './runStress';

const TRIALS_PER_PROGRESS_LINE = 100;

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: String(randomInt(1_000_000)) },
    kills: { type: 'string', default: '1000' },
    'full-disks': { type: 'string', default: '120' },
    concurrency: { type: 'string', default: '2' },
  },
});

function readInteger(name: keyof typeof values, minimum = 0) {
  const value = Number(values[name]);
  if (Number.isSafeInteger(value) && value >= minimum) return value;
  console.error(`--${name} must be an integer of at least ${minimum}, not "${values[name]}"`);
  return process.exit(2);
}

async function main() {
  const options = {
    seed: readInteger('seed'),
    killCount: readInteger('kills'),
    fullDiskCount: readInteger('full-disks'),
    concurrency: readInteger('concurrency', 1),
  };
  console.log(`Seed ${options.seed}`);
  let trialCount = 0;
  const results = await runStress({
    ...options,
    onResult({ problems }) {
      trialCount += 1;
      for (const problem of problems) console.log(problem);
      if (trialCount % TRIALS_PER_PROGRESS_LINE === 0) console.log(`${trialCount} trials checked`);
    },
  });
  console.log(formatReport(results));
  if (results.some((result) => result.problems.length > 0)) process.exitCode = 1;
}

void main();
