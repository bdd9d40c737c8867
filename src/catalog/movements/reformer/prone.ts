import type { MovementDefinition } from '@/types/movement';

export const PRONE_MOVEMENTS: MovementDefinition[] = [
  {
    id: 'pulling-straps',
    name: 'Pulling straps',
    aliases: ['pull straps', 'long box pulling straps', 't pull'],
    focus: ['spine', 'shoulders', 'arms'],
    goals: ['posture', 'core_strength'],
    level: 'intermediate',
    tier: 'premium',
    phases: ['main'],
    position: 'prone',
    unilateral: false,
    loadedAreas: ['lower_back', 'neck'],
    intensity: 3,
    defaultSec: 40,
    metPerMin: 2.8,
    guidance:
      'Sweep your arms from a wide T to your hips as your chest lifts. It strengthens your upper back and the backs of your shoulders.',
    setupCue: 'Lie face down with your arms out in a T.',
    instructions: [
      'Lie face down with your legs together and your arms hovering out to the sides, palms down.',
      'Inhale and sweep your straight arms back to your hips as your head and chest lift.',
      'Pause and reach your breastbone forward, with your feet on the mat.',
      'Exhale and lower your chest as your arms return to the T.',
    ],
    cues: [
      'Sweep your arms back as your chest lifts.',
      'Pull your chest forward through your arms.',
      'Keep your arms high as they sweep.',
      'Leave your feet on the mat.',
    ],
    commonMistakes: ['Letting the hands drop and the shoulders round.', 'Cranking the chin up to feel higher.'],
    modifications: [
      'Easier: Keep your chest down and move only your arms.',
      'Harder: Start each sweep with your arms overhead.',
    ],
  },
];
