import { useState } from 'react';

import { FOCUS_LABELS, STYLE_LABELS } from '@/catalog/labels';
import { Card, Chip, Column, Row } from '@/components/ui';
import { FOCUS_AREAS, type FocusArea, type Style, STYLES } from '@/types/movement';
import { formatNumber } from '@/utils/format';
import { toggleItem } from '@/utils/toggleItem';

export interface Filters {
  favoritesOnly: boolean;
  styles: Style[];
  focusAreas: FocusArea[];
}

type FilterGroup = 'Style' | 'Focus';

/** Style and Focus open their choices in place, because the routine editor shows the filters inside a sheet. */
export function FilterChips({ filters, onChange }: { filters: Filters; onChange(filters: Filters): void }) {
  const [openGroup, setOpenGroup] = useState<FilterGroup | null>(null);

  function renderGroupChip(group: FilterGroup, selectedCount: number) {
    const isOpen = openGroup === group;
    return (
      <Chip
        role="button"
        label={selectedCount > 0 ? `${group} · ${formatNumber(selectedCount)}` : group}
        aria-expanded={isOpen}
        trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        selected={selectedCount > 0}
        onPress={() => setOpenGroup(isOpen ? null : group)}
      />
    );
  }

  return (
    <Column>
      <Row wrap gap="xs">
        <Chip
          label="Favorites"
          icon={filters.favoritesOnly ? 'heart' : 'heart-outline'}
          selected={filters.favoritesOnly}
          onPress={() => onChange({ ...filters, favoritesOnly: !filters.favoritesOnly })}
        />
        {renderGroupChip('Style', filters.styles.length)}
        {renderGroupChip('Focus', filters.focusAreas.length)}
      </Row>
      {openGroup === 'Style' && (
        <FilterOptions
          options={STYLES}
          labels={STYLE_LABELS}
          selectedOptions={filters.styles}
          onChange={(styles) => onChange({ ...filters, styles })}
        />
      )}
      {openGroup === 'Focus' && (
        <FilterOptions
          options={FOCUS_AREAS}
          labels={FOCUS_LABELS}
          selectedOptions={filters.focusAreas}
          onChange={(focusAreas) => onChange({ ...filters, focusAreas })}
        />
      )}
    </Column>
  );
}

interface FilterOptionsProps<Option extends string> {
  options: readonly Option[];
  labels: Record<Option, string>;
  selectedOptions: Option[];
  onChange(selectedOptions: Option[]): void;
}

function FilterOptions<Option extends string>({
  options,
  labels,
  selectedOptions,
  onChange,
}: FilterOptionsProps<Option>) {
  return (
    <Card padding="sm">
      <Row wrap gap="xs">
        {options.map((option) => (
          <Chip
            key={option}
            label={labels[option]}
            selected={selectedOptions.includes(option)}
            onPress={() => onChange(toggleItem(selectedOptions, option))}
          />
        ))}
      </Row>
    </Card>
  );
}
