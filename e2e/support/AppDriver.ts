import { expect, type Page } from '@playwright/test';

/** A Monday morning. The browser's time zone is UTC. */
const DEFAULT_TIME = '2027-01-04T09:00';
const QUESTION_COUNT = 6;

/** Gives every run of a test the same plans. The plan seed is the app's only request for 4 random bytes. */
function fixPlanSeed() {
  const getRandomValues = crypto.getRandomValues.bind(crypto);
  crypto.getRandomValues = (bytes) => (bytes.byteLength === 4 ? bytes.fill(1) : getRandomValues(bytes));
}

/** Operates the app by role and accessible name, as a user does. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Opens a fresh install. With `premium`, the fake store's account owns the Yearly plan. */
  async launch({ time = DEFAULT_TIME, premium = false } = {}) {
    await this.page.clock.install({ time: `${time}Z` });
    await this.page.addInitScript(fixPlanSeed);
    if (premium) {
      await this.page.addInitScript(() => {
        localStorage['dev\\fakePurchaseService'] ??= JSON.stringify({ ownedProductId: 'sorrel.premium.yearly' });
      });
    }
    await this.page.goto('/');
  }

  /** Goes from the welcome screen to Today. `answers` maps a question's index to the options to press on it. */
  async completeOnboarding(answers = {}) {
    await this.pressButton('Get started');
    await this.pressButton('I understand');
    for (let questionIndex = 0; questionIndex < QUESTION_COUNT; questionIndex++) {
      await expect(this.page.getByRole('progressbar', { name: `Question ${questionIndex + 1} of` })).toBeVisible();
      for (const name of answers[questionIndex] ?? []) {
        await this.page.getByRole('checkbox', { name }).or(this.page.getByRole('radio', { name })).click();
      }
      await this.pressButton('Continue');
    }
    await expect(this.getButton('Settings')).toBeVisible();
  }

  /** Opens Today with the preselected answers: a beginner, 15 minutes, on Monday, Wednesday and Friday. */
  async launchOnboarded(options = {}) {
    await this.launch(options);
    await this.completeOnboarding();
  }

  /** Ends the app without notice and opens it again at `path`, at `time` if given. */
  async restart({ path = '/', time = '' } = {}) {
    if (time) await this.page.clock.setSystemTime(`${time}Z`);
    await this.page.goto(path);
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Finds text on the visible screen. Screens beneath it stay in the document. */
  getText(text) {
    return this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  closeSheet() {
    return this.page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).click();
  }

  /** Lets the open Player run to its end. */
  async playToSummary() {
    await expect(this.getButton('Pause')).toBeVisible();
    await this.page.clock.fastForward('45:00');
    await expect(this.getButton('Done')).toBeVisible();
  }
}
