package test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake/script"
	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

func allowOnlyRegionUS(config *testserver.Config) {
	config.Settings.Calls.AllowsAnyNumber = false
	config.Settings.Calls.AllowedRegions = []string{"US"}
}

func TestStartCallWithConcurrentRepeatsDialsOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.FakeCalls.SetDelay(200 * time.Millisecond)
	rep := server.SignUp()
	input := rep.NewStartCallInput(script.NumberDiscovery)

	var responses [2]*testserver.Response
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = rep.Post(input, "/calls") })
	}
	group.Wait()

	first, second := testserver.Decode[openapi.StartedCall](responses[0]), testserver.Decode[openapi.StartedCall](responses[1])
	assert.NotNil(t, first.AnswerSdp)
	assert.Equal(t, first.AnswerSdp, second.AnswerSdp)
	assert.Equal(t, 1, server.FakeCalls.GetRequestCount())
}

func TestStartCallRepeatedAfterTheEndReturnsNoAnswer(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()
	input := rep.NewStartCallInput(script.NumberDiscovery)
	rep.Post(input, "/calls").RequireSuccess()
	rep.HangUp(input.ID)

	actual := testserver.Decode[openapi.StartedCall](rep.Post(input, "/calls"))

	assert.Nil(t, actual.AnswerSdp)
}

func TestStartCallRefusals(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, allowOnlyRegionUS)

	for phoneE164, expected := range map[string]openapi.ErrorCode{
		"911":           openapi.ErrorCodeEmergencyNumber,
		"+19002345678":  openapi.ErrorCodeNumberNotAllowed,
		"+18765230123":  openapi.ErrorCodeNumberNotAllowed,
		"+870773111632": openapi.ErrorCodeNumberNotAllowed,
	} {
		t.Run(phoneE164+" is "+string(expected), func(t *testing.T) {
			rep := server.BindTest(t).SignUp()
			rep.Post(rep.NewStartCallInput(phoneE164), "/calls").RequireError(expected)
		})
	}

	t.Run("a second active call names the first", func(t *testing.T) {
		rep := server.BindTest(t).SignUp()
		callID := rep.StartCall(script.NumberDiscovery)

		response := rep.Post(rep.NewStartCallInput(script.NumberDiscovery), "/calls")

		assert.Equal(t, &callID, response.RequireError(openapi.ErrorCodeCallAlreadyActive).ResourceID)
	})

	t.Run("a user who has not onboarded is refused", func(t *testing.T) {
		rep := server.BindTest(t).SignUpWithoutOnboarding("new@example.com")
		rep.Post(rep.NewStartCallInput(script.NumberDiscovery), "/calls").RequireError(openapi.ErrorCodeOnboardingRequired)
	})

	t.Run("a blocked number is refused", func(t *testing.T) {
		rep := server.BindTest(t).SignUp()
		require.NoError(t, server.DB.Create(&model.BlockedNumber{OwnerID: rep.User.ID, PhoneE164: script.NumberDiscovery}).Error)

		rep.Post(rep.NewStartCallInput(script.NumberDiscovery), "/calls").RequireError(openapi.ErrorCodeNumberBlocked)
	})

	t.Run("the contact of another user is not found", func(t *testing.T) {
		server := server.BindTest(t)
		rep, contactID := server.SignUp(), createContact(server.SignUp(), "Dana", script.NumberDiscovery).ID

		input := rep.NewStartCallInput(script.NumberDiscovery, testserver.WithContact(contactID))

		rep.Post(input, "/calls").RequireError(openapi.ErrorCodeNotFound)
	})

	t.Run("the call ID of another user is invalid input", func(t *testing.T) {
		server := server.BindTest(t)
		rep := server.SignUp()
		input := rep.NewStartCallInput(script.NumberDiscovery)
		input.ID = server.SignUp().StartCall(script.NumberDiscovery)

		rep.Post(input, "/calls").RequireError(openapi.ErrorCodeInvalidInput)
	})

	t.Run("a malformed offer leaves no call", func(t *testing.T) {
		rep := server.BindTest(t).SignUp()
		input := rep.NewStartCallInput(script.NumberDiscovery)
		input.OfferSdp = "not an offer"

		assert.Equal(t, new("offerSdp"), rep.Post(input, "/calls").RequireError(openapi.ErrorCodeInvalidInput).Field)
		assert.Empty(t, listCalls(rep))
	})
}

