import AxeBuilder from '@axe-core/playwright'
import { test as base, expect, type Page } from '@playwright/test'
import { serve } from '../../cli/serve'

export { button } from './controls'
export { expect }

/** Long enough for the router to act on a press that has just been made. */
const ROUTER_REST_MS = 300

/**
 * The router follows Back with `history.go` a moment later, which would overtake a new address.
 * No person types one that soon, so `goto` waits, and goes again if it was overtaken all the same.
 */
function steadyGoto(page: Page) {
  const goto = page.goto.bind(page)
  page.goto = async (url, options) => {
    await page.waitForTimeout(ROUTER_REST_MS)
    const [first] = await Promise.allSettled([goto(url, options)])
    const hasArrived = first.status === 'fulfilled' && page.url() === new URL(url, page.url()).href
    return hasArrived ? first.value : goto(url, options)
  }
}

/** Each test starts on an empty install of the built app, and fails on any uncaught error. */
export const test = base.extend<object, { appUrl: string }>({
  appUrl: [
    async ({ playwright: _ }, use) => {
      const { server, url } = await serve('dist/web', 0)
      await use(url)
      server.close()
    },
    { scope: 'worker' },
  ],
  baseURL: ({ appUrl }, use) => use(appUrl),
  async page({ page }, use) {
    const errors: string[] = []
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message))
    await page.goto('/')
    await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible()
    steadyGoto(page)
    await use(page)
    expect(errors).toEqual([])
  },
})

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click()
  await page.waitForURL(name === 'Library' ? '/' : `/${name.toLowerCase()}`)
}

/** Text on the screen in front; screens behind it stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true })

export async function expectAccessible(page: Page) {
  await expect(async () => {
    // A book's own pages are the publisher's.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .exclude('iframe')
      .analyze()
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')
    const found = serious.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    )
    expect(found).toEqual([])
  }).toPass({ timeout: 10_000 })
}
