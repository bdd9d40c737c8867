import type { MovementDefinition } from '@/types/movement';

export const KNEELING_MOVEMENTS: MovementDefinition[] = [
  {
    id: 'kneeling-side-kick',
    name: 'Kneeling side kick',
    aliases: ['side kick kneeling', 'high kneeling leg swing'],
    focus: ['hips', 'glutes', 'core'],
    goals: ['core_strength', 'balance'],
    level: 'advanced',
    tier: 'premium',
    phases: ['main'],
    position: 'kneeling',
    unilateral: true,
    loadedAreas: ['wrists', 'knees', 'shoulders'],
    intensity: 4,
    defaultSec: 35,
    metPerMin: 3.8,
    guidance:
      'Balance on one knee and one hand while your top leg swings forward and back. It works your outer hips and your waist.',
    setupCue: 'Kneel, tip onto one hand and lift your top leg.',
    instructions: [
      'Kneel tall, then tip to the right and place your right hand on the mat under your shoulder.',
      'Put your left hand behind your head and lift your left leg to hip height.',
      'Inhale, flex your foot and swing the leg forward.',
      'Exhale, point your toes and sweep it back, keeping your hips over your supporting knee.',
    ],
    cues: [
      'Swing the leg level with the floor.',
      'Press your hips forward over your knee.',
      'Point your top elbow at the ceiling.',
    ],
    commonMistakes: ['Sitting the hips back as the leg swings forward.', 'Collapsing into the supporting shoulder.'],
    modifications: [
      'Easier: Hold the leg still, with a cushion under your knee.',
      'Harder: Add two pulses to the front and slow the sweep back.',
    ],
  },
];
