// Package scratch gives tests, evaluations and benchmarks a database and a
// Redis namespace of their own on the developer's servers.
package scratch

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"ringside/server/internal/database"
)

// maxConnectionCount keeps parallel tests under PostgreSQL's default limit of 100.
const maxConnectionCount = 5

// GetDatabaseURL returns DATABASE_URL, or the development default.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///ringside_dev")
}

// GetRedisURL returns REDIS_URL, or the development default.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

func generateName() string {
	return "ringside_scratch_" + strings.ToLower(rand.Text()[:12])
}

// Database is a new, migrated database.
type Database struct {
	DB   *gorm.DB
	URL  string
	name string
}

// CreateDatabase creates a Database on the server of GetDatabaseURL.
func CreateDatabase(ctx context.Context) (*Database, error) {
	created := &Database{name: generateName()}
	var err error
	if created.URL, err = buildDatabaseURL(created.name); err != nil {
		return nil, err
	}
	if err := runMaintenanceStatement(ctx, "CREATE DATABASE "+created.name); err != nil {
		return nil, err
	}
	if created.DB, err = database.Open(created.URL); err != nil {
		return nil, err
	}
	pool, err := created.DB.DB()
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(maxConnectionCount)
	if err := database.Migrate(ctx, created.DB); err != nil {
		return nil, errors.Join(err, created.Drop())
	}
	return created, nil
}

// Drop closes and drops the database.
func (d *Database) Drop() error {
	return errors.Join(
		database.Close(d.DB),
		runMaintenanceStatement(context.Background(), "DROP DATABASE "+d.name+" WITH (FORCE)"),
	)
}

func buildDatabaseURL(databaseName string) (string, error) {
	address, err := url.Parse(GetDatabaseURL())
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	address.Path = "/" + databaseName
	return address.String(), nil
}

func runMaintenanceStatement(ctx context.Context, statement string) error {
	maintenanceURL, err := buildDatabaseURL("postgres")
	if err != nil {
		return err
	}
	connection, err := pgx.Connect(ctx, maintenanceURL)
	if err != nil {
		return fmt.Errorf("PostgreSQL is required; start it or set DATABASE_URL: %w", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}

// Redis is a connection with a namespace that nothing else uses.
type Redis struct {
	Client    *redis.Client
	Namespace string
}

// ConnectRedis connects to the server of GetRedisURL.
func ConnectRedis(ctx context.Context) (*Redis, error) {
	client, err := database.OpenRedis(GetRedisURL())
	if err != nil {
		return nil, err
	}
	if err := client.Ping(ctx).Err(); err != nil {
		return nil, errors.Join(fmt.Errorf("a Redis server is required; start it or set REDIS_URL: %w", err), client.Close())
	}
	return &Redis{Client: client, Namespace: generateName()}, nil
}

// Drop deletes the namespace's keys and closes the connection.
func (r *Redis) Drop() error {
	ctx := context.Background()
	var errs []error
	keys := r.Client.Scan(ctx, 0, "*"+r.Namespace+"*", 1000).Iterator()
	for key := range keys.Vals(ctx) {
		errs = append(errs, r.Client.Del(ctx, key).Err())
	}
	// asynq lists the queues of all namespaces in one set.
	queues := r.Client.SScan(ctx, "asynq:queues", 0, r.Namespace+"*", 1000).Iterator()
	for queue := range queues.Vals(ctx) {
		errs = append(errs, r.Client.SRem(ctx, "asynq:queues", queue).Err())
	}
	return errors.Join(append(errs, keys.Err(), queues.Err(), r.Client.Close())...)
}
