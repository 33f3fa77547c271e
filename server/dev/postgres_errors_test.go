package main

import (
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
)

func TestExplainPostgresErrorNamesTheFix(t *testing.T) {
	for expected, err := range map[string]error{
		"createuser --createdb sam":     &pgconn.PgError{Code: codeInvalidAuthorization},
		`ALTER ROLE "sam" CREATEDB`:     &pgconn.PgError{Code: codeInsufficientPrivilege},
		"sudo service postgresql start": &pgconn.ConnectError{},
	} {
		assert.ErrorContains(t, explainPostgresError(err, "sam"), expected)
	}
}
