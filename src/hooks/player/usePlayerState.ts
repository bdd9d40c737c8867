import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { PlayerState, PlayerStore } from '@/stores/playerStore';

export const PlayerStoreContext = createContext<PlayerStore | null>(null);

export function usePlayerStore(): PlayerStore {
  const store = use(PlayerStoreContext);
  if (!store) throw new Error('usePlayerStore requires a PlayerStoreContext provider');
  return store;
}

/** `playback` changes at every tick, so select the narrowest value that the component shows. */
export function usePlayerState<Value>(selectValue: (state: PlayerState) => Value): Value {
  return useStore(usePlayerStore(), selectValue);
}

/** Returns the steps and the position in them. Only for components that are unmounted when the run finishes. */
export function useCurrentStep() {
  const steps = usePlayerState((state) => state.playback.steps);
  const stepIndex = usePlayerState((state) => state.playback.stepIndex);
  return { steps, stepIndex, step: steps[stepIndex] };
}
