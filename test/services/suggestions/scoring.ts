import { analyzeText } from '@/services/suggestions/engine';

/** A missing key is not scored. A list holds every acceptable answer. */
interface LabelledExample {
  text: string;
  now: string;
  type?: 'task' | 'memory';
  due?: string | null | (string | null)[];
  repeat?: string | null | string[];
  items?: number;
}

export function parseExamples(jsonLines: string): LabelledExample[] {
  return jsonLines
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => JSON.parse(line));
}

/** Maps each measure that the example is labelled for to whether the engine is correct. */
function evaluateExample({ text, now, type, due, repeat, items }: LabelledExample) {
  const thoughts = analyzeText(text, { now, isDayFirst: false, hasTaskHint: false });
  const actualDue = thoughts.find((thought) => thought.due)?.due ?? null;
  const actualRepeat = thoughts.find((thought) => thought.repeat)?.repeat ?? null;

  const isCorrectByMeasure: Record<string, boolean> = {};
  if (type) isCorrectByMeasure.type = thoughts[0]?.type === type;
  if (due) isCorrectByMeasure.dueExact = [due].flat().includes(actualDue);
  if (due === null) isCorrectByMeasure.noFalseDate = actualDue === null;
  if (repeat) isCorrectByMeasure.repeat = [repeat].flat().includes(actualRepeat ?? '');
  if (repeat === null) isCorrectByMeasure.noFalseRepeat = actualRepeat === null;
  if (items === 1) isCorrectByMeasure.keptWhole = thoughts.length <= 1;
  else if (items) isCorrectByMeasure.rambleCount = thoughts.length === items;
  return isCorrectByMeasure;
}

export function scoreExamples(examples: LabelledExample[]) {
  const scores: Record<string, { totalCount: number; missedTexts: string[] }> = {};
  for (const example of examples) {
    for (const [measure, isCorrect] of Object.entries(evaluateExample(example))) {
      const score = (scores[measure] ??= { totalCount: 0, missedTexts: [] });
      score.totalCount += 1;
      if (!isCorrect) score.missedTexts.push(example.text);
    }
  }
  return scores;
}
