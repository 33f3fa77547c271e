package retrieval

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/database"
)

// Scope limits a query to some of the user's calls. The zero Scope is all of them.
type Scope struct {
	ContactIDs     []uuid.UUID `json:"contactIds,omitempty"`
	CallIDs        []uuid.UUID `json:"callIds,omitempty"`
	Period         *Period     `json:"period,omitempty"`
	OnlyLatestCall bool        `json:"onlyLatestCall,omitempty"`
}

// selectCalls selects the id and started_at of the user's calls in scope. Every
// segment that is retrieved belongs to one of them.
func selectCalls(db *gorm.DB, userID uuid.UUID, scope Scope) *gorm.DB {
	calls := db.Table("calls")
	if len(scope.ContactIDs) > 0 {
		// OFFSET 0 keeps the planner from comparing each of the user's calls with every ID.
		calls = db.Table("(?) AS calls", db.Raw("SELECT id, owner_id, started_at FROM calls WHERE contact_id = ANY (?) OFFSET 0",
			database.NewArray(scope.ContactIDs)))
	}
	calls = calls.Select("id, started_at").Where("owner_id = ?", userID)
	if len(scope.CallIDs) > 0 {
		calls = calls.Where("id = ANY (?)", database.NewArray(scope.CallIDs))
	}
	if scope.Period != nil {
		calls = limitToPeriod(calls, userID, *scope.Period)
	}
	if scope.OnlyLatestCall {
		calls = calls.Where("EXISTS (SELECT FROM transcript_segments WHERE call_id = calls.id)").
			Order("started_at DESC").Limit(1)
	}
	return calls
}

func limitToPeriod(calls *gorm.DB, userID uuid.UUID, period Period) *gorm.DB {
	if period.SpokenWord == "" {
		return calls.Where("started_at >= ? AND started_at < ?", period.Start, period.End)
	}
	return calls.Where(`((started_at >= ? AND started_at < ?) OR id IN (
		SELECT call_id FROM call_terms WHERE owner_id = ? AND term = (extract_terms(?))[1]))`,
		period.Start, period.End, userID, period.SpokenWord)
}
