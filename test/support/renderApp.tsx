import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { ServicesContext } from '@/hooks/useAppRuntime';

const MAX_RENDER_PASS_COUNT = 4;
/** Longer than the delay after which the runtime starts its background syncs. */
const SYNC_WAIT_MS = 1000;

const appStateListeners = new Set();

/** Launches the real routes on `services`, and waits for the first screen. It turns on Jest's fake timers. */
export async function renderApp(services, initialUrl = '/') {
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const result = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  return result;
}

/** Advances the fake timers, and then lets the queries and the renders that follow complete. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let pass = 0; pass < MAX_RENDER_PASS_COUNT; pass++) await act(() => jest.advanceTimersByTimeAsync(0));
}

export function waitForBackgroundSyncs() {
  return advanceTime(SYNC_WAIT_MS);
}

/** Presses the control with this accessible name, as a screen reader user would. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function setAppState(appState) {
  act(() => [...appStateListeners].forEach((listener) => listener(appState)));
  await advanceTime(0);
}
