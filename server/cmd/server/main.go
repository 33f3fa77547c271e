// Command server runs Ringside in production, with the real adapters only.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/jonboulle/clockwork"

	"ringside/server/internal/app"
	"ringside/server/internal/config"
	"ringside/server/internal/database"
	"ringside/server/internal/provider/llm"
	"ringside/server/internal/provider/oidc"
	"ringside/server/internal/provider/s3"
	"ringside/server/internal/provider/sip"
	"ringside/server/internal/provider/smtp"
	"ringside/server/internal/provider/speech"
	"ringside/server/internal/telemetry"
)

const trunkShutdownTimeout = 30 * time.Second

func main() {
	ctx, restoreSignals := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// The first signal waits for live calls. A second one ends the process at once.
	context.AfterFunc(ctx, restoreSignals)
	if err := runServer(ctx); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	env, err := config.Load[environment]()
	if err != nil {
		return err
	}
	settings, err := env.buildSettings()
	if err != nil {
		return err
	}
	setUpLogging(env.LogLevel)

	dependencies, err := openDependencies(ctx, env)
	if err != nil {
		return err
	}
	trunk, err := sip.New(env.Trunk, sip.DefaultTiming(), dependencies.ObjectStore)
	if err != nil {
		return err
	}
	defer shutDownTrunk(trunk)
	dependencies.CallProvider = trunk

	instance, err := app.New(dependencies, settings)
	if err != nil {
		return err
	}
	metricsServer, err := telemetry.StartMetricsServer(env.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	defer metricsServer.Close()
	listener, err := net.Listen("tcp", env.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	slog.Info("listening", "address", listener.Addr().String(), "metrics_address", metricsServer.Addr)
	return instance.Run(ctx, listener)
}

// openDependencies constructs everything but the CallProvider, and migrates the database.
func openDependencies(ctx context.Context, env environment) (app.Dependencies, error) {
	analyst, analystError := llm.NewAnalyst(env.Analyst)
	mailer, mailerError := smtp.NewMailer(env.Mail)
	store, storeError := s3.New(env.Storage)
	transcriber, transcriberError := speech.NewTranscriber(env.Transcriber, store)
	redisClient, redisError := database.OpenRedis(env.RedisURL)
	db, databaseError := database.Open(env.DatabaseURL)
	if err := errors.Join(analystError, mailerError, storeError, transcriberError, redisError, databaseError); err != nil {
		return app.Dependencies{}, err
	}
	return app.Dependencies{
		DB:               db,
		Redis:            redisClient,
		Clock:            clockwork.NewRealClock(),
		Analyst:          analyst,
		IdentityVerifier: oidc.NewVerifier(env.Identity.Providers),
		Mailer:           mailer,
		ObjectStore:      store,
		Transcriber:      transcriber,
	}, database.Migrate(ctx, db)
}

func shutDownTrunk(trunk *sip.Provider) {
	ctx, cancel := context.WithTimeout(context.Background(), trunkShutdownTimeout)
	defer cancel()
	if err := trunk.Shutdown(ctx); err != nil {
		slog.Warn("trunk shutdown failed", "error", err)
	}
}
