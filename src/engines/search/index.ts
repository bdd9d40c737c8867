export { MAX_QUERY_LENGTH, searchMovements } from './searchMovements';
