package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ringside/server/dev/fake/script"
	"ringside/server/internal/openapi"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

// startTwoInstances returns one user's clients of two instances that are both
// subscribed to Redis.
func startTwoInstances(t *testing.T, options ...testserver.Option) (first, second *testserver.Client) {
	server := testserver.Start(t, options...)
	first = server.SignUp()
	second = first.UseInstance(server.StartSecondInstance())
	testenv.WaitUntil(t, "both instances have subscribed", func() bool {
		eventChannel := server.Settings.Namespace + ":events"
		return server.Redis.PubSubNumSub(t.Context(), eventChannel).Val()[eventChannel] == 2 &&
			len(server.Redis.PubSubChannels(t.Context(), server.Settings.Namespace+":calls:*").Val()) == 2
	})
	return first, second
}

func TestCallIsHungUpThroughAnotherInstanceWithoutPolling(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t, func(config *testserver.Config) { config.Settings.Calls.PollInterval = time.Hour })
	callID := first.StartRecordedCall(script.NumberPriceObjection)
	firstEvents, secondEvents := first.OpenEventStream(), second.OpenEventStream()

	second.HangUp(callID)

	assert.Equal(t, &callID, firstEvents.WaitForEvent(openapi.EventTypeCallReady).CallID)
	assert.Equal(t, &callID, secondEvents.WaitForEvent(openapi.EventTypeCallReady).CallID)
}

func TestCallCommandsThroughAnotherInstance(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	input := first.NewStartCallInput(script.NumberDiscovery)
	started := testserver.Decode[openapi.StartedCall](first.Post(input, "/calls"))
	first.WaitForRecordingState(input.ID, openapi.RecordingStateRecording)

	t.Run("digits reach the provider", func(t *testing.T) {
		second.BindTest(t).Post(openapi.DigitsInput{Digits: "12#"}, "/calls/%s/digits", input.ID).RequireSuccess()

		assert.Equal(t, []string{"12#"}, first.Server.FakeCalls.GetHistory().SentDigits)
	})

	t.Run("a repeated start returns the first answer", func(t *testing.T) {
		assert.Equal(t, started.AnswerSdp, testserver.Decode[openapi.StartedCall](second.BindTest(t).Post(input, "/calls")).AnswerSdp)
	})

	t.Run("a new offer is answered", func(t *testing.T) {
		response := second.BindTest(t).Post(openapi.MediaOffer{OfferSdp: input.OfferSdp}, "/calls/%s/media", input.ID)

		assert.Contains(t, testserver.Decode[openapi.MediaAnswer](response).AnswerSdp, "PCMU")
	})

	t.Run("a malformed offer is invalid input", func(t *testing.T) {
		second.BindTest(t).Post(openapi.MediaOffer{OfferSdp: "x"}, "/calls/%s/media", input.ID).RequireError(openapi.ErrorCodeInvalidInput)
	})
}
