// Package testserver runs the whole server on the fakes, for tests that go
// through HTTP.
package testserver

import (
	"context"
	"log/slog"
	"net"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/internal/app"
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
	URL        string
	FakeMailer *fake.Mailer
	FakeStore  *fake.ObjectStore

	t testing.TB
}

// Start runs a server with short delays until the test ends.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	redis := testenv.ConnectRedis(t)
	server := &Server{t: t, FakeMailer: &fake.Mailer{}, FakeStore: &fake.ObjectStore{Directory: t.TempDir()}}
	server.Dependencies = app.Dependencies{
		DB:          testenv.CreateDatabase(t).DB,
		Redis:       redis.Client,
		Clock:       clockwork.NewRealClock(),
		Mailer:      server.FakeMailer,
		ObjectStore: server.FakeStore,
	}
	server.Settings = newTestSettings(redis.Namespace)
	for _, applyOption := range options {
		applyOption(&server.Config)
	}
	server.runInstance()
	return server
}

// StartSecondInstance runs another instance on the same database and Redis.
func (s *Server) StartSecondInstance() *Server {
	second := *s
	second.runInstance()
	return &second
}

func newTestSettings(namespace string) app.Settings {
	settings := app.DefaultSettings()
	settings.Namespace = namespace
	settings.RetryDelays = []time.Duration{time.Millisecond, time.Millisecond, time.Millisecond}
	settings.Worker.PollInterval = 20 * time.Millisecond
	settings.Worker.SweepInterval = 200 * time.Millisecond
	settings.Auth.TokenSecret = []byte("a token secret that only tests use")
	return settings
}

func (s *Server) runInstance() {
	instance, err := app.New(s.Dependencies, s.Settings)
	require.NoError(s.t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	s.URL = "http://" + listener.Addr().String()

	ctx, stop := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- instance.Run(ctx, listener) }()
	s.t.Cleanup(func() {
		stop()
		assert.NoError(s.t, <-result)
	})
}
