import { screen } from 'expo-router/testing-library';

import { findProfile } from '@/db/repositories/profileRepository';

import { pressControl, renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

async function openQuestion(services, questionIndex) {
  await renderApp(services);
  await pressControl('Get started');
  await pressControl('I understand');
  await pressContinue(questionIndex);
}

async function pressContinue(pressCount) {
  for (let index = 0; index < pressCount; index++) await pressControl('Continue');
}

test('the safety notice comes before the questions', async () => {
  await renderApp(createTestServices());
  await pressControl('Get started');
  expect(screen.getByText('Stop if you feel pain, dizziness or discomfort.')).toBeOnTheScreen();
});

test('the answers become the profile, and Today opens', async () => {
  const services = createTestServices();
  await openQuestion(services, 1);
  await pressControl(/30 minutes/, 'radio');
  await pressContinue(4);
  await pressControl('Wrists', 'checkbox');
  await pressContinue(1);

  expect(await findProfile(services.database)).toMatchObject({ minutesPerDay: 30, cautionAreas: ['wrists'] });
  expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
});

test('Back keeps an answer', async () => {
  await openQuestion(createTestServices(), 0);
  await pressControl(/Posture/, 'checkbox');
  await pressContinue(1);
  await pressControl('Back');
  expect(screen.getByRole('checkbox', { name: /Posture/ })).toBeChecked();
});

test('no goal disables Continue and says why', async () => {
  await openQuestion(createTestServices(), 0);
  await pressControl(/Flexibility/, 'checkbox');
  await pressControl(/Core strength/, 'checkbox');
  expect(screen.getByText('Choose at least one goal.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('avoiding a liked style removes the like', async () => {
  await openQuestion(createTestServices(), 3);
  await pressControl('Like Yoga', 'checkbox');
  await pressControl('Avoid Yoga', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Like Yoga' })).not.toBeChecked();
});

test('avoiding every style is refused', async () => {
  await openQuestion(createTestServices(), 3);
  for (const label of ['Pilates', 'Yoga', 'Mobility', 'Strength', 'Balance', 'Reformer-inspired']) {
    await pressControl(`Avoid ${label}`, 'checkbox');
  }
  expect(screen.getByText('Keep at least one style for your sessions.')).toBeOnTheScreen();
});

test('going back to the safety notice keeps the answers', async () => {
  await openQuestion(createTestServices(), 0);
  await pressControl(/Posture/, 'checkbox');
  await pressControl('Back');
  await pressControl('I understand');
  expect(screen.getByRole('checkbox', { name: /Posture/ })).toBeChecked();
});
