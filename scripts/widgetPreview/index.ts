/** Writes the image for Android's widget picker, by drawing the real widget's components in Chromium. */
import fs from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { buildSync } from 'esbuild';

import appConfig from '../../app.json';
import { findChromium } from '../findChromium';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
/** In dp: 4 by 2 cells on a typical phone. */
const WIDGET_SIZE = { width: 340, height: 170 };
const PIXELS_PER_DP = 3;

interface WidgetPluginOptions {
  fonts: string[];
  widgets: { previewImage: string }[];
}

function getWidgetPluginOptions(): WidgetPluginOptions {
  const plugin = appConfig.expo.plugins.find((candidate) => candidate[0] === 'react-native-android-widget');
  if (!plugin) throw new Error('app.json has no react-native-android-widget plugin.');
  return plugin[1] as WidgetPluginOptions;
}

function createFontFaceRule(fontPath: string): string {
  const fontData = fs.readFileSync(path.join(PROJECT_ROOT, fontPath), 'base64');
  return `@font-face { font-family: ${path.parse(fontPath).name}; src: url(data:font/ttf;base64,${fontData}); }`;
}

function bundlePreviewPage(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'previewPage.ts')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    define: { global: 'window' },
    // Only Android loads this file.
    external: ['*/NativeAndroidWidget'],
  });
  return outputFiles[0].text;
}

async function writeWidgetPreview(): Promise<void> {
  const { fonts, widgets } = getWidgetPluginOptions();
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: WIDGET_SIZE, deviceScaleFactor: PIXELS_PER_DP });
    await page.addStyleTag({ content: `body { margin: 0; height: 100vh; } ${fonts.map(createFontFaceRule).join('')}` });
    await page.evaluate(bundlePreviewPage());
    await page.screenshot({ path: path.join(PROJECT_ROOT, widgets[0].previewImage), omitBackground: true });
  } finally {
    await browser.close();
  }
}

writeWidgetPreview().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
