import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRunAction } from '@/hooks/useRunAction';
import { useTheme } from '@/theme';

import { Button, Card, Icon, Row, Text } from '../ui';

const TITLE = 'Notifications are off';

export function PermissionDeniedCard() {
  const { colors } = useTheme();
  const runAction = useRunAction();
  useAnnouncement(TITLE);

  function openSystemSettings() {
    runAction(({ reminderScheduler }) => reminderScheduler.openSystemSettings(), 'Your device’s settings didn’t open.');
  }

  return (
    <Card style={{ backgroundColor: colors.tint }}>
      <Row>
        <Icon name="bell-off-outline" color="accent" />
        <Text variant="bodyStrong">{TITLE}</Text>
      </Row>
      <Text variant="small" color="textSecondary">
        To get reminders, allow notifications for Sorrel in your device’s settings.
      </Text>
      <Button label="Open system settings" compact onPress={openSystemSettings} />
    </Card>
  );
}
