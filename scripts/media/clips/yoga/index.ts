export { catCow } from './catCow';
export { childsPose } from './childsPose';
export { downwardDog } from './downwardDog';
export { lowLunge } from './lowLunge';
export { warrior2 } from './warrior2';
