import { ProgressBar } from '@/components/ui';
import type { ProgramStatus } from '@/engines/programs';

export function ProgramProgressBar({ status: { program, state, completedDayCount } }: { status: ProgramStatus }) {
  return (
    <ProgressBar
      label={`${completedDayCount} of ${program.days.length} days done`}
      value={completedDayCount}
      max={program.days.length}
      color={state === 'completed' ? 'positive' : 'primary'}
    />
  );
}
