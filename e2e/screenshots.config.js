import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  testMatch: '*.js',
  outputDir: '../out/screenshot-failures',
  timeout: 300_000,
  use: {
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2),
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: ['ur', 'en'].map(language => ({
    name: language,
    use: { language },
  })),
});
