package test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake/script"
	"ringside/server/internal/media/wav"
	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

// getAudioPath returns the signed path of a new call's playback file, without /v1.
func getAudioPath(rep *testserver.Client) (callID uuid.UUID, path string) {
	callID = rep.CompleteCall(script.NumberTooShort).Call.ID
	rep.WaitForAudio(callID)
	address := testserver.Decode[openapi.AudioAddress](rep.Get("/calls/%s/audio-address", callID))
	return callID, strings.TrimPrefix(address.Path, "/v1")
}

func TestCallAudio(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	rep, player := server.SignUp(), server.NewClient()
	callID, path := getAudioPath(rep)

	t.Run("the file is a mono mix of both speakers", func(t *testing.T) {
		rep, player := rep.BindTest(t), player.BindTest(t)
		actual, err := wav.Decode(player.Get("%s", path).Body)

		require.NoError(t, err)
		require.Len(t, actual.Channels, 1)
		assert.Equal(t, 20_000, actual.DurationMs())
		assert.Equal(t, 20_000, rep.GetCall(callID).AudioDurationMs)
		repSpeech, contactSpeech, closingPause := actual.Channels[0][8000:40_000], actual.Channels[0][56_000:96_000], actual.Channels[0][140_000:]
		assert.Greater(t, slices.Max(repSpeech), int16(2000))
		assert.Greater(t, slices.Max(contactSpeech), int16(2000))
		assert.Zero(t, slices.Max(closingPause))
	})

	t.Run("a range request returns that range", func(t *testing.T) {
		actual := player.BindTest(t).SendRequest(http.MethodGet, path, http.Header{"Range": {"bytes=8-11"}}, nil)

		assert.Equal(t, http.StatusPartialContent, actual.Status)
		assert.Equal(t, "WAVE", string(actual.Body))
	})

	t.Run("the token opens no other call", func(t *testing.T) {
		rep, player := rep.BindTest(t), player.BindTest(t)
		otherID, _ := getAudioPath(rep)

		player.Get("%s", strings.Replace(path, callID.String(), otherID.String(), 1)).RequireError(openapi.ErrorCodeUnauthorized)
	})

	t.Run("an access token is no audio token", func(t *testing.T) {
		player.BindTest(t).Get("/calls/%s/audio?token=%s", callID, rep.Tokens.AccessToken).RequireError(openapi.ErrorCodeUnauthorized)
	})
}

func TestAudioAddressEndsWithItsSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	rep := server.SignUp()
	_, path := getAudioPath(rep)

	rep.Post(nil, "/auth/sign-out").RequireSuccess()

	server.NewClient().Get("%s", path).RequireError(openapi.ErrorCodeUnauthorized)
}

func TestExpiredAudioAddressIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(config *testserver.Config) { config.Settings.Calls.AudioAddressLifetime = -time.Second })
	_, path := getAudioPath(server.SignUp())

	server.NewClient().Get("%s", path).RequireError(openapi.ErrorCodeUnauthorized)
}

func TestAudioAddressOfLiveCallIsNotReady(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()

	rep.Get("/calls/%s/audio-address", rep.StartRecordedCall(script.NumberDiscovery)).RequireError(openapi.ErrorCodeAudioNotReady)
}

func TestRetentionRemovesAudioAndKeepsTheAnalysis(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(config *testserver.Config) { config.Settings.Calls.RecordingRetention = 24 * time.Hour })
	rep := server.SignUp()
	oldID, recentID := rep.CompleteCall(script.NumberPriceObjection).Call.ID, rep.CompleteCall(script.NumberTooShort).Call.ID
	rep.WaitForAudio(oldID)

	require.NoError(t, server.DB.Exec("UPDATE calls SET ended_at = ended_at - interval '25 hours' WHERE id = ?", oldID).Error)

	actual := rep.WaitForCall(oldID, "the audio has expired", func(detail openapi.CallDetail) bool {
		return detail.AudioStatus == openapi.AudioStatusNone
	})
	assert.NotNil(t, actual.Analysis)
	rep.WaitForAudio(recentID)
	server.WaitForPurges()
	assert.NotContains(t, strings.Join(server.ListObjectPaths(), "\n"), oldID.String())
}
