import { StyleSheet } from 'react-native';

import { Button, Column, Row, Text } from '@/components/ui';
import { useBusyAction } from '@/hooks/useBusyAction';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useShowNotice } from '@/hooks/useShowNotice';
import { useStartRun } from '@/hooks/useStartRun';
import { SPACING } from '@/theme';
import type { SessionPlan } from '@/types/plan';
import { rerollSuggestion } from '@/usecases/coach/rerollSuggestion';
import { setPlanSaved } from '@/usecases/coach/setPlanSaved';
import { formatCount } from '@/utils/format';

interface SuggestionActionsProps {
  plan: SessionPlan;
  isStarted: boolean;
  remainingRerollCount: number | null;
}

export function SuggestionActions({ plan, isStarted, remainingRerollCount }: SuggestionActionsProps) {
  const { runAction } = useBusyAction();
  const startSession = useStartRun();
  const openPaywall = useOpenPaywall();
  const showNotice = useShowNotice();

  function showAnotherOption() {
    runAction(async (dependencies) => {
      const result = await rerollSuggestion(dependencies);
      if (result === 'limit_reached') openPaywall('coach', showAnotherOption);
      if (result === 'no_other_option') showNotice('This is the only session that fits. Try changing a filter.');
    });
  }

  return (
    <Column>
      <Button
        label={isStarted ? 'Resume' : 'Start'}
        icon="play"
        onPress={() => startSession({ kind: 'coach', planId: plan.id })}
      />
      <Row wrap>
        <Button
          label="Another option"
          icon={remainingRerollCount === 0 ? 'lock-outline' : 'refresh'}
          variant="secondary"
          compact
          onPress={showAnotherOption}
          style={styles.secondaryButton}
        />
        <Button
          label={plan.savedForLater ? 'Saved for later' : 'Save for later'}
          accessibilityHint={plan.savedForLater ? 'Removes it from your saved sessions' : undefined}
          icon={plan.savedForLater ? 'bookmark-check' : 'bookmark-outline'}
          variant="secondary"
          compact
          onPress={() => runAction((dependencies) => setPlanSaved(dependencies, plan.id, !plan.savedForLater))}
          style={styles.secondaryButton}
        />
      </Row>
      {remainingRerollCount !== null && (
        <Text variant="small" color="textSecondary" align="center">
          {remainingRerollCount > 0
            ? `${formatCount(remainingRerollCount, 'more option')} today`
            : 'More options tomorrow, or any time with Premium'}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  secondaryButton: { flexGrow: 1, minWidth: '45%', paddingHorizontal: SPACING.sm },
});
