import fs from 'node:fs/promises';
import { test as baseTest, expect } from '@playwright/test';

import { withConnection } from '../../dev/stack/database';
import { startTestStack } from '../../dev/stack/startTestStack';
import { collectBrowserErrors } from './browserErrors';
import { captureVariants } from './screenshots';
import { createTranslator } from './translations';

export { expect };

const LOCALES = { en: 'en-PK', ur: 'ur-PK' };
const TOKEN_STORAGE_KEY = 'khayal.token';

/** Each worker has its own server, database and stand-ins. */
const serverTest = baseTest.extend({
  serverBinaryPath: [process.env.KHAYAL_SERVER_BINARY, { scope: 'worker' }],

  stack: [
    async ({ serverBinaryPath }, provide) => {
      const logEntries = [];
      const stack = await startTestStack({
        binaryPath: serverBinaryPath,
        onLogEntry: logEntry => logEntries.push(logEntry),
        preview: { buildDirectory: process.env.KHAYAL_PREVIEW_BUILD_DIRECTORY },
      });
      await provide({ ...stack, logEntries });
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  serverLog: [
    async ({ stack }, provide, testInfo) => {
      await provide();
      const lines = stack.logEntries
        .splice(0)
        .map(logEntry => `${JSON.stringify(logEntry)}\n`);
      if (testInfo.status !== testInfo.expectedStatus) {
        await fs.writeFile(testInfo.outputPath('server.log'), lines);
      }
    },
    { auto: true },
  ],

  providers: async ({ stack }, provide) => {
    await provide(stack.providers);
    stack.providers.reset();
  },

  mailbox: ({ stack }, provide) => provide(stack.mailbox),

  database: ({ stack }, provide) => withConnection(stack.databaseUrl, provide),

  baseURL: ({ stack }, provide) => provide(stack.previewUrl),
});

export const test = serverTest.extend({
  language: ['en', { option: true }],

  plan: ['free', { option: true }],

  locale: ({ language }, provide) => provide(LOCALES[language]),

  t: async ({ language }, provide) => provide(await createTranslator(language)),

  createUser: ({ stack, language }, provide) =>
    provide(options => stack.createUser({ language, ...options })),

  user: async ({ createUser, plan }, provide) =>
    provide(await createUser({ plan })),

  context: async ({ context }, provide) => {
    const browserErrors = collectBrowserErrors(context);
    await provide(context);
    expect(browserErrors, 'errors in the browser console').toEqual([]);
  },

  openApp: ({ page }, provide) =>
    provide(async user => {
      if (user) {
        // Storage is reachable only from a document of the preview's origin. An
        // init script would restore the token on every reload, even after sign-out.
        await page.goto('/api/health');
        await page.evaluate(
          ([key, token]) => localStorage.setItem(key, token),
          [TOKEN_STORAGE_KEY, user.token],
        );
      }
      await page.goto('/app.html');
      await page.getByRole('button').first().waitFor();
    }),

  device: ({ page }, provide) =>
    provide({
      updateControls: controls =>
        page.evaluate(
          changes => window.previewDevice.updateControls(changes),
          controls,
        ),
      getEvents: () => page.evaluate(() => window.previewDevice.events),
    }),

  captureScreen: ({ page, language }, provide) =>
    provide(screenName => captureVariants(page, `${screenName}.${language}`)),
});
