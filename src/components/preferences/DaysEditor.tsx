import { Column, OptionCard } from '@/components/ui';
import { formatWeekday } from '@/utils/format';
import { ISO_WEEKDAYS } from '@/utils/localDate';
import { toggleItem } from '@/utils/toggleItem';

import type { PreferenceEditorProps } from './PreferenceEditorProps';

export function DaysEditor({ preferences: { preferredDays }, onChange }: PreferenceEditorProps) {
  return (
    <Column>
      {ISO_WEEKDAYS.map((weekday) => (
        <OptionCard
          key={weekday}
          role="checkbox"
          title={formatWeekday(weekday, 'weekday')}
          selected={preferredDays.includes(weekday)}
          onPress={() => onChange({ preferredDays: toggleItem(preferredDays, weekday) })}
        />
      ))}
    </Column>
  );
}
