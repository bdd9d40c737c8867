import { router } from 'expo-router';

import { ListRow } from '@/components/ui';
import { useQuery } from '@/hooks/useQuery';
import { loadReminderSettings, type ReminderSettings } from '@/usecases/reminders/reminderSettings';

import { describeSchedule } from './describeSchedule';

export function RemindersRow() {
  const { data: settings } = useQuery(loadReminderSettings);
  return (
    <ListRow
      icon="bell-outline"
      title="Reminders"
      description={settings && describeReminders(settings)}
      onPress={() => router.navigate('/settings/reminders')}
    />
  );
}

function describeReminders({ permission, reminders }: ReminderSettings): string {
  const enabledReminders = Object.values(reminders).filter(({ enabled }) => enabled);
  if (permission !== 'granted' || enabledReminders.length === 0) return 'Off';
  return enabledReminders.length === 1 ? describeSchedule(enabledReminders[0]) : 'On for movement and programs';
}
