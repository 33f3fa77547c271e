package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

func TestRepIsForbiddenEveryLeadOperation(t *testing.T) {
	t.Parallel()
	lead := testserver.Start(t).SignUpLead()
	rep := lead.AddTeamMember()
	invite, _ := lead.InviteByEmail("pending@example.com")
	invitePath, leadPath := "/team/invites/"+invite.ID.String(), "/team/members/"+lead.User.ID.String()
	operations := []struct {
		name, method, path string
		body               any
	}{
		{"rename", http.MethodPatch, "/team", openapi.TeamInput{Name: "East"}},
		{"dissolve", http.MethodDelete, "/team", nil},
		{"remove a member", http.MethodDelete, leadPath, nil},
		{"set a role", http.MethodPut, "/team/members/" + rep.User.ID.String() + "/role", openapi.MemberRoleInput{Role: openapi.RoleLead}},
		{"read another member's trends", http.MethodGet, leadPath + "/trends?days=7&timeZone=UTC", nil},
		{"list invites", http.MethodGet, "/team/invites", nil},
		{"invite", http.MethodPost, "/team/invites", openapi.InviteInput{Emails: []string{"friend@example.com"}}},
		{"resend an invite", http.MethodPost, invitePath + "/resend", nil},
		{"revoke an invite", http.MethodDelete, invitePath, nil},
		{"share an insight", http.MethodPost, "/team/insights", openapi.SharedInsightInput{CallID: uuid.New(), Note: "A note"}},
		{"delete an insight", http.MethodDelete, "/team/insights/" + uuid.NewString(), nil},
	}

	for _, operation := range operations {
		t.Run(operation.name, func(*testing.T) {
			rep.SendJSON(operation.method, operation.path, operation.body).RequireError(openapi.ErrorCodeForbidden)
		})
	}
}
