import { type KeyValueStore, readStoredValue, writeStoredValue } from '@/storage/KeyValueStore';
import type { z } from 'zod';

interface PersistedState<State> {
  get(): State;
  update(changes: Partial<State>): void;
}

/**
 * Holds a fake's state in memory, and in `keyValueStore` if given, so that it survives a reload of the preview.
 * Every field of `schema` must have a default.
 */
export function createPersistedState<State>(
  key: string,
  schema: z.ZodType<State>,
  keyValueStore: KeyValueStore | undefined,
  initialValues: Partial<State> = {},
): PersistedState<State> {
  let state = (keyValueStore && readStoredValue(keyValueStore, key, schema)) ?? schema.parse(initialValues);

  return {
    get: () => state,
    update(changes) {
      state = schema.parse({ ...state, ...changes });
      if (keyValueStore) writeStoredValue(keyValueStore, key, state);
    },
  };
}
