import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { servePreview } from '../../scripts/servePreview';

/** The web builds of expo-video and expo-audio drop the promise of play(), which a quick pause or a failed load rejects. */
const PLAY_REJECTION_PATTERN = /^The play\(\) request was interrupted|no supported source/;

/** Every browser test also fails on an uncaught error, and on a request to another origin. */
export const test = baseTest.extend<{ app: AppDriver }, { previewUrl: string }>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await servePreview();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  app: async ({ page, previewUrl }, provide) => {
    const uncaughtErrors = [];
    const externalUrls = [];
    page.on('pageerror', (error) => {
      if (!PLAY_REJECTION_PATTERN.test(error.message)) uncaughtErrors.push(error.message);
    });
    page.context().on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol !== 'data:' && origin !== previewUrl) externalUrls.push(request.url());
    });

    await provide(new AppDriver(page));

    expect(uncaughtErrors).toEqual([]);
    expect(externalUrls).toEqual([]);
  },
});

export { expect };
