// Package testenv gives a test its own database and Redis namespace. A missing
// service fails the test.
package testenv

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/scratch"
)

const (
	waitTimeout  = 60 * time.Second
	pollInterval = 20 * time.Millisecond
)

// CreateDatabase returns a migrated database that is dropped after the test.
func CreateDatabase(t testing.TB) *scratch.Database {
	t.Helper()
	database, err := scratch.CreateDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Drop()) })
	return database
}

// ConnectRedis returns a namespace whose keys are deleted after the test.
func ConnectRedis(t testing.TB) *scratch.Redis {
	t.Helper()
	redis, err := scratch.ConnectRedis(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, redis.Drop()) })
	return redis
}

// WaitUntil polls condition on the test's goroutine, and fails the test with
// description when it does not become true.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !condition() {
		if time.Now().After(deadline) {
			t.Fatalf("timed out after %s waiting until %s", waitTimeout, description)
		}
		time.Sleep(pollInterval)
	}
}
