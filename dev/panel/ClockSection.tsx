import { Button, Column, Row, Text } from '@/components/ui';
import { useDependencies } from '@/hooks/useAppRuntime';
import { DAYS_PER_WEEK } from '@/utils/localDate';
import { MS_PER_DAY, MS_PER_HOUR } from '@/utils/timeUnits';
import { useState } from 'react';

import type { AdjustableClock } from '../adjustableClock';

const OFFSETS = [
  { label: '+1 hour', offsetMs: MS_PER_HOUR },
  { label: '+1 day', offsetMs: MS_PER_DAY },
  { label: '+1 week', offsetMs: DAYS_PER_WEEK * MS_PER_DAY },
];

export function ClockSection({ clock }: { clock: AdjustableClock }) {
  const { refreshDerivedData } = useDependencies();
  const [now, setNow] = useState(clock.getNow);

  function changeClock(applyChange: () => void) {
    applyChange();
    setNow(clock.getNow());
    refreshDerivedData();
  }

  return (
    <Column>
      <Text variant="label" color="textSecondary">
        Clock: {new Date(now).toLocaleString()}
      </Text>
      <Row wrap>
        {OFFSETS.map(({ label, offsetMs }) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            compact
            onPress={() => changeClock(() => clock.addOffset(offsetMs))}
          />
        ))}
        <Button label="Real time" variant="secondary" compact onPress={() => changeClock(clock.clearOffset)} />
      </Row>
    </Column>
  );
}
