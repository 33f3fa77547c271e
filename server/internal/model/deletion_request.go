package model

import (
	"time"

	"github.com/google/uuid"
)

// DeletionStatus says whether erasure has finished.
type DeletionStatus string

// The deletion statuses.
const (
	DeletionRequested DeletionStatus = "requested"
	DeletionDone      DeletionStatus = "done"
)

// DeletionRequest is all that remains of an erased user. It holds no personal data.
type DeletionRequest struct {
	ID          uuid.UUID `gorm:"default:gen_random_uuid()"`
	UserID      uuid.UUID
	Status      DeletionStatus
	RequestedAt time.Time
	CompletedAt *time.Time
}
