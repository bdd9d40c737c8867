import { Chip, Row } from '@/components/ui';
import { useSettings } from '@/hooks/useAppData';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { WEIGHT_UNITS } from '@/types/settings';

/** Sets the unit of every weight in the app. */
export function UnitChips() {
  const { units } = useSettings();
  const changeSettings = useUpdateSettings();
  return (
    <Row role="radiogroup" aria-label="Units" gap="xs">
      {WEIGHT_UNITS.map((unit) => (
        <Chip
          key={unit}
          role="radio"
          label={unit}
          selected={unit === units}
          onPress={() => changeSettings({ units: unit })}
        />
      ))}
    </Row>
  );
}
