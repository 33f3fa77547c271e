// Command dev runs the server for development, with a fake for each service
// whose address is not set.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/jonboulle/clockwork"

	"ringside/server/dev/seed"
	"ringside/server/internal/app"
	"ringside/server/internal/telemetry"
)

func main() {
	address := flag.String("address", "127.0.0.1:8080", "the IPv4 address and port to serve on")
	isScratch := flag.Bool("scratch", false, "use an empty database and Redis namespace, and drop them on exit")
	flag.Parse()
	logHandler := slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})
	slog.SetDefault(slog.New(telemetry.ContextHandler{Handler: logHandler}))

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, *address, *isScratch)
	stop()
	if err != nil && !errors.Is(err, context.Canceled) {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, address string, isScratch bool) (err error) {
	listener, err := net.Listen("tcp4", address)
	if err != nil {
		return fmt.Errorf("cannot serve on %s; stop what uses the port, or choose another with -address: %w", address, err)
	}
	defer listener.Close()
	stores, err := openStores(ctx, isScratch)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, stores.close()) }()
	services, err := newServices(listener.Addr().(*net.TCPAddr).AddrPort(), stores.recordingDirectory)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, services.closeCallProvider()) }()

	dependencies := services.Dependencies
	dependencies.DB, dependencies.Redis, dependencies.Clock = stores.db, stores.redis, clockwork.NewRealClock()
	settings := newSettings(stores.namespace, isScratch, services)
	services.printSummary()
	if !isScratch {
		environment := seed.Environment{DB: stores.db, Redis: stores.redis, ObjectStore: services.ObjectStore, Settings: settings}
		if err := seed.PopulateOnce(ctx, environment); err != nil {
			return fmt.Errorf("seed the database: %w", err)
		}
		seed.PrintLogins()
	}
	instance, err := app.New(dependencies, settings)
	if err != nil {
		return err
	}
	instance.Router = addDevelopmentRoutes(instance.Router, services)
	fmt.Println("The server is ready at", services.baseURL)
	return instance.Run(ctx, listener)
}
