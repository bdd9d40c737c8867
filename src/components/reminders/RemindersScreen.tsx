import { QueryView, Screen, ScreenTitle, Text, TopBar } from '@/components/ui';
import { usePremiumActive } from '@/hooks/useAppData';
import { useQuery } from '@/hooks/useQuery';
import { loadReminderSettings } from '@/usecases/reminders/reminderSettings';

import { ReminderEditor } from './ReminderEditor';
import { ReminderWarning } from './ReminderWarning';

export function RemindersScreen() {
  const query = useQuery(loadReminderSettings);
  const premiumActive = usePremiumActive();

  return (
    <Screen header={<TopBar />}>
      <ScreenTitle title="Reminders" subtitle="A gentle nudge, at a time that suits you." />
      <QueryView query={query}>
        {({ permission, reminders, programName }) => (
          <>
            <ReminderWarning permission={permission} reminders={reminders} />
            <ReminderEditor
              title="Movement reminder"
              description="Skips days when you’ve already moved."
              reminder={reminders.movement}
              isPermitted={permission === 'granted'}
            />
            <ReminderEditor
              title="Program reminder"
              description={programName ? `For the next day of ${programName}.` : 'Only while a program is under way.'}
              reminder={reminders.program}
              isPermitted={permission === 'granted'}
            />
            {!premiumActive && (
              <Text variant="small" color="textSecondary">
                Once the week’s free sessions are used, reminders rest until Monday.
              </Text>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
