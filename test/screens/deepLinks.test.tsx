import { readdirSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { videoPlayers } from '../jest/mocks/expoVideo';
import { pressControl, renderApp } from '../support/renderApp';
import { createTestDependencies } from '../support/testDependencies';
import { createTestServices } from '../support/testServices';

const PUBLIC_PATHS = ['/privacy', '/safety', '/terms'];

/** Each route, with "unknown" for its parameter. */
const ROUTE_PATHS = readdirSync('app', { recursive: true })
  .filter((filePath) => filePath.endsWith('.tsx') && !/[_+]/.test(filePath))
  .map((filePath) => `/${filePath.replace(/\(tabs\)\/|\/?index|\.tsx/g, '').replace(/\[\w+\]/, 'unknown')}`);

test.each(ROUTE_PATHS.filter((path) => !PUBLIC_PATHS.includes(path)))(
  '%s opens onboarding on a fresh install',
  async (path) => {
    await renderApp(createTestServices(), path);
    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  },
);

test.each(['/unknown', ...ROUTE_PATHS.filter((path) => path.endsWith('unknown'))])(
  '%s is not found, with a way back',
  async (path) => {
    const app = await renderApp(await createTestDependencies(), path);
    expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
    await pressControl('Go back');
    expect(app.getPathname()).toBe('/');
  },
);

test('a link to a Premium movement shows a free user no video and no guidance', async () => {
  await renderApp(await createTestDependencies(), '/movements/teaser');
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  expect([videoPlayers.size, screen.queryByText('Common mistakes')]).toEqual([0, null]);
});
