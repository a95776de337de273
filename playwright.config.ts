import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './test/browser/support/chromium';

const webDirectory = process.env.WEB_DIRECTORY ?? 'dist';
const port = process.env.WEB_PORT ?? '4180';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    launchOptions: getLaunchOptions(),
  },
  webServer: { command: `npx sirv ${webDirectory} --host 127.0.0.1 --port ${port} --quiet`, url: baseURL },
});
