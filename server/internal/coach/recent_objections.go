package coach

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ringside/server/internal/model"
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
