import { StyleSheet } from 'react-native';

import { getMovement } from '@/catalog';
import { PHASE_LABELS } from '@/catalog/labels';
import { SIDE_LABELS } from '@/components/steps/StepRow';
import { Column, Text, Touchable } from '@/components/ui';
import { endTransition, getCountdownSec, getFormCue, isGettingReady, isPaused } from '@/engines/player';
import { useCurrentStep, usePlayerState } from '@/hooks/player/usePlayerState';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { TEXT_STYLES } from '@/theme';
import { formatDuration, formatNumber } from '@/utils/format';

/** What the user reads from the floor: the state, the name, the countdown and one cue. */
export function StepDisplay() {
  const { steps, stepIndex, step } = useCurrentStep();
  const paused = usePlayerState((state) => isPaused(state.playback));
  const gettingReady = usePlayerState((state) => isGettingReady(state.playback));
  const updatePlayback = usePlayerState((state) => state.updatePlayback);
  const movement = getMovement(step.movementId);

  const stateLabel = gettingReady ? 'Get ready' : null;
  const labels = [paused ? 'Paused' : stateLabel, SIDE_LABELS[step.side]].filter(Boolean);

  return (
    <Column gap="none" align="center">
      <Text variant="label" color={gettingReady ? 'positive' : 'accent'} align="center" style={styles.state}>
        {labels.join(' · ') || PHASE_LABELS[step.phase]}
      </Text>
      <Text variant="title" align="center">
        {movement.name}
      </Text>
      <Countdown />
      <Text color="textSecondary" align="center" style={styles.cue}>
        {gettingReady ? movement.setupCue : getFormCue(steps, stepIndex)}
        {gettingReady && !paused && (
          <Text variant="bodyStrong" color="positive">
            {' '}
            Tap&nbsp;to&nbsp;begin.
          </Text>
        )}
      </Text>
      {gettingReady && !paused && (
        <Touchable
          aria-label="Begin now"
          onPress={() => updatePlayback(endTransition)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Column>
  );
}

/** The only component that renders while a step runs. */
function Countdown() {
  const { isTablet } = useWindowLayout();
  const gettingReady = usePlayerState((state) => isGettingReady(state.playback));
  const countdownSec = usePlayerState((state) => getCountdownSec(state.playback));
  return (
    <Text
      role="timer"
      variant="countdown"
      color={gettingReady ? 'positive' : 'primary'}
      style={isTablet && styles.tabletCountdown}
    >
      {gettingReady ? formatNumber(countdownSec) : formatDuration(countdownSec)}
    </Text>
  );
}

const styles = StyleSheet.create({
  state: { fontSize: 14, lineHeight: 18 },
  // Two lines are reserved, so that the controls stay in place from step to step.
  cue: { minHeight: 2 * TEXT_STYLES.body.lineHeight },
  tabletCountdown: { fontSize: 96, lineHeight: 112 },
});
