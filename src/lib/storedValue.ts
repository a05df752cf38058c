import { z } from 'zod';

import type { KeyValueStorage } from './services';

/** Each key has its own version, which starts at 1. */
export function serializeValue(value: unknown, version = 1): string {
  return JSON.stringify({ version, value });
}

export function createRecordSchema<Value>(
  version: number,
  valueSchema: z.ZodType<Value>,
): z.ZodType<Value> {
  return z
    .object({ version: z.literal(version), value: valueSchema })
    .transform((record) => record.value);
}

/** Resolves with undefined if `key` is absent. Rejects if its record is unreadable or invalid. */
export async function readRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  recordSchema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const text = await storage.getItem(key);
  return text === null ? undefined : recordSchema.parse(JSON.parse(text));
}

/** Like `readRecord`, for a key that has only version 1. */
export function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
  valueSchema: z.ZodType<Value>,
): Promise<Value | undefined> {
  return readRecord(storage, key, createRecordSchema(1, valueSchema));
}
