package retrieval_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
)

func TestIndexAddsSegmentsOfLaterPart(t *testing.T) {
	thread := newThread(t)
	callID := thread.insertCall(newCall("", "", "contact: Nine trucks."))
	later := model.TranscriptSegment{CallID: callID, OwnerID: thread.user.ID, Segment: model.Segment{StartMs: 9000, Text: "Ten trucks."}}
	require.NoError(t, thread.db.Create(&later).Error)

	assert.Equal(t, []string{"Nine trucks.", "Ten trucks."}, thread.retrieveTexts("trucks"))
}

func TestIndexKeepsNoTermAfterDeletion(t *testing.T) {
	for _, table := range []string{"transcript_segments", "calls", "users"} {
		t.Run(table, func(t *testing.T) {
			thread := newThread(t, danaCall)

			require.NoError(t, thread.db.Exec("DELETE FROM "+table).Error)

			var actualTerms []string
			require.NoError(t, thread.db.Table("call_terms").Pluck("term", &actualTerms).Error)
			assert.Empty(t, actualTerms)
		})
	}
}
