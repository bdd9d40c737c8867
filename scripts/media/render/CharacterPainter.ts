/** Draws the character: visibility at several samples per pixel, and shading once per visible surface in a pixel. */
import type { Character } from '../character/rigCharacter';
import type { Surface } from '../character/skinning';
import { MathUtils, Vector3, type PerspectiveCamera } from '../math';
import type { FaceTexture } from './faceTexture';
import {
  clearVisibilityBuffer,
  createVisibilityBuffer,
  NO_TRIANGLE,
  rasterizeTriangles,
  type VisibilityBuffer,
} from './rasterizer';
import { shadeFragment, type Fragment } from './shading';
import { MAT_SURFACE_Y } from './stage';

export interface View {
  camera: PerspectiveCamera;
  width: number;
  height: number;
  /** Width in metres of one output pixel at the camera's target. */
  pixelSize: number;
  contourPixels: number;
}

/** Samples per output pixel along each axis. It is odd, so that one sample lies at the pixel centre. */
const SUPERSAMPLING = 3;
const SAMPLE_COUNT = SUPERSAMPLING ** 2;
/** The centre sample is first, so that a fully covered pixel is shaded at its centre. */
const SAMPLE_COLUMNS = [1, 0, 2, 1, 1, 0, 2, 0, 2];
const SAMPLE_ROWS = [1, 1, 1, 0, 2, 0, 0, 2, 2];
/** Samples of one pixel and material share a colour if their depths differ by less than this many pixel widths. */
const SHARED_DEPTH_PIXELS = 4;
const CONTOUR_FLAG = 1;
const HAIR_FLAG = 2;

/** The contour is an inverted hull: a second, inflated copy of the vertices with the opposite winding. */
function appendContourTriangles({ indices, positions }: Character): Uint32Array {
  const combined = new Uint32Array(indices.length * 2);
  combined.set(indices);
  indices.forEach((index, offset) => {
    const corner = offset % 3;
    const reversedOffset = offset - corner + (2 - corner);
    combined[indices.length + reversedOffset] = index + positions.length / 3;
  });
  return combined;
}

/** The camera has no roll, so the floor has one depth per row. Rows above the horizon are negative. */
function computeFloorInverseDepths(camera: PerspectiveCamera, rowCount: number): Float32Array {
  const halfHeight = Math.tan(MathUtils.degToRad(camera.fov / 2));
  return Float32Array.from({ length: rowCount }, (_, row) => {
    const direction = new Vector3(0, halfHeight * (1 - (2 * row + 1) / rowCount), -1).applyQuaternion(
      camera.quaternion,
    );
    return direction.y / (MAT_SURFACE_Y - camera.position.y);
  });
}

function interpolateAttribute(
  target: Vector3,
  values: Float32Array,
  a: number,
  b: number,
  c: number,
  weights: Vector3,
): Vector3 {
  return target.set(
    weights.x * values[a] + weights.y * values[b] + weights.z * values[c],
    weights.x * values[a + 1] + weights.y * values[b + 1] + weights.z * values[c + 1],
    weights.x * values[a + 2] + weights.y * values[b + 2] + weights.z * values[c + 2],
  );
}

export class CharacterPainter {
  private readonly buffer: VisibilityBuffer;
  private readonly indices: Uint32Array;
  private readonly firstContourTriangle: number;
  private readonly screenVertices: Float32Array;
  private readonly viewNormals: Float32Array;
  private readonly floorInverseDepths: Float32Array;
  private readonly weights = new Vector3();
  private readonly colorSum = new Vector3();
  private readonly fragment: Fragment = {
    bindPoint: new Vector3(),
    normal: new Vector3(),
    footprint: 0,
    isHair: false,
    isContour: false,
  };
  /** The surfaces that have been shaded in the current pixel. */
  private readonly shaded = Array.from({ length: SAMPLE_COUNT }, () => ({
    color: new Vector3(),
    depth: 0,
    material: 0,
  }));

  constructor(
    private readonly character: Character,
    private readonly view: View,
  ) {
    this.buffer = createVisibilityBuffer(view.width * SUPERSAMPLING, view.height * SUPERSAMPLING);
    this.indices = appendContourTriangles(character);
    this.firstContourTriangle = character.indices.length / 3;
    this.screenVertices = new Float32Array(character.positions.length * 2);
    this.viewNormals = new Float32Array(character.normals.length);
    this.floorInverseDepths = computeFloorInverseDepths(view.camera, this.buffer.height);
  }

  /** Composites the skinned `surface` over the RGBA `pixels`. */
  paintSurface(pixels: Uint8ClampedArray, surface: Surface, face: FaceTexture): void {
    const { buffer } = this;
    this.projectVertices(surface);
    clearVisibilityBuffer(buffer);
    rasterizeTriangles(buffer, this.screenVertices, this.indices, this.floorInverseDepths);
    for (let y = 0; y < this.view.height; y++) {
      const rows = [y * SUPERSAMPLING, (y + 1) * SUPERSAMPLING];
      const startX = Math.floor(Math.min(...buffer.rowStarts.subarray(...rows)) / SUPERSAMPLING);
      const endX = Math.ceil(Math.max(...buffer.rowEnds.subarray(...rows)) / SUPERSAMPLING);
      for (let x = startX; x < endX; x++) if (this.isPixelCovered(x, y)) this.resolvePixel(pixels, x, y, face);
    }
  }

