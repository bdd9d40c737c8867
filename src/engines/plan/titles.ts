import type { FocusArea, Goal, Style } from '@/types/movement';
import type { Step } from '@/types/plan';
import { pickItem, type Random } from '@/utils/seededRandom';

import { listPrecedingSessions } from './history';
import { getSessionIntensity, listMainSteps, rankByStepSec } from './sessionSummary';
import { sumStepSec } from './timing';
import type { PlanRequest } from './types';

/** The share of the main time from which a title may name a primary focus, a second focus, a goal or a style. */
const MIN_FOCUS_SHARE = 0.35;
const MIN_SECOND_FOCUS_SHARE = 0.2;
const MIN_GOAL_SHARE = 0.6;
const MIN_STYLE_SHARE = 0.55;

type Tone = 'gentle' | 'active';

const FOCUS_TITLES: Record<FocusArea, Record<Tone, string[]>> = {
  core: {
    gentle: ['Core and calm', 'Quiet core', 'Find your center'],
    active: ['Strong center', 'Core, front and center', 'From the core out'],
  },
  spine: {
    gentle: ['Unwind your spine', 'A supple spine', 'Ease for your back'],
    active: ['A strong, supple back', 'Spine in motion', 'Wake up your spine'],
  },
  hips: {
    gentle: ['Easy hips', 'Room in the hips', 'Unhurried hips'],
    active: ['Strong, open hips', 'Hips in motion', 'Free your hips'],
  },
  glutes: {
    gentle: ['Wake up your glutes', 'Gentle glute work'],
    active: ['Glutes at work', 'Strength from the hips'],
  },
  legs: {
    gentle: ['Light on your feet', 'Easy legs', 'From the ground up'],
    active: ['Steady and strong', 'Strong roots', 'Legs that carry you'],
  },
  shoulders: {
    gentle: ['Soft shoulders', 'Room to breathe'],
    active: ['Strong, open shoulders', 'Open and lifted'],
  },
  arms: { gentle: ['Easy reach', 'Light arms'], active: ['Press and reach', 'Arms at work'] },
  neck: { gentle: ['Ease for your neck'], active: ['Head held high'] },
  full_body: {
    gentle: ['Gently, head to toe', 'A little of everything', 'Easy all over'],
    active: ['Head to toe', 'Whole-body flow', 'Strong all over'],
  },
};

/** Two of these make a title such as "Open hips, long spine". */
const FOCUS_PHRASES: Partial<Record<FocusArea, Record<Tone, string>>> = {
  core: { gentle: 'quiet core', active: 'strong core' },
  spine: { gentle: 'long spine', active: 'supple spine' },
  hips: { gentle: 'easy hips', active: 'open hips' },
  glutes: { gentle: 'warm glutes', active: 'active glutes' },
  legs: { gentle: 'light legs', active: 'steady legs' },
  shoulders: { gentle: 'soft shoulders', active: 'free shoulders' },
};

const GOAL_TITLES: Record<Goal, Record<Tone, string[]>> = {
  flexibility: { gentle: ['Long and loose', 'A slow stretch'], active: ['Stretch and strengthen', 'Reach further'] },
  core_strength: {
    gentle: ['Gentle strength', 'Calm control'],
    active: ['Control and flow', 'Centered strength', 'Strong from within'],
  },
  posture: {
    gentle: ['Tall and easy', 'Lift and lengthen'],
    active: ['Stand taller', 'Tall and strong', 'Lifted and long'],
  },
  stress_relief: { gentle: ['Breathe and soften', 'A long exhale'], active: ['Move and let go', 'Clear your head'] },
  balance: { gentle: ['Find your footing', 'Quiet balance'], active: ['Poise and balance', 'Hold steady'] },
};

const STYLE_TITLES: Record<Style, Record<Tone, string>> = {
  pilates: { gentle: 'Gentle mat Pilates', active: 'Pilates on the mat' },
  yoga: { gentle: 'Slow yoga', active: 'Grounded yoga flow' },
  mobility: { gentle: 'Loosen up', active: 'Move freely' },
  strength: { gentle: 'Simple strength', active: 'Everyday strength' },
  balance: { gentle: 'Calm and steady', active: 'Sure-footed' },
  reformer_inspired: { gentle: 'Easy reformer rhythm', active: 'Reformer on the mat' },
};

function getTone(steps: readonly Step[]): Tone {
  return getSessionIntensity(steps) === 'gentle' ? 'gentle' : 'active';
}

/** Returns the titles that name one of the given subjects, in the tone of `steps`. */
export function listSubjectTitles(
  steps: readonly Step[],
  { focus, goal, style }: { focus?: FocusArea; goal?: Goal; style?: Style },
): string[] {
  const tone = getTone(steps);
  return [
    ...(focus ? FOCUS_TITLES[focus][tone] : []),
    ...(goal ? GOAL_TITLES[goal][tone] : []),
    ...(style ? [STYLE_TITLES[style][tone]] : []),
  ];
}

/** Returns every title that is true of the main phase, naming no goal outside `goals`. The list is never empty. */
export function listFittingTitles(steps: readonly Step[], goals: readonly Goal[]): string[] {
  const mainSteps = listMainSteps(steps);
  const mainSec = sumStepSec(mainSteps);
  const tone = getTone(steps);
  const listKeysAbove = <Key>(ranking: { key: Key; sec: number }[], minShare: number) =>
    ranking.filter(({ sec }) => sec >= mainSec * minShare).map(({ key }) => key);

  const focusRanking = rankByStepSec(mainSteps, (movement) => [movement.focus[0]]);
  // A session that no single area leads is a whole-body one.
  const [focus = 'full_body'] = listKeysAbove(focusRanking, MIN_FOCUS_SHARE);
  const [goal] = listKeysAbove(
    rankByStepSec(mainSteps, (movement) => goals.filter((candidate) => movement.goals.includes(candidate))),
    MIN_GOAL_SHARE,
  );
  const [style] = listKeysAbove(
    rankByStepSec(mainSteps, (movement) => [movement.style]),
    MIN_STYLE_SHARE,
  );
  const [firstPhrase, secondPhrase] = listKeysAbove(focusRanking, MIN_SECOND_FOCUS_SHARE).map(
    (area) => FOCUS_PHRASES[area]?.[tone],
  );

  return [
    ...listSubjectTitles(steps, { focus, goal, style }),
    ...(firstPhrase && secondPhrase ? [`${firstPhrase[0].toUpperCase()}${firstPhrase.slice(1)}, ${secondPhrase}`] : []),
  ];
}

/** Picks one of `titles` that no recent session had, or else the one that was used longest ago. */
export function pickLeastRecentTitle(titles: string[], request: PlanRequest, random: Random): string {
  let remainingTitles = titles;
  for (const session of listPrecedingSessions(request)) {
    if (remainingTitles.length === 1) break;
    remainingTitles = remainingTitles.filter((title) => title !== session.title);
  }
  return pickItem(remainingTitles, random);
}