func TestStartCallRequiresVerifiedEmail(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t, func(config *testserver.Config) { config.Settings.Calls.RequiresVerifiedEmail = true }).SignUp()
	input := rep.NewStartCallInput(script.NumberDiscovery)

	rep.Post(input, "/calls").RequireError(openapi.ErrorCodeEmailNotVerified)
	rep.VerifyEmail()
	rep.Post(input, "/calls").RequireSuccess()
}

func TestDailyCallLimitCountsDeletedCalls(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t, func(config *testserver.Config) { config.Settings.Calls.CallsPerDay = 1 }).SignUp()
	rep.Delete("/calls/%s", rep.StartCall(script.NumberDiscovery)).RequireSuccess()

	response := rep.Post(rep.NewStartCallInput(script.NumberDiscovery), "/calls")

	assert.Equal(t, new(1), response.RequireError(openapi.ErrorCodeDailyCallLimit).Limit)
}

func TestDailyMinuteLimitRefusesTheNextCall(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t, func(config *testserver.Config) { config.Settings.Calls.MinutesPerDay = 3 }).SignUp()
	rep.CompleteCall(script.NumberDiscovery)

	response := rep.Post(rep.NewStartCallInput(script.NumberDiscovery), "/calls")

	assert.Equal(t, new(3), response.RequireError(openapi.ErrorCodeDailyMinuteLimit).Limit)
}

func TestTimeLimitIsTheRestOfTheDailyMinutes(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t, func(config *testserver.Config) { config.Settings.Calls.MinutesPerDay = 10 }).SignUp()
	rep.CompleteDialogue("rep 58000: Hello.")

	actual := rep.GetCall(rep.StartRecordedCall(script.NumberDiscovery)).Call

	assert.Equal(t, 9*time.Minute, actual.TimeLimitAt.Sub(*actual.AnsweredAt))
}

func TestCallThatRepeatsTheIDOfAnInvalidOfferIsNotPurged(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(config *testserver.Config) { config.Settings.Calls.PurgeRepeatDelay = time.Hour })
	rep := server.SignUp()
	input := rep.NewStartCallInput(script.NumberDiscovery)
	invalidInput := input
	invalidInput.OfferSdp = "not an offer"
	rep.Post(invalidInput, "/calls").RequireError(openapi.ErrorCodeInvalidInput)

	rep.Post(input, "/calls").RequireSuccess()

	assert.Zero(t, server.CountRows("storage_purges"))
}

func TestStartCallPastMaxLiveCallsStoresNothing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(config *testserver.Config) { config.Settings.Calls.MaxLiveCalls = 1 })
	server.SignUp().StartCall(script.NumberDiscovery)
	rep := server.SignUp()

	rep.Post(rep.NewStartCallInput(script.NumberDiscovery), "/calls").RequireError(openapi.ErrorCodeCapacityReached)

	assert.Equal(t, 1, server.CountRows("calls"))
}

func TestUnreachableProviderFailsTheCall(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()

	actual := testserver.Decode[openapi.StartedCall](rep.Post(rep.NewStartCallInput(script.NumberUnreachable), "/calls"))

	assert.Equal(t, openapi.CallStateFailed, actual.Call.State)
	assert.Equal(t, new(openapi.FailureReasonProviderUnreachable), actual.Call.FailureReason)
	assert.Nil(t, actual.AnswerSdp)
}

func TestUnansweredCallStaysEndedWithItsReason(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()

	actual := rep.WaitForFinalState(rep.StartCall(script.NumberNoAnswer))

	assert.Equal(t, openapi.CallStateEnded, actual.Call.State)
	assert.Equal(t, openapi.CallStatusUnanswered, actual.Call.Status)
	assert.Equal(t, new(openapi.EndReasonNoAnswer), actual.Call.EndReason)
	assert.Equal(t, openapi.AudioStatusNone, actual.AudioStatus)
}
