import { yieldToEventLoop } from '@/utils/concurrency';

import { analyzeText } from './engine';
import { loadLexiconSection } from './engine/language/lexicon';
import type { AnalysisContext } from './engine/types';
import { extractKeywords } from './personalization';

/** Each group holds about 3,000 words. */
const LEXICON_INITIAL_GROUPS = ['ab', 'c', 'de', 'fgh', 'ijklm', 'nopq', 'rt', 's', 'uvwxyz'];

/** Each text is the first to run a further part of the engine, or one of its large patterns. */
const WARM_UP_TEXTS = [
  'milk',
  'the gate is blue',
  'I need to call the vet',
  'pay the rent and remind me to book a table',
  'call mum tomorrow',
  'dentist on Friday at 5pm',
  'order 3 in March',
  'renew it by 3 March',
];

async function runPreparation(context: AnalysisContext): Promise<void> {
  const steps = [
    ...LEXICON_INITIAL_GROUPS.map((initials) => () => [...initials].forEach(loadLexiconSection)),
    ...WARM_UP_TEXTS.map((text) => () => analyzeText(text, context)),
    // Non-ASCII text needs the search tokenizer's Unicode pattern.
    () => extractKeywords('café'),
  ];
  await yieldToEventLoop();
  for (const runStep of steps) {
    runStep();
    await yieldToEventLoop();
  }
}

let preparation: Promise<void> | undefined;

/** Spreads the engine's first-use cost over short tasks, once per process. It changes no result. */
export function prepareEngine(context: AnalysisContext): Promise<void> {
  return (preparation ??= runPreparation(context));
}
