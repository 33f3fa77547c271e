// Package database connects to PostgreSQL and Redis, and migrates the schema.
package database

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"ringside/server/migrations"
)

const (
	maxConnectionCount = 20
	maxIdleTime        = 5 * time.Minute
)

// Open connects to the database at databaseURL.
func Open(databaseURL string) (*gorm.DB, error) {
	options := []stdlib.OptionOpenDB{stdlib.OptionAfterConnect(registerUUIDType)}
	db, err := gorm.Open(postgres.New(postgres.Config{DSN: databaseURL, OptionOpenDB: options}), &gorm.Config{
		// GORM's log holds query parameters, such as phone numbers and transcripts.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(maxIdleTime)
	return db, nil
}

// registerUUIDType spares pgx from formatting and parsing each uuid.UUID parameter.
func registerUUIDType(_ context.Context, connection *pgx.Conn) error {
	pgxuuid.Register(connection.TypeMap())
	return nil
}

// Close closes the connection pool.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return pool.Close()
}

// Migrate applies the pending migrations. Instances that start together wait
// for each other on an advisory lock.
func Migrate(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	migrator, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := migrator.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// IsConstraintViolation reports whether err violates the named constraint or
// unique index.
func IsConstraintViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.ConstraintName == constraintName
}

// ContainsEncodedNUL reports whether a string in encodedJSON holds a NUL
// character, which PostgreSQL cannot store or compare.
func ContainsEncodedNUL(encodedJSON []byte) bool {
	withoutEscapedBackslashes := bytes.ReplaceAll(encodedJSON, []byte(`\\`), nil)
	return bytes.Contains(withoutEscapedBackslashes, []byte(`\u0000`))
}
