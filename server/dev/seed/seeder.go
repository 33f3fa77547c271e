package seed

import (
	"context"
	"fmt"
	"net"
	"net/netip"
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"ringside/server/dev/fake"
	"ringside/server/internal/app"
	"ringside/server/internal/httpapi"
	"ringside/server/internal/media"
	"ringside/server/internal/provider"
	"ringside/server/internal/provider/oidc"
)

const (
	loopbackIP   = "127.0.0.1"
	pollInterval = 10 * time.Millisecond
)

// seeder calls the services of a server instance that has only fake providers.
type seeder struct {
	db           *gorm.DB
	store        provider.ObjectStore
	services     *httpapi.Handler
	callProvider *fake.CallProvider
	now          time.Time
}

// runSeeder runs that instance for as long as the seed takes.
func runSeeder(ctx context.Context, environment Environment) error {
	engine, err := media.NewEngine(media.Config{ListenIP: netip.MustParseAddr(loopbackIP)})
	if err != nil {
		return err
	}
	defer engine.Close()
	store, settings := environment.ObjectStore, environment.Settings
	settings.Calls.AllowsAnyNumber = true
	settings.Worker.PollInterval = pollInterval
	callProvider := &fake.CallProvider{Engine: engine, Store: store}
	instance, err := app.New(app.Dependencies{
		DB: environment.DB, Redis: environment.Redis, Clock: clockwork.NewRealClock(), ObjectStore: store,
		CallProvider: callProvider, Transcriber: &fake.Transcriber{Store: store}, Analyst: &fake.Analyst{},
		Mailer: &fake.Mailer{}, IdentityVerifier: oidc.NewVerifier(nil),
	}, settings)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp4", loopbackIP+":0")
	if err != nil {
		return err
	}

	ctx, stop := context.WithCancel(ctx)
	defer stop()
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return instance.Run(ctx, listener) })
	group.Go(func() error {
		defer stop()
		s := &seeder{db: environment.DB, store: store, services: instance.Handler, callProvider: callProvider, now: time.Now()}
		return s.populateDatabase(ctx)
	})
	return group.Wait()
}

func (s *seeder) populateDatabase(ctx context.Context) error {
	accounts, err := s.createAccounts(ctx)
	if err != nil {
		return fmt.Errorf("create accounts: %w", err)
	}
	leadID := accounts[0].userID
	if err := s.createTeam(ctx, leadID, accounts[1:]); err != nil {
		return fmt.Errorf("create team: %w", err)
	}
	if err := s.createCallHistory(ctx, accounts); err != nil {
		return fmt.Errorf("create calls: %w", err)
	}
	if err := s.shareInsights(ctx, leadID); err != nil {
		return fmt.Errorf("share insights: %w", err)
	}
	if err := s.askCoach(ctx, accounts); err != nil {
		return fmt.Errorf("ask Coach: %w", err)
	}
	return nil
}

// waitUntil polls a query that returns one boolean.
func (s *seeder) waitUntil(ctx context.Context, query string, arguments ...any) error {
	for {
		var isTrue bool
		if err := s.db.WithContext(ctx).Raw(query, arguments...).Scan(&isTrue).Error; err != nil || isTrue {
			return err
		}
		time.Sleep(pollInterval)
	}
}
