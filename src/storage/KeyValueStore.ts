import type { MMKV } from 'react-native-mmkv';
import type { z } from 'zod';

import { logFailure } from '@/utils/logFailure';

export type KeyValueStore = Pick<MMKV, 'getString' | 'set' | 'remove' | 'getAllKeys'>;

/** Returns the JSON value at `key`, or null if it is absent or fails `schema`. */
export function readStoredValue<Value>(store: KeyValueStore, key: string, schema: z.ZodType<Value>): Value | null {
  const json = store.getString(key);
  if (json === undefined) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    logFailure(`Parsing the stored value "${key}"`, error);
    return null;
  }
}

export function writeStoredValue(store: KeyValueStore, key: string, value: unknown): void {
  store.set(key, JSON.stringify(value));
}
