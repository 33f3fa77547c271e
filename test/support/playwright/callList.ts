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
