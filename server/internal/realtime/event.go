// Package realtime tells connected apps what changed, across instances.
package realtime

import "github.com/google/uuid"

// EventType is a value of EventType in openapi.yaml.
type EventType string

// The event types.
const (
	Connected       EventType = "connected"
	Heartbeat       EventType = "heartbeat"
	CallUpdated     EventType = "call_updated"
	CallReady       EventType = "call_ready"
	CallDeleted     EventType = "call_deleted"
	TalkTimeChanged EventType = "talk_time"
	ContactsUpdated EventType = "contacts_updated"
	DiscUpdated     EventType = "disc_updated"
	UserUpdated     EventType = "user_updated"
	TeamUpdated     EventType = "team_updated"
)

// Event is the Event schema of openapi.yaml.
type Event struct {
	Type      EventType  `json:"type"`
	CallID    *uuid.UUID `json:"callId,omitempty"`
	ContactID *uuid.UUID `json:"contactId,omitempty"`
	TalkTime  *TalkTime  `json:"talkTime,omitempty"`
}

// TalkTime is the live talk time of a call.
type TalkTime struct {
	RepMs           int  `json:"repMs"`
	ContactMs       int  `json:"contactMs"`
	MonologueMs     int  `json:"monologueMs"`
	IsLongMonologue bool `json:"isLongMonologue"`
}
