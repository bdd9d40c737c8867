import { expect } from '@playwright/test';

const SHEET_ENTRY_MS = 250;

/** Waits until nothing is loading, a sheet has finished opening, and the images in the viewport have loaded. */
export async function waitUntilSettled(page) {
  await page.waitForTimeout(SHEET_ENTRY_MS);
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  await expect
    .poll(() =>
      page.evaluate(() =>
        [...document.images].every((image) => {
          const { width, top, bottom } = image.getBoundingClientRect();
          return image.complete || width === 0 || top > innerHeight || bottom < 0;
        }),
      ),
    )
    .toBe(true);
}
