package model

import (
	"time"

	"github.com/google/uuid"
)

// DiscType is one of the four DISC communication styles.
type DiscType string

// The DISC types.
const (
	DiscDominance         DiscType = "D"
	DiscInfluence         DiscType = "I"
	DiscSteadiness        DiscType = "S"
	DiscConscientiousness DiscType = "C"
)

// DiscTypes lists every DiscType, in the order of the acronym.
var DiscTypes = []DiscType{DiscDominance, DiscInfluence, DiscSteadiness, DiscConscientiousness}

// DiscConfidence says how many calls support a profile.
type DiscConfidence string

// The confidence levels.
const (
	ConfidenceLow    DiscConfidence = "low"
	ConfidenceMedium DiscConfidence = "medium"
	ConfidenceHigh   DiscConfidence = "high"
)

// DiscProfile is a contact's communication style. D, I, S and C sum to 100.
type DiscProfile struct {
	ContactID      uuid.UUID `gorm:"primaryKey"`
	D, I, S, C     int
	PrimaryType    DiscType
	Confidence     DiscConfidence
	Phrases        []string    `gorm:"serializer:json"`
	BasedOnCallIDs []uuid.UUID `gorm:"column:based_on_call_ids;serializer:json"`
	UpdatedAt      time.Time
}

// DiscRecomputation records that a contact's profile is behind its calls. A
// trigger on the calls table writes it.
type DiscRecomputation struct {
	ContactID uuid.UUID `gorm:"primaryKey"`
	// Revision changes with the contact's calls.
	Revision     uuid.UUID
	AttemptCount int
	DueAt        time.Time
	// FailedAt is set when no attempt remains.
	FailedAt *time.Time
}
