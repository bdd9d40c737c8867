import { source as axeSource } from 'axe-core';

import { expect, test } from './support/fixtures';
import { waitUntilSettled } from './support/waitUntilSettled';
import { TOURS } from './tours';

async function listSeriousViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axeSource);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'], preload: false }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const [tourName, runTour] of TOURS) {
  test(`axe-core finds nothing serious in ${tourName}`, async ({ app, page }) => {
    await runTour(app, async (screenName) => {
      await waitUntilSettled(page);
      expect.soft(await listSeriousViolations(page), screenName).toEqual([]);
    });
  });
}
