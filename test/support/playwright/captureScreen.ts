import { AxeBuilder } from "@axe-core/playwright"
import { expect, type Page } from "@playwright/test"

// The smaller phone comes first, so that a scenario goes on at the default size.
const phones = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
]

// Longer than the app's longest transition, the score ring's.
const settleDelayMs = 700

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // A phone's screen reader scrolls without keyboard focus.
    .disableRules(["scrollable-region-focusable"])
    .analyze()
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
}

/**
 * Writes `screenshots/NAME-WIDTH.png` for each phone size, and fails the test
 * if axe finds a serious accessibility violation.
 */
export async function captureScreen(page: Page, name: string) {
  const session = await page.context().newCDPSession(page)
  for (const { width, height, insets } of phones) {
    await page.setViewportSize({ width, height })
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets })
    await page.waitForTimeout(settleDelayMs)
    await page.screenshot({ path: `screenshots/${name}-${width}.png` })
  }
  expect.soft(await findSeriousViolations(page), `axe on ${name}`).toEqual([])
}
