import { Chip, Column, ListRow, Row, Text } from '@/components/ui';
import { useDependencies } from '@/hooks/useAppRuntime';
import { NOTIFICATION_PERMISSIONS } from '@/services/reminders/ReminderScheduler';
import { useState } from 'react';

import type { FakeReminderScheduler, ReminderSwitches } from '../fakeReminderScheduler';

const LISTED_NOTIFICATION_COUNT = 3;

interface RemindersSectionProps {
  scheduler: FakeReminderScheduler;
  closePanel(): void;
}

/** Pressing a listed notification acts as a tap on it. */
export function RemindersSection({ scheduler, closePanel }: RemindersSectionProps) {
  const { refreshDerivedData } = useDependencies();
  const [switches, setShownSwitches] = useState(scheduler.getSwitches);
  const notifications = scheduler.listPendingNotifications();

  function setSwitches(changes: Partial<ReminderSwitches>) {
    scheduler.setSwitches(changes);
    setShownSwitches(scheduler.getSwitches());
    refreshDerivedData();
  }

  function pressNotification(notificationId: string) {
    closePanel();
    scheduler.pressNotification(notificationId);
  }

  return (
    <Column>
      <Text variant="label" color="textSecondary">
        Notifications: {notifications.length} pending
      </Text>
      <Row wrap>
        {NOTIFICATION_PERMISSIONS.map((permission) => (
          <Chip
            key={permission}
            role="radio"
            label={`Permission ${permission}`}
            selected={switches.permission === permission}
            onPress={() => setSwitches({ permission })}
          />
        ))}
        <Chip
          label="Refuse prompt"
          selected={switches.refusal}
          onPress={() => setSwitches({ refusal: !switches.refusal })}
        />
      </Row>
      {notifications.slice(0, LISTED_NOTIFICATION_COUNT).map(({ id, title, body, timestamp }) => (
        <ListRow
          key={id}
          icon="bell-outline"
          title={title}
          description={`${new Date(timestamp).toLocaleString()} · ${body}`}
          onPress={() => pressNotification(id)}
        />
      ))}
    </Column>
  );
}
