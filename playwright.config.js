// Browser tests run against the preview of the stack that test/run.js starts.

import { availableParallelism } from 'node:os'

import { defineConfig } from '@playwright/test'

import { HOST, PORTS } from './dev/ports.js'
import { getChromiumLaunchOptions } from './dev/stack/chromium.js'

export default defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  workers: Math.max(1, Math.floor(availableParallelism() / 2)),
  timeout: 180000,
  expect: { timeout: 30000 },
  reporter: 'list',
  use: {
    baseURL: `http://${HOST}:${PORTS.preview}`,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    actionTimeout: 30000,
    screenshot: 'only-on-failure'
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' }
  ]
})
