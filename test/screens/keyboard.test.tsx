import { act, screen, within } from 'expo-router/testing-library';
import { DeviceEventEmitter, Dimensions, Modal, ScrollView } from 'react-native';

import { pressControl, renderApp } from '../support/renderApp';
import { createTestDependencies } from '../support/testDependencies';

const PORTRAIT_REMAINING_HEIGHT = 400;
const LANDSCAPE_REMAINING_HEIGHT = 180;

const querySaveButton = () => screen.queryByRole('button', { name: 'Save' });

function showKeyboard(remainingHeight) {
  const endCoordinates = { screenY: remainingHeight, height: Dimensions.get('window').height - remainingHeight };
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
}

describe('the footer of a screen', () => {
  beforeEach(async () => {
    await renderApp(await createTestDependencies(), '/routines/new');
  });

  test('stays above a keyboard that leaves room for it', () => {
    showKeyboard(PORTRAIT_REMAINING_HEIGHT);
    expect(querySaveButton()).toBeOnTheScreen();
  });

  test('leaves its space to the field until a landscape keyboard closes', () => {
    showKeyboard(LANDSCAPE_REMAINING_HEIGHT);
    expect(querySaveButton()).toBeNull();

    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
    expect(querySaveButton()).toBeOnTheScreen();
  });
});

test('the footer of a sheet scrolls with the form above a landscape keyboard', async () => {
  await renderApp(await createTestDependencies(), '/weight');
  await pressControl('Add weight');
  showKeyboard(LANDSCAPE_REMAINING_HEIGHT);

  const scrollView = within(screen.UNSAFE_getByType(Modal)).UNSAFE_getByType(ScrollView);
  expect(within(scrollView).getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});
