import type { FocusArea, Goal, Style } from '@/types/movement';

/** The forms that the coach uses in the middle of a sentence. */
export const STYLE_NOUNS: Record<Style, string> = {
  pilates: 'Pilates',
  yoga: 'yoga',
  mobility: 'mobility',
  strength: 'strength work',
  balance: 'balance work',
  reformer_inspired: 'reformer-style work',
};

export const GOAL_NOUNS: Record<Goal, string> = {
  flexibility: 'flexibility',
  core_strength: 'core strength',
  posture: 'posture',
  stress_relief: 'stress relief',
  balance: 'balance',
};

export const FOCUS_NOUNS: Record<FocusArea, string> = {
  core: 'core',
  spine: 'spine',
  hips: 'hips',
  glutes: 'glutes',
  legs: 'legs',
  shoulders: 'shoulders',
  arms: 'arms',
  neck: 'neck',
  full_body: 'whole body',
};
