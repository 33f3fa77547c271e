package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
	"gorm.io/gorm"

	"ringside/server/dev/scratch"
	"ringside/server/internal/database"
)

// The SQLSTATE codes of a missing prerequisite.
const (
	codeInvalidAuthorization  = "28000"
	codeInvalidPassword       = "28P01"
	codeUnknownDatabase       = "3D000"
	codeInsufficientPrivilege = "42501"
)

// stores is where the server keeps its state.
type stores struct {
	db                 *gorm.DB
	redis              *redis.Client
	namespace          string
	recordingDirectory string
	close              func() error
}

func openStores(ctx context.Context, isScratch bool) (*stores, error) {
	// go-redis would print each failed dial before the one line below.
	logging.Disable()
	redisConnection, err := scratch.ConnectRedis(ctx)
	if err != nil {
		return nil, errors.New("no Redis server answers: start one with `redis-server`, or set REDIS_URL")
	}
	config, err := pgx.ParseConfig(scratch.GetDatabaseURL())
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL is not a PostgreSQL address: %w", err)
	}
	var opened *stores
	if isScratch {
		opened, err = openScratchStores(ctx, redisConnection)
	} else {
		opened, err = openPersistentStores(ctx, redisConnection.Client, config)
	}
	return opened, explainPostgresError(err, config.User)
}

func openScratchStores(ctx context.Context, redisConnection *scratch.Redis) (*stores, error) {
	created, err := scratch.CreateDatabase(ctx)
	if err != nil {
		return nil, err
	}
	directory := filepath.Join(os.TempDir(), redisConnection.Namespace)
	return &stores{
		db: created.DB, redis: redisConnection.Client, namespace: redisConnection.Namespace, recordingDirectory: directory,
		close: func() error { return errors.Join(created.Drop(), redisConnection.Drop(), os.RemoveAll(directory)) },
	}, nil
}

func openPersistentStores(ctx context.Context, redisClient *redis.Client, config *pgx.ConnConfig) (*stores, error) {
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return nil, err
	}
	if err := createDatabaseIfMissing(ctx, config); err != nil {
		return nil, err
	}
	db, err := database.Open(scratch.GetDatabaseURL())
	if err != nil {
		return nil, err
	}
	return &stores{
		db: db, redis: redisClient, namespace: config.Database,
		recordingDirectory: filepath.Join(cacheDirectory, "ringside", config.Database),
		close:              func() error { return errors.Join(database.Close(db), redisClient.Close()) },
	}, database.Migrate(ctx, db)
}

func createDatabaseIfMissing(ctx context.Context, config *pgx.ConnConfig) error {
	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}
	if getSQLState(err) != codeUnknownDatabase {
		return err
	}
	maintenanceConfig := config.Copy()
	maintenanceConfig.Database = "postgres"
	if connection, err = pgx.ConnectConfig(ctx, maintenanceConfig); err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize())
	return err
}

func getSQLState(err error) string {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return postgresError.Code
	}
	return ""
}

// explainPostgresError turns a missing prerequisite into one line with its fix.
func explainPostgresError(err error, role string) error {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	switch code := getSQLState(err); {
	case code == codeInvalidAuthorization:
		return fmt.Errorf("PostgreSQL has no role %[1]q: run `sudo -u postgres createuser --createdb %[1]s`, or set DATABASE_URL", role)
	case code == codeInvalidPassword:
		return fmt.Errorf("PostgreSQL refuses the password of %[1]q: set DATABASE_URL=postgres://%[1]s:PASSWORD@localhost/ringside_dev", role)
	case code == codeInsufficientPrivilege:
		return fmt.Errorf("PostgreSQL role %[1]q may not create a database: run `sudo -u postgres psql -c 'ALTER ROLE \"%[1]s\" CREATEDB'`", role)
	case code == "" && isConnectError:
		return errors.New("no PostgreSQL server answers: start one with `sudo service postgresql start` " +
			"or `brew services start postgresql`, or set DATABASE_URL")
	default:
		return err
	}
}
