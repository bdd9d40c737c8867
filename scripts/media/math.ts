// The package's main entry also loads its WebGL renderer, which adds 2 MB for Jest to transform.
export { PerspectiveCamera } from 'three/src/cameras/PerspectiveCamera.js';
export { Box3 } from 'three/src/math/Box3.js';
export { Euler } from 'three/src/math/Euler.js';
export { CubicInterpolant } from 'three/src/math/interpolants/CubicInterpolant.js';
export { MathUtils } from 'three/src/math/MathUtils.js';
export { Quaternion } from 'three/src/math/Quaternion.js';
export { Vector3, type Vector3Tuple } from 'three/src/math/Vector3.js';
export { Vector4 } from 'three/src/math/Vector4.js';

export const MM_PER_METER = 1000;
