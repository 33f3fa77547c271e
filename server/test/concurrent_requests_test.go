package test

import (
	"fmt"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/contacts"
	"ringside/server/internal/openapi"
	"ringside/server/internal/realtime"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

func waitForBlockedQueries(t *testing.T, server *testserver.Server, expectedCount int) {
	t.Helper()
	testenv.WaitUntil(t, fmt.Sprintf("%d queries wait for a lock", expectedCount), func() bool {
		return server.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") == expectedCount
	})
}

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
	waitForBlockedQueries(t, server, len(requests))
	require.NoError(t, tx.Commit().Error)
	group.Wait()
}

func TestPasswordChangeInFlightDoesNotOverwriteAReset(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignUp()

	var actual *testserver.Response
	sendWhileLocked(t, server, "UPDATE users SET password_hash = 'the hash of a reset'", func() {
		actual = attemptPasswordChange(client, testserver.Password)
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

func TestDeletingContactDuringChangeOfItsCallDoesNotDeadlock(t *testing.T) {
	t.Parallel()
	client := signUpWithoutSweep(t)
	server, call := client.Server, insertProfiledCall(client, conscientiousLine)
	recomputeProfile(client, call.ContactID, func() {})
	service := contacts.Service{DB: server.DB, Events: realtime.NewHub(server.Redis, server.Settings.Namespace)}
	change := server.DB.Begin()
	defer change.Rollback()
	require.NoError(t, change.Exec("SELECT FROM calls WHERE id = ? FOR NO KEY UPDATE", call.ID).Error)
	deletionErrors := make(chan error, 1)

	go func() { deletionErrors <- service.DeleteContact(t.Context(), client.User.ID, *call.ContactID) }()
	waitForBlockedQueries(t, server, 1)

	assert.NoError(t, change.Exec("UPDATE calls SET outcome = 'voicemail' WHERE id = ?", call.ID).Error)
	assert.NoError(t, change.Commit().Error)
	assert.NoError(t, <-deletionErrors)
}
