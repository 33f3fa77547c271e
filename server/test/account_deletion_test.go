package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/dev/fake/script"
	"ringside/server/internal/jobs"
	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

func TestDeletionRevokesEveryTokenAndBlocksSignInAtOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignUp()
	otherDevice := server.SignIn(client.User.Email)

	client.Delete("/me").RequireSuccess()

	server.AttemptSignIn(client.User.Email, testserver.Password).RequireError(openapi.ErrorCodeInvalidCredentials)
	otherDevice.Get("/me").RequireError(openapi.ErrorCodeUnauthorized)
	attemptRefresh(server, otherDevice.Tokens).RequireError(openapi.ErrorCodeUnauthorized)
}

func TestDisabledUserCannotSignInBeforeErasureHasRun(t *testing.T) {
	t.Parallel()
	fixture := startSocialFixture(t)
	client := fixture.SignUpAs("Maya Chen", socialEmail)
	client.VerifyEmail()

	require.NoError(t, fixture.DB.Model(&model.User{ID: client.User.ID}).Update("is_disabled", true).Error)

	fixture.AttemptSignIn(socialEmail, testserver.Password).RequireError(openapi.ErrorCodeInvalidCredentials)
	fixture.signInWithClaims(nil).RequireError(openapi.ErrorCodeInvalidCredentials)
}

func TestDeletionHangsUpLiveCall(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignUp()
	client.StartRecordedCall(script.NumberDiscovery)

	client.Delete("/me").RequireSuccess()

	testenv.WaitUntil(t, "the provider has ended the call", func() bool {
		return server.FakeCalls.GetHistory().EndedCallCount == 1
	})
}

func TestDeletionKeepsOtherUsersCalls(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client, otherUser := server.SignUp(), server.SignUp()
	callID := otherUser.CompleteCall(script.NumberDiscovery).Call.ID
	otherUser.WaitForAudio(callID)
	expectedTranscript, expectedObjects := otherUser.GetTranscript(callID), server.ListObjectPaths()

	client.Delete("/me").RequireSuccess()

	waitUntilUserIsErased(t, client)
	assert.Equal(t, expectedTranscript, otherUser.GetTranscript(callID))
	assert.Equal(t, expectedObjects, server.ListObjectPaths())
}

func TestDeletionRemovesTheUsersDelayedTasks(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignUp()
	task := jobs.Task{Type: jobs.SendEmailCode, Payload: jobs.Payload{UserID: client.User.ID}, Delay: time.Hour}
	jobs.NewClient(server.Redis, server.Settings.Namespace, nil).Enqueue(t.Context(), task)
	require.True(t, hasTaskWithID(t, server, client.User.ID))

	client.Delete("/me").RequireSuccess()

	testenv.WaitUntil(t, "no task holds the user's ID", func() bool { return !hasTaskWithID(t, server, client.User.ID) })
}

func TestDeletionStaysPendingUntilTheStoreRecovers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignUp()
	client.WaitForAudio(client.CompleteCall(script.NumberDiscovery).Call.ID)
	server.FakeStore.SetFailure(fake.FailureError)
	requestCount := server.FakeStore.GetRequestCount()

	client.Delete("/me").RequireSuccess()
	testenv.WaitUntil(t, "five purges have failed", func() bool { return server.FakeStore.GetRequestCount() >= requestCount+5 })
	require.Contains(t, dumpTables(t, server)["deletion_requests"][0], model.DeletionRequested)
	server.FakeStore.SetFailure(fake.FailureNone)

	waitUntilUserIsErased(t, client)
	assert.Empty(t, server.ListObjectPaths())
}

func TestErasedEmailCanSignUpAsNewUser(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignUp()
	client.Delete("/me").RequireSuccess()
	waitUntilUserIsErased(t, client)

	actual := server.SignUpWithoutOnboarding(client.User.Email).User

	assert.NotEqual(t, client.User.ID, actual.ID)
}
