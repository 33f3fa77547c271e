package coach

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
	"ringside/server/internal/scoring"
)

const (
	recentCallCount         = 100
	recentObjectionsPerType = 3
)

// RecentObjection is an objection with its call.
type RecentObjection struct {
	model.Objection
	CallStartedAt time.Time
	ContactName   *string
}

// ListRecentObjections returns the latest objections of each type in the user's
// recent counted calls, newest first and without repeated quotes.
func (s *Service) ListRecentObjections(ctx context.Context, userID uuid.UUID) ([]RecentObjection, error) {
	var objections []RecentObjection
	err := s.DB.WithContext(ctx).Raw(`
		WITH recent_calls AS (
			SELECT id, contact_id, started_at FROM calls WHERE owner_id = ? AND is_counted ORDER BY started_at DESC LIMIT ?
		), distinct_quotes AS (
			SELECT DISTINCT ON (type, quote) objections.*, contact_id, started_at AS call_started_at
			FROM recent_calls JOIN objections ON call_id = recent_calls.id ORDER BY type, quote, started_at DESC
		), numbered AS (
			SELECT *, row_number() OVER (PARTITION BY type ORDER BY call_started_at DESC, start_ms) AS number
			FROM distinct_quotes
		)
		SELECT numbered.*, contacts.name AS contact_name FROM numbered LEFT JOIN contacts ON contacts.id = contact_id
		WHERE number <= ? ORDER BY call_started_at DESC, start_ms`,
		userID, recentCallCount, recentObjectionsPerType).Scan(&objections).Error
	return objections, err
}

// PracticeResponse is a rep's typed response to an objection.
type PracticeResponse struct {
	ObjectionType model.ObjectionType
	Objection     string
	Response      string
	// ContactID selects the DISC type to grade for. An unknown contact has none.
	ContactID *uuid.UUID
}

// GradeResponse has the Analyst grade a response for the user's methodology.
func (s *Service) GradeResponse(ctx context.Context, userID uuid.UUID, practice PracticeResponse) (provider.Grade, error) {
	if strings.TrimSpace(practice.Response) == "" {
		return provider.Grade{}, apperror.NewInvalidInput("response", "must not be blank")
	}
	db := s.DB.WithContext(ctx)
	var user model.User
	err := db.Take(&user, userID).Error
	if err != nil {
		return provider.Grade{}, err
	}
	request := provider.GradeRequest{
		Methodology: user.Methodology, ObjectionType: practice.ObjectionType,
		Objection: practice.Objection, Response: practice.Response,
	}
	if practice.ContactID != nil {
		if request.DiscType, err = findDiscType(db, userID, *practice.ContactID); err != nil {
			return provider.Grade{}, err
		}
	}
	if err := s.Limiter.CountModelRequest(ctx, userID); err != nil {
		return provider.Grade{}, err
	}
	grade, err := requestModel(ctx, s.Settings.Timeout, s.Analyst.GradeResponse, request)
	return provider.Grade{
		Score:          scoring.ClampScore(grade.Score),
		Feedback:       cleanText(grade.Feedback, maxAnswerLength),
		BetterResponse: cleanText(grade.BetterResponse, maxAnswerLength),
	}, err
}
