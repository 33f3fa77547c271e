import { expect, type Page } from "@playwright/test"
import { subHours } from "date-fns"

import { buildCall, buildContact } from "../fixtures"
import type { PreviewApp } from "./previewApp"

/** Serves scored calls with "Prospect INDEX", an hour apart, in place of the server. */
export function stubCallList(
  app: PreviewApp,
  callCount: number,
  pageSize: number
) {
  const calls = Array.from({ length: callCount }, (_, index) =>
    buildCall({
      contact: buildContact({ name: `Prospect ${index}` }),
      startedAt: subHours(Date.now(), index).toISOString(),
      overall: 70 + (index % 30),
      overallBand: "good",
    })
  )
  return app.interceptRequests("GET /calls", (route) => {
    const start = Number(
      new URL(route.request().url()).searchParams.get("cursor")
    )
    const end = start + pageSize
    return route.fulfill({
      json: {
        items: calls.slice(start, end),
        nextCursor: end < callCount ? String(end) : undefined,
      },
      headers: { "Access-Control-Allow-Origin": "*" },
    })
  })
}

/** Scrolls the open list of `stubCallList` until every page has loaded. */
export async function scrollToLastCall(page: Page, callCount: number) {
  await page.getByText("Prospect 1", { exact: true }).hover()
  await expect(async () => {
    await page.mouse.wheel(0, 100_000)
    await expect(page.getByText(`Prospect ${callCount - 1}`)).toBeInViewport({
      timeout: 100,
    })
  }).toPass({ intervals: [0] })
}
