import { z } from 'zod/v3';

import { UserFacingError } from '@/utils/errors';

export const optionalString = z.string().nullish();
export const optionalNumber = z.number().nullish();
export const optionalBoolean = z.boolean().nullish();

type Schema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

/** An array that is empty when the field is absent. */
export function defineList<Value>(schema: Schema<Value>): Schema<Value[]> {
  return z
    .array(schema)
    .nullish()
    .transform((values) => values ?? []);
}

/** Validates the element at `index` of a file's list of items. */
export function parseElement<Value>(schema: Schema<Value>, element: unknown, index: number): Value {
  const result = schema.safeParse(element);
  if (result.success) return result.data;
  const fieldPath = result.error.issues[0]?.path.join('.') || 'content';
  throw new UserFacingError(
    `Element ${index} has an invalid ${fieldPath}`,
    `Item ${index + 1} in this file can't be read: its “${fieldPath}” is missing or damaged.`,
  );
}
