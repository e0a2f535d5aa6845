import { defineConfig } from '@playwright/test';

import {
  API_URL,
  APP_PORT,
  APP_URL,
  findChromium,
  SERVER_ENVIRONMENT,
} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  // The tests share one server and its fault switches.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  // Playback runs in real time, which a stalled CI machine can break. A retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  projects: [
    { name: 'tests', testMatch: '*.spec.ts', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts' },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: '*.benchmark.ts', timeout: 600_000 },
  ],
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    timezoneId: 'Asia/Kolkata',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  webServer: [
    {
      command: 'node scripts/run-python.mjs -m dev --reset',
      env: SERVER_ENVIRONMENT,
      url: `${API_URL}/_dev/ready`,
      timeout: 240_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `npx sirv dev/build --single --quiet --host 127.0.0.1 --port ${APP_PORT}`,
      url: APP_URL,
    },
  ],
});
