import { getLocales } from 'expo-localization';
import { screen } from 'expo-router/testing-library';

import { startRun } from '@/usecases/runs/startRun';

import { pressControl, renderApp } from '../support/renderApp';
import { createTestDependencies } from '../support/testDependencies';

jest.mock('expo-localization', () => ({ ...jest.requireActual('expo-localization'), getLocales: jest.fn() }));

async function renderInLocale(languageTag) {
  getLocales.mockReturnValue([{ languageTag, measurementSystem: 'metric' }]);
  const dependencies = await createTestDependencies();
  await startRun(dependencies, { kind: 'daily' });
  await renderApp(dependencies);
}

test.each([
  ['Today', []],
  ['the preview', [/^Preview/]],
  ['a get-ready interval', ['Resume']],
  ['a step', ['Resume', 'Begin now']],
])('%s has the locale’s digits alone', async (_screenName, buttonNames) => {
  await renderInLocale('ar-EG');
  for (const name of buttonNames) await pressControl(name);
  expect(screen.queryAllByText(/[٠-٩]/)).not.toHaveLength(0);
  // "90/90" is part of a movement's name.
  expect(screen.queryAllByText(/^(?!90\/90).*\d/).map((text) => text.props.children)).toEqual([]);
});

test('the date agrees with the week strip in a locale with another default calendar', async () => {
  await renderInLocale('fa-IR');
  expect(screen.getByText(/۴ ژانویه/)).toBeOnTheScreen();
});

test('a direction mark keeps two Arabic-Indic numbers on their own sides of a separator', async () => {
  await renderInLocale('ar-EG');
  expect(screen.getByText(/Step ١ of [٠-٩]+ \u200E· ٢٠ min left/)).toBeOnTheScreen();
});

test('a direction mark keeps a range ascending', async () => {
  await renderInLocale('ar-EG');
  await pressControl('Programs');
  expect(screen.getByText(/٧ days .+ [٠-٩]+\u200E–[٠-٩]+ min/)).toBeOnTheScreen();
});
