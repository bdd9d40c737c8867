import { enlargeText } from '../support/enlargeText';
import { test } from '../support/fixtures';
import { waitUntilSettled } from '../support/waitUntilSettled';
import { TOURS } from '../tours';

const HIDE_DEV_PANEL_CSS = '[role="button"][aria-label="Dev panel"] { display: none }';

for (const [tourName, runTour] of TOURS) {
  test(tourName, async ({ app, page }, { project }) => {
    if (project.metadata.fontScale) await enlargeText(page, project.metadata.fontScale);

    await runTour(app, async (screenName) => {
      await waitUntilSettled(page);
      await page.screenshot({ path: `screenshots/${project.name}/${screenName}.png`, style: HIDE_DEV_PANEL_CSS });
    });
  });
}
