import {
  buildCitation,
  buildConversation,
  buildThread,
} from "test/support/coachFixtures"
import {
  captureScreen,
  createAccount,
  expect,
  scriptNumbers,
  test,
} from "test/support/playwright"

const askRoute = "POST /coach/threads/:threadId/questions"
const threadRoute = "GET /coach/threads/:threadId"

test("Coach with calls", async ({ page, app }) => {
  const account = await createAccount()
  const { id: contactId } = await account.createContact()
  const { call, analysis } = await account.placeCall({ contactId })
  await account.placeCall({
    contactId,
    phoneE164: scriptNumbers.secondDiscovery,
  })
  await app.launch(account)
  await app.openScreen("Coach")
  await captureScreen(page, "coach-empty")

  await page.getByText("What could I improve on my last call?").click()
  await captureScreen(page, "coach-answer")

  await page.getByRole("tab", { name: "Ask my calls" }).click()
  await captureScreen(page, "coach-memory-empty")
  await page.getByLabel("Your question").fill("What budget did Dana give?")
  await page.getByRole("button", { name: "Send" }).click()
  await expect(page.getByText("Who signs off?")).toBeVisible()
  await captureScreen(page, "coach-memory-answer")

  await app.openScreen("CoachThread", {
    callId: call.id,
    segmentStartMs: analysis?.objections[0]?.startMs,
  })
  await captureScreen(page, "coach-thread-segment")
  await page.getByText("What could I have said instead?").click()
  await expect(
    page.getByText("What should I ask next?").filter({ visible: true })
  ).toBeVisible()
  await captureScreen(page, "coach-thread-answer")

  await app.openScreen("CoachHistory")
  await captureScreen(page, "coach-history")
  await page.getByRole("button", { name: /^Delete “What budget/ }).click()
  await captureScreen(page, "coach-history-delete")
})

test("Coach while a question fails or waits", async ({ page, app }) => {
  await app.launch(await createAccount())
  await app.openScreen("Coach")
  app.allowConsoleErrors(/status of 503/)
  await app.stubResponse(askRoute, { code: "coach_busy", message: "" }, 503)
  await page.getByText("How do I close on a firm next step?").click()
  await captureScreen(page, "coach-busy")

  await app.holdRequests(askRoute)
  await page.getByRole("button", { name: "Retry" }).click()
  await page.getByLabel("Your question").fill("They went quiet. ".repeat(60))
  await captureScreen(page, "coach-typing-too-long", { isLoading: true })

  await page.getByLabel("Your question").clear()
  await page.getByRole("tab", { name: "Ask my calls" }).click()
  await app.setOffline(true)
  await captureScreen(page, "coach-offline")
})

test("a stored thread", async ({ page, app }) => {
  const conversation = buildConversation({
    text: "They set aside $18,000 a year. That’s up from the $15,000 in January.",
    citations: [
      buildCitation({
        contactName: "Maximiliana Featherstonehaugh ".repeat(2),
      }),
      buildCitation({ contactName: undefined, speaker: "rep" }),
    ],
  })
  await app.launch(await createAccount())
  await app.openScreen("CoachThread", { threadId: conversation.thread.id })
  await captureScreen(page, "coach-thread-deleted")

  await app.openScreen("CoachHistory")
  await captureScreen(page, "coach-history-empty")

  await app.stubResponse(threadRoute, conversation)
  await app.openScreen("CoachThread", { threadId: "stored" })
  await captureScreen(page, "coach-thread-long-name")
})

test("a long thread opens at its last question", async ({ page, app }) => {
  const messages = Array.from(
    { length: 40 },
    (_, index) =>
      buildConversation(
        { citations: [buildCitation()] },
        buildThread({ title: `Question ${index + 1}` })
      ).messages
  ).flat()
  await app.stubResponse(threadRoute, { thread: buildThread(), messages })
  await app.launch(await createAccount())
  await app.openScreen("CoachThread", { threadId: "stored" })
  await expect(page.getByText("Question 40")).toBeInViewport()
  await captureScreen(page, "coach-thread-long")

  await app.holdRequests(askRoute)
  await page.getByLabel("Your question").fill("Who signs off?")
  await page.getByRole("button", { name: "Send" }).click()
  await expect(page.getByRole("progressbar")).toBeInViewport()
})
