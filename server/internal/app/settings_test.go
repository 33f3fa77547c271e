package app

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ringside/server/internal/provider/sip"
	"ringside/server/internal/ratelimit"
)

func TestDefaultSettingsHoldTheProductionValues(t *testing.T) {
	actual := DefaultSettings()

	assert.Equal(t, []time.Duration{10 * time.Second, 60 * time.Second, 300 * time.Second}, actual.RetryDelays)
	assert.Equal(t, 2*time.Hour, actual.Calls.TimeLimit)
	assert.Equal(t, 400, actual.Calls.CallsPerDay)
	assert.Equal(t, 720, actual.Calls.MinutesPerDay)
	assert.Equal(t, 200, actual.Calls.MaxLiveCalls)
	assert.True(t, actual.Calls.RequiresVerifiedEmail)
	assert.False(t, actual.Calls.AllowsAnyNumber)
	assert.Zero(t, actual.Calls.RecordingRetention)
	assert.Equal(t, 30*time.Second, actual.Coach.Timeout)
	assert.Equal(t, ratelimit.Limits{
		AttemptsPerAccountPerMinute: 10, AttemptsPerAddressPerMinute: 100,
		ModelRequestsPerMinute: 20, ModelRequestsPerDay: 500, InvitesPerDay: 200,
	}, actual.RateLimits)
}

func TestDefaultTimeoutsOutlastWhatTheyWaitFor(t *testing.T) {
	actual, partUploadTimeout := DefaultSettings(), sip.DefaultTiming().UploadTimeout

	assert.Greater(t, actual.Calls.LatePartTimeout, partUploadTimeout)
	assert.Greater(t, actual.Calls.PurgeRepeatDelay, partUploadTimeout)
	assert.Greater(t, actual.Calls.PurgeRepeatDelay, actual.Analysis.PlaybackTimeout)
	assert.Greater(t, actual.Calls.DrainTimeout, actual.Calls.TimeLimit)
}
