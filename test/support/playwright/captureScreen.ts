import { AxeBuilder } from "@axe-core/playwright"
import { expect, type Page } from "@playwright/test"

const smallPhone = { width: 320, height: 568, insets: { top: 20, bottom: 0 } }
const phone = { width: 390, height: 844, insets: { top: 47, bottom: 34 } }

// The default comes last, so that a scenario goes on in it.
const variants = [
  { ...smallPhone, fontScale: 1, suffix: "320" },
  { ...phone, fontScale: 2, suffix: "390-large-text" },
  { ...phone, fontScale: 1, suffix: "390" },
]

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The preview has no frames, so axe needs no second page to merge results in.
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    // A phone's screen reader scrolls without keyboard focus.
    .disableRules(["scrollable-region-focusable"])
    .analyze()
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
}

/**
 * Writes `screenshots/NAME-SUFFIX.png` for each variant, and fails the test if
 * axe finds a serious accessibility violation. It first waits until no skeleton
 * or busy button is visible, unless `isLoading` is true.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { isLoading = false } = {}
) {
  if (!isLoading) {
    await page.evaluate("waitUntilIdle()")
    const indicators = page.locator("[role=progressbar], [aria-busy=true]")
    await expect
      .soft(indicators.filter({ visible: true }), `indicators on ${name}`)
      .toHaveCount(0)
  }

  const session = await page.context().newCDPSession(page)
  for (const { width, height, insets, fontScale, suffix } of variants) {
    await page.setViewportSize({ width, height })
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets })
    await page.evaluate(`setFontScale(${fontScale}).then(waitUntilIdle)`)
    await page.screenshot({ path: `screenshots/${name}-${suffix}.png` })
  }
  expect.soft(await findSeriousViolations(page), `axe on ${name}`).toEqual([])
}
