import type { z } from 'zod';

/** What a JSON text holds, or null if it is missing, damaged or not of this shape. */
export function parseJson<T>(schema: z.ZodType<T>, text: string | null | undefined): T | null {
  try {
    return text ? schema.parse(JSON.parse(text)) : null;
  } catch {
    return null;
  }
}
