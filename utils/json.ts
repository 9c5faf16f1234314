import type { z } from 'zod/v3';

/** Returns undefined when `text` is not JSON. */
export function tryParseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Null when `json` is malformed or does not match `schema`. */
export function parseJson<Value>(
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>,
  json: string,
): Value | null {
  return schema.safeParse(tryParseJson(json)).data ?? null;
}
