import { fireEvent, screen } from 'expo-router/testing-library';

import { findProfile } from '@/db/repositories/profileRepository';
import { loadFavoriteIds } from '@/usecases/library/favorites';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { createTestDependencies } from '../support/testDependencies';

test('the empty state clears the search and the filters', async () => {
  await renderApp(await createTestDependencies(), '/explore');
  fireEvent.changeText(screen.getByLabelText('Search movements'), 'headstand');
  await pressControl('Favorites', 'checkbox');
  await pressControl('Clear filters');
  expect(screen.getByLabelText('Search movements')).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: /^Bird dog,/ })).toBeOnTheScreen();
});

test('a free user sees a lock on a Premium movement', async () => {
  await renderApp(await createTestDependencies(), '/explore');
  fireEvent.changeText(screen.getByLabelText('Search movements'), 'teaser');
  await advanceTime(0);
  expect(screen.getByRole('button', { name: /^Teaser, .*, locked$/ })).toBeOnTheScreen();
});

test('a locked movement can be favorited', async () => {
  const dependencies = await createTestDependencies();
  await renderApp(dependencies, '/movements/teaser');
  await pressControl('Favorite', 'checkbox');
  expect(await loadFavoriteIds(dependencies)).toEqual(new Set(['teaser']));
});

test('a movement can be left out of sessions', async () => {
  const dependencies = await createTestDependencies();
  await renderApp(dependencies, '/movements/squat');
  fireEvent(screen.getByLabelText('Leave out of my sessions'), 'valueChange', true);
  await advanceTime(0);
  expect((await findProfile(dependencies.database)).hiddenMovementIds).toEqual(['squat']);
});
