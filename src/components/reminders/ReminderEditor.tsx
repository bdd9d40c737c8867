import { useState } from 'react';

import { Chip, ListGroup, ListRow, Sheet, SwitchRow } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import type { Reminder } from '@/types/reminder';
import { disableReminder, enableReminder, setReminderTime } from '@/usecases/reminders/reminderSettings';
import { formatClockTime } from '@/utils/clockTime';

import { TimeForm } from './TimeForm';
import { WeekdayChips } from './WeekdayChips';

interface ReminderEditorProps {
  title: string;
  description: string;
  reminder: Reminder;
  isPermitted: boolean;
}

export function ReminderEditor({ title, description, reminder, isPermitted }: ReminderEditorProps) {
  const runAction = useRunAction();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const isOn = reminder.enabled && isPermitted;
  const formattedTime = formatClockTime(reminder.time);

  function setEnabled(enabled: boolean) {
    const applyChange = enabled ? enableReminder : disableReminder;
    runAction((dependencies) => applyChange(dependencies, reminder.kind));
  }

  function saveTime(time: string) {
    runAction(async (dependencies) => {
      await setReminderTime(dependencies, reminder.kind, time);
      setIsTimeSheetOpen(false);
    });
  }

  return (
    <>
      <ListGroup>
        <SwitchRow title={title} description={description} value={isOn} onChange={setEnabled} />
        {isOn && (
          <ListRow
            title="Time"
            trailing={
              <Chip
                role="button"
                label={formattedTime}
                aria-label={`${title} time, ${formattedTime}`}
                trailingIcon="chevron-down"
                selected={false}
                onPress={() => setIsTimeSheetOpen(true)}
              />
            }
          />
        )}
        {isOn && <WeekdayChips label={`${title} days`} reminder={reminder} />}
      </ListGroup>
      <Sheet visible={isTimeSheetOpen} title="Reminder time" onClose={() => setIsTimeSheetOpen(false)}>
        <TimeForm initialTime={reminder.time} onSave={saveTime} />
      </Sheet>
    </>
  );
}
