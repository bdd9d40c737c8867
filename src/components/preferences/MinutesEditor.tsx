import { Column, OptionCard } from '@/components/ui';
import { MINUTES_PER_DAY_OPTIONS, type Preferences } from '@/types/profile';
import { formatCount } from '@/utils/format';

import type { PreferenceEditorProps } from './PreferenceEditorProps';

const DESCRIPTIONS: Record<Preferences['minutesPerDay'], string> = {
  10: 'A quick reset',
  15: 'Fits into a busy day',
  20: 'Time to settle in',
  30: 'A full, unhurried class',
};

export function MinutesEditor({ preferences, onChange }: PreferenceEditorProps) {
  return (
    <Column role="radiogroup">
      {MINUTES_PER_DAY_OPTIONS.map((minutesPerDay) => (
        <OptionCard
          key={minutesPerDay}
          role="radio"
          title={formatCount(minutesPerDay, 'minute')}
          description={DESCRIPTIONS[minutesPerDay]}
          selected={preferences.minutesPerDay === minutesPerDay}
          onPress={() => onChange({ minutesPerDay })}
        />
      ))}
    </Column>
  );
}
