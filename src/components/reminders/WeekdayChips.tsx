import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, Column, ErrorText, Row } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { SPACING } from '@/theme';
import type { Reminder } from '@/types/reminder';
import { toggleReminderWeekday } from '@/usecases/reminders/reminderSettings';
import { formatWeekday } from '@/utils/format';
import { ISO_WEEKDAYS } from '@/utils/localDate';

export function WeekdayChips({ label, reminder }: { label: string; reminder: Reminder }) {
  const runAction = useRunAction();
  const [errorMessage, setErrorMessage] = useState<string>();

  function toggleWeekday(weekday: number) {
    runAction(async (dependencies) => {
      const result = await toggleReminderWeekday(dependencies, reminder.kind, weekday);
      setErrorMessage(result === 'last_weekday' ? 'Keep at least one day, or turn the reminder off.' : undefined);
    });
  }

  return (
    <Column style={styles.container}>
      <Row role="group" aria-label={label} wrap style={styles.chips}>
        {ISO_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            label={formatWeekday(weekday, 'weekdayShort')}
            aria-label={formatWeekday(weekday, 'weekday')}
            selected={reminder.weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={styles.chip}
          />
        ))}
      </Row>
      <ErrorText message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: 14 },
  chips: { gap: 2 * SPACING.xs },
  chip: { minWidth: 66 },
});
