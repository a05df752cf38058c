import { z } from 'zod';

import type { KeyValueStorage } from './services';

const STORAGE_VERSION = 1;

export function serializeValue(value: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, value });
}

/** Resolves with undefined if `key` is absent. Rejects if its value is unreadable or invalid. */
export async function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const text = await storage.getItem(key);
  if (text === null) return undefined;
  const recordSchema = z.object({ version: z.literal(STORAGE_VERSION), value: schema });
  return recordSchema.parse(JSON.parse(text)).value;
}
