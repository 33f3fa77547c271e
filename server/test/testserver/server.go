// Package testserver runs the whole server on the fakes, for tests that go
// through HTTP.
package testserver

import (
	"context"
	"log/slog"
	"net"
	"net/netip"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/internal/app"
	"ringside/server/internal/media"
	"ringside/server/internal/provider/oidc"
	"ringside/server/test/testenv"
)

func init() {
	slog.SetLogLoggerLevel(slog.LevelWarn)
}

// Config is what an Option may change before the server starts.
type Config struct {
	app.Dependencies
	Settings app.Settings
}

// Option changes a Config.
type Option func(*Config)

// Server is a running instance with its own database and Redis namespace.
type Server struct {
	Config
	URL             string
	DatabaseURL     string
	FakeAnalyst     *fake.Analyst
	FakeCalls       *fake.CallProvider
	FakeMailer      *fake.Mailer
	FakeStore       *fake.ObjectStore
	FakeTranscriber *fake.Transcriber
	// BeginShutdown does what SIGTERM does.
	BeginShutdown func()

	t testing.TB
}

// Start runs a server with short delays until the test ends.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	server := Prepare(t, options...)
	server.RunInstance()
	return server
}

// Prepare returns a Server that does not run until RunInstance.
func Prepare(t testing.TB, options ...Option) *Server {
	t.Helper()
	database, redis := testenv.CreateDatabase(t), testenv.ConnectRedis(t)
	server := &Server{
		t:               t,
		DatabaseURL:     database.URL,
		FakeAnalyst:     &fake.Analyst{},
		FakeCalls:       &fake.CallProvider{Engine: startMediaEngine(t)},
		FakeMailer:      &fake.Mailer{},
		FakeStore:       &fake.ObjectStore{Directory: t.TempDir()},
		FakeTranscriber: &fake.Transcriber{},
	}
	server.Dependencies = app.Dependencies{
		DB:               database.DB,
		Redis:            redis.Client,
		Clock:            clockwork.NewRealClock(),
		Analyst:          server.FakeAnalyst,
		CallProvider:     server.FakeCalls,
		IdentityVerifier: oidc.NewVerifier(nil),
		Mailer:           server.FakeMailer,
		ObjectStore:      server.FakeStore,
		Transcriber:      server.FakeTranscriber,
	}
	server.Settings = NewSettings(redis.Namespace)
	for _, applyOption := range options {
		applyOption(&server.Config)
	}
	server.FakeCalls.Store, server.FakeTranscriber.Store = server.ObjectStore, server.ObjectStore
	return server
}

// BindTest returns a copy of the server that reports failures to the subtest t,
// as do the clients that it creates.
func (s *Server) BindTest(t testing.TB) *Server {
	bound := *s
	bound.t = t
	return &bound
}

// StartSecondInstance runs another instance on the same database, Redis and fakes.
func (s *Server) StartSecondInstance() *Server {
	second := *s
	second.RunInstance()
	return &second
}

// NewSettings returns settings with short delays and no dialing safeguards.
func NewSettings(namespace string) app.Settings {
	settings := app.DefaultSettings()
	settings.Namespace = namespace
	settings.RetryDelays = []time.Duration{time.Millisecond, time.Millisecond, time.Millisecond}
	settings.Worker.PollInterval = 20 * time.Millisecond
	settings.Worker.SweepInterval = 200 * time.Millisecond
	settings.Worker.ShutdownTimeout = time.Second
	settings.Auth = NewAuthSettings()
	settings.Calls.RequiresVerifiedEmail = false
	settings.Calls.AllowsAnyNumber = true
	settings.Calls.PollInterval = 200 * time.Millisecond
	settings.Calls.DrainTimeout = 0
	settings.Calls.PurgeRetryDelay = 200 * time.Millisecond
	settings.Calls.PurgeRepeatDelay = 500 * time.Millisecond
	return settings
}

func startMediaEngine(t testing.TB) *media.Engine {
	engine, err := media.NewEngine(media.Config{ListenIP: netip.MustParseAddr("127.0.0.1")})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, engine.Close()) })
	return engine
}

// RunInstance runs an instance until the test ends, and points URL at it.
func (s *Server) RunInstance() {
	instance, err := app.New(s.Dependencies, s.Settings)
	require.NoError(s.t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	s.URL = "http://" + listener.Addr().String()

	ctx, stop := context.WithCancel(context.Background())
	s.BeginShutdown = stop
	result := make(chan error, 1)
	go func() { result <- instance.Run(ctx, listener) }()
	s.t.Cleanup(func() {
		stop()
		assert.NoError(s.t, <-result)
	})
}
