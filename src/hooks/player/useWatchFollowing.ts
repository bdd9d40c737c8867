import { useEffect } from 'react';

import { isGettingReady, isPaused, type Playback } from '@/engines/player';
import { publishPhoneRun } from '@/usecases/watch/publishPhoneRun';

import { useDependencies } from '../useAppRuntime';
import { usePlayerStore } from './usePlayerState';

/** Lets the watch follow the run. The watch counts down by itself, so a tick sends nothing. */
export function useWatchFollowing(): void {
  const store = usePlayerStore();
  const dependencies = useDependencies();

  useEffect(() => {
    publishPhoneRun(dependencies, store.getState().playback);
    const unsubscribe = store.subscribe(({ playback }, { playback: previous }) => {
      if (!isTick(previous, playback)) publishPhoneRun(dependencies, playback);
    });

    return () => {
      unsubscribe();
      publishPhoneRun(dependencies, null);
    };
  }, [store, dependencies]);
}

function isTick(previous: Playback, current: Playback): boolean {
  return (
    current.steps === previous.steps &&
    current.stepIndex === previous.stepIndex &&
    isGettingReady(current) === isGettingReady(previous) &&
    isPaused(current) === isPaused(previous)
  );
}
