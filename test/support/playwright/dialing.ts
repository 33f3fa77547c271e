import { expect, type Page } from "@playwright/test"

/** Types a number on the open Keypad and presses Call. */
export async function pressCall(page: Page, number: string) {
  await page.getByRole("textbox", { name: "Phone number" }).fill(number)
  await page.getByRole("button", { name: "Call", exact: true }).click()
}

/** Calls a number that matches no contact from the open Keypad. */
export async function callWithoutContact(page: Page, number: string) {
  await pressCall(page, number)
  await page.getByRole("button", { name: "Call without a contact" }).click()
}

export async function waitUntilRecording(page: Page) {
  await expect(page.getByText("Recording · notice played")).toBeVisible()
}

export async function hangUp(page: Page) {
  await page.getByRole("button", { name: "Hang up" }).click()
}
