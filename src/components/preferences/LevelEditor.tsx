import { LEVEL_LABELS } from '@/catalog/labels';
import { MovementStill } from '@/components/movements/MovementStill';
import { Column, OptionCard } from '@/components/ui';
import { type Level, LEVELS } from '@/types/movement';

import type { PreferenceEditorProps } from './PreferenceEditorProps';

const LEVEL_DETAILS: Record<Level, { description: string; movementId: string }> = {
  beginner: { description: 'New, or starting again', movementId: 'glute-bridge' },
  intermediate: { description: 'I know the basics', movementId: 'side-plank' },
  advanced: { description: 'I practice regularly', movementId: 'teaser' },
};

export function LevelEditor({ preferences, onChange }: PreferenceEditorProps) {
  return (
    <Column role="radiogroup">
      {LEVELS.map((level) => (
        <OptionCard
          key={level}
          role="radio"
          title={LEVEL_LABELS[level]}
          description={LEVEL_DETAILS[level].description}
          leading={<MovementStill movementId={LEVEL_DETAILS[level].movementId} width={84} />}
          selected={preferences.level === level}
          onPress={() => onChange({ level })}
        />
      ))}
    </Column>
  );
}
