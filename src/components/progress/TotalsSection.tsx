import { useState } from 'react';

import { Button, Column, IconBadge, type IconName, Row, Sheet, StatTiles, Text } from '@/components/ui';
import type { ProgressTotals } from '@/engines/progress';
import { usePremiumActive } from '@/hooks/useAppData';
import { formatNumber, formatMinutes } from '@/utils/format';

export function TotalsSection({ totals }: { totals: ProgressTotals }) {
  const premiumActive = usePremiumActive();
  const [isExplaining, setIsExplaining] = useState(false);

  return (
    <Column gap="none">
      <StatTiles
        stats={[
          { value: formatNumber(totals.sessionCount), label: totals.sessionCount === 1 ? 'session' : 'sessions' },
          { value: formatMinutes(totals.activeMinutes), label: 'active min' },
          { value: formatNumber(totals.streak), label: 'day streak' },
        ]}
      />
      <Button
        label="Rest days never break your streak"
        icon="information-outline"
        variant="link"
        onPress={() => setIsExplaining(true)}
      />
      <Sheet visible={isExplaining} title="How your streak works" onClose={() => setIsExplaining(false)}>
        <StreakRule icon="leaf" text="Every day on which you finish a session counts toward it." />
        <StreakRule icon="weather-night" text="Rest days are part of your plan, so they never break it." />
        <StreakRule
          icon="calendar-refresh-outline"
          text="If you miss a planned day, make it up before the next one. Otherwise the count starts fresh."
        />
        {!premiumActive && (
          <StreakRule icon="pause" text="Once your free sessions are used, your streak waits until the next week." />
        )}
        <Button label="Got it" onPress={() => setIsExplaining(false)} />
      </Sheet>
    </Column>
  );
}

function StreakRule({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <IconBadge icon={icon} tone="positive" size={40} />
      <Text>{text}</Text>
    </Row>
  );
}
