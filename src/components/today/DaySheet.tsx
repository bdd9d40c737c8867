import { useCallback } from 'react';

import { describePlan } from '@/components/steps/describePlan';
import { StepList } from '@/components/steps/StepList';
import { Column, IconBadge, ListGroup, ListRow, QueryView, Sheet, Text } from '@/components/ui';
import { calculateActiveMinutes } from '@/engines/player';
import { useToday } from '@/hooks/useAppData';
import { useQuery } from '@/hooks/useQuery';
import type { LocalDate } from '@/types/common';
import { type DayDetail, loadDayDetail } from '@/usecases/today/loadDayDetail';
import { formatDate, formatMinutes } from '@/utils/format';

export function DaySheet({ date, onClose }: { date: LocalDate; onClose(): void }) {
  const query = useQuery(useCallback((dependencies) => loadDayDetail(dependencies, date), [date]));
  return (
    <Sheet visible title={formatDate(date, 'weekdayMonthDay')} onClose={onClose}>
      <QueryView query={query}>{(detail) => <DayContent date={date} detail={detail} />}</QueryView>
    </Sheet>
  );
}

function DayContent({ date, detail }: { date: LocalDate; detail: DayDetail }) {
  const { completedRuns, plan, isQuotaExhausted } = detail;
  const today = useToday();

  if (completedRuns.length > 0) {
    return (
      <ListGroup>
        {completedRuns.map((run) => (
          <ListRow
            key={run.id}
            leading={<IconBadge icon="check" tone="positive" />}
            title={run.title}
            description={`${formatMinutes(calculateActiveMinutes(run.steps))} active min`}
          />
        ))}
      </ListGroup>
    );
  }
  if (!plan) {
    return (
      <Text color="textSecondary">{date < today ? 'No session on this day.' : 'Nothing is planned for this day.'}</Text>
    );
  }
  return (
    <>
      <Column gap="none">
        <Text variant="bodyStrong">{plan.title}</Text>
        <Text variant="small" color="textSecondary">
          {describePlan(plan)}
        </Text>
        {date > today && (
          <Text variant="small" color="textSecondary">
            {isQuotaExhausted
              ? 'This week’s free sessions are used, so this one needs Premium.'
              : 'Fern adjusts this after each session you finish.'}
          </Text>
        )}
      </Column>
      <StepList steps={plan.steps} />
    </>
  );
}
