import { longName } from "test/support/fixtures"
import {
  captureScreen,
  clickButton,
  createAccount,
  createEmail,
  expect,
  getButton,
  getField,
  test,
} from "test/support/playwright"
import { addMember, createLead } from "test/support/playwright/teamSteps"
import {
  buildBenchmarks,
  buildInsights,
  buildSharedInsight,
  buildTeam,
} from "test/support/teamFixtures"

test("Team for a lead", async ({ page, app }) => {
  const lead = await createLead()
  await app.stubResponse("GET /team", buildTeam(lead.user.id))
  await app.stubResponse("GET /team/benchmarks", buildBenchmarks(lead.user.id))
  await app.stubResponse("GET /team/insights", {
    items: [buildSharedInsight()],
  })
  await app.stubResponse(
    "GET /team/members/noah/trends",
    buildInsights().trends
  )
  await app.launch(lead)
  await app.openScreen("Team")
  await expect(page.getByText("Team median", { exact: true })).toBeVisible()
  await captureScreen(page, "team-lead")

  await clickButton(page, "More metrics")
  await captureScreen(page, "team-more-metrics")

  await page.getByRole("button", { name: "Noah Kim" }).click()
  await captureScreen(page, "team-member-trend")
})

test("Team for a rep", async ({ page, app }) => {
  const rep = await addMember(await createLead(), "Rae Patel")
  await app.launch(rep)
  await app.openScreen("Team")
  await expect(page.getByText("Nothing shared yet")).toBeVisible()
  await captureScreen(page, "team-rep-empty")

  await app.stubResponse("GET /team/benchmarks", buildBenchmarks(rep.user.id))
  await page.getByRole("radio", { name: "90 days" }).click()
  await captureScreen(page, "team-rep")
})

test("Team while loading and failing", async ({ page, app }) => {
  await app.holdRequests("GET /team/benchmarks")
  await app.holdRequests("GET /team/insights")
  await app.launch(await createLead())
  await app.openScreen("Team")
  await captureScreen(page, "team-loading", { isLoading: true })

  await app.failRequests("GET /team/benchmarks")
  await page.getByRole("radio", { name: "7 days" }).click()
  await captureScreen(page, "team-error", { isLoading: true })

  await app.setOffline(true)
  await clickButton(page, "Retry")
  await captureScreen(page, "team-offline", { isLoading: true })
})

test("Team of 200 members", async ({ page, app }) => {
  const lead = await createLead()
  const benchmarks = buildBenchmarks(lead.user.id)
  const members = Array.from({ length: 200 }, (_, index) => ({
    ...benchmarks.members[index % 2],
    userId: String(index),
    displayName: `Rep ${index}`,
  }))
  await app.stubResponse("GET /team/benchmarks", { ...benchmarks, members })
  await app.launch(lead)
  await app.openScreen("Team")
  await getButton(page, /^Show all/).hover()
  await page.mouse.wheel(0, 300)
  await captureScreen(page, "team-collapsed")

  await clickButton(page, /^Show all/)
  await page.mouse.wheel(0, 2000)
  await captureScreen(page, "team-expanded")
})

test("Team without reps", async ({ page, app }) => {
  await app.launch(await createLead())
  await app.openScreen("Team")
  await expect(page.getByText("Invite your reps")).toBeVisible()
  await captureScreen(page, "team-lead-empty")
})

test("managing a team with a long name in it", async ({ page, app }) => {
  const lead = await createLead()
  await addMember(lead, longName)
  await lead.send("POST /team/invites", {
    emails: [createEmail(), createEmail()],
  })
  await app.launch(lead)
  await app.openScreen("Team")
  await expect(page.getByText("Team median", { exact: true })).toBeVisible()
  await captureScreen(page, "team-long-text")

  await clickButton(page, "Team settings")
  await captureScreen(page, "team-settings")

  await page.getByRole("button", { name: /^Maximiliana/ }).click()
  await captureScreen(page, "team-member-menu")
  await page.keyboard.press("Escape")

  await clickButton(page, "Invite reps")
  await captureScreen(page, "team-invites")
})

test("creating and joining a team", async ({ page, app }) => {
  await app.launch(await createAccount())
  await app.openScreen("CreateTeam", { isSkippable: true })
  await captureScreen(page, "team-create")

  await app.openScreen("JoinTeam")
  await getField(page, "Invite code").fill("ABCD2345")
  await clickButton(page, "Join team")
  await expect(page.getByText("We couldn’t find that code")).toBeVisible()
  await captureScreen(page, "team-join-refused")
})

test("sharing an insight", async ({ page, app }) => {
  const lead = await createLead()
  const { call } = await lead.placeCall()
  await app.launch(lead)
  await app.openScreen("ShareInsight", { callId: call.id })
  await getField(page, "Note").fill(buildSharedInsight().note)
  await clickButton(page, "Add an excerpt")
  await captureScreen(page, "share-insight-excerpts")

  await page.getByRole("button", { name: "Walk me through" }).click()
  await captureScreen(page, "share-insight")
})
