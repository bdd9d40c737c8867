import { router } from 'expo-router';

import { STYLE_LABELS } from '@/catalog/labels';
import { MovementStill } from '@/components/movements/MovementStill';
import { STEP_STILL_WIDTH } from '@/components/steps/StepRow';
import { EmptyState, IconButton, ListGroup, ListRow, Screen, ScreenTitle, TopBar } from '@/components/ui';
import { useProfile } from '@/hooks/useAppData';
import { useRunAction } from '@/hooks/useRunAction';
import { useShowNotice } from '@/hooks/useShowNotice';
import type { Movement } from '@/types/movement';
import { setMovementHidden } from '@/usecases/profile/setMovementHidden';

import { listHiddenMovements } from './listHiddenMovements';

export function HiddenMovementsScreen() {
  const profile = useProfile();
  const runAction = useRunAction();
  const showNotice = useShowNotice();
  const movements = profile ? listHiddenMovements(profile) : [];

  function unhideMovement({ id, name }: Movement) {
    runAction(async (dependencies) => {
      await setMovementHidden(dependencies, id, false);
      showNotice(`${name} can appear in your sessions again.`);
    });
  }

  return (
    <Screen header={<TopBar />}>
      <ScreenTitle title="Hidden movements" subtitle="These stay out of your sessions until you bring them back." />
      {movements.length === 0 ? (
        <EmptyState
          icon="eye-outline"
          title="Nothing hidden"
          message="If a movement isn’t for you, open it and turn on “Leave out of my sessions.”"
          action={{ label: 'Explore movements', onPress: () => router.dismissTo('/explore') }}
        />
      ) : (
        <ListGroup>
          {movements.map((movement) => (
            <ListRow
              key={movement.id}
              leading={<MovementStill movementId={movement.id} width={STEP_STILL_WIDTH} />}
              title={movement.name}
              description={STYLE_LABELS[movement.style]}
              trailing={
                <IconButton
                  icon="eye-outline"
                  label={`Bring back ${movement.name}`}
                  onPress={() => unhideMovement(movement)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
