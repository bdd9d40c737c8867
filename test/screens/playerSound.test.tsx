import { impactAsync } from 'expo-haptics';
import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { getMovement } from '@/catalog';

import { audioPlayers, playSound, setAudioModeAsync } from '../jest/mocks/expoAudio';
import { playVideo, videoPlayers } from '../jest/mocks/expoVideo';
import { advanceTime, pressControl, renderApp, setAppState } from '../support/renderApp';
import { renderPlayer } from '../support/renderPlayer';
import { createTestDependencies } from '../support/testDependencies';
import { createStep } from '../support/testRoutine';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));

const getMusicPlayer = () => audioPlayers.findLast((player) => player.loop);

/** React renders once at the end of each `advanceTime`, so time passes in parts that are shorter than a transition. */
async function playSeconds(durationSec) {
  for (let sec = 0; sec < durationSec; sec += 2) await advanceTime(2000);
}

beforeEach(() => {
  [playSound, playVideo, setAudioModeAsync, impactAsync, AccessibilityInfo.announceForAccessibility].forEach((mock) =>
    mock.mockReset(),
  );
});

describe('the user’s own music', () => {
  test('the mixing mode is set before the first sound', async () => {
    await renderPlayer();
    expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ interruptionMode: 'mixWithOthers' }));
    expect(setAudioModeAsync.mock.invocationCallOrder[0]).toBeLessThan(playSound.mock.invocationCallOrder[0]);
  });

  test('the Player’s two video players mix with it', async () => {
    await renderPlayer();
    await advanceTime(1000);
    expect([...videoPlayers].map((player) => player.audioMixingMode)).toEqual(['mixWithOthers', 'mixWithOthers']);
  });

  test('the muted video of a movement’s detail mixes with it', async () => {
    await renderApp(await createTestDependencies(), '/movements/cat-cow');
    expect([...videoPlayers]).toMatchObject([{ muted: true, audioMixingMode: 'mixWithOthers' }]);
  });
});

test('the voice names the movement and the side, and then gives one form cue', async () => {
  const { dependencies } = await renderPlayer({ steps: [createStep('clamshell', 30, 'right')] });
  await playSeconds(30);
  const { setupCue, cues } = getMovement('clamshell');
  expect(dependencies.speechService.speak.mock.calls).toEqual([[`Clamshell, right side. ${setupCue}`], [cues[0]]]);
});

test('the music dips while the voice speaks', async () => {
  const { dependencies } = await renderPlayer();
  dependencies.speechService.speak.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 2000)));
  await pressControl('Begin now');
  expect(getMusicPlayer().volume).toBeLessThan(0.5);
  await advanceTime(2000);
  expect(getMusicPlayer().volume).toBe(1);
});

test.each([
  ['Music', 'checkbox'],
  ['Pause', 'button'],
])('the %s %s stops the music', async (name, role) => {
  await renderPlayer();
  expect(getMusicPlayer().playing).toBe(true);
  await pressControl(name, role);
  expect(getMusicPlayer().playing).toBe(false);
});

test('the music of a paused run stays off when Android restarts it in the foreground', async () => {
  await renderPlayer();
  await setAppState('background');
  getMusicPlayer().play();
  await setAppState('active');
  expect(getMusicPlayer().playing).toBe(false);
});

test('the Cues toggle silences the chimes and the voice', async () => {
  const { dependencies } = await renderPlayer();
  await pressControl('Cues', 'checkbox');
  playSound.mockClear();
  dependencies.speechService.speak.mockClear();
  await playSeconds(120);
  expect(playSound).not.toHaveBeenCalled();
  expect(dependencies.speechService.speak).not.toHaveBeenCalled();
});

test('the Haptics toggle stops the haptics', async () => {
  await renderPlayer();
  await pressControl('Haptics', 'checkbox');
  await playSeconds(50);
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('a screen reader hears each step once, and no tick', async () => {
  await renderPlayer();
  await playSeconds(100);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Step 1 of 3: Pelvic tilt, 30 seconds',
    'Step 2 of 3: Glute bridge, 30 seconds',
    'Step 3 of 3: Knees to chest, 30 seconds',
  ]);
});

test('a screen reader hears the new length of an adjusted step', async () => {
  await renderPlayer();
  await pressControl('Adjust session');
  await pressControl(/^Lengthen/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('45 seconds');
});

test('a session reaches its Summary when every video, audio, speech and haptic call fails', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { dependencies } = await renderPlayer();
  for (const mock of [playSound, playVideo, impactAsync, ...Object.values(dependencies.speechService)]) {
    mock.mockImplementation(() => {
      throw new Error('Injected failure');
    });
  }
  await playSeconds(120);
  expect(screen.getByRole('heading', { name: 'Nicely done' })).toBeOnTheScreen();
  warn.mockRestore();
});
