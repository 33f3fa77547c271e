package model

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
)

// CoachMode is the kind of answer that a thread gives.
type CoachMode string

// The Coach modes.
const (
	// ModeCoach gives advice.
	ModeCoach CoachMode = "coach"
	// ModeMemory is "Ask my calls", which answers only from transcripts.
	ModeMemory CoachMode = "memory"
)

// MessageRole is the author of a CoachMessage.
type MessageRole string

// The message roles.
const (
	MessageRoleUser      MessageRole = "user"
	MessageRoleAssistant MessageRole = "assistant"
)

// CoachThread is a conversation with Coach.
type CoachThread struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
	Mode    CoachMode
	// CallID is set when the whole thread is about one call.
	CallID *uuid.UUID
	Title  string
	// LastQuery is the retrieval.Query of the latest question, for follow-ups.
	LastQuery json.RawMessage `gorm:"serializer:json"`
	CreatedAt time.Time
	UpdatedAt time.Time

	Messages []CoachMessage `gorm:"foreignKey:ThreadID"`
}

// CoachMessage is a question or an answer.
type CoachMessage struct {
	ID                 uuid.UUID
	ThreadID           uuid.UUID
	Role               MessageRole
	Text               string
	SuggestedQuestions []string `gorm:"serializer:json"`
	CreatedAt          time.Time

	Citations []CoachCitation `gorm:"foreignKey:MessageID"`
}

// CoachCitation is a segment that an answer rests on. Only the reference is
// stored; the other fields are read from the transcript and its call.
type CoachCitation struct {
	MessageID uuid.UUID `gorm:"primaryKey"`
	Position  int       `gorm:"primaryKey;autoIncrement:false"`
	SegmentID uuid.UUID

	CallID        uuid.UUID `gorm:"->"`
	StartMs       int       `gorm:"->"`
	Speaker       Speaker   `gorm:"->"`
	Quote         string    `gorm:"->"`
	ContactName   *string   `gorm:"->"`
	PhoneE164     string    `gorm:"->;column:phone_e164"`
	CallStartedAt time.Time `gorm:"->"`
}
