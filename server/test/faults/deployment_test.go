package faults

import (
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/test/testbucket"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

var listeningPattern = regexp.MustCompile(`"msg":"listening","address":"(.+)","metrics_address":"(.+)"`)

// deployment is what processes of cmd/server share. Their Redis namespace is
// fixed, so it has a Redis server of its own.
type deployment struct {
	*backends
	// server gives the test the database. No instance of it runs.
	server      *testserver.Server
	redis       *redisProcess
	environment []string
}

// serverProcess is a running cmd/server.
type serverProcess struct {
	*testserver.Server
	t          *testing.T
	command    *exec.Cmd
	metricsURL string
	logPath    string
}

func prepareDeployment(t *testing.T) *deployment {
	t.Helper()
	d := &deployment{backends: startBackends(t), server: testserver.Prepare(t), redis: startRedisProcess(t)}
	// The tests send no mail, so nothing answers on this port.
	smtpListener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, smtpListener.Close()) })

	d.environment = []string{
		"DATABASE_URL=" + startDatabaseProxy(t, d.server.DatabaseURL).url, "REDIS_URL=" + d.redis.getURL(),
		"TOKEN_SECRET=" + strings.Repeat("s", 32), "SIGNUP_EMAIL_DOMAINS=example.com",
		"HTTP_ADDRESS=127.0.0.1:0", "METRICS_ADDRESS=127.0.0.1:0", "MEDIA_LISTEN_IP=127.0.0.1", "MEDIA_PORT=0",
		"SIP_HOST=127.0.0.1", fmt.Sprint("SIP_PORT=", d.trunk.Port), "SIP_TRANSPORT=udp", "SIP_LOCAL_PORT=0", "SIP_CALLER_ID=+14155550100",
		"S3_ENDPOINT=" + d.store.url, "S3_BUCKET=" + testbucket.Name, "S3_ACCESS_KEY_ID=key", "S3_SECRET_ACCESS_KEY=secret",
		"TRANSCRIBER_URL=" + d.speech.url, "ANALYST_URL=" + d.model.url, "ANALYST_MODEL=simulated",
		"SMTP_HOST=127.0.0.1", fmt.Sprint("SMTP_PORT=", smtpListener.Addr().(*net.TCPAddr).Port), "SMTP_FROM=ringside@example.com",
	}
	return d
}

// startProcess returns once the process listens. It prints the log if the test fails.
func (d *deployment) startProcess() *serverProcess {
	t := d.t
	t.Helper()
	binaryPath, err := buildServerBinary()
	require.NoError(t, err)
	p := &serverProcess{
		Server: new(*d.server), t: t, command: exec.CommandContext(t.Context(), binaryPath),
		logPath: filepath.Join(t.TempDir(), "server.log"),
	}
	logFile, err := os.Create(p.logPath)
	require.NoError(t, err)
	defer logFile.Close()
	p.command.Env, p.command.Stdout, p.command.Stderr = d.environment, logFile, logFile
	require.NoError(t, p.command.Start())
	t.Cleanup(func() {
		// The end of the test's context kills a process that still runs.
		_ = p.command.Wait()
		assert.NotContains(t, p.readLog(), "DATA RACE")
		if t.Failed() {
			t.Logf("log of cmd/server:\n%s", p.readLog())
		}
	})

	testenv.WaitUntil(t, "the process listens", func() bool { return listeningPattern.MatchString(p.readLog()) })
	addresses := listeningPattern.FindStringSubmatch(p.readLog())
	p.URL, p.metricsURL = "http://"+addresses[1], "http://"+addresses[2]
	return p
}

func (p *serverProcess) readLog() string {
	content, err := os.ReadFile(p.logPath)
	require.NoError(p.t, err)
	return string(content)
}

// signUpVerifiedRep returns the client of a rep whom production lets dial.
func (p *serverProcess) signUpVerifiedRep() *testserver.Client {
	p.t.Helper()
	rep := p.SignUp()
	require.NoError(p.t, p.DB.Exec("UPDATE users SET email_verified_at = now() WHERE id = ?", rep.User.ID).Error)
	return rep
}

// expireLeases moves the calls and their leases into the past by a lease duration.
func (d *deployment) expireLeases() {
	d.t.Helper()
	require.NoError(d.t, d.server.DB.Exec(`
		WITH expired AS (UPDATE call_leases SET renewed_at = renewed_at - interval '30 s')
		UPDATE calls SET answered_at = answered_at - interval '30 s', notice_played_at = notice_played_at - interval '30 s'`).Error)
}

// expireTaskClaims makes the next sweep take every task for stalled.
func (d *deployment) expireTaskClaims() {
	d.t.Helper()
	require.NoError(d.t, d.server.DB.Exec("UPDATE call_tasks SET due_at = now()").Error)
}
