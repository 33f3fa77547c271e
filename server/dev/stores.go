package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
	"gorm.io/gorm"

	"ringside/server/dev/scratch"
	"ringside/server/internal/database"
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
