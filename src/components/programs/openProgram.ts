import { router } from 'expo-router';

import type { Program } from '@/types/program';

export function openProgram(program: Program): void {
  router.navigate(`/programs/${program.id}`);
}
