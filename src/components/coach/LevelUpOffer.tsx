import { StyleSheet } from 'react-native';

import { LEVEL_LABELS } from '@/catalog/labels';
import { Button, Card, Column, IconBadge, Row, Text } from '@/components/ui';
import { useQuery } from '@/hooks/useQuery';
import { useRunAction } from '@/hooks/useRunAction';
import { useShowNotice } from '@/hooks/useShowNotice';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { acceptLevelOffer, dismissLevelOffer, loadLevelOffer } from '@/usecases/coach/levelOffer';

/** Renders nothing unless the last three answers were "too easy" and there is a higher level. */
export function LevelUpOffer() {
  const level = useQuery(loadLevelOffer).data;
  const { isWide } = useWindowLayout();
  const runAction = useRunAction();
  const showNotice = useShowNotice();
  if (!level) return null;

  const acceptOffer = () =>
    runAction(async (dependencies) => {
      await acceptLevelOffer(dependencies, level);
      showNotice(`Your level is now ${LEVEL_LABELS[level]}. You can change it in Settings.`);
    });

  return (
    <Card style={[styles.card, isWide && styles.wideCard]}>
      <Row fill={isWide} style={styles.message}>
        <IconBadge icon="sprout-outline" tone="positive" />
        <Column fill gap="none">
          <Text variant="bodyStrong">Ready for a little more?</Text>
          <Text variant="small" color="textSecondary">
            You’ve told me “too easy” three times in a row.
          </Text>
        </Column>
      </Row>
      <Row wrap style={isWide && styles.wideActions}>
        <Button
          label={`Move to ${LEVEL_LABELS[level]}`}
          compact
          onPress={acceptOffer}
          style={!isWide && styles.fullWidthButton}
        />
        <Button label="Not yet" variant="secondary" compact onPress={() => runAction(dismissLevelOffer)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 14 },
  wideCard: { flexDirection: 'row', alignItems: 'center' },
  message: { gap: 14 },
  wideActions: { maxWidth: '55%' },
  fullWidthButton: { flexGrow: 1 },
});
