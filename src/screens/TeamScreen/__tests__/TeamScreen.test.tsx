import { screen } from "@testing-library/react-native"

import { pressControl } from "test/support/formActions"
import { getCurrentRoute } from "test/support/renderScreen"
import { renderTeamScreen, teamLead } from "test/support/renderTeamScreen"
import {
  buildBenchmarks,
  buildInsights,
  buildSharedInsight,
} from "test/support/teamFixtures"

const listMemberNames = () =>
  screen
    .getAllByText(/^(Jo Alvarez|Noah Kim|Rae Patel|You)$/)
    .slice(0, 4)
    .map((name) => name.props.children)

test("acceptance 10: a rep with two calls shows Not enough calls and opens no call", async () => {
  const { server } = await renderTeamScreen("Team", {
    handlers: { "GET /team/members/rae/trends": buildInsights().trends },
  })
  expect(screen.getByRole("button", { name: /Rae Patel/ })).toHaveTextContent(
    /Not enough calls/
  )

  await pressControl(/Rae Patel/)

  expect(screen.getByText("Coach on this")).toBeOnTheScreen()
  expect(screen.queryByText("Transcript")).toBeNull()
  expect(server.getRequests("GET /calls/:callId/transcript")).toEqual([])
})

test("members are sorted by score, highest first", async () => {
  await renderTeamScreen("Team")

  expect(listMemberNames()).toEqual([
    "Jo Alvarez",
    "You",
    "Noah Kim",
    "Rae Patel",
  ])
})

test("a reversed sort keeps a member without figures last", async () => {
  await renderTeamScreen("Team")

  await pressControl("Sort by Overall score")

  expect(listMemberNames()).toEqual([
    "Noah Kim",
    "You",
    "Jo Alvarez",
    "Rae Patel",
  ])
})

test("a value says how it compares with the median", async () => {
  await renderTeamScreen("Team")

  expect(
    screen.getByLabelText("Overall score 55, worse than the median")
  ).toBeOnTheScreen()
})

test("a rep gets neither the member table nor the lead's controls", async () => {
  await renderTeamScreen("Team", { user: { ...teamLead, teamRole: "rep" } })

  expect(screen.getByText("Median")).toBeOnTheScreen()
  expect(screen.queryByText("Noah Kim")).toBeNull()
  expect(
    screen.queryByRole("button", { name: /Invite reps|Delete insight/ })
  ).toBeNull()
})

test("an author who is no longer a lead can delete their own insight", async () => {
  const insight = { ...buildSharedInsight(), authorId: teamLead.id }
  const { server } = await renderTeamScreen("Team", {
    user: { ...teamLead, teamRole: "rep" },
    handlers: {
      "GET /team/insights": { items: [insight] },
      "DELETE /team/insights/insight": undefined,
    },
  })

  await pressControl("Delete insight")
  await pressControl("Delete")

  expect(server.getRequests("DELETE /team/insights/insight")).toHaveLength(1)
})

test("an expanded table of 200 members mounts fewer than 50 rows", async () => {
  const benchmarks = buildBenchmarks(teamLead.id)
  const members = Array.from({ length: 200 }, (_, index) => ({
    ...benchmarks.members[0]!,
    userId: String(index),
    displayName: `Rep ${index}`,
  }))
  await renderTeamScreen("Team", {
    handlers: { "GET /team/benchmarks": { ...benchmarks, members } },
  })

  await pressControl(/^Show all/)

  expect(screen.getByText("Rep 8")).toBeOnTheScreen()
  expect(screen.getAllByText(/^Rep \d+$/).length).toBeLessThan(50)
})

test("a deleted insight leaves the feed", async () => {
  const { server } = await renderTeamScreen("Team")
  server.setHandlers({
    "DELETE /team/insights/insight": undefined,
    "GET /team/insights": { items: [] },
  })

  await pressControl("Delete insight")
  await pressControl("Delete")

  expect(screen.getByText("Nothing shared yet")).toBeOnTheScreen()
})

test("a lead without reps is led to the invites", async () => {
  const members = buildBenchmarks(teamLead.id).members.slice(-1)
  await renderTeamScreen("Team", {
    handlers: {
      "GET /team/benchmarks": { members, median: [], qualifyingMemberCount: 0 },
    },
  })

  await pressControl("Invite your reps")

  expect(getCurrentRoute().name).toBe("TeamInvites")
})
