import { buildUser } from "./fixtures"
import { renderScreen } from "./renderScreen"
import { buildBenchmarks, buildSharedInsight, buildTeam } from "./teamFixtures"

export const teamLead = buildUser({ teamId: "team", teamRole: "lead" })

/** Renders a screen for a lead of West Coast, unless `options` names another user. */
export function renderTeamScreen(
  ...[name, options]: Parameters<typeof renderScreen>
) {
  return renderScreen(name, {
    user: teamLead,
    ...options,
    handlers: {
      "GET /team": buildTeam(teamLead.id),
      "GET /team/benchmarks": buildBenchmarks(teamLead.id),
      "GET /team/insights": { items: [buildSharedInsight()] },
      "GET /team/invites": { items: [] },
      ...options?.handlers,
    },
  })
}
