package ratelimit

import (
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/apperror"
	"ringside/server/test/testenv"
)

func newLimiter(t *testing.T) *Limiter {
	connection := testenv.ConnectRedis(t)
	return &Limiter{Redis: connection.Client, Namespace: connection.Namespace, Limits: DefaultLimits}
}

func TestAttempt101FromOneAddressIsRefusedForAnyAccount(t *testing.T) {
	limiter := newLimiter(t)
	for index := range 100 {
		require.NoError(t, limiter.CountAttempt(t.Context(), "sign_in", strconv.Itoa(index), "192.0.2.1"))
	}

	actual := limiter.CountAttempt(t.Context(), "sign_in", "another account", "192.0.2.1")

	assert.True(t, apperror.HasCode(actual, apperror.RateLimited))
}

func TestRefusedBatchIsNotCounted(t *testing.T) {
	limiter, userID := newLimiter(t), uuid.New()
	require.Error(t, limiter.CountInvites(t.Context(), userID, 201))

	assert.NoError(t, limiter.CountInvites(t.Context(), userID, 200))
}

func TestLimitResetsAfterTheWindow(t *testing.T) {
	limiter := newLimiter(t)
	rule := Rule{Name: "test", Limit: 1, Window: 50 * time.Millisecond, Code: apperror.RateLimited}
	require.NoError(t, limiter.Consume(t.Context(), rule, "subject", 1))

	testenv.WaitUntil(t, "another unit is allowed", func() bool {
		return limiter.Consume(t.Context(), rule, "subject", 1) == nil
	})
}

func TestIPv6AddressesOfOneNetworkShareALimit(t *testing.T) {
	limiter := newLimiter(t)
	limiter.Limits.AttemptsPerAddressPerMinute = 1
	require.NoError(t, limiter.CountAttempt(t.Context(), "sign_in", "one account", "2001:db8::1"))

	actual := limiter.CountAttempt(t.Context(), "sign_in", "another account", "2001:db8::2")

	assert.True(t, apperror.HasCode(actual, apperror.RateLimited))
}
