import { RemindersRow } from '@/components/reminders/RemindersRow';
import { ListGroup } from '@/components/ui';
import { useSettings } from '@/hooks/useAppData';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { type Appearance, APPEARANCES, WEIGHT_UNITS, type WeightUnit } from '@/types/settings';

import { ChoiceRow } from './ChoiceRow';

const APPEARANCE_LABELS: Record<Appearance, string> = { system: 'System', light: 'Light', dark: 'Dark' };
const UNIT_LABELS: Record<WeightUnit, string> = { kg: 'Kilograms (kg)', lb: 'Pounds (lb)' };

export function GeneralSection() {
  const settings = useSettings();
  const changeSettings = useUpdateSettings();
  return (
    <ListGroup title="General">
      <RemindersRow />
      <ChoiceRow
        icon="theme-light-dark"
        title="Appearance"
        options={APPEARANCES}
        labels={APPEARANCE_LABELS}
        value={settings.appearance}
        onChange={(appearance) => changeSettings({ appearance })}
      />
      <ChoiceRow
        icon="scale-balance"
        title="Units"
        options={WEIGHT_UNITS}
        labels={UNIT_LABELS}
        value={settings.units}
        onChange={(units) => changeSettings({ units })}
      />
    </ListGroup>
  );
}
