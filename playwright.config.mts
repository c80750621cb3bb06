import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

const DEV_PORT = 5183;
const BUNDLE_PORT = 5184;
const SERVER_TIMEOUT_MS = 600_000;

/** A bundled preview loads three times as fast as the development server, which matters for every state. */
export function createBundleServer(mode: 'development' | 'production') {
  const outputOption = `--outDir .cache/preview-${mode}`;
  return {
    command: `vite build --mode ${mode} ${outputOption} --logLevel error && vite preview ${outputOption} --port ${BUNDLE_PORT} --strictPort`,
    env: { NODE_ENV: mode },
    port: BUNDLE_PORT,
    timeout: SERVER_TIMEOUT_MS,
  };
}

// Set PREVIEW_URL to test a preview that is already running.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: '75%',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${BUNDLE_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    navigationTimeout: 150_000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
    },
  },
  projects: [
    {
      name: 'journeys',
      testMatch: 'journeys/*.spec.ts',
      use: { baseURL: previewUrl ?? `http://127.0.0.1:${DEV_PORT}` },
    },
    { name: 'accessibility', testMatch: 'accessibility.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts' },
  ],
  webServer: previewUrl
    ? []
    : [
        createBundleServer('development'),
        {
          command: `npm run dev -- --port ${DEV_PORT} --strictPort`,
          port: DEV_PORT,
          timeout: SERVER_TIMEOUT_MS,
        },
      ],
});
