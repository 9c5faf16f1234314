import type * as z from 'zod/mini';

/** Null when `json` is malformed or does not match `schema`. */
export function parseJson<Value>(schema: z.ZodMiniType<Value>, json: string): Value | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
