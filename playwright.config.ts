import { defineConfig } from '@playwright/test';
import which from 'which';

// The tests have their own ports and database, so they run beside `npm run dev`.
const apiPort = Number(process.env.E2E_PORT ?? 18000);
const previewPort = apiPort + 1;
const previewUrl = `http://127.0.0.1:${previewPort}`;
const env = { API_PORT: String(apiPort) };

const executablePath =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium', { nothrow: true }) ??
  which.sync('chromium-browser', { nothrow: true });
if (!executablePath) {
  throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  webServer: [
    {
      command: 'poetry -C server run python -m dev.test_server',
      url: `http://127.0.0.1:${apiPort}/health`,
      env,
      timeout: 120_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `metro serve --config dev/metro.preview.config.js --host 127.0.0.1 --port ${previewPort}`,
      url: `${previewUrl}/dev/preview/index.bundle?platform=web&dev=false&minify=false`,
      env,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
