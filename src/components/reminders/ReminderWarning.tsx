import { Button, Card, Icon, Row, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHasReminderSyncFailed } from '@/hooks/useAppData';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useRunAction } from '@/hooks/useRunAction';
import { useTheme } from '@/theme';
import type { ReminderSettings } from '@/usecases/reminders/reminderSettings';

/** Says why reminders cannot arrive, and what to do about it. Renders nothing while they can. */
export function ReminderWarning({ permission, reminders }: Pick<ReminderSettings, 'permission' | 'reminders'>) {
  const { startBackgroundSyncs } = useAppRuntime();
  const hasSyncFailed = useHasReminderSyncFailed();
  const runAction = useRunAction();

  function openSystemSettings() {
    runAction(({ reminderScheduler }) => reminderScheduler.openSystemSettings(), 'Your device’s settings didn’t open.');
  }

  if (permission === 'denied') {
    return (
      <WarningCard
        title="Notifications are off"
        message="To get reminders, allow notifications for Sorrel in your device’s settings."
        action={{ label: 'Open system settings', onPress: openSystemSettings }}
      />
    );
  }

  const isAnyReminderOn = permission === 'granted' && Object.values(reminders).some(({ enabled }) => enabled);
  if (!hasSyncFailed || !isAnyReminderOn) return null;
  return (
    <WarningCard
      title="Your reminder couldn’t be set"
      message="Your time and days are saved, but your device didn’t accept the reminder, so it may not arrive."
      action={{ label: 'Try again', onPress: startBackgroundSyncs }}
    />
  );
}

interface WarningCardProps {
  title: string;
  message: string;
  action: { label: string; onPress(): void };
}

function WarningCard({ title, message, action }: WarningCardProps) {
  const { colors } = useTheme();
  useAnnouncement(title);

  return (
    <Card style={{ backgroundColor: colors.tint }}>
      <Row>
        <Icon name="bell-off-outline" color="accent" />
        <Text variant="bodyStrong">{title}</Text>
      </Row>
      <Text variant="small" color="textSecondary">
        {message}
      </Text>
      <Button label={action.label} compact onPress={action.onPress} />
    </Card>
  );
}
