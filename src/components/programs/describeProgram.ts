import { LEVEL_LABELS } from '@/catalog/labels';
import { estimateMinutes } from '@/engines/plan';
import type { ProgramStatus } from '@/engines/programs';
import type { Level } from '@/types/movement';
import type { Program } from '@/types/program';
import { formatCount, formatNumber } from '@/utils/format';

/** Returns "14 days · 12–18 min". */
export function describeProgramLength({ days }: Program): string {
  const minutes = days.map((day) => estimateMinutes(day.steps));
  const minutesRange = `${formatNumber(Math.min(...minutes))}–${formatNumber(Math.max(...minutes))}`;
  return `${formatCount(days.length, 'day')} · ${minutesRange} min`;
}

/** Returns "Day 3 of 7". */
export function describeDayNumber(program: Program, dayNumber: number): string {
  return `Day ${formatNumber(dayNumber)} of ${formatNumber(program.days.length)}`;
}

/** Returns null for a program that has not been started. */
export function describeProgress({ program, state, currentDay }: ProgramStatus): string | null {
  if (state === 'not_started') return null;
  if (state === 'completed') return 'Completed';
  const dayText = describeDayNumber(program, currentDay.dayNumber);
  return state === 'paused' ? `${dayText} · Paused` : dayText;
}

export function describeLevelGap(program: Program, userLevel: Level): string {
  const levels = `This program is ${LEVEL_LABELS[program.level]}, and your level is ${LEVEL_LABELS[userLevel]}.`;
  return `${levels} Go at your own pace, and swap or skip anything that feels like too much.`;
}
