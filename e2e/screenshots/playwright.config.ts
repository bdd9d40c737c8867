import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  'small-phone': { width: 320, height: 568 },
  'landscape-phone': { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  'landscape-tablet': { width: 1180, height: 820 },
};

const themedProjects = Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `${size}-${colorScheme}`,
    use: { viewport, colorScheme },
  })),
);

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  projects: [
    ...themedProjects,
    { name: 'large-text', metadata: { fontScale: 2 }, use: { viewport: VIEWPORTS['small-phone'] } },
  ],
});
