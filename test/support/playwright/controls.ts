import type { Page } from "@playwright/test"

/** Finds a field of the visible screen by its whole label. */
export const getField = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true })

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true })

export const clickButton = (page: Page, name: string | RegExp) =>
  getButton(page, name).click()

export const clickTab = (page: Page, name: string) =>
  page.getByRole("tab", { name }).click()
