import { validateText } from '@/services/items/itemValidation';
import type { TaskStep } from '@/types/items';
import { UserFacingError } from '@/utils/errors';
import { collapseWhitespace } from '@/utils/text';

export const MAX_STEP_COUNT = 200;
export const STEP_LIMIT_MESSAGE = `A task can have up to ${MAX_STEP_COUNT} steps.`;

// A bullet or number needs a following space, so "-5 degrees" and "1.5 litres" stay intact.
const LIST_MARKER_PATTERN = /^(?:[-*+•◦–—]|\d{1,3}[.)])(?: |$)/;
const CHECKBOX_PATTERN = /^(?:\[[ x]?\]|[☐☑✓✔✅]\uFE0F?) ?/i;
const CHECKED_PATTERN = /^(?:\[x\]|[☑✓✔✅])/i;

/** One step per non-blank line, without its list marker. A checked box makes the step done. */
export function parseStepLines(text: string, generateId: () => string): TaskStep[] {
  return text.split(/[\r\n\u2028\u2029]+/).flatMap((line) => {
    const content = collapseWhitespace(line).replace(LIST_MARKER_PATTERN, '');
    const stepText = content.replace(CHECKBOX_PATTERN, '');
    return stepText
      ? { id: generateId(), text: stepText, done: CHECKED_PATTERN.test(content) }
      : [];
  });
}

/**
 * Puts each step on one line and drops blank steps. `storedStepCount` can exceed `MAX_STEP_COUNT`
 * after an import; such a task stays editable but cannot gain steps.
 */
export function validateSteps(steps: readonly TaskStep[], storedStepCount: number): TaskStep[] {
  if (steps.length > Math.max(MAX_STEP_COUNT, storedStepCount)) {
    throw new UserFacingError(
      `steps.length ${steps.length} exceeds MAX_STEP_COUNT ${MAX_STEP_COUNT}`,
      STEP_LIMIT_MESSAGE,
    );
  }
  return steps
    .map((step) => ({ ...step, text: collapseWhitespace(validateText(step.text)) }))
    .filter((step) => step.text !== '');
}

export function findNextStep(steps: readonly TaskStep[]): TaskStep | undefined {
  return steps.find((step) => !step.done);
}

export function countDoneSteps(steps: readonly TaskStep[]): number {
  return steps.filter((step) => step.done).length;
}

export function updateStep(
  steps: readonly TaskStep[],
  id: string,
  patch: Partial<TaskStep>,
): TaskStep[] {
  return steps.map((step) => (step.id === id ? { ...step, ...patch } : step));
}
