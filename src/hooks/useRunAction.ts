import { useCallback } from 'react';

import type { Dependencies } from '@/usecases/Dependencies';
import { logFailure } from '@/utils/logFailure';

import { useDependencies } from './useAppRuntime';
import { useShowNotice } from './useShowNotice';

const SAVE_FAILURE_MESSAGE = 'That didn’t save. Check that your device has free space.';

type Action = (dependencies: Dependencies) => unknown;

/**
 * Returns a function that runs a user's action. If the action throws, the user gets a message with a retry, which runs
 * the whole action again, so put what follows the write (closing a sheet, navigating) inside it.
 */
export function useRunAction(): (action: Action, failureMessage?: string) => Promise<void> {
  const dependencies = useDependencies();
  const showNotice = useShowNotice();

  return useCallback(
    (action, failureMessage = SAVE_FAILURE_MESSAGE) => {
      async function attemptAction(): Promise<void> {
        try {
          await action(dependencies);
        } catch (error) {
          logFailure('A user action', error);
          showNotice(failureMessage, { label: 'Try again', onPress: attemptAction });
        }
      }
      return attemptAction();
    },
    [dependencies, showNotice],
  );
}
