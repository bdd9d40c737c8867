/** Builds the character, or reads it from a cache keyed by the hash of its sources. */
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { CACHE_DIRECTORY } from '../paths';
import { rigCharacter, type Character } from './rigCharacter';

const SOURCE_DIRECTORY = 'scripts/media/character';
/** The meshes are slow to build, so their cache depends on their own sources only. */
const MESH_SOURCES = ['../rig/skeleton.ts', 'sdf.ts', 'bodyShape.ts', 'headShape.ts', 'buildMesh.ts'];
const RIG_SOURCES = ['../rig/skeleton.ts', ...readdirSync(SOURCE_DIRECTORY).filter((name) => name.endsWith('.ts'))];

async function loadCachedValue<Value>(
  name: string,
  sourcePaths: string[],
  buildValue: () => Promise<Value>,
): Promise<Value> {
  const hash = createHash('sha256');
  for (const path of sourcePaths) hash.update(readFileSync(join(SOURCE_DIRECTORY, path)));
  const cachePath = join(CACHE_DIRECTORY, `${name}-${hash.digest('hex').slice(0, 12)}.bin`);
  if (existsSync(cachePath)) return deserialize(readFileSync(cachePath));

  console.log(`Building ${cachePath}`);
  const value = await buildValue();
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  // The rename is atomic, so a concurrent process never reads a partial file.
  const temporaryPath = `${cachePath}.${process.pid}`;
  writeFileSync(temporaryPath, serialize(value));
  renameSync(temporaryPath, cachePath);
  return value;
}

export function loadCharacter(): Promise<Character> {
  return loadCachedValue('character', RIG_SOURCES, async () => {
    // The import is dynamic because meshoptimizer compiles WebAssembly when it loads.
    const { buildMeshes } = await import('./buildMesh');
    const { body, hair } = await loadCachedValue('meshes', MESH_SOURCES, buildMeshes);
    return rigCharacter(body, hair);
  });
}
