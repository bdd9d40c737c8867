import { describeMovement } from '@/components/movements/describeMovement';
import { MovementStill } from '@/components/movements/MovementStill';
import { ListGroup, ListRow, Sheet, Text } from '@/components/ui';
import { listSwapCandidates } from '@/engines/plan';
import { getMovementName } from '@/engines/player';
import { usePremiumActive, useProfile } from '@/hooks/useAppData';
import type { Step } from '@/types/plan';

import { STEP_STILL_WIDTH } from './StepRow';

interface SwapSheetProps {
  steps: Step[];
  stepIndex: number;
  /** The steps before this index have been played. */
  firstEditableIndex: number;
  onSelect(movementId: string): void;
  onClose(): void;
}

export function SwapSheet({ steps, stepIndex, firstEditableIndex, onSelect, onClose }: SwapSheetProps) {
  const profile = useProfile();
  const premiumActive = usePremiumActive();
  if (!profile) return null;

  const constraints = { profile, premiumActive };
  const candidates = listSwapCandidates({ steps, stepIndex, firstEditableIndex, constraints });
  const name = getMovementName(steps[stepIndex].movementId);

  return (
    <Sheet visible title="Swap this movement" onClose={onClose}>
      <Text color="textSecondary">
        {candidates.length > 0
          ? `Choose something similar in place of ${name}.`
          : `Nothing similar to ${name} fits your preferences here. You can skip it during the session.`}
      </Text>
      {candidates.length > 0 && (
        <ListGroup>
          {candidates.map((movement) => (
            <ListRow
              key={movement.id}
              leading={<MovementStill movementId={movement.id} width={STEP_STILL_WIDTH} />}
              title={movement.name}
              description={describeMovement(movement)}
              onPress={() => onSelect(movement.id)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
