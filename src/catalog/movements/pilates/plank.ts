import type { MovementDefinition } from '@/types/movement';

export const PLANK_MOVEMENTS: MovementDefinition[] = [
  {
    id: 'leg-pull-front',
    name: 'Leg pull front',
    aliases: ['plank leg lift', 'front support leg lift', 'leg pull down'],
    focus: ['core', 'glutes', 'shoulders'],
    goals: ['core_strength', 'balance'],
    level: 'advanced',
    tier: 'premium',
    phases: ['main'],
    position: 'quadruped',
    unilateral: false,
    loadedAreas: ['wrists', 'shoulders'],
    intensity: 5,
    defaultSec: 35,
    metPerMin: 3.8,
    guidance:
      'Hold a plank and lift one long leg at a time. Your shoulders, core and glutes work together to keep you level.',
    setupCue: 'Come to a plank with your hands under your shoulders.',
    instructions: [
      'From hands and knees, step back into a plank with your hands under your shoulders.',
      'Inhale and lift one straight leg just above hip height, toes pointed.',
      'Exhale and set the foot down without moving your hips.',
      'Lift the other leg, and keep alternating.',
    ],
    cues: ['Hold your plank still as the leg lifts.', 'Reach the leg long as it lifts.', 'Push the floor away.'],
    commonMistakes: ['Sagging in the lower back as the leg lifts.', 'Hiking the hips up toward the ceiling.'],
    modifications: [
      'Easier: Keep one knee on the mat while the other leg lifts.',
      'Harder: Rock back and forward on your standing toes while the leg is up.',
    ],
  },
  {
    id: 'leg-pull-back',
    name: 'Leg pull back',
    aliases: ['leg pull up', 'reverse plank leg lift', 'back support'],
    focus: ['glutes', 'core', 'arms'],
    goals: ['core_strength', 'posture'],
    level: 'advanced',
    tier: 'premium',
    phases: ['main'],
    position: 'seated',
    unilateral: false,
    loadedAreas: ['wrists', 'shoulders', 'neck'],
    intensity: 5,
    defaultSec: 35,
    metPerMin: 3.8,
    guidance:
      'Hold a face-up plank and kick one leg at a time to the ceiling. It strengthens the back of your body and opens your chest.',
    setupCue: 'Sit, legs long, hands behind you, and lift your hips.',
    instructions: [
      'Sit with your legs long and your hands behind you, fingers pointing toward your feet.',
      'Lift your hips into one line from shoulders to heels, and look forward.',
      'Inhale and lift one straight leg toward the ceiling.',
      'Exhale and lower it lightly, then lift the other. Your hips stay high.',
    ],
    cues: ['Keep your hips lifted.', 'Press down and broaden your chest.', 'Land your heel softly.'],
    commonMistakes: [
      'Dropping the hips as the leg rises.',
      'Letting the head fall back or sink between the shoulders.',
    ],
    modifications: [
      'Easier: Hold the face-up plank with both heels down.',
      'Harder: Kick each leg three times before it touches the mat.',
    ],
  },
];
