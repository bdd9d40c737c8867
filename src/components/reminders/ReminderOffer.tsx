import { lightFormat } from 'date-fns/lightFormat';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { Button, Card, Column, IconBadge, Row, Text } from '@/components/ui';
import { useReminderOffer } from '@/hooks/useReminderOffer';
import { useRunAction } from '@/hooks/useRunAction';
import { useShowNotice } from '@/hooks/useShowNotice';
import { enableReminder } from '@/usecases/reminders/reminderSettings';

import { describeSchedule } from './describeSchedule';

/** Offers a reminder once, at about the time of day of `sessionStartedAt`. */
export function ReminderOffer({ sessionStartedAt }: { sessionStartedAt: number }) {
  const { reminder, closeOffer } = useReminderOffer();
  const runAction = useRunAction();
  const showNotice = useShowNotice();
  if (!reminder) return null;

  const time = lightFormat(
    roundToNearestMinutes(sessionStartedAt, { nearestTo: 15, roundingMethod: 'floor' }),
    'HH:mm',
  );

  function acceptOffer() {
    runAction(async (dependencies) => {
      const permission = await enableReminder(dependencies, 'movement', time);
      closeOffer();
      showNotice(
        permission === 'granted'
          ? 'Your reminder is set. You can change it in Settings.'
          : 'Notifications are off for Sorrel. To turn them on, open Reminders in Settings.',
      );
    });
  }

  return (
    <Card>
      <Row gap="md">
        <IconBadge icon="bell-outline" />
        <Column fill gap="none">
          <Text variant="bodyStrong">Want a reminder?</Text>
          <Text variant="small" color="textSecondary">
            {describeSchedule({ weekdays: reminder.weekdays, time })}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="md" justify="flex-end" style={{ rowGap: 0 }}>
        <Button label="No thanks" variant="link" onPress={closeOffer} />
        <Button label="Remind me" variant="secondary" compact onPress={acceptOffer} />
      </Row>
    </Card>
  );
}
