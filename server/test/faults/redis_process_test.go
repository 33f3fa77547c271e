package faults

import (
	"errors"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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
	server.client, err = database.OpenRedis(server.getURL())
	require.NoError(t, err)
	server.start()
	t.Cleanup(func() {
		// These fail for a process that the test has killed.
		_, _ = server.process.Process.Kill(), server.process.Wait()
		assert.NoError(t, errors.Join(server.client.Close(), os.RemoveAll(directory)))
	})
	return server
}

func (r *redisProcess) getURL() string {
	return "unix://" + r.socketPath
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
