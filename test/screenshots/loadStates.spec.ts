// The loading, error and offline states that no feature's scenario covers.
import type { RootStackParamList } from "navigation/routes"

import { createId } from "test/support/fixtures"
import { captureScreen, expect, test } from "test/support/playwright"
import { createLead } from "test/support/playwright/teamSteps"

type Scenario = {
  name: string
  screenName: keyof RootStackParamList
  params?: RootStackParamList[keyof RootStackParamList]
  route: string
}

const callId = createId()
const contactId = createId()

const scenarios: Scenario[] = [
  { name: "contacts", screenName: "Contacts", route: "GET /contacts" },
  {
    name: "contact-detail",
    screenName: "ContactDetail",
    params: { contactId },
    route: "GET /contacts/:contactId",
  },
  {
    name: "contact-form",
    screenName: "ContactForm",
    params: { contactId },
    route: "GET /contacts/:contactId",
  },
  {
    name: "blocked-numbers",
    screenName: "BlockedNumbers",
    route: "GET /blocked-numbers",
  },
  {
    name: "follow-up",
    screenName: "EditFollowUp",
    params: { callId },
    route: "GET /calls/:callId",
  },
  {
    name: "objection-calls",
    screenName: "ObjectionCalls",
    params: { objectionType: "price", startedAfter: "2026-01-01T00:00:00Z" },
    route: "GET /calls",
  },
  {
    name: "coach-history",
    screenName: "CoachHistory",
    route: "GET /coach/threads",
  },
  {
    name: "coach-thread",
    screenName: "CoachThread",
    params: { threadId: createId() },
    route: "GET /coach/threads/:threadId",
  },
  { name: "team-settings", screenName: "TeamSettings", route: "GET /team" },
  {
    name: "team-invites",
    screenName: "TeamInvites",
    route: "GET /team/invites",
  },
  {
    name: "team-member-trend",
    screenName: "MemberTrend",
    params: { userId: createId() },
    route: "GET /team/members/:userId/trends",
  },
  { name: "devices", screenName: "Devices", route: "GET /auth/sessions" },
]

for (const { name, screenName, params, route } of scenarios) {
  test(`${screenName} without data`, async ({ page, app }) => {
    let rejectRequests = () => {}
    const rejection = new Promise<void>((resolve) => (rejectRequests = resolve))
    await app.failRequests(route)
    await app.interceptRequests(route, (request) =>
      rejection.then(() => request.fallback())
    )
    await app.launch(await createLead())
    await app.openScreen(screenName, params)
    await captureScreen(page, `${name}-loading`, { isLoading: true })

    rejectRequests()
    const retryButton = page.getByRole("button", { name: "Retry" })
    await expect(retryButton).toBeVisible()
    await captureScreen(page, `${name}-error`)

    await app.setOffline(true)
    await retryButton.click()
    await expect(
      page.getByText("We couldn’t load this").filter({ visible: true })
    ).toBeHidden()
    await captureScreen(page, `${name}-offline`)
  })
}
