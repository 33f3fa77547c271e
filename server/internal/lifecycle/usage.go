package lifecycle

import (
	"time"

	"gorm.io/gorm"

	"ringside/server/internal/model"
)

// Usage is how much a user has called on one UTC day.
type Usage struct {
	CallCount   int
	DurationSec int
}

// AddUsage adds to the owner's usage of the day on which call started.
func AddUsage(tx *gorm.DB, call model.Call, usage Usage) error {
	return tx.Exec(`
		INSERT INTO daily_call_usages AS stored (owner_id, day, call_count, duration_sec) VALUES (?, ?, ?, ?)
		ON CONFLICT (owner_id, day) DO UPDATE
		SET call_count = stored.call_count + excluded.call_count,
		    duration_sec = stored.duration_sec + excluded.duration_sec`,
		call.OwnerID, formatStartDay(call), usage.CallCount, usage.DurationSec).Error
}

// GetUsage returns the owner's usage of the day on which call starts.
func GetUsage(tx *gorm.DB, call model.Call) (Usage, error) {
	var usage Usage
	err := tx.Table("daily_call_usages").Where("owner_id = ? AND day = ?", call.OwnerID, formatStartDay(call)).
		Find(&usage).Error
	return usage, err
}

func formatStartDay(call model.Call) string {
	return call.StartedAt.UTC().Format(time.DateOnly)
}
