import type { MovementDefinition } from '@/types/movement';

export const SEATED_MOVEMENTS: MovementDefinition[] = [
  {
    id: 'reverse-tabletop',
    name: 'Reverse tabletop',
    aliases: ['Crab lift', 'Tabletop bridge', 'Ardha Purvottanasana'],
    focus: ['glutes', 'shoulders', 'arms'],
    goals: ['posture', 'core_strength'],
    level: 'intermediate',
    tier: 'premium',
    phases: ['main'],
    position: 'seated',
    unilateral: false,
    loadedAreas: ['wrists', 'shoulders', 'neck'],
    intensity: 3,
    defaultSec: 40,
    metPerMin: 2.8,
    guidance:
      'From sitting, you press up until your body is level like a table. It strengthens the back of the body and opens the chest.',
    setupCue: 'Sit with knees bent and hands on the mat behind you.',
    instructions: [
      'Sit with your feet flat and hip-width apart, and your hands behind you with the fingers pointing forward.',
      'Exhale, press into your hands and feet and lift your hips level with your knees.',
      'Pause at the top, looking up with your neck long.',
      'Inhale and lower your hips to the mat with control.',
    ],
    cues: ['Lift your hips to make a table.', 'Push into your hands and open your chest.'],
    commonMistakes: ['Letting the head fall back.', 'Letting the shoulders roll forward and up.'],
    modifications: [
      'Easier: Turn your fingers outward and lift your hips halfway.',
      'Harder: Straighten one leg at the top, changing legs each time.',
    ],
  },
];
