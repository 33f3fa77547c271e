package test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/internal/disc"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
	"ringside/server/internal/realtime"
	"ringside/server/test/testserver"
)

// scriptedDiscAnalyst runs a test's function in place of BuildDiscProfile.
type scriptedDiscAnalyst struct {
	provider.Analyst
	buildEstimate func() provider.DiscEstimate
}

func (a scriptedDiscAnalyst) BuildDiscProfile(context.Context, provider.DiscRequest) (provider.DiscEstimate, error) {
	return a.buildEstimate(), nil
}

// signUpWithoutSweep leaves every recomputation to recomputeProfile.
func signUpWithoutSweep(t *testing.T) *testserver.Client {
	return testserver.Start(t, func(config *testserver.Config) { config.Settings.Worker.SweepInterval = time.Hour }).SignUp()
}

// recomputeProfile runs one attempt, with duringRequest between its read and its commit.
func recomputeProfile(client *testserver.Client, contactID *uuid.UUID, duringRequest func(), phrases ...string) {
	server := client.Server
	service := disc.Service{
		DB: server.DB, Clock: server.Clock, Events: realtime.NewHub(server.Redis, server.Settings.Namespace),
		Analyst: scriptedDiscAnalyst{buildEstimate: func() provider.DiscEstimate {
			duringRequest()
			return provider.DiscEstimate{D: 1, Phrases: phrases}
		}},
	}
	require.NoError(client.T, service.RecomputeProfile(client.T.Context(), *contactID))
}

func TestSlowRecomputationDoesNotOverwriteNewerProfile(t *testing.T) {
	t.Parallel()
	client := signUpWithoutSweep(t)
	first := insertProfiledCall(client, conscientiousLine)

	recomputeProfile(client, first.ContactID, func() {
		insertProfiledCall(client, conscientiousLine)
		recomputeProfile(client, first.ContactID, func() {})
	})

	assert.Len(t, getDiscProfile(client, first.ContactID).Profile.BasedOnCallIds, 2)
}

func TestRecomputationInFlightDoesNotStoreProfileOfDeletedCall(t *testing.T) {
	t.Parallel()
	client := signUpWithoutSweep(t)
	call := insertProfiledCall(client, conscientiousLine)

	recomputeProfile(client, call.ContactID, func() { require.NoError(t, client.Server.DB.Delete(&call).Error) })

	assert.Nil(t, getDiscProfile(client, call.ContactID).Profile)
}

func TestDuplicateRecomputationMakesNoModelRequest(t *testing.T) {
	t.Parallel()
	client := signUpWithoutSweep(t)
	call := insertProfiledCall(client, conscientiousLine)
	requestCount := 0

	recomputeProfile(client, call.ContactID, func() {
		recomputeProfile(client, call.ContactID, func() { requestCount++ })
	})

	assert.Zero(t, requestCount)
}

func TestSensitivePhraseIsNotStored(t *testing.T) {
	t.Parallel()
	client := signUpWithoutSweep(t)
	call := insertProfiledCall(client, conscientiousLine)

	recomputeProfile(client, call.ContactID, func() {}, "She seems depressed.", "Here is the data.")

	assert.Equal(t, []string{"Here is the data."}, getDiscProfile(client, call.ContactID).Profile.Phrases)
}

func TestProfileOfDeletedCallIsHiddenWhileAnalystIsDown(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	insertProfiledCall(client, conscientiousLine)
	call := insertProfiledCall(client, influentialLine)
	require.NotNil(t, waitUntilProfileIsCurrent(client, call.ContactID))
	client.Server.FakeAnalyst.SetFailure(fake.FailureRefuse)

	client.Delete("/calls/%s", call.ID).RequireSuccess()

	assert.Nil(t, getDiscProfile(client, call.ContactID).Profile)
}

func exhaustProfileAttempts(t *testing.T) (*testserver.Client, model.Call) {
	client := testserver.Start(t).SignUp()
	client.Server.FakeAnalyst.SetFailure(fake.FailureError)
	call := insertProfiledCall(client, conscientiousLine)
	require.Nil(t, waitUntilProfileIsCurrent(client, call.ContactID))
	return client, call
}

func TestFailingRecomputationStopsAfterFourAttempts(t *testing.T) {
	t.Parallel()
	client, _ := exhaustProfileAttempts(t)

	assert.Equal(t, 4, client.Server.FakeAnalyst.GetRequestCount())
}

func TestReadingProfileRestartsRecomputationThatFailedLongAgo(t *testing.T) {
	t.Parallel()
	client, call := exhaustProfileAttempts(t)
	client.Server.FakeAnalyst.SetFailure(fake.FailureNone)

	require.NoError(t, client.Server.DB.Exec("UPDATE disc_recomputations SET failed_at = now() - interval '1 hour'").Error)

	assert.NotNil(t, waitUntilProfileIsCurrent(client, call.ContactID))
}
