import { test, type Page } from '@playwright/test'
import { checkReaderPage } from '../support/readerChecks'

let current: Page
test.beforeEach(({ page }) => void (current = page))

checkReaderPage('Chromium', (work) => work(current))
