import { MOVEMENTS } from '@/catalog';
import { CAUTION_AREAS, GOALS, PHASES, STYLES } from '@/types/movement';

const LEVEL_SHARE_TOLERANCE = 0.1;

const starters = MOVEMENTS.filter(({ tier }) => tier === 'starter');
const beginnerStarters = starters.filter(({ level }) => level === 'beginner');

describe('the full library', () => {
  it.each([
    ['pilates', 34],
    ['yoga', 32],
    ['mobility', 26],
    ['strength', 22],
    ['balance', 18],
    ['reformer_inspired', 18],
  ])('has the expected number of %s movements, %i', (style, expectedCount) => {
    expect(MOVEMENTS.filter((movement) => movement.style === style)).toHaveLength(expectedCount);
  });

  it.each([
    ['beginner', 1 / 2],
    ['intermediate', 1 / 3],
    ['advanced', 1 / 6],
  ])('has about the expected share of %s movements', (level, expectedShare) => {
    const share = MOVEMENTS.filter((movement) => movement.level === level).length / MOVEMENTS.length;

    expect(Math.abs(share - expectedShare)).toBeLessThanOrEqual(LEVEL_SHARE_TOLERANCE);
  });
});

describe.each(STYLES)('the %s starter library', (style) => {
  const beginnerMovements = beginnerStarters.filter((movement) => movement.style === style);

  it('has 10 movements', () => {
    expect(starters.filter((movement) => movement.style === style)).toHaveLength(10);
  });

  it('has at least 8 beginner movements', () => {
    expect(beginnerMovements.length).toBeGreaterThanOrEqual(8);
  });

  it.each(PHASES)('has at least 2 beginner movements for the %s phase', (phase) => {
    expect(beginnerMovements.filter(({ phases }) => phases.includes(phase)).length).toBeGreaterThanOrEqual(2);
  });
});

describe('the beginner starter library', () => {
  it.each(CAUTION_AREAS)('covers every phase without a load on %s', (cautionArea) => {
    const eligibleMovements = beginnerStarters.filter(({ loadedAreas }) => !loadedAreas.includes(cautionArea));

    expect(new Set(eligibleMovements.flatMap(({ phases }) => phases))).toEqual(new Set(PHASES));
  });

  it('serves every goal in the main phase', () => {
    const mainMovements = beginnerStarters.filter(({ phases }) => phases.includes('main'));

    expect(new Set(mainMovements.flatMap(({ goals }) => goals))).toEqual(new Set(GOALS));
  });
});
