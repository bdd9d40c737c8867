import { MOVEMENTS } from '@/catalog';

import { getStepGuidance } from '..';

const UNILATERAL_IDS = MOVEMENTS.filter(({ unilateral }) => unilateral).map(({ id }) => id);

function countMatches(side, pattern) {
  return UNILATERAL_IDS.map((movementId) => {
    const { instructions, commonMistakes, modifications } = getStepGuidance({ movementId, side });
    return [instructions, commonMistakes, modifications].join().match(pattern)?.length;
  });
}

test('the guidance of a right step says "right" as often as that of a left step says "left"', () => {
  expect(countMatches('right', /\bright\b(?! angle)/gi)).toEqual(countMatches('left', /\bleft\b/gi));
});

test('the right side of a clamshell is done lying on the left', () => {
  expect(getStepGuidance({ movementId: 'clamshell', side: 'right' }).instructions[0]).toMatch(/^Lie on your left side/);
});
