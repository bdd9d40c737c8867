import { expect, test } from './support/fixtures';

const TWENTY_MINUTE_ANSWERS = { 1: ['20 minutes'] };

async function completeTodaysSession(app) {
  await app.pressButton('Start');
  await app.playToSummary();
  await app.pressButton('Done');
}

function countPlayedFrames(page) {
  return page.evaluate(() => {
    const playingVideo = [...document.querySelectorAll('video')].find((video) => !video.paused);
    return playingVideo?.getVideoPlaybackQuality().totalVideoFrames ?? 0;
  });
}

async function listWarmUpLabels(app) {
  await app.pressButton(/^Preview/);
  const swapButtons = app.getHeading('Warm-up').locator('..').getByRole('button');
  await swapButtons.first().waitFor();
  const labels = await swapButtons.evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
  await app.pressButton('Back');
  return labels;
}

test('onboarding leads to a 20-minute session on a preferred day, and a rest day otherwise', async ({ app }) => {
  await app.launch();
  await app.completeOnboarding(TWENTY_MINUTE_ANSWERS);
  await expect(app.getText(/^20 min · .*kcal\sapprox\.$/)).toBeVisible();

  await app.restart({ time: '2027-01-05T09:00' });
  await expect(app.getHeading('Rest day')).toBeVisible();
});

test('the third Start of a week opens the Paywall, and Start works again on Monday', async ({ app }) => {
  await app.launchOnboarded();
  await completeTodaysSession(app);
  await app.restart({ time: '2027-01-06T09:00' });
  await completeTodaysSession(app);

  await app.restart({ time: '2027-01-08T09:00' });
  await app.pressButton('Start');
  await expect(app.getHeading('Move without limits')).toBeVisible();

  await app.restart({ time: '2027-01-11T09:00' });
  await app.pressButton('Start');
  await expect(app.getButton('Pause')).toBeVisible();
});

test('a session left at step 4 resumes there after a restart', async ({ app }) => {
  await app.launchOnboarded();
  await app.pressButton('Start');
  for (let count = 0; count < 3; count++) await app.pressButton('Skip');
  await app.pressButton('Exit');
  await expect(app.getText('Your progress is saved.')).toBeVisible();

  await app.restart();
  await app.pressButton('Resume');
  await expect(app.getButton('Pause')).toBeVisible();
  await expect(app.getText(/^Step 4 of/)).toBeVisible();
});

test('a second free session, killed on Tuesday 12 s into step 4, resumes on Wednesday', async ({ app, page }) => {
  const readCountdownSec = async () => {
    await expect(page.getByRole('timer')).toContainText(':');
    const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(':').map(Number);
    return minutes * 60 + seconds;
  };
  await app.launchOnboarded();
  await completeTodaysSession(app);
  await app.restart({ time: '2027-01-05T09:00' });
  await app.pressButton('Move anyway');
  await app.pressButton('Pause');
  for (let count = 0; count < 3; count++) await app.pressButton('Skip');
  await page.clock.pauseAt('2027-01-05T10:00Z');
  await app.pressButton('Continue');
  await app.pressButton('Begin now');
  await page.clock.runFor(12_000);
  const secAtKill = await readCountdownSec();
  await page.waitForTimeout(1000);
  await page.clock.resume();

  await app.restart({ time: '2027-01-06T09:00' });
  await app.pressButton('Resume');
  await app.pressButton('Pause');
  await page.clock.pauseAt('2027-01-06T10:00Z');
  await app.pressButton('Continue');
  await app.pressButton('Begin now');

  await expect(app.getText(/^Step 4 of/)).toBeVisible();
  expect(Math.abs((await readCountdownSec()) - secAtKill)).toBeLessThanOrEqual(5);
});

test('Quicker turns 20 minutes into 10 and keeps the warm-up', async ({ app, page }) => {
  await app.launch();
  await app.completeOnboarding(TWENTY_MINUTE_ANSWERS);
  const expectedLabels = await listWarmUpLabels(app);

  await page.getByRole('checkbox', { name: 'Quicker' }).click();

  await expect(app.getText(/^10 min · /)).toBeVisible();
  expect(await listWarmUpLabels(app)).toEqual(expectedLabels);
});

test('a whole session plays its videos and reaches a Summary that survives a restart', async ({ app, page }) => {
  await app.launchOnboarded();
  await app.pressButton('Start');
  await expect.poll(() => countPlayedFrames(page)).toBeGreaterThan(15);
  await page.clock.fastForward('07:00');
  await expect(app.getText(/^Step 1 of/)).toBeHidden();
  await expect.poll(() => countPlayedFrames(page)).toBeGreaterThan(15);

  await app.playToSummary();
  await expect(app.getText('kcal approx.')).toBeVisible();
  await expect(app.getText('First session')).toBeVisible();

  await app.restart();
  await expect(app.getHeading('Done for today')).toBeVisible();
  await expect(app.getText('1-day streak')).toBeVisible();
});

test('turning on reduced motion stops the video until its play button is pressed', async ({ app, page }) => {
  await app.launchOnboarded();
  await app.pressButton('Start');
  await expect.poll(() => countPlayedFrames(page)).toBeGreaterThan(0);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(() => countPlayedFrames(page)).toBe(0);

  await app.pressButton('Play video');
  await expect.poll(() => countPlayedFrames(page)).toBeGreaterThan(0);
});

test('turning on reduced motion stops the coach’s breathing', async ({ app, page }) => {
  const countAnimations = () => page.evaluate(() => document.getAnimations().length);
  await app.launch();
  await expect.poll(countAnimations).toBe(1);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(countAnimations).toBe(0);
});

test('the still stands in for a video that fails to load', async ({ app, page }) => {
  await page.route('**/*.mp4', (route) => route.abort());
  await app.launchOnboarded();
  await app.pressButton('Start');
  await app.pressButton('Begin now');
  await expect(page.locator('video + div').first()).toHaveCSS('opacity', '1');
  await app.playToSummary();
});
