package disc

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringside/server/internal/lifecycle"
	"ringside/server/internal/model"
)

const (
	attemptTimeout = 4 * time.Minute
	// leaseDuration is how long after its start an attempt counts as lost.
	leaseDuration = attemptTimeout + time.Minute
	// restartDelay is how long after a failed series a read starts another.
	restartDelay = 15 * time.Minute
)

func selectDueRecomputations(db *gorm.DB) *gorm.DB {
	return db.Where("failed_at IS NULL AND due_at <= now()")
}

// claimAttempt counts and leases an attempt. It returns false when none is due,
// which makes a duplicate task harmless.
func claimAttempt(db *gorm.DB, contactID uuid.UUID) (model.DiscRecomputation, bool, error) {
	var attempt model.DiscRecomputation
	result := selectDueRecomputations(db).Model(&attempt).Clauses(clause.Returning{}).
		Where("contact_id = ?", contactID).
		Updates(map[string]any{"attempt_count": gorm.Expr("attempt_count + 1"), "due_at": lifecycle.AddToNow(leaseDuration)})
	return attempt, result.RowsAffected > 0, result.Error
}

// selectAttempt matches nothing once the contact's calls have changed again.
func selectAttempt(db *gorm.DB, attempt model.DiscRecomputation) *gorm.DB {
	return db.Model(&model.DiscRecomputation{}).
		Where("contact_id = ? AND revision = ?", attempt.ContactID, attempt.Revision)
}

func scheduleRetry(db *gorm.DB, attempt model.DiscRecomputation, delay time.Duration) error {
	return selectAttempt(db, attempt).Update("due_at", lifecycle.AddToNow(delay)).Error
}

func failRecomputation(db *gorm.DB, attempt model.DiscRecomputation) error {
	return selectAttempt(db, attempt).Update("failed_at", gorm.Expr("now()")).Error
}

func restartFailedRecomputation(db *gorm.DB, contactID uuid.UUID) error {
	return db.Model(&model.DiscRecomputation{}).
		Where("contact_id = ? AND failed_at < ?", contactID, lifecycle.AddToNow(-restartDelay)).
		Updates(map[string]any{"attempt_count": 0, "due_at": gorm.Expr("now()"), "failed_at": nil}).Error
}
