import { HeroCard } from '@/components/movements/HeroCard';
import { Button, Text } from '@/components/ui';
import { useStartRun } from '@/hooks/useStartRun';
import type { TodayOverview } from '@/usecases/today/loadToday';

import { describeNextSession } from './describeNextSession';

export function RestCard({ overview }: { overview: TodayOverview }) {
  const startSession = useStartRun();
  return (
    <HeroCard
      movementId="childs-pose"
      heading={
        <>
          <Text variant="heading">Rest day</Text>
          <Text color="textSecondary">{describeNextSession(overview.nextSessionDate, overview.today)}</Text>
        </>
      }
    >
      <Button label="Move anyway" icon="play" variant="secondary" onPress={() => startSession({ kind: 'daily' })} />
    </HeroCard>
  );
}
