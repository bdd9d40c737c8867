export { birdDog } from './birdDog';
export { tree } from './tree';
