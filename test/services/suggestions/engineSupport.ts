import { analyzeText } from '@/services/suggestions/engine';
import type { AnalysisContext } from '@/services/suggestions/engine/types';

/** A Wednesday afternoon. */
export const NOW = '2027-03-03T14:05';

export function analyzeCapture(text: string, context: Partial<AnalysisContext> = {}) {
  return analyzeText(text, { now: NOW, isDayFirst: true, hasTaskHint: false, ...context });
}
