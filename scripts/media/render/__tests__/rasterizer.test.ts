import { assert, double, property } from 'fast-check';

import { clearVisibilityBuffer, createVisibilityBuffer, NO_TRIANGLE, rasterizeTriangles } from '../rasterizer';

const SIZE = 8;

function drawTriangles(vertices, indices, floorInverseDepth = 0) {
  const buffer = createVisibilityBuffer(SIZE, SIZE);
  const floorInverseDepths = new Float32Array(SIZE).fill(floorInverseDepth);
  rasterizeTriangles(buffer, Float32Array.from(vertices), Uint32Array.from(indices), floorInverseDepths);
  return buffer;
}

function createCoveringTriangle(inverseDepth) {
  return [-1, -1, inverseDepth, -1, 3 * SIZE, inverseDepth, 3 * SIZE, -1, inverseDepth];
}

function listVisibleTriangles(buffer) {
  return [...new Set(buffer.triangles)];
}

test('triangles that share edges leave no gap', () => {
  const coordinate = double({ min: 0, max: SIZE - 1, noNaN: true });
  assert(
    property(coordinate, coordinate, (x, y) => {
      const vertices = [x, y, 1, -1, -1, 1, -1, SIZE, 1, SIZE, SIZE, 1, SIZE, -1, 1];
      const buffer = drawTriangles(vertices, [0, 1, 2, 0, 2, 3, 0, 3, 4, 0, 4, 1]);
      expect(listVisibleTriangles(buffer)).not.toContain(NO_TRIANGLE);
    }),
  );
});

test('the nearest triangle is visible', () => {
  const vertices = [0.2, 0.5, 0.3].flatMap(createCoveringTriangle);
  expect(listVisibleTriangles(drawTriangles(vertices, [0, 1, 2, 3, 4, 5, 6, 7, 8]))).toEqual([1]);
});

test('a clockwise triangle is culled', () => {
  expect(listVisibleTriangles(drawTriangles(createCoveringTriangle(1), [0, 2, 1]))).toEqual([NO_TRIANGLE]);
});

test('a triangle behind the floor is hidden', () => {
  expect(listVisibleTriangles(drawTriangles(createCoveringTriangle(0.2), [0, 1, 2], 0.3))).toEqual([NO_TRIANGLE]);
});

test('clearing restores an empty buffer', () => {
  const buffer = drawTriangles([1, 1, 1, 2, 6, 1, 7, 3, 1], [0, 1, 2]);
  clearVisibilityBuffer(buffer);
  expect(buffer).toEqual(createVisibilityBuffer(SIZE, SIZE));
});
