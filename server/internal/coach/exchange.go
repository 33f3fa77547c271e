package coach

import (
	"encoding/json"
	"errors"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringside/server/internal/apperror"
	"ringside/server/internal/database"
	"ringside/server/internal/model"
)

// exchange is an answered question that has not been stored yet.
type exchange struct {
	thread      model.CoachThread
	isNewThread bool
	question    Question
	evidence    evidenceSet
	reply       model.CoachMessage
	time        time.Time
}

var errEvidenceDeleted = apperror.New(apperror.CoachBusy, "a transcript was deleted while the answer was written")

// saveExchange stores nothing if a call or the thread was deleted meanwhile, or
// if a concurrent request has stored the same question.
func saveExchange(tx *gorm.DB, exchange exchange) error {
	if err := lockCalls(tx, exchange); err != nil {
		return err
	}
	if err := saveThread(tx, exchange); err != nil {
		return err
	}
	question := model.CoachMessage{
		ID: exchange.question.ID, ThreadID: exchange.thread.ID, Role: model.MessageRoleUser, Text: exchange.question.Text,
		SuggestedQuestions: []string{}, CreatedAt: exchange.time,
	}
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&question)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		err := tx.Take(&model.CoachMessage{}, "id = ? AND thread_id = ?", question.ID, question.ThreadID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return apperror.NewInvalidInput("id", "belongs to a question of another thread")
		}
		return err
	}
	reply := exchange.reply
	reply.ThreadID, reply.CreatedAt = exchange.thread.ID, exchange.time
	err := tx.Create(&reply).Error
	if database.IsConstraintViolation(err, "coach_citations_segment_id_fkey") {
		return errEvidenceDeleted
	}
	return err
}

// lockCalls keeps the subject and every call that the model read, cited or not,
// from being deleted before the commit.
func lockCalls(tx *gorm.DB, exchange exchange) error {
	callIDs := map[uuid.UUID]bool{}
	for _, segment := range exchange.evidence.segments {
		callIDs[segment.CallID] = true
	}
	if exchange.thread.CallID != nil {
		callIDs[*exchange.thread.CallID] = true
	}
	var lockedIDs []uuid.UUID
	err := tx.Model(&model.Call{}).Clauses(clause.Locking{Strength: "KEY SHARE"}).
		Where("id IN ?", slices.Collect(maps.Keys(callIDs))).Pluck("id", &lockedIDs).Error
	switch {
	case err != nil || len(lockedIDs) == len(callIDs):
		return err
	case exchange.thread.CallID != nil:
		return gorm.ErrRecordNotFound
	default:
		return errEvidenceDeleted
	}
}

// saveThread locks the thread, which keeps each answer next to its question. It
// fails with gorm.ErrRecordNotFound when the ID is another user's.
func saveThread(tx *gorm.DB, exchange exchange) error {
	thread := exchange.thread
	if exchange.isNewThread {
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&thread).Error; err != nil {
			return err
		}
	}
	lastQuery, err := json.Marshal(exchange.evidence.query)
	if err != nil {
		return err
	}
	result := tx.Model(&model.CoachThread{}).Where("id = ? AND owner_id = ?", thread.ID, thread.OwnerID).
		Updates(map[string]any{"last_query": string(lastQuery), "updated_at": exchange.time})
	return apperror.RequireAffectedRow(result)
}
