export { MAX_QUERY_LENGTH, type MovementFilter, searchMovements } from './searchMovements';
