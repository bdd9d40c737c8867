import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FOCUS_LABELS } from '@/catalog/labels';
import { Chip, Column, Row } from '@/components/ui';
import { usePremiumActive } from '@/hooks/useAppData';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { RADII, SPACING, useTheme } from '@/theme';
import { COACH_FOCUS_OPTIONS, COACH_MINUTES_OPTIONS, type CoachFilters } from '@/types/coach';
import { SESSION_INTENSITIES } from '@/types/plan';

import { INTENSITY_LABELS } from './describeSession';

interface FilterOption {
  value: CoachFilters[keyof CoachFilters];
  label: string;
}

interface FilterDefinition {
  field: keyof CoachFilters;
  name: string;
  options: FilterOption[];
}

const ANY_OPTION: FilterOption = { value: null, label: 'Any' };

const FILTER_DEFINITIONS: FilterDefinition[] = [
  {
    field: 'minutes',
    name: 'Length',
    options: COACH_MINUTES_OPTIONS.map((value) => ({ value, label: `${value} min` })),
  },
  {
    field: 'focus',
    name: 'Focus',
    options: COACH_FOCUS_OPTIONS.map((value) => ({ value, label: FOCUS_LABELS[value] })),
  },
  {
    field: 'intensity',
    name: 'Intensity',
    options: SESSION_INTENSITIES.map((value) => ({ value, label: INTENSITY_LABELS[value] })),
  },
];

interface CoachFilterBarProps {
  filters: CoachFilters;
  onChange(filters: CoachFilters): void;
}

/** The options open in place, because a sheet cannot open a second one. Without Premium, a chip opens the Paywall. */
export function CoachFilterBar({ filters, onChange }: CoachFilterBarProps) {
  const { colors } = useTheme();
  const premiumActive = usePremiumActive();
  const openPaywall = useOpenPaywall();
  const [openFilter, setOpenFilter] = useState<FilterDefinition | null>(null);

  function toggleFilter(definition: FilterDefinition) {
    if (premiumActive) setOpenFilter(openFilter === definition ? null : definition);
    else openPaywall('coach');
  }

  function selectOption({ field }: FilterDefinition, { value }: FilterOption) {
    setOpenFilter(null);
    onChange({ ...filters, [field]: value });
  }

  return (
    <Column>
      <Row wrap style={styles.chips}>
        {FILTER_DEFINITIONS.map((definition) => {
          const selectedOption = definition.options.find(({ value }) => value === filters[definition.field]);
          const chevronIcon = openFilter === definition ? 'chevron-up' : 'chevron-down';
          return (
            <Chip
              key={definition.field}
              role="button"
              label={selectedOption?.label ?? definition.name}
              aria-label={`${definition.name}, ${premiumActive ? (selectedOption ?? ANY_OPTION).label : 'Premium'}`}
              aria-expanded={premiumActive ? openFilter === definition : undefined}
              trailingIcon={premiumActive ? chevronIcon : 'lock-outline'}
              selected={selectedOption !== undefined}
              onPress={() => toggleFilter(definition)}
            />
          );
        })}
      </Row>
      {premiumActive && openFilter && (
        <Row
          wrap
          role="radiogroup"
          aria-label={openFilter.name}
          style={[styles.chips, styles.options, { backgroundColor: colors.tint }]}
        >
          {[ANY_OPTION, ...openFilter.options].map((option) => (
            <Chip
              key={option.label}
              role="radio"
              label={option.label}
              selected={option.value === filters[openFilter.field]}
              onPress={() => selectOption(openFilter, option)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 8 },
  options: { padding: SPACING.sm, borderRadius: RADII.lg },
});
