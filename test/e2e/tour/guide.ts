import type { Locator, Page } from '@playwright/test'
import { button } from '../controls'

export const TITLE =
  'The Remarkably Long Title of a Treatise on Tides, Currents and Other Restless Waters'
export const AUTHOR = 'A. Writer, B. Translator and the Society for Very Long Names'

const MOST_TABS = 150

/** Presses Tab until the control has the focus, as someone without a pointer does. */
export async function reachByKeys(control: Locator) {
  const { keyboard } = control.page()
  await control.waitFor()
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await control.evaluate((element) => element === document.activeElement)) return
    await keyboard.press('Tab')
  }
  throw new Error(`Tab never reaches ${control}`)
}

/** What a tour is made of. `look` is called at each screen, sheet and state. */
export function createGuide(page: Page, look: (name: string) => Promise<void>, byKeys = false) {
  async function use(control: Locator) {
    if (!byKeys) return control.click()
    await reachByKeys(control)
    await page.keyboard.press('Enter')
  }
  const press = (name: string | RegExp) => use(button(page, name).last())
  return {
    page,
    use,
    press,
    async see(name: string, sign: string | RegExp) {
      await page.getByText(sign).filter({ visible: true }).first().waitFor()
      await look(name)
    },
    async type(label: string, text: string) {
      const field = page.getByLabel(label).filter({ visible: true })
      if (byKeys) await reachByKeys(field)
      await field.fill(text)
    },
    tab: (name: string) => use(page.getByRole('tab', { name })),
    /** Opens a sheet, looks at it and closes it. */
    async sheet(name: string, opener: string | RegExp) {
      await press(opener)
      await page.getByRole('dialog').waitFor()
      await look(name)
      await press('Close')
      await page.getByRole('dialog').waitFor({ state: 'detached' })
    },
    /** Opens a screen, looks at it and comes back. */
    async screen(name: string, opener: string | RegExp) {
      const from = page.url()
      await press(opener)
      await page.waitForURL((url) => url.href !== from)
      await look(name)
      await press(/^(Back|Close)$/)
      await page.waitForURL(from)
    },
  }
}

export type Guide = ReturnType<typeof createGuide>
