import { fireEvent, screen } from 'expo-router/testing-library';

import { loadRoutines } from '@/usecases/routines/loadRoutines';

import { pressControl, renderApp } from '../support/renderApp';
import { createTestDependencies } from '../support/testDependencies';
import { saveTestRoutine } from '../support/testRoutine';

async function renderEditor() {
  const dependencies = await createTestDependencies();
  await saveTestRoutine(dependencies);
  await renderApp(dependencies, '/routines');
  await pressControl('Edit Evening');
  return dependencies;
}

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test('the list shows a saved edit', async () => {
  await renderEditor();
  typeText('Name', ' Morning ');
  await pressControl('Remove Glute bridge');
  await pressControl('Save');
  expect(screen.getByRole('heading', { name: 'Morning' })).toBeOnTheScreen();
  expect(screen.getByText('2 steps · 1:15')).toBeOnTheScreen();
});

test('the running total follows a typed duration', async () => {
  await renderEditor();
  typeText('Seconds for Glute bridge', '300');
  expect(screen.getByText('3 steps · 6:20')).toBeOnTheScreen();
});

test.each([
  ['Name', 'a'.repeat(41), 'Keep the name to 40 characters or fewer.'],
  ['Seconds for Glute bridge', '301', 'Enter 15 to 300 seconds.'],
])('an exceeded limit of "%s" gets a message and keeps the draft', async (label, text, expectedMessage) => {
  await renderEditor();
  typeText(label, text);
  await pressControl('Save');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('Keep editing returns to the unsaved draft', async () => {
  await renderEditor();
  typeText('Name', 'Morning');
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Morning');
});

test('Discard changes leaves the routine as it was', async () => {
  await renderEditor();
  typeText('Name', 'Morning');
  await pressControl('Back');
  await pressControl('Discard changes');
  expect(screen.getByRole('button', { name: 'Edit Evening' })).toBeOnTheScreen();
});

test('Duplicate saves a copy beside the routine', async () => {
  const dependencies = await renderEditor();
  await pressControl('Duplicate routine');
  expect((await loadRoutines(dependencies)).map((routine) => routine.name)).toEqual(['Evening copy', 'Evening']);
});

test('Delete asks first, and returns to the empty list', async () => {
  await renderEditor();
  await pressControl('Delete routine');
  await pressControl('Delete');
  expect(screen.getByRole('heading', { name: 'Make it your own' })).toBeOnTheScreen();
});
