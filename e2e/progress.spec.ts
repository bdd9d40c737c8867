import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import { addWeight, loadSampleHistory, pickBackupFile, shareFile } from './support/userData';
import { waitUntilSettled } from './support/waitUntilSettled';

const SATURDAY = '2027-01-09T09:00';

async function captureSummary(app) {
  await app.pressButton('Share summary');
  await waitUntilSettled(app.page);
  await expect(app.page.getByRole('dialog')).not.toContainText(/weight|kcal|\d\s?(kg|lb)/i);
  const download = await shareFile(app, 'Share picture');
  await app.closeSheet();
  const imagePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(imagePath);
  return readFileSync(imagePath);
}

async function deleteAllData(app) {
  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  await expect(app.getHeading('Welcome to Sorrel')).toBeVisible();
}

test('acceptance 8: 143 lb shows as 64.9 kg, and the shared summary holds no weight', async ({ app, page }) => {
  await app.launch({ premium: true, time: SATURDAY });
  await loadSampleHistory(app, '7 weeks');
  await app.openTab('Progress');
  const imageBefore = await captureSummary(app);

  await addWeight(app, '143');
  await expect(page.getByRole('img', { name: /Weight trend.* to 143 lb/ })).toBeVisible();
  await page.getByRole('radio', { name: 'kg' }).click();
  await expect(page.getByRole('img', { name: /Weight trend.* to 64\.9 kg/ })).toBeVisible();

  const imageAfter = await captureSummary(app);
  expect(imageAfter.subarray(1, 4).toString()).toBe('PNG');
  expect(imageAfter.equals(imageBefore)).toBe(true);
});

test('acceptance 12: Delete all data shows onboarding, and the history is empty', async ({ app }) => {
  await app.launch();
  await loadSampleHistory(app, '7 weeks');
  await app.openTab('Progress');
  await expect(app.getHeading('Recent')).toBeVisible();

  await app.pressButton('Settings');
  await deleteAllData(app);
  await app.restart();
  await app.completeOnboarding();

  await app.openTab('Progress');
  await expect(app.getHeading('No sessions yet')).toBeVisible();
});

test('a backup brings the history back after Delete all data', async ({ app, page }) => {
  await app.launch();
  await loadSampleHistory(app, '7 weeks');
  await app.pressButton('Settings');
  await app.pressButton(/Backup and restore/);
  const download = await shareFile(app, 'Export a backup');
  expect(download.suggestedFilename()).toBe('sorrel-backup-2027-01-04.json');
  await app.pressButton('Back');
  await deleteAllData(app);

  await pickBackupFile(app, await download.path());
  await app.pressButton('Restore');

  await app.openTab('Progress');
  await expect(page.getByRole('img', { name: '100 sessions: 28 of 100' })).toBeVisible();
});

test('the history loads further pages as it scrolls', async ({ app, page }) => {
  await app.launch();
  await loadSampleHistory(app, '5 years');
  await app.openTab('Progress');
  await app.pressButton('All history');
  await app.getHeading('History').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.getText(/Oct 20, 2026/)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});
