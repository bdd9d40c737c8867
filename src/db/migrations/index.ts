import { INITIAL_SCHEMA } from './001_initialSchema';

/** The SQL at index N takes the database from version N to N + 1. Never edit a released migration; append one. */
export const SCHEMA_MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
