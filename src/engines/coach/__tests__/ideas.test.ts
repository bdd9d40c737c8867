import { NO_COACH_FILTERS } from '@/types/coach';

import { listCoachIdeas } from '..';
import { createContext, createSession, WEDNESDAY } from './coachFixtures';

const SUNDAY = '2027-01-03';
const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const HARD_STEPS = ['the-hundred 50', 'forearm-plank 30'];

function listIdeas(options, filters = {}) {
  return listCoachIdeas(createContext({ weekSessions: [createSession(MONDAY)], ...options }), {
    ...NO_COACH_FILTERS,
    ...filters,
  });
}

function findReason(key, options, filters) {
  return listIdeas(options, filters).find((idea) => idea.key === key)?.reason;
}

test.each([
  ['no history', { weekSessions: [] }, /first session/],
  ['a break of 8 days', { weekSessions: [], lastSessionDate: '2026-12-29' }, /Welcome back/],
  ['an energetic session yesterday', { weekSessions: [createSession(TUESDAY, HARD_STEPS)] }, /hard yesterday/],
  ['"too hard" today', { weekSessions: [createSession(WEDNESDAY, undefined, 'too_hard')] }, /hard today/],
  ['20:00', { hour: 20 }, /getting late/],
  ['00:30', { hour: 0 }, /getting late/],
  ['24 sessions', { totals: { sessionCount: 24 } }, /One more session makes 25/],
  ['a streak of 6', { totals: { streak: 6 } }, /7-day streak/],
  ['290 active minutes', { totals: { activeMinutes: 290 } }, /300 active minutes/],
  ['an ordinary week', {}, /You haven’t done .+ this week/],
])('the first idea responds to %s', (_name, options, expectedReason) => {
  expect(listIdeas(options)[0].reason).toMatch(expectedReason);
});

test.each([
  ['first_session', 'any log exists', { weekSessions: [], lastSessionDate: '2026-01-01' }],
  ['return', 'the last session was 7 days ago', { lastSessionDate: '2026-12-30' }],
  ['recovery', 'the hard session was two days ago', { weekSessions: [createSession(MONDAY, HARD_STEPS)] }],
  ['recovery', 'the user found it too easy', { weekSessions: [createSession(TUESDAY, HARD_STEPS, 'too_easy')] }],
  ['late', 'it is 19:00', { hour: 19 }],
  ['late', 'it is 05:00', { hour: 5 }],
  [
    'milestone',
    'today already counts for the streak',
    { weekSessions: [createSession(WEDNESDAY)], totals: { streak: 6 } },
  ],
  ['milestone', 'the milestone was earned before', { totals: { streak: 6 }, earnedKinds: ['streak_7'] }],
  ['milestone', 'one session cannot reach the minutes', { totals: { activeMinutes: 280 } }],
  ['style:pilates', 'the week had that style', {}],
  ['style:yoga', 'that style is avoided', { request: { profile: { avoidedStyles: ['yoga'] } } }],
  ['style:yoga', 'the week has no session yet', { weekSessions: [createSession(SUNDAY)] }],
])('there is no %s idea when %s', (key, _name, options) => {
  expect(findReason(key, options)).toBeUndefined();
});

test.each([
  ['balance', /little time for balance/],
  ['core_strength', /You chose core strength/],
])('the reason for the goal %s reflects its time in the past week', (goal, expectedReason) => {
  expect(findReason(`goal:${goal}`, { request: { profile: { goals: [goal] } } })).toMatch(expectedReason);
});

test('no reason speaks of past sessions when there are none', () => {
  expect(listIdeas({ weekSessions: [] }).filter(({ reason }) => /week|lately/.test(reason))).toEqual([]);
});

test.each([[{ minutes: 30 }], [{ intensity: 'energetic' }]])(
  'the filter %j removes the short, quiet idea',
  (filters) => {
    expect(findReason('late', { hour: 22 }, filters)).toBeUndefined();
  },
);
