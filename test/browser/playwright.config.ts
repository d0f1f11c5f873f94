import { defineConfig } from '@playwright/test'

import { launchOptions, PHONE } from './support/chromium'

export default defineConfig({
  globalSetup: './support/exportPreview.ts',
  // The demo servers and the gateway have fixed ports.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions, screenshot: 'only-on-failure' },
})
