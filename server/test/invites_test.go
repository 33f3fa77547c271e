package test

import (
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

func redeemInviteCode(client *testserver.Client, code string) *testserver.Response {
	return client.Post(openapi.JoinInput{Code: code}, "/team/join")
}

func expireInvite(t *testing.T, server *testserver.Server, invite openapi.Invite) {
	t.Helper()
	require.NoError(t, server.DB.Model(&model.Invite{ID: invite.ID}).Update("expires_at", time.Now()).Error)
}

func TestRedeemingInvites(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	lead := server.SignUpLead()

	t.Run("the code and the email are case-insensitive", func(t *testing.T) {
		server, lead := server.BindTest(t), lead.BindTest(t)
		rep := server.SignUp()
		_, code := lead.InviteByEmail(strings.ToUpper(rep.User.Email))

		actual := testserver.Decode[openapi.Team](redeemInviteCode(rep, strings.ToLower(code)))

		assert.Equal(t, "West Coast", actual.Name)
	})

	t.Run("an unknown code is refused", func(t *testing.T) {
		redeemInviteCode(server.BindTest(t).SignUp(), "AAAAAAAA").RequireError(openapi.ErrorCodeInviteNotFound)
	})

	t.Run("a code for another email is refused", func(t *testing.T) {
		server, lead := server.BindTest(t), lead.BindTest(t)
		_, code := lead.InviteByEmail("someone-else@example.com")

		redeemInviteCode(server.SignUp(), code).RequireError(openapi.ErrorCodeInviteWrongEmail)
	})

	t.Run("a repeated join returns the team", func(t *testing.T) {
		server, lead := server.BindTest(t), lead.BindTest(t)
		rep := server.SignUp()
		_, code := lead.InviteByEmail(rep.User.Email)
		expected := testserver.Decode[openapi.Team](redeemInviteCode(rep, code))

		actual := testserver.Decode[openapi.Team](redeemInviteCode(rep, code))

		assert.Equal(t, expected, actual)
	})

	t.Run("a code that a teammate used is refused", func(t *testing.T) {
		server, lead := server.BindTest(t), lead.BindTest(t)
		rep, teammate := server.SignUp(), lead.AddTeamMember()
		_, code := lead.InviteByEmail(rep.User.Email)
		redeemInviteCode(rep, code).RequireSuccess()

		redeemInviteCode(teammate, code).RequireError(openapi.ErrorCodeInviteUsed)
	})

	t.Run("a used code is refused after leaving the team", func(t *testing.T) {
		server, lead := server.BindTest(t), lead.BindTest(t)
		rep := server.SignUp()
		_, code := lead.InviteByEmail(rep.User.Email)
		redeemInviteCode(rep, code).RequireSuccess()
		rep.Post(nil, "/team/leave").RequireSuccess()

		redeemInviteCode(rep, code).RequireError(openapi.ErrorCodeInviteUsed)
	})

	t.Run("a revoked code is refused", func(t *testing.T) {
		server, lead := server.BindTest(t), lead.BindTest(t)
		rep := server.SignUp()
		invite, code := lead.InviteByEmail(rep.User.Email)
		lead.Delete("/team/invites/%s", invite.ID).RequireSuccess()

		redeemInviteCode(rep, code).RequireError(openapi.ErrorCodeInviteRevoked)
	})

	t.Run("an expired code is refused", func(t *testing.T) {
		server, lead := server.BindTest(t), lead.BindTest(t)
		rep := server.SignUp()
		invite, code := lead.InviteByEmail(rep.User.Email)
		expireInvite(t, server, invite)

		redeemInviteCode(rep, code).RequireError(openapi.ErrorCodeInviteExpired)
	})

	t.Run("resending renews an expired code", func(t *testing.T) {
		server, lead := server.BindTest(t), lead.BindTest(t)
		rep := server.SignUp()
		invite, code := lead.InviteByEmail(rep.User.Email)
		expireInvite(t, server, invite)

		lead.Post(nil, "/team/invites/%s/resend", invite.ID).RequireSuccess()

		redeemInviteCode(rep, code).RequireSuccess()
	})

	t.Run("a member of another team is refused", func(t *testing.T) {
		server, lead := server.BindTest(t), lead.BindTest(t)
		otherLead := server.SignUpLead()
		_, code := lead.InviteByEmail(otherLead.User.Email)

		redeemInviteCode(otherLead, code).RequireError(openapi.ErrorCodeAlreadyInTeam)
	})

	t.Run("of concurrent redemptions by two users only those of the invited user succeed", func(t *testing.T) {
		server, lead := server.BindTest(t), lead.BindTest(t)
		invited, other := server.SignUp(), server.SignUp()
		_, code := lead.InviteByEmail(invited.User.Email)

		statuses := make([]int, 4)
		var group sync.WaitGroup
		for index, client := range []*testserver.Client{invited, other, invited, other} {
			group.Go(func() { statuses[index] = redeemInviteCode(client, code).Status })
		}
		group.Wait()

		const refused = http.StatusUnprocessableEntity
		assert.Equal(t, []int{http.StatusOK, refused, http.StatusOK, refused}, statuses)
		assert.Nil(t, getTeamRole(other))
	})

	t.Run("the eleventh guess in a minute is rate limited", func(t *testing.T) {
		rep := server.BindTest(t).SignUp()
		for range 10 {
			redeemInviteCode(rep, "AAAAAAAA").RequireError(openapi.ErrorCodeInviteNotFound)
		}

		redeemInviteCode(rep, "AAAAAAAA").RequireError(openapi.ErrorCodeRateLimited)
	})
}

func TestCreatingInvites(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(config *testserver.Config) { config.Settings.RateLimits.InvitesPerDay = 2 })

	t.Run("an invite expires after seven days", func(t *testing.T) {
		invite, _ := server.BindTest(t).SignUpLead().InviteByEmail("week@example.com")

		assert.WithinDuration(t, time.Now().Add(168*time.Hour), invite.ExpiresAt, time.Hour)
	})

	t.Run("each skipped email has its reason", func(t *testing.T) {
		lead := server.BindTest(t).SignUpLead()
		lead.InviteByEmail("pending@example.com")
		emails := []string{"not an email", lead.User.Email, "Pending@example.com"}

		actual := testserver.Decode[openapi.InviteResult](lead.Post(openapi.InviteInput{Emails: emails}, "/team/invites"))

		assert.Equal(t, []openapi.SkippedInvite{
			{Email: "not an email", Reason: "invalid_email"},
			{Email: lead.User.Email, Reason: "already_member"},
			{Email: "Pending@example.com", Reason: "already_invited"},
		}, actual.Skipped)
	})

	t.Run("the list shows an expired invite as expired", func(t *testing.T) {
		server := server.BindTest(t)
		lead := server.SignUpLead()
		invite, _ := lead.InviteByEmail("late@example.com")
		expireInvite(t, server, invite)

		actual := testserver.Decode[openapi.InviteList](lead.Get("/team/invites"))

		assert.Equal(t, openapi.InviteStatusExpired, actual.Items[0].Status)
	})

	t.Run("a batch past the daily limit is refused with the limit", func(t *testing.T) {
		input := openapi.InviteInput{Emails: []string{"a@example.com", "b@example.com", "c@example.com"}}

		actual := server.BindTest(t).SignUpLead().Post(input, "/team/invites").RequireError(openapi.ErrorCodeDailyInviteLimit)

		assert.Equal(t, new(2), actual.Limit)
	})
}

func TestInviteMailIsRetriedAfterAFailure(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(config *testserver.Config) {
		config.Settings.RetryDelays = slices.Repeat([]time.Duration{time.Millisecond}, 1000)
	})
	server.FakeMailer.SetFailure(fake.FailureRefuse)
	server.SignUpLead().Post(openapi.InviteInput{Emails: []string{"rep@example.com"}}, "/team/invites").RequireSuccess()
	testenv.WaitUntil(t, "an attempt has failed", func() bool { return server.FakeMailer.GetRequestCount() > 0 })

	server.FakeMailer.SetFailure(fake.FailureNone)

	testenv.WaitUntil(t, "the invite is mailed", func() bool {
		return len(server.FakeMailer.ListMails("rep@example.com")) == 1
	})
}
