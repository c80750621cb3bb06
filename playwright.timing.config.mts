import { defineConfig } from '@playwright/test';
import baseConfig, { createBundleServer } from './playwright.config.mts';

export default defineConfig({
  ...baseConfig,
  workers: 1,
  timeout: 900_000,
  projects: [{ name: 'timing', testMatch: 'timing.spec.ts' }],
  webServer: createBundleServer('production'),
});
