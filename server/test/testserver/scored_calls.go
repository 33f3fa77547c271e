package testserver

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
)

// InsertScoredCall stores a ready ten-minute call of the client's user without
// running the pipeline. Every metric but overall is in its good band. Each of
// changes edits the call before it is stored.
func (c *Client) InsertScoredCall(startedAt time.Time, overall int, changes ...func(*model.Call)) model.Call {
	c.T.Helper()
	call := model.Call{
		ID:             uuid.New(),
		OwnerID:        c.User.ID,
		PhoneE164:      "+14155550132",
		Methodology:    model.MethodologyGeneral,
		State:          model.StateReady,
		StartedAt:      startedAt,
		AnsweredAt:     &startedAt,
		NoticePlayedAt: &startedAt,
		EndedAt:        new(startedAt.Add(10 * time.Minute)),
		DurationSec:    600,
		Scorecard: &model.Scorecard{
			TalkRatio: 0.45, QuestionCount: 10, OpenQuestionRatio: new(0.6), QuestionQuality: 80, CommitmentLanguage: 80,
			LongestMonologueSec: 40, RepWordsPerMinute: 150, ResponseLatencyMs: new(800), Overall: overall,
		},
	}
	for _, change := range changes {
		change(&call)
	}
	require.NoError(c.T, c.Server.DB.Create(&call).Error)
	return call
}
