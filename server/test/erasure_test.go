package test

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

// dumpTables returns the rows, as text, of each table that the schema lists.
func dumpTables(t *testing.T, server *testserver.Server) map[string][]string {
	var tableNames []string
	err := server.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version'").
		Scan(&tableNames).Error
	require.NoError(t, err)
	tables := map[string][]string{}
	for _, name := range tableNames {
		var rows []string
		require.NoError(t, server.DB.Raw("SELECT entry::text FROM "+name+" AS entry ORDER BY 1").Scan(&rows).Error)
		tables[name] = rows
	}
	return tables
}

func partitionTableNames(tables map[string][]string) (filledNames, emptyNames []string) {
	for _, name := range slices.Sorted(maps.Keys(tables)) {
		if len(tables[name]) > 0 {
			filledNames = append(filledNames, name)
		} else {
			emptyNames = append(emptyNames, name)
		}
	}
	return filledNames, emptyNames
}

// hasTaskWithID reports whether a task in any state, running ones included, holds id.
func hasTaskWithID(t *testing.T, server *testserver.Server, id uuid.UUID) bool {
	keys, err := server.Redis.Keys(t.Context(), "asynq:{"+server.Settings.Namespace+":*}:t:*").Result()
	require.NoError(t, err)
	return slices.ContainsFunc(keys, func(key string) bool {
		return strings.Contains(server.Redis.HGet(t.Context(), key, "msg").Val(), id.String())
	})
}

func waitUntilUserIsErased(t *testing.T, client *testserver.Client) {
	testenv.WaitUntil(t, "the deletion request is done", func() bool {
		var request model.DeletionRequest
		require.NoError(t, client.Server.DB.Take(&request, "user_id = ?", client.User.ID).Error)
		return request.Status == model.DeletionDone
	})
}

func TestErasureScenarioFillsEveryTableButThoseThatErasureOrATransactionWrites(t *testing.T) {
	t.Parallel()
	scenario := startErasureScenario(t)

	_, actual := partitionTableNames(dumpTables(t, scenario.server))

	assert.Equal(t, []string{"deletion_requests", "scorecard_changes", "storage_purges"}, actual)
	assert.NotEmpty(t, scenario.server.ListObjectPaths())
	assert.True(t, hasTaskWithID(t, scenario.server, scenario.client.User.ID))
}

func TestErasingUserDuringAnalysisLeavesOnlyTheDeletionRequest(t *testing.T) {
	t.Parallel()
	scenario := startErasureScenario(t)
	server, client := scenario.server, scenario.client

	client.Delete("/me").RequireSuccess()

	waitUntilUserIsErased(t, client)
	scenario.resumeAnalyst()
	testenv.WaitUntil(t, "no task holds the user's ID", func() bool { return !hasTaskWithID(t, server, client.User.ID) })
	server.WaitForPurges()
	actual, _ := partitionTableNames(dumpTables(t, server))
	assert.Equal(t, []string{"deletion_requests"}, actual)
	assert.Empty(t, server.ListObjectPaths())
}

func TestDeletingCallsDuringAnalysisLeavesOnlyAccountTables(t *testing.T) {
	t.Parallel()
	scenario := startErasureScenario(t)
	server, client := scenario.server, scenario.client
	var callIDs []uuid.UUID
	require.NoError(t, server.DB.Model(&model.Call{}).Pluck("id", &callIDs).Error)

	for _, callID := range callIDs {
		client.Delete("/calls/%s", callID).RequireSuccess()
	}

	scenario.resumeAnalyst()
	server.WaitForPurges()
	testenv.WaitUntil(t, "no task or DISC recomputation remains", func() bool {
		return !hasTaskWithID(t, server, client.User.ID) && len(dumpTables(t, server)["disc_recomputations"]) == 0
	})
	expected := []string{
		"auth_sessions", "blocked_numbers", "contacts", "daily_call_usages", "email_codes",
		"invites", "social_identities", "teams", "users",
	}
	actual, _ := partitionTableNames(dumpTables(t, server))
	assert.Equal(t, expected, actual)
	assert.Empty(t, server.ListObjectPaths())
}

func TestDeletingOneCallLeavesNothingThatHoldsItsID(t *testing.T) {
	t.Parallel()
	scenario := startErasureScenario(t)
	server, callID := scenario.server, scenario.readyCallID

	scenario.client.Delete("/calls/%s", callID).RequireSuccess()

	scenario.resumeAnalyst()
	testenv.WaitUntil(t, "no task or purge holds the call's ID", func() bool {
		return !hasTaskWithID(t, server, callID) && len(dumpTables(t, server)["storage_purges"]) == 0
	})
	tables := dumpTables(t, server)
	for name, rows := range tables {
		assert.NotContains(t, strings.Join(rows, "\n"), callID.String(), "table %s", name)
	}
	assert.NotContains(t, strings.Join(server.ListObjectPaths(), "\n"), callID.String())
	assert.Len(t, tables["calls"], 3)
}
