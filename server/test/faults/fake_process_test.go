package faults

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net"
	"net/netip"
	"os"
	"os/exec"
	"os/signal"
	"syscall"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/dev/scratch"
	"ringside/server/internal/app"
	"ringside/server/internal/database"
	"ringside/server/internal/media"
	"ringside/server/internal/provider/oidc"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

// processConfigVariable makes the test binary run as a server process.
const processConfigVariable = "FAULT_TEST_SERVER_CONFIG"

// processConfig is what a server process needs to join a test's stores.
type processConfig struct {
	DatabaseURL    string
	Namespace      string
	StoreDirectory string
	AnalystFailure fake.Failure
}

// runFakeProcess prints its address and serves until SIGTERM.
func runFakeProcess(encodedConfig string) error {
	var config processConfig
	if err := json.Unmarshal([]byte(encodedConfig), &config); err != nil {
		return err
	}
	db, dbError := database.Open(config.DatabaseURL)
	redisClient, redisError := database.OpenRedis(scratch.GetRedisURL())
	engine, engineError := media.NewEngine(media.Config{ListenIP: netip.MustParseAddr("127.0.0.1")})
	listener, listenError := net.Listen("tcp", "127.0.0.1:0")
	if err := errors.Join(dbError, redisError, engineError, listenError); err != nil {
		return err
	}
	store := &fake.ObjectStore{Directory: config.StoreDirectory}
	callProvider, transcriber, analyst := &fake.CallProvider{Engine: engine, Store: store}, &fake.Transcriber{Store: store}, &fake.Analyst{}
	callProvider.SetScript(numberFastDiscovery, fastDiscovery)
	analyst.SetFailure(config.AnalystFailure)

	server := testserver.Config{Settings: testserver.NewSettings(config.Namespace)}
	shortenRecovery(&server)
	server.Settings.Calls.DrainTimeout = time.Hour
	instance, err := app.New(app.Dependencies{
		DB: db, Redis: redisClient, Clock: clockwork.NewRealClock(), Analyst: analyst, CallProvider: callProvider,
		IdentityVerifier: oidc.NewVerifier(nil), Mailer: &fake.Mailer{}, ObjectStore: store, Transcriber: transcriber,
	}, server.Settings)
	if err != nil {
		return err
	}
	ctx, stop := signal.NotifyContext(context.Background(), syscall.SIGTERM)
	defer stop()
	fmt.Printf("http://%s\n", listener.Addr())
	return instance.Run(ctx, listener)
}

// startFakeProcess returns a server whose URL is that of a separate process on
// the fakes, whose calls take no real time. RunInstance then starts its successor,
// in the test's process.
func startFakeProcess(t *testing.T, config processConfig) (*testserver.Server, *exec.Cmd) {
	t.Helper()
	server := testserver.Prepare(t, shortenRecovery)
	config.DatabaseURL, config.Namespace = server.DatabaseURL, server.Settings.Namespace
	config.StoreDirectory = server.FakeStore.Directory
	encodedConfig, err := json.Marshal(config)
	require.NoError(t, err)

	process := exec.CommandContext(t.Context(), os.Args[0])
	process.Env = append(os.Environ(), processConfigVariable+"="+string(encodedConfig))
	process.Stderr = os.Stderr
	output, err := process.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, process.Start())
	// The end of the test's context kills a process that still runs.
	t.Cleanup(func() { _ = process.Wait() })
	_, err = fmt.Fscanln(output, &server.URL)
	require.NoError(t, err)
	return server, process
}

func waitForRunningAnalysis(t *testing.T, server *testserver.Server) {
	t.Helper()
	testenv.WaitUntil(t, "an attempt at analyse_call runs", func() bool {
		return server.CountRows("call_tasks WHERE type = 'analyse_call' AND attempt_id IS NOT NULL") > 0
	})
}