  private projectVertices({ positions, normals }: Surface): void {
    const { camera, pixelSize, contourPixels } = this.view;
    const point = new Vector3();
    const normal = new Vector3();
    for (let offset = 0; offset < positions.length; offset += 3) {
      point.fromArray(positions, offset).applyMatrix4(camera.matrixWorldInverse);
      normal.fromArray(normals, offset).transformDirection(camera.matrixWorldInverse);
      this.viewNormals[offset] = normal.x;
      this.viewNormals[offset + 1] = normal.y;
      this.viewNormals[offset + 2] = normal.z;
      this.storeScreenVertex(point, offset);
      point.addScaledVector(normal, contourPixels * pixelSize);
      point.multiplyScalar(1 + this.character.contourDepthOffsets[offset / 3] / point.length());
      this.storeScreenVertex(point, positions.length + offset);
    }
  }

  private storeScreenVertex(viewPoint: Vector3, offset: number): void {
    const { width, height } = this.buffer;
    const scale = (this.view.camera.projectionMatrix.elements[5] * height) / 2 / -viewPoint.z;
    this.screenVertices[offset] = (width - 1) / 2 + scale * viewPoint.x;
    this.screenVertices[offset + 1] = (height - 1) / 2 - scale * viewPoint.y;
    this.screenVertices[offset + 2] = 1 / -viewPoint.z;
  }

  private isPixelCovered(x: number, y: number): boolean {
    const { triangles, width } = this.buffer;
    for (let row = 0; row < SUPERSAMPLING; row++) {
      const offset = (y * SUPERSAMPLING + row) * width + x * SUPERSAMPLING;
      for (let column = 0; column < SUPERSAMPLING; column++)
        if (triangles[offset + column] !== NO_TRIANGLE) return true;
    }
    return false;
  }

  private getMaterial(triangle: number): number {
    const isContour = triangle >= this.firstContourTriangle;
    const isHair = triangle - (isContour ? this.firstContourTriangle : 0) >= this.character.firstHairTriangle;
    return (isContour ? CONTOUR_FLAG : 0) | (isHair ? HAIR_FLAG : 0);
  }

  private computeFragment(triangle: number, x: number, y: number): Fragment {
    const { character, fragment, indices, weights, screenVertices: vertices } = this;
    const a = indices[triangle * 3] * 3;
    const b = indices[triangle * 3 + 1] * 3;
    const c = indices[triangle * 3 + 2] * 3;
    // A triangle is small against its distance, so the barycentric weights need no perspective correction.
    weights.set(
      (vertices[b] - x) * (vertices[c + 1] - y) - (vertices[c] - x) * (vertices[b + 1] - y),
      (vertices[c] - x) * (vertices[a + 1] - y) - (vertices[a] - x) * (vertices[c + 1] - y),
      (vertices[a] - x) * (vertices[b + 1] - y) - (vertices[b] - x) * (vertices[a + 1] - y),
    );
    weights.divideScalar(weights.x + weights.y + weights.z);
    fragment.isContour = Boolean(this.getMaterial(triangle) & CONTOUR_FLAG);
    fragment.isHair = Boolean(this.getMaterial(triangle) & HAIR_FLAG);
    const base = fragment.isContour ? character.positions.length : 0;
    interpolateAttribute(fragment.bindPoint, character.paintPositions, a - base, b - base, c - base, weights);
    interpolateAttribute(fragment.normal, this.viewNormals, a - base, b - base, c - base, weights).normalize();
    fragment.footprint = this.view.pixelSize * (1.5 - 0.6 * Math.abs(fragment.normal.z));
    return fragment;
  }

  /** Writes the sum of the pixel's sample colours to `colorSum` and returns the number of covered samples. */
  private sumSamples(pixelX: number, pixelY: number, face: FaceTexture): number {
    const { buffer, shaded, colorSum } = this;
    const tolerance = SHARED_DEPTH_PIXELS * this.view.pixelSize;
    let coveredCount = 0;
    let shadedCount = 0;
    colorSum.set(0, 0, 0);
    for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
      const x = pixelX * SUPERSAMPLING + SAMPLE_COLUMNS[sample];
      const y = pixelY * SUPERSAMPLING + SAMPLE_ROWS[sample];
      const triangle = buffer.triangles[y * buffer.width + x];
      if (triangle === NO_TRIANGLE) continue;
      const depth = 1 / buffer.inverseDepths[y * buffer.width + x];
      const material = this.getMaterial(triangle);
      let index = 0;
      while (
        index < shadedCount &&
        (shaded[index].material !== material || Math.abs(shaded[index].depth - depth) > tolerance)
      ) {
        index++;
      }
      if (index === shadedCount) {
        shadeFragment(shaded[index].color, this.computeFragment(triangle, x, y), face);
        shaded[index].depth = depth;
        shaded[index].material = material;
        shadedCount++;
      }
      colorSum.add(shaded[index].color);
      coveredCount++;
    }
    return coveredCount;
  }

  private resolvePixel(pixels: Uint8ClampedArray, x: number, y: number, face: FaceTexture): void {
    const coveredCount = this.sumSamples(x, y, face);
    const offset = (y * this.view.width + x) * 4;
    const backgroundWeight = ((SAMPLE_COUNT - coveredCount) * pixels[offset + 3]) / 255;
    const totalWeight = coveredCount + backgroundWeight;
    pixels[offset] = (this.colorSum.x + backgroundWeight * pixels[offset]) / totalWeight;
    pixels[offset + 1] = (this.colorSum.y + backgroundWeight * pixels[offset + 1]) / totalWeight;
    pixels[offset + 2] = (this.colorSum.z + backgroundWeight * pixels[offset + 2]) / totalWeight;
    pixels[offset + 3] = (255 * totalWeight) / SAMPLE_COUNT;
  }
}
