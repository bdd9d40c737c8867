import { expect } from '@playwright/test';

/** `label` names a button of the dev panel: "7 weeks", "5 years" or "10 years". It also works before onboarding. */
export async function loadSampleHistory(app, label) {
  await app.pressButton('Dev panel');
  await app.pressButton(label);
  await expect(app.getHeading('Dev panel')).toBeHidden({ timeout: 60_000 });
  await expect(app.getButton('Settings')).toBeVisible();
}

/** Presses the button `name`, and returns the download that stands in for the share sheet. */
export async function shareFile(app, name) {
  const download = app.page.waitForEvent('download');
  await app.pressButton(name);
  return download;
}

/** `file` is a path, or Playwright's `{ name, mimeType, buffer }`. */
export async function pickBackupFile(app, file) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Restore a backup');
  await (await fileChooser).setFiles(file);
}

export async function addWeight(app, text) {
  await app.pressButton('Add weight');
  await app.page.getByRole('textbox', { name: 'Weight' }).fill(text);
  await app.pressButton('Save');
}
