import {
  clickButton,
  clickTab,
  createAccount,
  expect,
  getField,
  test,
} from "test/support/playwright"
import { submitSignIn } from "test/support/playwright/accountSteps"
import {
  addMember,
  createLead,
  readInviteCode,
} from "test/support/playwright/teamSteps"

test("acceptance 10: a rep with two calls shows Not enough calls, and the lead has no transcript access", async ({
  page,
  app,
}) => {
  const lead = await createLead()
  const rep = await addMember(lead, "Rae Patel")
  await rep.placeCall()
  const { call } = await rep.placeCall()
  await app.launch(lead)

  await page.getByRole("tab", { name: "Team" }).click()

  const row = page.getByRole("button", { name: /Rae Patel/ })
  await expect(row).toContainText("2 calls")
  await expect(row).toContainText("Not enough calls")
  await row.click()
  await expect(page.getByText("Average overall score")).toBeVisible()
  await expect(page.getByText("Transcript")).toHaveCount(0)
  await expect(lead.send(`GET /calls/${call.id}/transcript`)).rejects.toThrow(
    "404"
  )
})

test("a rep joins a new team with the mailed code", async ({ page, app }) => {
  const rep = await createAccount({ displayName: "Rae Patel" })
  await app.launch(await createAccount())
  await clickButton(page, "Settings")
  await clickButton(page, "Create a team")
  await getField(page, "Team name").fill("West Coast")
  await clickButton(page, "Create team")
  await getField(page, "Emails").fill(rep.email)
  await clickButton(page, "Send invites")
  await expect(page.getByRole("button", { name: rep.email })).toBeVisible()

  await app.openScreen("Settings")
  await clickButton(page, "Sign out")
  await submitSignIn(page, rep.email, rep.password)
  await clickButton(page, "Settings")
  await clickButton(page, "Join with a code")
  await getField(page, "Invite code").fill(await readInviteCode(rep.email))
  await clickButton(page, "Join team")

  await expect(page.getByRole("button", { name: "Leave team" })).toBeVisible()
  await clickButton(page, "Back")
  await expect(page.getByRole("tab", { name: "Team" })).toBeVisible()
})

test("a rep reads the note and the excerpt that a lead shares", async ({
  page,
  app,
}) => {
  const lead = await createLead()
  const rep = await addMember(lead, "Rae Patel")
  const { call } = await lead.placeCall()
  await app.launch(lead)
  await app.openScreen("CallDetail", { callId: call.id })
  await clickButton(page, "Call actions")
  await clickButton(page, "Share insight with team")
  await getField(page, "Note").fill("Ask what the problem costs.")
  await clickButton(page, "Add an excerpt")
  await clickButton(page, /What does that cost you in a month/)
  await clickButton(page, "Share with team")
  await expect(page.getByText("Shared with your team")).toBeVisible()

  await app.launch(rep)
  await clickTab(page, "Team")

  await expect(page.getByText("Ask what the problem costs.")).toBeVisible()
  await expect(
    page.getByText("“What does that cost you in a month?”")
  ).toBeVisible()
})

test("the Team tab disappears when the member is removed", async ({
  page,
  app,
}) => {
  const lead = await createLead()
  const rep = await addMember(lead, "Rae Patel")
  await app.launch(rep)
  await page.getByRole("tab", { name: "Team" }).click()
  await expect(page.getByText("Shared insights")).toBeVisible()

  await lead.send(`DELETE /team/members/${rep.user.id}`)

  await expect(page.getByRole("tab", { name: "Team" })).toHaveCount(0)
})

test("dissolving the team closes its settings", async ({ page, app }) => {
  await app.launch(await createLead())
  await page.getByRole("tab", { name: "Team" }).click()
  await clickButton(page, "Team settings")

  await clickButton(page, "Dissolve team")
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Dissolve team" })
    .click()

  await expect(page.getByRole("tab", { name: "Calls" })).toBeVisible()
  await expect(page.getByRole("tab", { name: "Team" })).toHaveCount(0)
})
