import { router } from 'expo-router';

import { HeroCard } from '@/components/movements/HeroCard';
import { Button, Icon, Row, Text } from '@/components/ui';
import { sumActiveMinutes } from '@/engines/progress';
import type { TodayOverview } from '@/usecases/today/loadToday';
import { formatMinutes } from '@/utils/format';

import { describeNextSession } from './describeNextSession';

export function DoneCard({ overview, onAskCoach }: { overview: TodayOverview; onAskCoach(): void }) {
  const { session, todaysLogs, nextSessionDate, today } = overview;
  const activeMinutes = sumActiveMinutes(todaysLogs);

  return (
    <HeroCard
      movementId="butterfly"
      heading={
        <>
          {activeMinutes > 0 && (
            <Row gap="xs">
              <Icon name="check-circle" size={16} color="positive" />
              <Text variant="label" color="positive">
                {formatMinutes(activeMinutes)} active min
              </Text>
            </Row>
          )}
          <Text variant="heading">Done for today</Text>
          <Text color="textSecondary">{describeNextSession(nextSessionDate, today)}</Text>
        </>
      }
    >
      {session.status === 'planned' ? (
        <Button
          label="See today’s planned session"
          variant="secondary"
          onPress={() => router.navigate(`/plans/${session.plan.id}`)}
        />
      ) : (
        <Button label="Move a little more" variant="secondary" onPress={onAskCoach} />
      )}
    </HeroCard>
  );
}
