package calls

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/database"
	"ringside/server/internal/model"
)

// Filter narrows a list of calls. A nil field matches every call.
type Filter struct {
	Status    *model.CallStatus
	ContactID *uuid.UUID
	// ObjectionType matches only calls that count in averages.
	ObjectionType *model.ObjectionType
	StartedAfter  *time.Time
}

// ListCalls returns a page of the user's calls with their summaries, newest first.
func (s *Service) ListCalls(
	ctx context.Context, userID uuid.UUID, filter Filter, page database.PageRequest,
) (database.Page[model.Call], error) {
	query := preloadSummary(s.DB.WithContext(ctx)).Where("owner_id = ?", userID)
	if filter.Status != nil {
		query = query.Where("status = ?", filter.Status)
	}
	if filter.ContactID != nil {
		query = query.Where("contact_id = ?", filter.ContactID)
	}
	if filter.ObjectionType != nil {
		query = query.Where("is_counted AND EXISTS (SELECT FROM objections WHERE call_id = calls.id AND type = ?)",
			filter.ObjectionType)
	}
	if filter.StartedAfter != nil {
		query = query.Where("started_at >= ?", filter.StartedAfter)
	}
	return database.FindNewestFirst(query, page, "started_at", "id", func(call model.Call) database.TimePosition {
		return database.TimePosition{Time: call.StartedAt, ID: call.ID}
	})
}

// GetCall returns the user's call with its summary.
func (s *Service) GetCall(ctx context.Context, userID, callID uuid.UUID) (model.Call, error) {
	return takeCall(preloadSummary(s.DB.WithContext(ctx)), userID, callID)
}

// FindActiveCall returns the user's dialing or live call, or nil.
func (s *Service) FindActiveCall(ctx context.Context, userID uuid.UUID) (*model.Call, error) {
	var call model.Call
	result := selectActiveCall(preloadSummary(s.DB.WithContext(ctx)), userID).Find(&call)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &call, nil
}

func (s *Service) findCall(ctx context.Context, userID, callID uuid.UUID) (model.Call, error) {
	return takeCall(s.DB.WithContext(ctx), userID, callID)
}

func takeCall(db *gorm.DB, userID, callID uuid.UUID) (model.Call, error) {
	var call model.Call
	err := db.Take(&call, "id = ? AND owner_id = ?", callID, userID).Error
	return call, err
}

// selectActiveCall spells out the states so that calls_one_active_key serves it.
func selectActiveCall(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Where("owner_id = ? AND state IN ('dialing', 'live')", userID)
}

// preloadSummary loads what a list shows of a call's associations.
func preloadSummary(db *gorm.DB) *gorm.DB {
	return db.Preload("Contact", selectColumns("id, name, company")).Preload("Scorecard", selectColumns("call_id, overall")).
		Preload("Objections", selectColumns("call_id, type"), sortObjections)
}

func selectColumns(columns string) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB { return db.Select(columns) }
}

func sortObjections(db *gorm.DB) *gorm.DB {
	return db.Order("start_ms, type")
}
