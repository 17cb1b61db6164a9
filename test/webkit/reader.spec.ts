import { test } from '@playwright/test'
import { checkReaderPage } from '../support/readerChecks'
import { hasWebKit, withWebKit } from '../support/webkit'

test.skip(!hasWebKit, 'needs WebKitWebDriver and xvfb-run')

checkReaderPage('WebKit', withWebKit, { corpus: true })
