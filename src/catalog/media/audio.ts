import type { SessionIntensity } from '@/types/plan';

export type ChimeKind = 'step_start' | 'step_end' | 'session_end';

const MUSIC_LOOPS: Record<SessionIntensity, number> = {
  gentle: require('../../../assets/audio/music-calm.m4a'),
  moderate: require('../../../assets/audio/music-flowing.m4a'),
  energetic: require('../../../assets/audio/music-bright.m4a'),
};

const CHIMES: Record<ChimeKind, number> = {
  step_start: require('../../../assets/audio/chime-step-start.m4a'),
  step_end: require('../../../assets/audio/chime-step-end.m4a'),
  session_end: require('../../../assets/audio/chime-session-end.m4a'),
};

export function getMusicLoop(intensity: SessionIntensity): number {
  return MUSIC_LOOPS[intensity];
}

export function getChime(kind: ChimeKind): number {
  return CHIMES[kind];
}
