package test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/openapi"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

// sendWhileLocked commits statement only once every request waits for its row locks.
func sendWhileLocked(t *testing.T, server *testserver.Server, statement string, requests ...func()) {
	t.Helper()
	tx := server.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec(statement).Error)
	var group sync.WaitGroup
	for _, sendRequest := range requests {
		group.Go(sendRequest)
	}
	testenv.WaitUntil(t, "every request waits for a lock", func() bool {
		return server.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") == len(requests)
	})
	require.NoError(t, tx.Commit().Error)
	group.Wait()
}

func TestPasswordChangeInFlightDoesNotOverwriteAReset(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignUp()
	input := openapi.PasswordChangeInput{CurrentPassword: testserver.Password, NewPassword: replacementPassword}

	var actual *testserver.Response
	sendWhileLocked(t, server, "UPDATE users SET password_hash = 'the hash of a reset'", func() {
		actual = client.Put(input, "/auth/password")
	})

	actual.RequireError(openapi.ErrorCodeWrongPassword)
}

func TestSignInInFlightDoesNotOutliveAReset(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	email := server.SignUp().User.Email

	var actual *testserver.Response
	sendWhileLocked(t, server, "UPDATE users SET password_hash = 'the hash of a reset'", func() {
		actual = server.AttemptSignIn(email, testserver.Password)
	})

	actual.RequireError(openapi.ErrorCodeInvalidCredentials)
}

func TestConcurrentInvitesOfOneEmailCreateOneInvite(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	lead := server.SignUpLead()
	responses := make(chan *testserver.Response, 2)
	sendInvite := func() {
		responses <- lead.Post(openapi.InviteInput{Emails: []string{"rep@example.com"}}, "/team/invites")
	}

	sendWhileLocked(t, server, "SELECT FROM teams FOR UPDATE", sendInvite, sendInvite)

	first, second := testserver.Decode[openapi.InviteResult](<-responses), testserver.Decode[openapi.InviteResult](<-responses)
	assert.Len(t, append(first.Invites, second.Invites...), 1)
}
