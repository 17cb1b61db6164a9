import { availableParallelism } from 'node:os'
import { defineConfig } from '@playwright/test'
import { launchOptions, PHONE } from './test/support/browser'

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { viewport: PHONE, launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
})
