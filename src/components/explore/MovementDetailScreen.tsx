import { StyleSheet } from 'react-native';

import { CAUTION_LABELS, FOCUS_LABELS, LEVEL_LABELS, STYLE_LABELS } from '@/catalog/labels';
import { MovementGuidance } from '@/components/movements/MovementGuidance';
import { MovementStill } from '@/components/movements/MovementStill';
import { MovementVideo } from '@/components/movements/MovementVideo';
import { Button, Card, Column, IconBadge, Row, Screen, ScreenTitle, Text, TopBar, TwoColumns } from '@/components/ui';
import { isLocked } from '@/engines/access';
import { usePremiumActive } from '@/hooks/useAppData';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { RADII } from '@/theme';
import type { Movement } from '@/types/movement';

import { FavoriteButton } from './FavoriteButton';
import { HideMovementSwitch } from './HideMovementSwitch';

export function MovementDetailScreen({ movement }: { movement: Movement }) {
  const { isLandscape } = useWindowLayout();
  const locked = isLocked(movement, usePremiumActive());

  return (
    <Screen
      width={isLandscape ? 'wide' : 'text'}
      header={<TopBar actions={<FavoriteButton movementId={movement.id} />} />}
    >
      <TwoColumns isSideBySide={isLandscape}>
        {locked ? (
          <MovementStill movementId={movement.id} style={styles.still} />
        ) : (
          <MovementVideo movementId={movement.id} />
        )}
        <>
          <Column>
            <ScreenTitle
              overline={`${STYLE_LABELS[movement.style]} · ${LEVEL_LABELS[movement.level]}`}
              title={movement.name}
              subtitle={movement.focus.map((focus) => FOCUS_LABELS[focus]).join(', ')}
            />
            {!locked && <MovementIntroduction movement={movement} />}
          </Column>
          {locked ? <UnlockCard /> : <MovementGuidance movement={movement} />}
          {!locked && <HideMovementSwitch movementId={movement.id} />}
        </>
      </TwoColumns>
    </Screen>
  );
}

function MovementIntroduction({ movement: { guidance, unilateral, loadedAreas } }: { movement: Movement }) {
  const areaNames = loadedAreas.map((area) => CAUTION_LABELS[area].toLowerCase());
  return (
    <>
      <Text>{guidance}</Text>
      {unilateral && (
        <Text variant="small" color="textSecondary">
          Shown on the left side. Repeat it on the right.
        </Text>
      )}
      {areaNames.length > 0 && (
        <Text variant="small" color="textSecondary">
          Puts load on: {areaNames.join(', ')}.
        </Text>
      )}
    </>
  );
}

function UnlockCard() {
  const openPaywall = useOpenPaywall();
  return (
    <Card style={styles.unlockCard}>
      <Row>
        <IconBadge icon="lock-outline" />
        <Text>The video and guidance for this movement are part of Premium.</Text>
      </Row>
      <Button label="Unlock" onPress={() => openPaywall('movement')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  still: { borderRadius: RADII.lg },
  unlockCard: { gap: 16 },
});
