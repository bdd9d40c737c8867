import { screen } from 'expo-router/testing-library';

import { getStoredProfile } from '@/db/repositories/profileRepository';
import { loadCoachOverview } from '@/usecases/coach/loadCoachOverview';
import { setCoachFilters } from '@/usecases/coach/setCoachFilters';
import { setPlanSaved } from '@/usecases/coach/setPlanSaved';

import { completeRatedSessions } from '../support/completeRatedSessions';
import { pressControl, renderApp } from '../support/renderApp';
import { createTestDependencies } from '../support/testDependencies';

async function openCoach(dependencies) {
  await renderApp(dependencies);
  await pressControl(/Ask Fern/);
}

async function saveSuggestion(dependencies) {
  const { plan } = await loadCoachOverview(dependencies);
  await setPlanSaved(dependencies, plan.id, true);
  return plan;
}

describe('the coach sheet', () => {
  test('"Another option" shows another reason and counts down', async () => {
    await openCoach(await createTestDependencies());
    expect(screen.getByText(/our first session/)).toBeOnTheScreen();
    await pressControl('Another option');
    expect(screen.queryByText(/our first session/)).toBeNull();
    expect(screen.getByText('2 more options today')).toBeOnTheScreen();
  });

  test('"Save for later" adds a link to Today', async () => {
    await openCoach(await createTestDependencies());
    await pressControl('Save for later');
    await pressControl('Close');
    await pressControl(/Saved for later/);
    expect(screen).toHavePathname('/saved');
  });

  test('Back from the preview returns to the suggestion', async () => {
    await openCoach(await createTestDependencies());
    await pressControl(/10 min/);
    await pressControl('Back');
    expect(screen.getByRole('button', { name: 'Another option' })).toBeOnTheScreen();
  });

  test('it is closed after a session that started from the preview', async () => {
    await openCoach(await createTestDependencies());
    await pressControl(/10 min/);
    await pressControl('Start');
    await pressControl('Exit');
    expect(screen).toHavePathname('/');
    expect(screen.queryByRole('button', { name: 'Another option' })).toBeNull();
  });

  test('a filter opens the Paywall for a free user', async () => {
    await openCoach(await createTestDependencies());
    await pressControl('Length, Premium');
    expect(screen).toHavePathnameWithParams('/paywall?reason=coach');
  });

  test('a filter changes the suggestion for a Premium user', async () => {
    await openCoach(await createTestDependencies({ premium: true }));
    await pressControl('Length, Any');
    await pressControl('5 min', 'radio');
    expect(screen.getByText(/^5 min · /)).toBeOnTheScreen();
  });

  test('filters that nothing satisfies say so, and can be cleared', async () => {
    const dependencies = await createTestDependencies({ premium: true });
    setCoachFilters(dependencies, { minutes: 30, focus: 'arms', intensity: 'energetic' });
    await openCoach(dependencies);
    expect(screen.getByRole('heading', { name: 'Nothing fits those filters' })).toBeOnTheScreen();
    await pressControl('Clear filters');
    expect(screen.getByRole('button', { name: 'Another option' })).toBeOnTheScreen();
  });

  test('a pool that is too small links to the settings that narrow it', async () => {
    const avoidedStyles = ['pilates', 'mobility', 'strength', 'balance', 'reformer_inspired'];
    const dependencies = await createTestDependencies({ preferences: { avoidedStyles, cautionAreas: ['knees'] } });
    await dependencies.database.runAsync('UPDATE profiles SET hidden_movement_ids = ?', [
      '["upward-salute","butterfly"]',
    ]);
    await renderApp(dependencies, '/saved');
    await pressControl('Ask Fern');
    expect(screen.getByRole('button', { name: 'Hidden movements' })).toBeOnTheScreen();
  });
});

describe('saved sessions', () => {
  test('a removal can be undone', async () => {
    const dependencies = await createTestDependencies();
    const { title } = await saveSuggestion(dependencies);
    await renderApp(dependencies, '/saved');
    await pressControl(`Remove ${title}`);
    expect(screen.getByRole('heading', { name: 'Nothing saved yet' })).toBeOnTheScreen();
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: `Start ${title}` })).toBeOnTheScreen();
  });

  test('a link to the list starts no third free session', async () => {
    const dependencies = await createTestDependencies();
    const { title } = await saveSuggestion(dependencies);
    await completeRatedSessions(dependencies, [null, null]);
    await renderApp(dependencies, '/saved');
    await pressControl(`Start ${title}`);
    expect(screen).toHavePathnameWithParams('/paywall?reason=quota');
  });
});

test.each([
  ['Move to Intermediate', 'intermediate'],
  ['Not yet', 'beginner'],
])('"%s" closes the level offer and leaves the level at %s', async (label, expectedLevel) => {
  const dependencies = await createTestDependencies({ premium: true });
  await completeRatedSessions(dependencies, ['too_easy', 'too_easy', 'too_easy']);
  await renderApp(dependencies);
  await pressControl(label);
  expect(screen.queryByText('Ready for a little more?')).toBeNull();
  expect((await getStoredProfile(dependencies.database)).level).toBe(expectedLevel);
});

test('the Undo of a removed session does not follow the user to another screen', async () => {
  const dependencies = await createTestDependencies();
  await saveSuggestion(dependencies);
  await renderApp(dependencies);
  await pressControl(/Saved for later/);
  await pressControl(/^Remove /);
  await pressControl('Back');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
