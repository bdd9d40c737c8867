import { CAUTION_LABELS } from '@/catalog/labels';
import { Column, OptionCard } from '@/components/ui';
import { CAUTION_AREAS } from '@/types/movement';
import { toggleItem } from '@/utils/toggleItem';

import type { PreferenceEditorProps } from './PreferenceEditorProps';

export function CautionsEditor({ preferences: { cautionAreas }, onChange }: PreferenceEditorProps) {
  return (
    <Column>
      {CAUTION_AREAS.map((area) => (
        <OptionCard
          key={area}
          role="checkbox"
          title={CAUTION_LABELS[area]}
          selected={cautionAreas.includes(area)}
          onPress={() => onChange({ cautionAreas: toggleItem(cautionAreas, area) })}
        />
      ))}
    </Column>
  );
}
