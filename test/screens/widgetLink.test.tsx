import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { renderPlayer } from '../support/renderPlayer';
import { createTestDependencies } from '../support/testDependencies';

async function tapWidget() {
  const [, urlListener] = Linking.addEventListener.mock.lastCall;
  await act(() => urlListener({ url: 'sorrel:///' }));
  await advanceTime(0);
}

test('a widget opens Today from another tab’s detail screen, with nothing beneath it', async () => {
  await renderApp(await createTestDependencies());
  await pressControl('Programs');
  await pressControl('See the program');
  await tapWidget();
  expect(screen).toHavePathname('/');
  expect(router.canDismiss()).toBe(false);
});

test('a second tap opens Today again', async () => {
  await renderApp(await createTestDependencies());
  await tapWidget();
  await pressControl('Routines');
  await tapWidget();
  expect(screen).toHavePathname('/');
});

test('a widget closes the Player, and Today offers its run', async () => {
  await renderPlayer();
  await pressControl('Skip');
  await tapWidget();
  expect(screen.getByText(/^Step 2 of/)).toBeOnTheScreen();
  expect(screen.queryByRole('timer', { includeHiddenElements: true })).toBeNull();
});

test('a widget asks before it discards an edited routine', async () => {
  await renderApp(await createTestDependencies(), '/routines');
  await pressControl('New routine');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Evening');
  await tapWidget();
  await pressControl('Discard changes');
  expect(screen).toHavePathname('/');
});
