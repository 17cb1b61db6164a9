import type { Page } from '@playwright/test'
import { hostileEpub } from '../fixtures/hostileEpub'
import { startStandIn } from '../support/standIn'
import { button, expect, shown, test } from './app'
import { bookFrame, epubFile, openInReader, section } from './readerPage'

let server: Awaited<ReturnType<typeof startStandIn>>
test.beforeEach(async () => void (server = await startStandIn((_, response) => response.end())))
test.afterEach(() => server.stop())

const pathsAsked = () => server.requests.map(({ url }) => url.pathname)
const scriptThatRan = (page: Page) => page.evaluate(() => localStorage.getItem('ran'))

test('a hostile book runs nothing, loads nothing, and leaves only when the user agrees', async ({
  page,
  context,
}) => {
  await openInReader(page, epubFile(hostileEpub(server.url)))
  const address = page.url()
  const first = section(page, 1)
  await expect(first.getByText('Still readable')).toBeVisible()
  await expect(section(page, 2).locator('svg')).toBeAttached()

  for (const words of ['handler text', 'form button', 'script link', 'app link', 'data link']) {
    await first.getByText(words).dispatchEvent('mouseover')
    await first.getByText(words).evaluate((element: HTMLElement) => element.click())
  }
  await expect(shown(page, 'This link leads nowhere in the book')).toBeVisible()

  await first.getByText('outside link').click()
  await expect(shown(page, `${server.url}/outside`)).toBeVisible()
  await button(page, 'Cancel').click()

  const acting = 'script, iframe, object, embed, form, link, base, [onload], [onerror], [onclick]'
  await expect(first.locator(acting)).toHaveCount(0)
  expect(await scriptThatRan(page)).toBeNull()
  expect(pathsAsked()).toEqual([])
  expect(context.pages()).toHaveLength(1)

  const opening = context.waitForEvent('page')
  await first.getByText('outside link').click()
  await button(page, 'Open').click()
  const outside = await opening
  await outside.waitForLoadState()
  expect(await outside.evaluate(() => window.opener)).toBeNull()
  expect(pathsAsked().filter((path) => path !== '/favicon.ico')).toEqual(['/outside'])
  expect(page.url()).toBe(address)
  await expect(first.getByText('Still readable')).toBeVisible()
})

test('the page refuses scripts, loads and navigation even from markup that got past the builder', async ({
  page,
}) => {
  await openInReader(page, epubFile({ sections: ['<p>Plain.</p>'] }))
  const address = page.url()
  const refused = await (
    await bookFrame(page)
  ).evaluate((server) => {
    const inner = document.querySelector('iframe').contentDocument
    const directives = new Set<string>()
    return new Promise((resolve) => {
      for (const owner of [document, inner]) {
        owner.addEventListener('securitypolicyviolation', ({ effectiveDirective }) => {
          directives.add(effectiveDirective)
          if (directives.size === 5) resolve([...directives].sort())
        })
      }
      const markup = `<script nonce="${document.scripts[0].nonce}">localStorage.ran = 'nonce'</script>
        <img src="${server}/image" onerror="localStorage.ran = 'handler'">
        <link rel="stylesheet" href="${server}/sheet"><iframe src="${server}/frame"></iframe>
        <a href="${server}/top" target="_top"></a><a href="${server}/popup" target="_blank"></a>`
      inner.body.append(inner.createRange().createContextualFragment(markup))
      for (const link of inner.querySelectorAll('a')) {
        link.addEventListener('click', (event) => event.stopPropagation())
        link.click()
      }
    })
  }, server.url)

  expect(refused).toEqual([
    'frame-src',
    'img-src',
    'script-src-attr',
    'script-src-elem',
    'style-src-elem',
  ])
  expect(await scriptThatRan(page)).toBeNull()
  expect(pathsAsked()).toEqual([])
  expect(page.url()).toBe(address)
})
