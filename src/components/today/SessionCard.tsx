import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { HeroCard } from '@/components/movements/HeroCard';
import { describePlan } from '@/components/steps/describePlan';
import { Button, Row, Text } from '@/components/ui';
import { getCoverMovementId } from '@/engines/plan';
import { useStartRun } from '@/hooks/useStartRun';
import type { PlannedSession } from '@/usecases/today/loadToday';
import { formatCount, formatNumber } from '@/utils/format';

import { explainUnavailableVariants, VariantChips } from './VariantChips';

export function SessionCard({ session }: { session: PlannedSession }) {
  const startSession = useStartRun();
  const { plan, kcalEstimate, startOutcome } = session;
  const stepCountText = formatCount(plan.steps.length, 'step');
  const variantExplanation = explainUnavailableVariants(session);

  return (
    <HeroCard
      movementId={getCoverMovementId(plan.steps)}
      heading={
        <>
          <Text variant="heading">{plan.title}</Text>
          <Text variant="small" color="textSecondary">
            {describePlan(plan)} · {formatNumber(kcalEstimate)}
            &nbsp;kcal&nbsp;approx.
          </Text>
        </>
      }
    >
      <Row wrap style={styles.options}>
        <VariantChips session={session} />
        <Button
          label={`${stepCountText} ›`}
          aria-label={`Preview ${stepCountText}`}
          variant="link"
          onPress={() => router.navigate(`/plans/${plan.id}`)}
          style={styles.previewLink}
        />
      </Row>
      {variantExplanation !== null && (
        <Text variant="small" color="textSecondary">
          {variantExplanation}
        </Text>
      )}
      {startOutcome === 'restart' && (
        <Text variant="small" color="textSecondary">
          This version starts from the first step, in place of the one you began.
        </Text>
      )}
      <Button
        label="Start"
        icon={startOutcome === 'quota_exhausted' ? 'lock-outline' : 'play'}
        onPress={() => startSession({ kind: 'daily' })}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
  previewLink: { marginLeft: 'auto' },
});
