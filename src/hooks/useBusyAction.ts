import { useRef, useState } from 'react';

import { useRunAction } from './useRunAction';

type RunAction = ReturnType<typeof useRunAction>;

/** Like useRunAction, for an action that takes time: it reports `isBusy`, and ignores a call made while one runs. */
export function useBusyAction(): { isBusy: boolean; runAction: RunAction } {
  const runUnguardedAction = useRunAction();
  const [isBusy, setIsBusy] = useState(false);
  // Two presses can arrive before the next render, so the state alone cannot reject the second.
  const isRunningRef = useRef(false);

  const runAction: RunAction = (action, failureMessage) =>
    runUnguardedAction(async (dependencies) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setIsBusy(true);
      try {
        await action(dependencies);
      } finally {
        isRunningRef.current = false;
        setIsBusy(false);
      }
    }, failureMessage);

  return { isBusy, runAction };
}
