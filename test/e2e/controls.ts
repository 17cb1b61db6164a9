import type { Page } from '@playwright/test'

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true })

/** Presses the first button of that name. */
export const press = (page: Page, name: string | RegExp) => button(page, name).first().click()
