import type { z } from 'zod/v3';

import { tryParseJson } from '@/utils/json';

import { InvalidAnswerError } from './aiErrors';

const THINK_START_TAG = '<think>';
const THINK_END_TAG = '</think>';

/**
 * Removes leading reasoning, whose start tag some chat templates omit. Tags inside the JSON are
 * the user's own text and are kept.
 */
function removeReasoning(answer: string): string {
  if (answer.startsWith('{') || answer.startsWith('```')) return answer;
  const endIndex = answer.indexOf(THINK_END_TAG);
  if (endIndex >= 0) return answer.slice(endIndex + THINK_END_TAG.length);
  return answer.startsWith(THINK_START_TAG) ? '' : answer;
}

/** The first balanced `{…}`, which skips code fences and prose. Empty when there is none. */
function findFirstObject(text: string): string {
  const startIndex = text.indexOf('{');
  if (startIndex < 0) return '';
  let depth = 0;
  let isInString = false;
  for (let index = startIndex; index < text.length; index += 1) {
    const character = text[index];
    if (character === '"') isInString = !isInString;
    else if (isInString && character === '\\') index += 1;
    else if (!isInString && character === '{') depth += 1;
    else if (!isInString && character === '}') depth -= 1;
    if (depth === 0) return text.slice(startIndex, index + 1);
  }
  return '';
}

/** Extracts and validates the JSON object in a model's answer. Throws `InvalidAnswerError`. */
export function parseAnswer<Output>(
  answer: string,
  schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
): Output {
  const json = findFirstObject(removeReasoning(answer.trim()));
  const result = schema.safeParse(tryParseJson(json));
  if (!result.success) throw new InvalidAnswerError('answer has no JSON object matching schema');
  return result.data;
}
