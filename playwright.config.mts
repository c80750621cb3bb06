import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

const PORT = 5183;
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
    },
  },
  projects: [
    { name: 'journeys', testMatch: ['journeys/*.spec.ts', 'accessibility.spec.ts'] },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts' },
  ],
  webServer: previewUrl ? undefined : { command: `npm run dev -- --port ${PORT} --strictPort`, port: PORT },
});
