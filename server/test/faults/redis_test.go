package faults

import (
	"errors"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/dev/fake/script"
	"ringside/server/internal/database"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

// redisProcess is a Redis server of the test's own, which persists nothing.
type redisProcess struct {
	client     *redis.Client
	socketPath string
	process    *exec.Cmd
	t          *testing.T
}

func startRedisProcess(t *testing.T) *redisProcess {
	t.Helper()
	// The path of t.TempDir can exceed the length limit of a socket path.
	directory, err := os.MkdirTemp("", "redis")
	require.NoError(t, err)
	server := &redisProcess{socketPath: filepath.Join(directory, "socket"), t: t}
	server.client, err = database.OpenRedis("unix://" + server.socketPath)
	require.NoError(t, err)
	server.start()
	t.Cleanup(func() {
		killProcess(t, server.process)
		assert.NoError(t, errors.Join(server.client.Close(), os.RemoveAll(directory)))
	})
	return server
}

func (r *redisProcess) start() {
	r.process = exec.Command("redis-server", "--port", "0", "--unixsocket", r.socketPath, "--save", "")
	r.process.Dir = filepath.Dir(r.socketPath)
	require.NoError(r.t, r.process.Start())
	testenv.WaitUntil(r.t, "Redis answers", func() bool { return r.client.Ping(r.t.Context()).Err() == nil })
}

func (r *redisProcess) install(config *testserver.Config) {
	config.Redis = r.client
}

func TestRedisRestartDuringCallLosesNothing(t *testing.T) {
	t.Parallel()
	redisServer := startRedisProcess(t)
	rep := testserver.Start(t, shortenRecovery, redisServer.install).SignUp()
	callID, frameCount := startCallWithAudio(t, rep, 20)

	killProcess(t, redisServer.process)
	waitForAudio(t, frameCount, 2*time.Second)
	rep.HangUp(callID)
	redisServer.start()

	assertAnalysedInFull(t, rep, callID)
}

func TestHangUpThroughAnotherInstanceWorksWithoutRedis(t *testing.T) {
	t.Parallel()
	redisServer := startRedisProcess(t)
	server := testserver.Start(t, shortenRecovery, redisServer.install)
	rep := server.SignUp()
	callID := rep.StartRecordedCall(script.NumberTooShort)
	second := server.StartSecondInstance()
	killProcess(t, redisServer.process)
	defer redisServer.start()

	rep.UseInstance(second).HangUp(callID)

	testenv.WaitUntil(t, "the provider has ended the call", func() bool { return server.FakeCalls.GetHistory().EndedCallCount == 1 })
}

func TestInstanceStaysReadyWithoutRedis(t *testing.T) {
	t.Parallel()
	redisServer := startRedisProcess(t)
	server := testserver.Start(t, redisServer.install)
	killProcess(t, redisServer.process)
	defer redisServer.start()

	waitForReadyStatus(t, server)

	_, body := getReadiness(t, server)
	assert.Contains(t, body, `"isRedisUp":false`)
}

func TestRedisFlushLosesNoScheduledRetry(t *testing.T) {
	t.Parallel()
	redisServer := startRedisProcess(t)
	server := testserver.Start(t, shortenRecovery, redisServer.install, func(config *testserver.Config) {
		config.Settings.RetryDelays = slices.Repeat([]time.Duration{3 * time.Second}, 10)
	})
	server.FakeAnalyst.SetFailure(fake.FailureError)
	rep := server.SignUp()
	callID := rep.StartRecordedCall(script.NumberDiscovery)
	rep.HangUp(callID)
	testenv.WaitUntil(t, "a retry is scheduled in Redis", func() bool {
		return len(redisServer.client.Keys(t.Context(), "*analysis*scheduled").Val()) > 0
	})

	require.NoError(t, redisServer.client.FlushAll(t.Context()).Err())
	server.FakeAnalyst.SetFailure(fake.FailureNone)

	assertAnalysedInFull(t, rep, callID)
}
