import { createStore, type StoreApi } from 'zustand';

import { advancePlayback, pausePlayback, type Playback, resumePlayback, startPlayback } from '@/engines/player';
import type { Clock } from '@/services/clock/Clock';
import type { SessionRun } from '@/types/run';
import type { SoundOptions } from '@/types/settings';

export interface PlayerState {
  /** The run as it was when the Player opened. `playback` holds its progress since then. */
  run: SessionRun;
  playback: Playback;
  soundOptions: SoundOptions;
  /** Plays the time since the last update, and then applies `change` if given. */
  updatePlayback(change?: (playback: Playback) => Playback): void;
  pause(): void;
  resume(): void;
  toggleSoundOption(option: keyof SoundOptions): void;
}

export type PlayerStore = StoreApi<PlayerState>;

/** Holds the run that the Player has open. */
export function createPlayerStore(run: SessionRun, soundOptions: SoundOptions, clock: Clock): PlayerStore {
  return createStore<PlayerState>((set, get) => ({
    run,
    soundOptions,
    playback: startPlayback(run, clock.getMonotonicMs()),
    updatePlayback(change = (playback) => playback) {
      set({ playback: change(advancePlayback(get().playback, clock.getMonotonicMs())) });
    },
    pause: () => get().updatePlayback(pausePlayback),
    resume: () => get().updatePlayback((playback) => resumePlayback(playback, clock.getMonotonicMs())),
    toggleSoundOption(option) {
      set((state) => ({ soundOptions: { ...state.soundOptions, [option]: !state.soundOptions[option] } }));
    },
  }));
}
