export { clamshell } from './clamshell';
export { gluteBridge } from './gluteBridge';
export { rollUp } from './rollUp';
export { spineTwist } from './spineTwist';
export { swan } from './swan';
export { theHundred } from './theHundred';
