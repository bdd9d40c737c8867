import { findMovement } from '@/catalog';

import { getCoverMovementId } from '..';
import { parseSteps } from './planFixtures';

test('the cover is the peak of the leading style', () => {
  expect(getCoverMovementId(parseSteps('pelvic-tilt 45', 'the-hundred 45', 'warrior-3 30 left'))).toBe('the-hundred');
});

test('the cover is in the catalog when no step is', () => {
  expect(findMovement(getCoverMovementId(parseSteps('removed 45')))).toBeDefined();
});
