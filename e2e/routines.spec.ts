import { MOVEMENTS } from '@/catalog';

import { enlargeText } from './support/enlargeText';
import { expect, test } from './support/fixtures';
import { draftRoutine } from './support/routines';

const MOVEMENT_NAMES = ['Cat-cow', 'Cobra', 'Squat'];
const DRAG_STEP_PIXELS = 7;

function listStepOrder(app) {
  return app
    .getButton(/^Reorder /)
    .evaluateAll((handles) => handles.map((handle) => handle.ariaLabel.replace('Reorder ', '')));
}

async function dragStep(app, movementName, targetName) {
  const { mouse } = app.page;
  await app.getButton(`Reorder ${movementName}`).hover();
  const start = await app.getButton(`Reorder ${movementName}`).boundingBox();
  const end = await app.getButton(`Reorder ${targetName}`).boundingBox();
  await mouse.down();
  await app.page.waitForTimeout(300);
  await mouse.move(end.x + end.width / 2, end.y + end.height / 2, {
    steps: Math.ceil(Math.abs(end.y - start.y) / DRAG_STEP_PIXELS),
  });
  await app.page.waitForTimeout(300);
  await mouse.up();
}

test('a free user builds a routine and reorders it by drag; it persists, and Play opens the Paywall', async ({
  app,
}) => {
  await app.launchOnboarded();
  await draftRoutine(app, 'Morning', MOVEMENT_NAMES);
  await dragStep(app, 'Cat-cow', 'Squat');
  await expect.poll(() => listStepOrder(app)).toEqual(['Cobra', 'Squat', 'Cat-cow']);
  await app.pressButton('Save');
  await expect(app.getButton('Play Morning')).toBeVisible();

  await app.restart({ path: '/routines' });
  await app.pressButton('Edit Morning');
  await expect.poll(() => listStepOrder(app)).toEqual(['Cobra', 'Squat', 'Cat-cow']);
  await app.pressButton('Back');
  await app.pressButton('Play Morning');
  await expect(app.getHeading('Move without limits')).toBeVisible();
});

test('steps reorder without dragging', async ({ app }) => {
  await app.launchOnboarded();
  await draftRoutine(app, 'Morning', MOVEMENT_NAMES);
  await app.pressButton('Move Squat up');
  await app.pressButton('Move Squat up');
  await expect.poll(() => listStepOrder(app)).toEqual(['Squat', 'Cat-cow', 'Cobra']);
});

test('a tap on a drag handle leaves the steps editable and draggable', async ({ app }) => {
  await app.launchOnboarded();
  await draftRoutine(app, 'Morning', MOVEMENT_NAMES);
  await app.getButton('Reorder Cobra').click({ delay: 150 });
  await app.pressButton('Remove Cobra');
  await dragStep(app, 'Cat-cow', 'Squat');
  await expect.poll(() => listStepOrder(app)).toEqual(['Squat', 'Cat-cow']);
});

test('the Player’s upcoming steps reorder by drag', async ({ app }) => {
  await app.launchOnboarded({ premium: true });
  await draftRoutine(app, 'Morning', MOVEMENT_NAMES);
  await app.pressButton('Save');
  await app.pressButton('Play Morning');
  await app.pressButton('Adjust session');
  await dragStep(app, 'Squat', 'Cobra');
  await expect.poll(() => listStepOrder(app)).toEqual(['Squat', 'Cobra']);
  await app.closeSheet();
  await app.pressButton('Skip');
  await expect(app.getHeading('Squat')).toBeVisible();
});

test('at 200% text on a small phone, the Player shows the longest name and "5:00" whole', async ({ app, page }) => {
  const [longestName] = MOVEMENTS.map(({ name }) => name).sort((a, b) => b.length - a.length);
  await enlargeText(page, 2);
  await app.launchOnboarded({ premium: true });
  await draftRoutine(app, 'Long', [longestName]);
  await page
    .getByRole('textbox', { name: /^Seconds/ })
    .first()
    .fill('300');
  await app.pressButton('Save');
  await page.setViewportSize({ width: 320, height: 568 });
  await app.pressButton('Play Long');
  await app.pressButton('Pause');
  await page.clock.pauseAt('2027-01-04T10:00Z');
  await app.pressButton('Continue');
  await app.pressButton('Begin now');

  await expect(page.getByRole('timer')).toHaveText('5:00');
  for (const element of [
    app.getHeading(longestName),
    page.getByRole('timer'),
    ...['Pause', 'Skip', 'Exit'].map((name) => app.getButton(name)),
  ]) {
    await element.scrollIntoViewIfNeeded();
    await expect(element).toBeInViewport({ ratio: 0.99 });
    expect(await element.evaluate((node) => node.scrollWidth <= node.clientWidth)).toBe(true);
  }
});

test('a notice leaves the buttons of a sheet uncovered', async ({ app }) => {
  await app.launchOnboarded();
  await draftRoutine(app, 'Evening', ['Cobra']);
  await app.pressButton('Save');
  await app.pressButton('Edit Evening');
  await app.pressButton('Duplicate routine');
  await app.pressButton('Delete routine');
  const noticeBox = await app.page.getByRole('dialog').getByRole('alert').boundingBox();
  const buttonBox = await app.getButton('Delete').boundingBox();
  expect(noticeBox.y + noticeBox.height).toBeLessThan(buttonBox.y);
});
