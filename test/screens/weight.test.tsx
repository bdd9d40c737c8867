import { getLocales } from 'expo-localization';
import { fireEvent, screen } from 'expo-router/testing-library';

import { listWeightEntriesFrom } from '@/db/repositories/weightRepository';
import { recordWeight } from '@/usecases/weight/recordWeight';

import { pressControl, renderApp } from '../support/renderApp';
import { createTestDependencies } from '../support/testDependencies';

jest.mock('expo-localization', () => ({ ...jest.requireActual('expo-localization'), getLocales: jest.fn() }));

const US_LOCALE = { languageTag: 'en-US', measurementSystem: 'us' };
const GERMAN_LOCALE = { languageTag: 'de-DE', measurementSystem: 'metric' };

async function openWeightEntries({ locale = US_LOCALE, valueKg = null, url = '/weight' } = {}) {
  getLocales.mockReturnValue([locale]);
  const dependencies = await createTestDependencies();
  if (valueKg) await recordWeight(dependencies, { date: '2027-01-04', valueKg });
  await renderApp(dependencies, url);
  return dependencies.database;
}

async function typeNewWeight(text) {
  await pressControl('Add weight');
  fireEvent.changeText(screen.getByLabelText('Weight'), text);
}

test('"64,5" on a German phone is stored as 64.5 and shown as "64,5 kg"', async () => {
  const database = await openWeightEntries({ locale: GERMAN_LOCALE });
  await typeNewWeight('64,5');
  await pressControl('Save');
  expect(await listWeightEntriesFrom(database)).toMatchObject([{ valueKg: 64.5 }]);
  expect(screen.getByText('64,5 kg')).toBeOnTheScreen();
});

test('a bad value gets the range in the selected unit, and stays in the field', async () => {
  await openWeightEntries();
  await typeNewWeight('14');
  await pressControl('Save');
  expect(screen.getByText('Enter a weight between 66.2 and 551.1 lb.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('14');
});

test('the calendar offers an earlier date and no later one', async () => {
  const database = await openWeightEntries();
  await typeNewWeight('143');
  await pressControl('Date: Today');
  expect(screen.queryByRole('radio', { name: 'Tuesday, Jan 5' })).toBeNull();
  await pressControl('Saturday, Jan 2', 'radio');
  await pressControl('Save');
  expect(await listWeightEntriesFrom(database)).toMatchObject([{ date: '2027-01-02' }]);
});

test('the form names the entry that it would replace', async () => {
  await openWeightEntries({ valueKg: 64.5 });
  await typeNewWeight('143');
  expect(screen.getByText(/already has an entry of 142.2 lb/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Replace entry' })).toBeOnTheScreen();
});

test('saving an unedited value keeps it unrounded', async () => {
  const database = await openWeightEntries({ valueKg: 64.5 });
  await pressControl(/142.2 lb/);
  await pressControl('Save');
  expect(await listWeightEntriesFrom(database)).toMatchObject([{ valueKg: 64.5 }]);
});

test('an edited entry updates the list', async () => {
  await openWeightEntries({ valueKg: 64.5 });
  await pressControl(/142.2 lb/);
  fireEvent.changeText(screen.getByLabelText('Weight'), '140');
  await pressControl('Save');
  expect(screen.getByText(/ lb$/)).toHaveTextContent('140 lb');
});

test('an entry is deleted after a confirmation', async () => {
  await openWeightEntries({ valueKg: 64.5 });
  await pressControl(/142.2 lb/);
  await pressControl('Delete entry');
  await pressControl('Delete');
  expect(screen.getByText('No entries')).toBeOnTheScreen();
});

test('closing the form asks before it drops typed text', async () => {
  await openWeightEntries();
  await typeNewWeight('143');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('143');
});

test('a failed save is shown, keeps the typed text, and can be retried', async () => {
  const database = await openWeightEntries();
  await typeNewWeight('143');
  await database.execAsync('PRAGMA query_only = ON');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await pressControl('Save');
  expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('143');

  await database.execAsync('PRAGMA query_only = OFF');
  await pressControl('Try again');
  expect(screen.getByText('143 lb')).toBeOnTheScreen();
});

test('a free user sees her newest entry and no trend', async () => {
  await openWeightEntries({ valueKg: 64.5, url: '/progress' });
  expect(screen.getByText('142.2 lb')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Weight trend/)).toBeNull();
});
