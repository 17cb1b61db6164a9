import { test } from '@playwright/test'
import { expectSampleAligned, expectTrueDecoding } from '../support/alignerChecks'
import { hasWebKit, withWebKit } from '../support/webkit'

test.skip(!hasWebKit, 'needs WebKitWebDriver and xvfb-run')

test('WebKit decodes each kind of audio on the player’s clock', () =>
  withWebKit(expectTrueDecoding))

test('WebKit aligns the sample through iOS’s messages', () =>
  withWebKit((view) => expectSampleAligned(view, 'ios')))
