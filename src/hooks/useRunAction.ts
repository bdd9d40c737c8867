import { useCallback } from 'react';

import { dismissRetryNotice } from '@/stores/noticeStore';
import type { Dependencies } from '@/usecases/Dependencies';
import { logFailure } from '@/utils/logFailure';

import { useAppRuntime } from './useAppRuntime';
import { useShowNotice } from './useShowNotice';

const SAVE_FAILURE_MESSAGE = 'That didn’t save. Check that your device has free space.';

type Action = (dependencies: Dependencies) => unknown;

/**
 * Returns a function that runs a user's action. If the action throws, the user gets a message with a retry, which runs
 * the whole action again, so put what follows the write (closing a sheet, navigating) inside it.
 */
export function useRunAction(): (action: Action, failureMessage?: string) => Promise<void> {
  const { dependencies, noticeStore } = useAppRuntime();
  const showNotice = useShowNotice();

  return useCallback(
    (action, failureMessage = SAVE_FAILURE_MESSAGE) => {
      async function attemptAction(): Promise<void> {
        try {
          await action(dependencies);
        } catch (error) {
          logFailure('A user action', error);
          showNotice(failureMessage, { label: 'Try again', isRetry: true, onPress: attemptAction });
        }
      }
      // The retry of an earlier action could overwrite what this one saves.
      dismissRetryNotice(noticeStore);
      return attemptAction();
    },
    [dependencies, noticeStore, showNotice],
  );
}
