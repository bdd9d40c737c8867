import { useState } from 'react';

import { Button, IndexPicker, ListRow, Row, Sheet } from '@/components/ui';
import { useSettings } from '@/hooks/useAppData';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { WEIGHT_UNITS, type WeightUnit } from '@/types/settings';

const UNIT_LABELS: Record<WeightUnit, string> = { kg: 'Kilograms (kg)', lb: 'Pounds (lb)' };

export function UnitsRow() {
  const { units } = useSettings();
  const changeSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow icon="scale-balance" title="Units" description={UNIT_LABELS[units]} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title="Units" onClose={() => setIsOpen(false)}>
        <Row>
          <IndexPicker
            label="Show weight in"
            optionLabels={WEIGHT_UNITS.map((unit) => UNIT_LABELS[unit])}
            selectedIndex={WEIGHT_UNITS.indexOf(units)}
            onChange={(index) => changeSettings({ units: WEIGHT_UNITS[index] })}
          />
        </Row>
        <Button label="Done" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
