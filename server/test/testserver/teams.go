package testserver

import (
	"regexp"

	"ringside/server/internal/openapi"
	"ringside/server/test/testenv"
)

var inviteCodePattern = regexp.MustCompile(`invite code: (\w{8})`)

// SignUpLead returns the client of a new account that leads the team West Coast.
func (s *Server) SignUpLead() *Client {
	s.t.Helper()
	lead := s.SignUp()
	lead.Post(openapi.TeamInput{Name: "West Coast"}, "/team").RequireSuccess()
	return lead
}

// InviteByEmail invites email to the lead's team and returns the mailed code.
func (c *Client) InviteByEmail(email string) (invite openapi.Invite, code string) {
	c.T.Helper()
	mailCount := len(c.Server.FakeMailer.ListMails(email))
	result := Decode[openapi.InviteResult](c.Post(openapi.InviteInput{Emails: []string{email}}, "/team/invites"))
	testenv.WaitUntil(c.T, "the invite is mailed", func() bool {
		return len(c.Server.FakeMailer.ListMails(email)) > mailCount
	})
	return result.Invites[0], inviteCodePattern.FindStringSubmatch(c.Server.FakeMailer.ListMails(email)[mailCount].Body)[1]
}

// AddTeamMember returns the client of a new account that has joined the lead's team.
func (c *Client) AddTeamMember() *Client {
	c.T.Helper()
	member := c.Server.SignUp()
	_, code := c.InviteByEmail(member.User.Email)
	member.Post(openapi.JoinInput{Code: code}, "/team/join").RequireSuccess()
	return member
}
