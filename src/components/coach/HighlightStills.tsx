import { MovementStill } from '@/components/movements/MovementStill';
import { Column, Row } from '@/components/ui';
import { listHighlightMovementIds } from '@/engines/plan';
import type { Step } from '@/types/plan';

const STILL_COUNT = 3;

export function HighlightStills({ steps }: { steps: Step[] }) {
  return (
    <Row>
      {listHighlightMovementIds(steps, STILL_COUNT).map((movementId, index) => (
        <Column key={index} fill>
          <MovementStill movementId={movementId} />
        </Column>
      ))}
    </Row>
  );
}
