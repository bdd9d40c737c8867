import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { findLogForRun } from '@/db/repositories/logRepository';
import { findRun } from '@/db/repositories/runRepository';

import { videoPlayers } from '../jest/mocks/expoVideo';
import { advanceTime, pressControl, renderApp, setAppState } from '../support/renderApp';
import { renderPlayer } from '../support/renderPlayer';
import { createTestDependencies } from '../support/testDependencies';
import { createStep } from '../support/testRoutine';

const mockKeepAwake = { holderCount: 0 };

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    require('react').useEffect(() => {
      mockKeepAwake.holderCount++;
      return () => void mockKeepAwake.holderCount--;
    }, []),
}));

const countPlayingVideos = () => [...videoPlayers].filter((player) => player.playing).length;

describe('the timer', () => {
  test('is visibly paused with 20 s left after 120 s in the background, and no cue plays', async () => {
    const { dependencies } = await renderPlayer();
    await pressControl('Begin now');
    await advanceTime(10_000);
    dependencies.speechService.speak.mockClear();

    await setAppState('background');
    await advanceTime(120_000);
    await setAppState('active');
    await advanceTime(3000);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('0:20');
    expect(dependencies.speechService.speak).not.toHaveBeenCalled();
  });

  test('waits while the safety notice is open, and continues when it closes', async () => {
    await renderPlayer();
    await pressControl('Begin now');
    await pressControl('Safety notice');
    await advanceTime(20_000);
    await pressControl('Close');
    await advanceTime(1000);
    expect(screen.getByRole('timer')).toHaveTextContent('0:29');
  });
});

describe('the screen', () => {
  test('stays on through a 300 s step, and is released on finish', async () => {
    await renderPlayer({ steps: [createStep('savasana', 300)] });
    await advanceTime(309_000);
    expect(mockKeepAwake.holderCount).toBe(1);
    await advanceTime(1000);
    expect(mockKeepAwake.holderCount).toBe(0);
  });

  test('is released on exit', async () => {
    await renderPlayer();
    await pressControl('Exit');
    expect(mockKeepAwake.holderCount).toBe(0);
  });
});

describe('progress', () => {
  test('is stored within 5 s while a step plays', async () => {
    const { dependencies, runId } = await renderPlayer();
    await pressControl('Skip');
    await pressControl('Begin now');
    await advanceTime(12_000);
    const run = await findRun(dependencies.database, runId);
    expect(run.stepIndex).toBe(1);
    expect(run.elapsedInStepSec).toBeGreaterThanOrEqual(7);
  });

  test('is stored as paused on Pause', async () => {
    const { dependencies, runId } = await renderPlayer();
    await advanceTime(13_000);
    await pressControl('Pause');
    expect(await findRun(dependencies.database, runId)).toMatchObject({ state: 'paused', elapsedInStepSec: 3 });
  });

  test('is stored as in progress on Exit, and Today offers it', async () => {
    const { dependencies, runId } = await renderPlayer();
    await pressControl('Skip');
    await pressControl('Pause');
    await pressControl('Exit');
    expect((await findRun(dependencies.database, runId)).state).toBe('in_progress');
    expect(screen.getByText(/Step 2 of 3/)).toBeOnTheScreen();
    expect(screen.getByText('Your progress is saved.')).toBeOnTheScreen();
  });

  test('ends without a Summary when every step is skipped', async () => {
    await renderPlayer({ steps: [createStep('squat')] });
    await pressControl('Skip');
    expect(screen.getByText(/Every step was skipped/)).toBeOnTheScreen();
  });
});

describe('the video', () => {
  test('plays one clip and preloads one at each step', async () => {
    await renderPlayer();
    await pressControl('Skip');
    await advanceTime(1000);
    expect([videoPlayers.size, countPlayingVideos()]).toEqual([2, 1]);
  });

  test('waits for its play button once reduced motion is turned on', async () => {
    await renderPlayer();
    const [, listener] = AccessibilityInfo.addEventListener.mock.calls.findLast(
      ([name]) => name === 'reduceMotionChanged',
    );
    act(() => listener(true));
    expect(countPlayingVideos()).toBe(0);
    await pressControl('Play video');
    expect(countPlayingVideos()).toBe(1);
  });
});

describe('advanced controls', () => {
  async function editRunAndRestart() {
    const { dependencies, runId, app } = await renderPlayer();
    await pressControl('Adjust session');
    await pressControl('Lengthen this step by 15 seconds');
    await pressControl('Repeat step');
    await pressControl('Move Knees to chest up');
    await pressControl('Close');
    await pressControl('Swap movement');
    await pressControl(/^Heel slides/);
    await advanceTime(15_000);
    app.unmount();
    await advanceTime(0);
    await renderApp(dependencies);
    await pressControl('Resume');
    return { dependencies, runId };
  }

  test('an adjusted, repeated, reordered and swapped run resumes as it was', async () => {
    const { dependencies, runId } = await editRunAndRestart();
    await pressControl('Begin now');

    expect(screen.getByRole('timer')).toHaveTextContent('0:40');
    expect((await findRun(dependencies.database, runId)).steps).toMatchObject([
      { movementId: 'heel-slides', sec: 45 },
      { movementId: 'pelvic-tilt', sec: 45 },
      { movementId: 'knees-to-chest', sec: 30 },
      { movementId: 'glute-bridge', sec: 30 },
    ]);
  });

  test('an edited run logs the time that was played', async () => {
    const { dependencies, runId } = await editRunAndRestart();
    await advanceTime(200_000);
    expect((await findLogForRun(dependencies.database, runId)).activeMinutes).toBe(2.5);
  });

  test('a free user gets the Paywall, which leaves the run paused and intact', async () => {
    const app = await renderApp(await createTestDependencies());
    await pressControl('Start');
    await pressControl('Begin now');
    const expectedCountdown = screen.getByRole('timer').props.children;

    await pressControl('Adjust session');
    await pressControl('Lengthen this step by 15 seconds');
    expect(app.getPathname()).toBe('/paywall');
    await pressControl('Close');
    await pressControl('Close');
    await advanceTime(5000);

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent(expectedCountdown);
  });
});
