import { useState } from 'react';

import { Column, ListRow, OptionCard, Sheet } from '@/components/ui';
import { useSettings } from '@/hooks/useAppData';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { type Appearance, APPEARANCES } from '@/types/settings';

const APPEARANCE_LABELS: Record<Appearance, string> = { system: 'System', light: 'Light', dark: 'Dark' };

export function AppearanceRow() {
  const { appearance } = useSettings();
  const changeSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);

  function selectAppearance(option: Appearance) {
    setIsOpen(false);
    changeSettings({ appearance: option });
  }

  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title="Appearance"
        description={APPEARANCE_LABELS[appearance]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="Appearance" onClose={() => setIsOpen(false)}>
        <Column role="radiogroup" aria-label="Appearance">
          {APPEARANCES.map((option) => (
            <OptionCard
              key={option}
              role="radio"
              title={APPEARANCE_LABELS[option]}
              selected={option === appearance}
              onPress={() => selectAppearance(option)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
