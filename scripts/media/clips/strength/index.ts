export { sidePlank } from './sidePlank';
