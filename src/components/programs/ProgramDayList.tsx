import { MovementStill } from '@/components/movements/MovementStill';
import { STEP_STILL_WIDTH } from '@/components/steps/StepRow';
import { Button, Column, Icon, ListGroup, ListRow, Row, SectionLabel } from '@/components/ui';
import { estimateMinutes } from '@/engines/plan';
import { getDayState, type ProgramDayState, type ProgramStatus } from '@/engines/programs';
import type { ProgramDay } from '@/types/program';
import { formatNumber } from '@/utils/format';

const STATE_LABELS: Record<ProgramDayState, string | null> = { done: 'Done', current: 'Up next', upcoming: null };

const STATE_ICONS = {
  done: <Icon name="check-circle" color="positive" />,
  current: <Icon name="play-circle" color="primary" />,
  upcoming: undefined,
};

interface ProgramDayListProps {
  status: ProgramStatus;
  onSelect(day: ProgramDay): void;
  onRestart(): void;
}

export function ProgramDayList({ status, onSelect, onRestart }: ProgramDayListProps) {
  const canRestart = status.completedDayCount > 0;
  return (
    <Column gap={canRestart ? 'none' : 'sm'}>
      <Row wrap justify="space-between">
        <SectionLabel>Day by day</SectionLabel>
        {canRestart && <Button label="Restart" icon="restart" variant="link" onPress={onRestart} />}
      </Row>
      <ListGroup>
        {status.program.days.map((day) => {
          const dayState = getDayState(status, day);
          const details = [
            `Day ${formatNumber(day.dayNumber)}`,
            `${formatNumber(estimateMinutes(day.steps))} min`,
            STATE_LABELS[dayState],
          ];
          return (
            <ListRow
              key={day.dayNumber}
              leading={<MovementStill movementId={day.coverMovementId} width={STEP_STILL_WIDTH} />}
              title={day.title}
              description={details.filter(Boolean).join(' · ')}
              trailing={STATE_ICONS[dayState]}
              onPress={() => onSelect(day)}
            />
          );
        })}
      </ListGroup>
    </Column>
  );
}
