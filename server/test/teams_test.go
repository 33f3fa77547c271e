package test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

func getTeamRole(client *testserver.Client) *openapi.Role {
	return testserver.Decode[openapi.User](client.Get("/me")).TeamRole
}

func setMemberRole(client, member *testserver.Client, role openapi.Role) *testserver.Response {
	return client.Put(openapi.MemberRoleInput{Role: role}, "/team/members/%s/role", member.User.ID)
}

func TestTeamMembership(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	t.Run("the creator becomes the lead", func(t *testing.T) {
		assert.Equal(t, new(openapi.RoleLead), getTeamRole(server.BindTest(t).SignUpLead()))
	})

	t.Run("a member cannot create a second team", func(t *testing.T) {
		server.BindTest(t).SignUpLead().Post(openapi.TeamInput{Name: "East"}, "/team").RequireError(openapi.ErrorCodeAlreadyInTeam)
	})

	t.Run("a blank name is invalid", func(t *testing.T) {
		server.BindTest(t).SignUp().Post(openapi.TeamInput{Name: "   "}, "/team").RequireError(openapi.ErrorCodeInvalidInput)
	})

	t.Run("a rename puts the name on one line", func(t *testing.T) {
		response := server.BindTest(t).SignUpLead().Patch(openapi.TeamInput{Name: " East\r\nCoast "}, "/team")

		assert.Equal(t, "East Coast", testserver.Decode[openapi.Team](response).Name)
	})

	t.Run("the last lead cannot leave", func(t *testing.T) {
		lead := server.BindTest(t).SignUpLead()
		lead.AddTeamMember()

		lead.Post(nil, "/team/leave").RequireError(openapi.ErrorCodeLastLead)
	})

	t.Run("the last lead cannot become a rep", func(t *testing.T) {
		lead := server.BindTest(t).SignUpLead()

		setMemberRole(lead, lead, openapi.RoleRep).RequireError(openapi.ErrorCodeLastLead)
	})

	t.Run("a rep cannot make themselves a lead", func(t *testing.T) {
		rep := server.BindTest(t).SignUpLead().AddTeamMember()

		setMemberRole(rep, rep, openapi.RoleLead).RequireError(openapi.ErrorCodeForbidden)
	})

	t.Run("a lead can leave after making another member a lead", func(t *testing.T) {
		lead := server.BindTest(t).SignUpLead()
		member := lead.AddTeamMember()
		setMemberRole(lead, member, openapi.RoleLead).RequireSuccess()

		lead.Post(nil, "/team/leave").RequireSuccess()

		assert.Nil(t, getTeamRole(lead))
	})

	t.Run("a lead cannot remove a member of another team", func(t *testing.T) {
		server := server.BindTest(t)
		outsider := server.SignUpLead().AddTeamMember()

		server.SignUpLead().Delete("/team/members/%s", outsider.User.ID).RequireError(openapi.ErrorCodeNotFound)
	})

	t.Run("dissolving removes every member", func(t *testing.T) {
		lead := server.BindTest(t).SignUpLead()
		member := lead.AddTeamMember()

		lead.Delete("/team").RequireSuccess()

		member.Get("/team").RequireError(openapi.ErrorCodeNotInTeam)
	})

	t.Run("a removed member loses access at once", func(t *testing.T) {
		lead := server.BindTest(t).SignUpLead()
		member := lead.AddTeamMember()

		lead.Delete("/team/members/%s", member.User.ID).RequireSuccess()

		member.Get("/team/insights").RequireError(openapi.ErrorCodeNotInTeam)
	})

	t.Run("a removed member's open WebSocket gets no later team event", func(t *testing.T) {
		lead := server.BindTest(t).SignUpLead()
		member := lead.AddTeamMember()
		stream := member.OpenEventStream()
		lead.Delete("/team/members/%s", member.User.ID).RequireSuccess()
		stream.WaitForEvent(openapi.EventTypeTeamUpdated)

		lead.Patch(openapi.TeamInput{Name: "Renamed"}, "/team").RequireSuccess()
		member.Post(openapi.BlockedNumber{PhoneE164: "+14155550132"}, "/blocked-numbers").RequireSuccess()

		actual, err := stream.ReadEvent()
		require.NoError(t, err)
		assert.Equal(t, openapi.EventTypeContactsUpdated, actual.Type)
	})
}

func TestErasedLeadIsSucceededByLongestStandingMember(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	lead := server.SignUpLead()
	firstMember := lead.AddTeamMember()
	secondMember := lead.AddTeamMember()

	lead.Delete("/me").RequireSuccess()

	var team model.Team
	testenv.WaitUntil(t, "the team passes to a member", func() bool {
		require.NoError(t, server.DB.Take(&team).Error)
		return team.CreatedBy != lead.User.ID
	})
	assert.Equal(t, firstMember.User.ID, team.CreatedBy)
	assert.Equal(t, new(openapi.RoleLead), getTeamRole(firstMember))
	assert.Equal(t, new(openapi.RoleRep), getTeamRole(secondMember))
}

func TestErasingTheOnlyMemberDeletesTheTeam(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.SignUpLead().Delete("/me").RequireSuccess()

	testenv.WaitUntil(t, "no team is left", func() bool { return server.CountRows("teams") == 0 })
}
