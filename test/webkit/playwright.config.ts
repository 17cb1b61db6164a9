import { defineConfig } from '@playwright/test'

/** These drive WebKitGTK through its own driver, so Playwright only runs them. */
export default defineConfig({ workers: 1, timeout: 300_000, reporter: 'list' })
