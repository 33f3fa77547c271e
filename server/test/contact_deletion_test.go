package test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/contacts"
	"ringside/server/internal/realtime"
	"ringside/server/test/testenv"
)

func TestDeletingContactDuringChangeOfItsCallDoesNotDeadlock(t *testing.T) {
	t.Parallel()
	client := signUpWithoutSweep(t)
	server, call := client.Server, insertProfiledCall(client, conscientiousLine)
	recomputeProfile(client, call.ContactID, func() {})
	service := contacts.Service{DB: server.DB, Events: realtime.NewHub(server.Redis, server.Settings.Namespace)}
	change := server.DB.Begin()
	defer change.Rollback()
	require.NoError(t, change.Exec("SELECT FROM calls WHERE id = ? FOR NO KEY UPDATE", call.ID).Error)
	deletionErrors := make(chan error, 1)

	go func() { deletionErrors <- service.DeleteContact(t.Context(), client.User.ID, *call.ContactID) }()
	testenv.WaitUntil(t, "the deletion waits for the call's lock", func() bool {
		var waitingCount int64
		require.NoError(t, server.DB.Table("pg_stat_activity").
			Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&waitingCount).Error)
		return waitingCount > 0
	})

	assert.NoError(t, change.Exec("UPDATE calls SET outcome = 'voicemail' WHERE id = ?", call.ID).Error)
	assert.NoError(t, change.Commit().Error)
	assert.NoError(t, <-deletionErrors)
}
