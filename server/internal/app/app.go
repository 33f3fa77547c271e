// Package app wires the services together and runs them.
package app

import (
	"context"
	"errors"
	"net"
	"net/http"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"ringside/server/internal/httpapi"
	"ringside/server/internal/provider"
	"ringside/server/internal/worker"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout lets a slow phone upload the largest contact import.
	readTimeout     = 5 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 35 * time.Second
)

// Dependencies holds what an entry point constructs.
type Dependencies struct {
	DB    *gorm.DB
	Redis redis.UniversalClient
	Clock clockwork.Clock

	Analyst          provider.Analyst
	CallProvider     provider.CallProvider
	IdentityVerifier provider.IdentityVerifier
	Mailer           provider.Mailer
	ObjectStore      provider.ObjectStore
	Transcriber      provider.Transcriber
}

// App is one server instance: the API and the worker.
type App struct {
	// Router lets an entry point add routes before Run.
	Router *http.ServeMux
	// Handler gives an entry point the feature services.
	Handler *httpapi.Handler

	worker *worker.Worker
}

// New wires an instance.
func New(dependencies Dependencies, settings Settings) (*App, error) {
	handler, taskWorker := wireServices(dependencies, settings)
	api, err := httpapi.NewRouter(handler, settings.TrustedProxies)
	if err != nil {
		return nil, err
	}
	router := http.NewServeMux()
	router.Handle("/", api)
	router.HandleFunc("GET /healthz", serveHealth)
	router.Handle("GET /readyz", readinessHandler{dependencies, handler.Calls})
	return &App{Router: router, Handler: handler, worker: taskWorker}, nil
}

// Run serves on listener until ctx ends, and then shuts down in order: it
// refuses new calls, lets the live ones finish, and stops the API and the worker.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler: a.Router, ReadHeaderTimeout: readHeaderTimeout, ReadTimeout: readTimeout, IdleTimeout: idleTimeout,
	}
	group, ctx := errgroup.WithContext(ctx)
	// Background work outlives ctx until the last request has been served.
	workContext, stopWork := context.WithCancel(context.WithoutCancel(ctx))
	defer stopWork()

	group.Go(func() error {
		a.Handler.Events.Run(workContext)
		return nil
	})
	group.Go(func() error {
		a.Handler.Calls.Run(workContext)
		return nil
	})
	group.Go(func() error { return a.worker.Run(workContext) })
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		defer stopWork()
		<-ctx.Done()
		a.Handler.Calls.Drain(workContext)
		shutdownContext, cancel := context.WithTimeout(workContext, shutdownTimeout)
		defer cancel()
		if server.Shutdown(shutdownContext) != nil {
			// A paused player keeps its audio request open for any length of time.
			return server.Close()
		}
		return nil
	})
	return group.Wait()
}
