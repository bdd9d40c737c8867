import { MOVEMENTS } from '@/catalog';

import { calculateKcal } from '..';

const movementId = MOVEMENTS.find((movement) => movement.metPerMin === 2.8).id;

test('20 minutes at MET 2.8 give 64 kcal at the default weight', () => {
  expect(calculateKcal([{ movementId, playedSec: 1200 }], null)).toBe(64);
});

test('scales with the logged weight', () => {
  expect(calculateKcal([{ movementId, playedSec: 1200 }], 100)).toBe(98);
});

test('rounds once, after summing the steps', () => {
  expect(calculateKcal(Array(40).fill({ movementId, playedSec: 30 }), 65)).toBe(64);
});

test('ignores a movement that is not in the catalog', () => {
  const steps = [
    { movementId, playedSec: 1200 },
    { movementId: 'removed-movement', playedSec: 300 },
  ];
  expect(calculateKcal(steps, null)).toBe(64);
});
