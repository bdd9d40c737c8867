import { router } from 'expo-router';

import type { RunSource } from '@/usecases/runs/resolveRunSource';
import { startRun } from '@/usecases/runs/startRun';

import { useOpenPaywall } from './useOpenPaywall';
import { useRunAction } from './useRunAction';
import { useShowNotice } from './useShowNotice';

export const NO_PLAYABLE_STEPS_MESSAGE =
  'Your avoided styles, “Go easy on” areas and hidden movements leave too little for this session. You can change them in Settings.';

const UNKNOWN_MOVEMENTS_MESSAGE = 'This routine’s movements are no longer in the library. Edit it to choose new ones.';

interface StartOptions {
  /** Opens the Player in place of the current screen, so that Exit and Done do not return to it. */
  replaceScreen?: boolean;
  /** Called just before the Player opens, for example to close a sheet. */
  onStarted?(): void;
}

/** Returns a function that starts a session and opens the Player, or opens the Paywall and continues after a purchase. */
export function useStartRun(): (source: RunSource, options?: StartOptions) => Promise<void> {
  const runAction = useRunAction();
  const openPaywall = useOpenPaywall();
  const showNotice = useShowNotice();

  return function startSession(source, options = {}): Promise<void> {
    return runAction(async (dependencies) => {
      const result = await startRun(dependencies, source);
      const startAgain = () => startSession(source, options);

      switch (result.status) {
        case 'started':
          options.onStarted?.();
          return router[options.replaceScreen ? 'replace' : 'navigate'](`/player/${result.runId}`);
        case 'quota_exhausted':
          return openPaywall('quota', startAgain);
        case 'premium_required':
          return openPaywall(result.reason, startAgain);
        case 'no_playable_steps':
          if (source.kind === 'routine') return showNotice(UNKNOWN_MOVEMENTS_MESSAGE);
          return showNotice(NO_PLAYABLE_STEPS_MESSAGE, {
            label: 'Open Settings',
            onPress: () => router.navigate('/settings'),
          });
        case 'not_found':
          return showNotice('That session is no longer available.');
      }
    }, 'The session couldn’t start. Check that your device has free space.');
  };
}
