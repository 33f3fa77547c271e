package test

import (
	"fmt"
	"os"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/database"
	"ringside/server/internal/openapi"
	"ringside/server/migrations"
	"ringside/server/test/testserver"
)

// signInAfterUpgrade stores the fixture of a released schema version, applies the
// later migrations and returns the client of the fixture's user.
func signInAfterUpgrade(t *testing.T, version int64) *testserver.Client {
	t.Helper()
	server := testserver.Prepare(t, func(config *testserver.Config) { config.Clock = clockwork.NewFakeClockAt(insightsNow) })
	pool, err := server.DB.DB()
	require.NoError(t, err)
	migrator, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = migrator.DownTo(t.Context(), version)
	require.NoError(t, err)
	fixture, err := os.ReadFile(fmt.Sprintf("testdata/schema_%d.sql", version))
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), string(fixture))
	require.NoError(t, err)

	require.NoError(t, database.Migrate(t.Context(), server.DB))
	server.RunInstance()
	return server.NewSignedInClient(server.AttemptSignIn("released@example.com", "stored by release"))
}

func TestUpgradeFromSchema10(t *testing.T) {
	t.Parallel()
	client := signInAfterUpgrade(t, 10)

	t.Run("every call is listed", func(t *testing.T) {
		assert.Len(t, testserver.Decode[openapi.CallPage](client.BindTest(t).Get("/calls")).Items, 3)
	})

	t.Run("the counted calls are in the trends", func(t *testing.T) {
		assert.Equal(t, map[string]float64{"2026-03-05": 50, "2026-03-06": 60}, getOverallByDate(client.BindTest(t)))
	})

	t.Run("the counted calls are in the top objections", func(t *testing.T) {
		assert.Equal(t, []openapi.ObjectionCount{{Type: "price", Count: 2}}, getWeekInsights(client.BindTest(t)).TopObjections)
	})
}
