import { test } from '@playwright/test'
import { expectSampleAligned, expectTrueDecoding } from '../support/alignerChecks'

test('Chromium decodes each kind of audio on the player’s clock', ({ page }) =>
  expectTrueDecoding(page))

test('Chromium aligns the sample through Android’s messages', ({ page }) =>
  expectSampleAligned(page, 'android'))
