import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { describeStep, getFormCue, getSpokenIntroduction, isGettingReady, isPaused } from '@/engines/player';
import { runIgnoringFailure } from '@/utils/logFailure';

import { useChime } from './useChime';
import { usePlayerMusic } from './usePlayerMusic';
import { useCurrentStep, usePlayerState } from './usePlayerState';
import { useVoice } from './useVoice';

/** Marks each get-ready interval and each step with a chime, the voice and a haptic, over the music. */
export function usePlayerCues(): void {
  const { steps, stepIndex, step } = useCurrentStep();
  const isOpeningStep = usePlayerState((state) => state.run.stepIndex === state.playback.stepIndex);
  const gettingReady = usePlayerState((state) => isGettingReady(state.playback));
  const cuesActive = usePlayerState((state) => state.soundOptions.cues && !isPaused(state.playback));
  const hapticsActive = usePlayerState((state) => state.soundOptions.haptics && !isPaused(state.playback));

  const voice = useVoice(usePlayerMusic());
  const playStartChime = useChime('step_start');
  const playEndChime = useChime('step_end');

  function playHaptic(style: ImpactFeedbackStyle) {
    if (hapticsActive) runIgnoringFailure('Haptic feedback', () => impactAsync(style));
  }

  const cueTransition = useEffectEvent(() => {
    AccessibilityInfo.announceForAccessibility(
      `Step ${stepIndex + 1} of ${steps.length}: ${describeStep(step)}, ${step.sec} seconds`,
    );
    playHaptic(ImpactFeedbackStyle.Light);
    if (!cuesActive) return;
    if (!isOpeningStep) playEndChime();
    voice.stop();
    voice.speak(getSpokenIntroduction(steps, stepIndex, isOpeningStep));
  });

  const cueStepStart = useEffectEvent(() => {
    playHaptic(ImpactFeedbackStyle.Medium);
    if (!cuesActive) return;
    playStartChime();
    voice.speak(getFormCue(steps, stepIndex));
  });

  useEffect(() => {
    if (gettingReady) cueTransition();
    else cueStepStart();
  }, [stepIndex, step.movementId, gettingReady]);

  useEffect(() => {
    if (!cuesActive) voice.stop();
  }, [cuesActive, voice]);
}
