import fc from 'fast-check';

import { findMovement, getMovement, MOVEMENTS } from '@/catalog';

describe('findMovement', () => {
  it('returns the movement of each catalog id', () => {
    expect(MOVEMENTS.map(({ id }) => findMovement(id))).toEqual(MOVEMENTS);
  });

  it('returns undefined for any other string', () => {
    const unknownIds = fc.string().filter((text) => MOVEMENTS.every(({ id }) => id !== text));

    fc.assert(
      fc.property(unknownIds, (movementId) => {
        expect(findMovement(movementId)).toBeUndefined();
      }),
      { examples: [['constructor'], ['__proto__']] },
    );
  });
});

describe('getMovement', () => {
  it('adds the style and the videoAsset to a definition', () => {
    expect(getMovement('squat')).toMatchObject({ name: 'Squat', style: 'strength', videoAsset: 'squat.mp4' });
  });

  it('throws an error that names an unknown movementId', () => {
    expect(() => getMovement('headstand')).toThrow('movementId "headstand" is not in the catalog');
  });
});
