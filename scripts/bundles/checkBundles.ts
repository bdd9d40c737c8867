/** Fails if a release bundle contains development or test code. */
import assert from 'node:assert/strict';

import { listBundleSources, PLATFORMS } from './exportedFiles';

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|scripts|node_modules\/sorrel-dev)\/|\/__tests__\//;

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  assert(sources.includes('/index.tsx'), `The ${platform} bundle does not contain the production entry /index.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains ${developmentSources.join(', ')}`);
  console.log(`${platform}: none of ${sources.length} modules comes from dev/ or a test`);
}
