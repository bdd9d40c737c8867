import fc from 'fast-check';

import { COACH_FOCUS_OPTIONS, COACH_MINUTES_OPTIONS, NO_COACH_FILTERS } from '@/types/coach';
import { LEVELS } from '@/types/movement';
import { SESSION_INTENSITIES } from '@/types/plan';

import { suggestSession } from '..';
import { createContext, createSession } from './coachFixtures';
import { getSessionIntensity, sumStepSec } from '../../plan';
import { listViolatedConstraints } from '../../plan/__tests__/listViolatedConstraints';
import { calculateWeightedMean, listMovementIds, requestArbitrary } from '../../plan/__tests__/planFixtures';

const WEEK_SESSIONS = [createSession('2027-01-04')];

function createSuggestion(context, filters = {}, options = {}) {
  return suggestSession(context, { filters: { ...NO_COACH_FILTERS, ...filters }, variation: 0, ...options });
}

function listSuggestions(context, count) {
  const suggestions = [];
  for (let variation = 0; variation < count; variation++) {
    suggestions.push(createSuggestion(context, {}, { variation, previous: suggestions.at(-1) }));
  }
  return suggestions;
}

function calculateMainShare({ draft }, predicate) {
  return calculateWeightedMean(
    draft.steps.filter((step) => step.phase === 'main'),
    predicate,
  );
}

test('a suggestion breaks no hard constraint, whatever the filters', () => {
  const filtersArbitrary = fc.record({
    minutes: fc.constantFrom(null, ...COACH_MINUTES_OPTIONS),
    focus: fc.constantFrom(null, null, null, ...COACH_FOCUS_OPTIONS),
    intensity: fc.constantFrom(null, null, ...SESSION_INTENSITIES),
  });
  const property = fc.property(requestArbitrary, filtersArbitrary, fc.nat(23), (request, filters, hour) => {
    const suggestion = createSuggestion(createContext({ request, hour, weekSessions: WEEK_SESSIONS }), filters);
    fc.pre(suggestion !== null);
    const { steps, estMinutes } = suggestion.draft;
    expect(listViolatedConstraints(steps, request, (filters.minutes ?? estMinutes) * 60)).toEqual([]);
  });
  fc.assert(property, { numRuns: 150 });
});

describe('another option', () => {
  const suggestions = listSuggestions(
    createContext({ request: { premiumActive: true }, weekSessions: WEEK_SESSIONS }),
    30,
  );

  test('has a new idea each time until the ideas run out', () => {
    expect(new Set(suggestions.slice(0, 10).map(({ ideaKey }) => ideaKey)).size).toBe(10);
  });

  test('never repeats the previous idea', () => {
    expect(suggestions.filter(({ ideaKey }, index) => ideaKey === suggestions[index - 1]?.ideaKey)).toEqual([]);
  });

  test('shares less than half of its movements with the previous one', () => {
    suggestions.slice(1).forEach(({ draft }, index) => {
      const previousIds = listMovementIds(suggestions[index].draft.steps);
      const ids = listMovementIds(draft.steps);
      expect(ids.filter((id) => previousIds.includes(id)).length).toBeLessThan(ids.length / 2);
    });
  });

  test('delivers the style that its reason names', () => {
    const suggestion = suggestions.find(({ draft }) => draft.reason.includes('yoga'));
    expect(calculateMainShare(suggestion, ({ style }) => style === 'yoga')).toBeGreaterThanOrEqual(0.4);
  });
});

test('a session that promises the minutes milestone is long enough for it', () => {
  const { draft } = createSuggestion(createContext({ weekSessions: WEEK_SESSIONS, totals: { activeMinutes: 284 } }));
  expect(draft.reason).toContain('300');
  expect(sumStepSec(draft.steps)).toBeGreaterThanOrEqual(16 * 60);
});

test('a duration filter that is too short for the minutes milestone drops the promise', () => {
  const context = createContext({ weekSessions: WEEK_SESSIONS, totals: { activeMinutes: 284 } });
  expect(createSuggestion(context, { minutes: 5 }).ideaKey).not.toBe('milestone');
});

describe.each(LEVELS)('filters at %s level', (level) => {
  const context = createContext({ request: { premiumActive: true, profile: { level } }, weekSessions: WEEK_SESSIONS });

  test.each(COACH_MINUTES_OPTIONS)('%i minutes', (minutes) => {
    expect(createSuggestion(context, { minutes }).draft.estMinutes).toBe(minutes);
  });

  test.each(SESSION_INTENSITIES)('%s intensity', (intensity) => {
    expect(getSessionIntensity(createSuggestion(context, { intensity }).draft.steps)).toBe(intensity);
  });

  test.each(COACH_FOCUS_OPTIONS)('%s focus', (focus) => {
    expect(
      calculateMainShare(createSuggestion(context, { focus }), (movement) => movement.focus.includes(focus)),
    ).toBeGreaterThanOrEqual(0.4);
  });
});

test('filters that nothing satisfies give no suggestion', () => {
  const context = createContext({ request: { premiumActive: true, profile: { cautionAreas: ['wrists'] } } });
  expect(createSuggestion(context, { focus: 'arms', intensity: 'energetic' })).toBeNull();
});
