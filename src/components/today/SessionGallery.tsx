import { useCallback } from 'react';

import { findMovement } from '@/catalog';
import { MovementTile } from '@/components/explore/MovementTile';
import { openMovement } from '@/components/movements/openMovement';
import { Column, Grid, Text } from '@/components/ui';
import { useQuery } from '@/hooks/useQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { loadDayDetail } from '@/usecases/today/loadDayDetail';
import type { TodayOverview } from '@/usecases/today/loadToday';
import { formatDate } from '@/utils/format';

/** The movements of today's session, or else of the next one. Only a tablet has room for them. */
export function SessionGallery({ overview }: { overview: TodayOverview }) {
  const { isLandscape } = useWindowLayout();
  const isPendingToday = overview.session.status === 'planned' && overview.todaysLogs.length === 0;
  const date = isPendingToday ? overview.today : overview.nextSessionDate;
  const query = useQuery(useCallback((dependencies) => loadDayDetail(dependencies, date), [date]));
  const plan = query.data?.plan;
  if (!plan) return null;

  const movements = [...new Set(plan.steps.flatMap((step) => findMovement(step.movementId) ?? []))];
  return (
    <Column>
      <Text variant="heading">
        {plan.date === overview.today ? 'In today’s session' : `Coming up on ${formatDate(plan.date, 'weekday')}`}
      </Text>
      <Grid columnCount={isLandscape ? 5 : 4}>
        {movements.map((movement) => (
          <MovementTile key={movement.id} movement={movement} onSelect={openMovement} />
        ))}
      </Grid>
    </Column>
  );
}
