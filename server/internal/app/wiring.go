package app

import (
	"github.com/google/uuid"

	"ringside/server/internal/accounts"
	"ringside/server/internal/analysis"
	"ringside/server/internal/auth"
	"ringside/server/internal/calls"
	"ringside/server/internal/coach"
	"ringside/server/internal/contacts"
	"ringside/server/internal/disc"
	"ringside/server/internal/httpapi"
	"ringside/server/internal/insights"
	"ringside/server/internal/jobs"
	"ringside/server/internal/lifecycle"
	"ringside/server/internal/privacy"
	"ringside/server/internal/ratelimit"
	"ringside/server/internal/realtime"
	"ringside/server/internal/teams"
	"ringside/server/internal/worker"
)

// wireServices constructs each service once, for the API and the worker.
func wireServices(dependencies Dependencies, settings Settings) (*httpapi.Handler, *worker.Worker) {
	db, clock := dependencies.DB, dependencies.Clock
	jobClient := jobs.NewClient(dependencies.Redis, settings.Namespace, settings.RetryDelays)
	events := realtime.NewHub(dependencies.Redis, settings.Namespace)
	limiter := &ratelimit.Limiter{Redis: dependencies.Redis, Namespace: settings.Namespace, Limits: settings.RateLimits}
	callLifecycle := &lifecycle.Manager{DB: db, Jobs: jobClient, Events: events, StallTimeout: settings.Analysis.StallTimeout}

	handler := &httpapi.Handler{
		Events:   events,
		Accounts: &accounts.Service{DB: db, Clock: clock, Events: events},
		Analysis: &analysis.Service{
			DB: db, Clock: clock, Lifecycle: callLifecycle, Limiter: limiter, Settings: settings.Analysis,
			Transcriber: dependencies.Transcriber, Analyst: dependencies.Analyst, Store: dependencies.ObjectStore,
		},
		Auth: &auth.Service{
			DB: db, Clock: clock, Jobs: jobClient, Events: events, Limiter: limiter, Settings: settings.Auth,
			Mailer: dependencies.Mailer, Identities: dependencies.IdentityVerifier,
		},
		Calls: &calls.Service{
			DB: db, Clock: clock, Jobs: jobClient, Events: events, Lifecycle: callLifecycle, Settings: settings.Calls,
			Redis: dependencies.Redis, Namespace: settings.Namespace, InstanceID: uuid.New(),
			Provider: dependencies.CallProvider, Store: dependencies.ObjectStore, AudioSecret: settings.Auth.TokenSecret,
		},
		Coach: &coach.Service{
			DB: db, Clock: clock, Limiter: limiter, Settings: settings.Coach, Analyst: dependencies.Analyst,
		},
		Contacts: &contacts.Service{DB: db, Clock: clock, Events: events},
		Disc:     &disc.Service{DB: db, Clock: clock, Jobs: jobClient, Events: events, Analyst: dependencies.Analyst},
		Insights: &insights.Service{DB: db, Clock: clock},
		Privacy:  &privacy.Service{DB: db, Clock: clock, Jobs: jobClient, Events: events},
		Teams: &teams.Service{
			DB: db, Clock: clock, Jobs: jobClient, Events: events, Limiter: limiter, Mailer: dependencies.Mailer,
		},
	}
	return handler, &worker.Worker{
		Redis:    dependencies.Redis,
		Jobs:     jobClient,
		Settings: settings.Worker,
		Analysis: handler.Analysis,
		Auth:     handler.Auth,
		Calls:    handler.Calls,
		Disc:     handler.Disc,
		Privacy:  handler.Privacy,
		Teams:    handler.Teams,
	}
}
