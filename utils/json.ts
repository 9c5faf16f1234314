import type { z } from 'zod/v3';

/** Null when `json` is malformed or does not match `schema`. */
export function parseJson<Value>(
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>,
  json: string,
): Value | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
