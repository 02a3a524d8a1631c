import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  testMatch: '*.js',
  outputDir: '../out/screenshot-failures',
  timeout: 300_000,
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: ['en', 'ur'].map(language => ({
    name: language,
    use: { language },
  })),
});
