import { getSessionIntensity, listSessionStyles } from '..';
import { parseSteps } from './planFixtures';

test('styles are listed by their total time', () => {
  expect(listSessionStyles(parseSteps('cobra 50', 'glute-bridge 30', 'toe-taps 30', 'removed 90'))).toEqual([
    'pilates',
    'yoga',
  ]);
});

test.each([
  ['gentle', ['knee-sways 45', 'glute-bridge 45']],
  ['moderate', ['glute-bridge 45', 'squat 45']],
  ['energetic', ['squat 45', 'the-hundred 45']],
  ['gentle', ['removed 45']],
])('the intensity is %s for %j', (expected, descriptions) => {
  expect(getSessionIntensity(parseSteps(...descriptions))).toBe(expected);
});
