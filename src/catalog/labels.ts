import type { CautionArea, FocusArea, Goal, Level, Phase, Style } from '@/types/movement';

export const STYLE_LABELS: Record<Style, string> = {
  pilates: 'Pilates',
  yoga: 'Yoga',
  mobility: 'Mobility',
  strength: 'Strength',
  balance: 'Balance',
  reformer_inspired: 'Reformer-inspired',
};

export const LEVEL_LABELS: Record<Level, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const GOAL_LABELS: Record<Goal, string> = {
  flexibility: 'Flexibility',
  core_strength: 'Core strength',
  posture: 'Posture',
  stress_relief: 'Stress relief',
  balance: 'Balance',
};

export const FOCUS_LABELS: Record<FocusArea, string> = {
  core: 'Core',
  spine: 'Spine',
  hips: 'Hips',
  glutes: 'Glutes',
  legs: 'Legs',
  shoulders: 'Shoulders',
  arms: 'Arms',
  neck: 'Neck',
  full_body: 'Full body',
};

export const CAUTION_LABELS: Record<CautionArea, string> = {
  wrists: 'Wrists',
  knees: 'Knees',
  neck: 'Neck',
  lower_back: 'Lower back',
  shoulders: 'Shoulders',
};

export const PHASE_LABELS: Record<Phase, string> = {
  warm_up: 'Warm-up',
  main: 'Main practice',
  cool_down: 'Cool-down',
};
