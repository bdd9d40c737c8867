import { GOAL_LABELS } from '@/catalog/labels';
import { MovementStill } from '@/components/movements/MovementStill';
import { Column, OptionCard } from '@/components/ui';
import { type Goal, GOALS } from '@/types/movement';
import { toggleItem } from '@/utils/toggleItem';

import type { PreferenceEditorProps } from './PreferenceEditorProps';

const GOAL_DETAILS: Record<Goal, { description: string; movementId: string }> = {
  flexibility: { description: 'Move with more ease', movementId: 'low-lunge' },
  core_strength: { description: 'Feel steady and strong', movementId: 'the-hundred' },
  posture: { description: 'Sit and stand taller', movementId: 'swan' },
  stress_relief: { description: 'Slow down and breathe', movementId: 'childs-pose' },
  balance: { description: 'Find your footing', movementId: 'tree' },
};

export function GoalsEditor({ preferences: { goals }, onChange }: PreferenceEditorProps) {
  return (
    <Column>
      {GOALS.map((goal) => (
        <OptionCard
          key={goal}
          role="checkbox"
          title={GOAL_LABELS[goal]}
          description={GOAL_DETAILS[goal].description}
          leading={<MovementStill movementId={GOAL_DETAILS[goal].movementId} width={84} />}
          selected={goals.includes(goal)}
          onPress={() => onChange({ goals: toggleItem(goals, goal) })}
        />
      ))}
    </Column>
  );
}
