import { bundled, hiddenPageContract } from '@test/support/hiddenPageContract'

const host = bundled(`
  import { hiddenPages } from './src/platform/hiddenPage.web'
  Object.assign(window, { hiddenPages })`)

let opened = 0

hiddenPageContract(async (browser, script, onMessage) => {
  const tab = browser.contexts().at(0)?.pages().at(0) ?? (await browser.newPage())
  const name = `heard${++opened}`
  await tab.exposeFunction(name, onMessage)
  await tab.evaluate(`if (!window.hiddenPages) { ${host} }`)
  const page = await tab.evaluateHandle(
    `hiddenPages.open(${JSON.stringify(script)}, { onMessage: ${name}, onGone() {} })`,
  )
  return {
    post: (message) => page.evaluate((open, sent) => open.post(sent), message),
    close: () => page.evaluate((open) => open.close()),
  }
})
