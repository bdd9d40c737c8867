/** Z-buffered scanline rasterizer. It records which triangle is visible at each sample and does no shading. */

export interface VisibilityBuffer {
  width: number;
  height: number;
  /** 1 / distance along the view axis, so a larger value is nearer. */
  inverseDepths: Float32Array;
  triangles: Int32Array;
  /** The written samples of row `y` lie from `rowStarts[y]` up to but excluding `rowEnds[y]`. */
  rowStarts: Int32Array;
  rowEnds: Int32Array;
}

export const NO_TRIANGLE = -1;

export function createVisibilityBuffer(width: number, height: number): VisibilityBuffer {
  return {
    width,
    height,
    inverseDepths: new Float32Array(width * height),
    triangles: new Int32Array(width * height).fill(NO_TRIANGLE),
    rowStarts: new Int32Array(height).fill(width),
    rowEnds: new Int32Array(height),
  };
}

export function clearVisibilityBuffer({
  width,
  height,
  inverseDepths,
  triangles,
  rowStarts,
  rowEnds,
}: VisibilityBuffer): void {
  for (let y = 0; y < height; y++) {
    inverseDepths.fill(0, y * width + rowStarts[y], y * width + rowEnds[y]);
    triangles.fill(NO_TRIANGLE, y * width + rowStarts[y], y * width + rowEnds[y]);
  }
  rowStarts.fill(width);
  rowEnds.fill(0);
}

/** Returns dx/dy of the edge between the vertices at offsets `from` and `to`. */
function computeSlope(vertices: Float32Array, from: number, to: number): number {
  return (vertices[to] - vertices[from]) / (vertices[to + 1] - vertices[from + 1]);
}

/**
 * Draws the triangles that are counterclockwise on the screen. `vertices` holds x, y and inverse depth, with samples
 * at integer coordinates and +y down. A sample behind `floorInverseDepths[y]` is hidden.
 */
export function rasterizeTriangles(
  buffer: VisibilityBuffer,
  vertices: Float32Array,
  indices: Uint32Array,
  floorInverseDepths: Float32Array,
): void {
  const { width, height, inverseDepths, triangles, rowStarts, rowEnds } = buffer;
  for (let triangle = 0; triangle < indices.length / 3; triangle++) {
    const a = indices[triangle * 3] * 3;
    const b = indices[triangle * 3 + 1] * 3;
    const c = indices[triangle * 3 + 2] * 3;
    const abX = vertices[b] - vertices[a];
    const abY = vertices[b + 1] - vertices[a + 1];
    const acX = vertices[c] - vertices[a];
    const acY = vertices[c + 1] - vertices[a + 1];
    const area = abX * acY - acX * abY;
    if (area >= 0) continue;

    const abDepth = vertices[b + 2] - vertices[a + 2];
    const acDepth = vertices[c + 2] - vertices[a + 2];
    const depthPerX = (abDepth * acY - acDepth * abY) / area;
    const depthPerY = (acDepth * abX - abDepth * acX) / area;
    const originDepth = vertices[a + 2] - depthPerX * vertices[a] - depthPerY * vertices[a + 1];

    let top = abY < 0 ? b : a;
    let bottom = a + b - top;
    if (vertices[c + 1] < vertices[top + 1]) top = c;
    else if (vertices[c + 1] > vertices[bottom + 1]) bottom = c;
    const middle = a + b + c - top - bottom;

    const topX = vertices[top];
    const topY = vertices[top + 1];
    const middleX = vertices[middle];
    const middleY = vertices[middle + 1];
    const longSlope = computeSlope(vertices, top, bottom);
    const upperSlope = computeSlope(vertices, top, middle);
    const lowerSlope = computeSlope(vertices, middle, bottom);

    // `| 0` keeps the loop counters in integer registers.
    const endY = Math.min(height, Math.ceil(vertices[bottom + 1]) | 0);
    for (let y = Math.max(0, Math.ceil(topY) | 0); y < endY; y++) {
      // Each edge is evaluated from its upper vertex, so both of its triangles round it identically.
      const longEdgeX = Math.ceil(topX + longSlope * (y - topY)) | 0;
      const shortEdgeX =
        Math.ceil(y < middleY ? topX + upperSlope * (y - topY) : middleX + lowerSlope * (y - middleY)) | 0;
      if (longEdgeX === shortEdgeX) continue;
      const startX = Math.max(0, Math.min(longEdgeX, shortEdgeX));
      const endX = Math.min(width, Math.max(longEdgeX, shortEdgeX));
      if (startX < rowStarts[y]) rowStarts[y] = startX;
      if (endX > rowEnds[y]) rowEnds[y] = endX;
      const rowDepth = originDepth + depthPerY * y;
      const floorDepth = floorInverseDepths[y];
      for (let x = startX, sample = y * width + startX; x < endX; x++, sample++) {
        const inverseDepth = rowDepth + depthPerX * x;
        if (inverseDepth <= inverseDepths[sample] || inverseDepth <= floorDepth) continue;
        inverseDepths[sample] = inverseDepth;
        triangles[sample] = triangle;
      }
    }
  }
}
