package main

import (
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/pgconn"
)

// The SQLSTATE codes of a missing prerequisite.
const (
	codeInvalidAuthorization  = "28000"
	codeInvalidPassword       = "28P01"
	codeUnknownDatabase       = "3D000"
	codeInsufficientPrivilege = "42501"
)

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
