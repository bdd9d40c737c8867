import { expect } from '@playwright/test';

import { draftRoutine } from '../support/routines';

export async function tourExplore(app, visitScreen) {
  const searchField = app.page.getByRole('textbox', { name: 'Search movements' });
  await app.launchOnboarded();
  await app.openTab('Explore');
  await visitScreen('explore');
  await searchField.fill('bridge');
  await app.pressButton('Style');
  await app.page.getByRole('checkbox', { name: 'Pilates' }).click();
  await visitScreen('explore-filtered');
  await app.pressButton(/^Glute bridge,/);
  await visitScreen('movement');
  await app.pressButton('Back');
  await app.pressButton(/^Shoulder bridge,/);
  await visitScreen('movement-locked');
  await app.pressButton('Back');
  await searchField.fill('headstand');
  await expect(app.getButton('Clear filters')).toBeVisible();
  await visitScreen('explore-empty');
}

export async function tourRoutines(app, visitScreen) {
  await app.launchOnboarded();
  await app.openTab('Routines');
  await visitScreen('routines-empty');
  await draftRoutine(app, 'Evening wind-down', ['Cat-cow', 'Clamshell', 'Child’s pose']);
  await visitScreen('routine-editor');
  await app.pressButton('Add movements');
  await visitScreen('routine-picker');
  await app.closeSheet();
  await app.pressButton('Back');
  await visitScreen('routine-discard');
  await app.pressButton('Keep editing');
  await app.pressButton('Save');
  await expect(app.getButton('Play Evening wind-down')).toBeVisible();
  await visitScreen('routines');
}
