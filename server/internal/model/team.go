package model

import (
	"time"

	"github.com/google/uuid"
)

// Team is a group of users with at least one lead.
type Team struct {
	ID        uuid.UUID `gorm:"default:gen_random_uuid()"`
	Name      string
	CreatedBy uuid.UUID
	CreatedAt time.Time

	Members []User
}

// InviteStatus says whether an invite can be redeemed.
type InviteStatus string

// The invite statuses. InviteExpired is derived from ExpiresAt and never stored.
const (
	InvitePending  InviteStatus = "pending"
	InviteAccepted InviteStatus = "accepted"
	InviteExpired  InviteStatus = "expired"
	InviteRevoked  InviteStatus = "revoked"
)

// Invite is a single-use code that lets the owner of Email join a team.
type Invite struct {
	ID               uuid.UUID `gorm:"default:gen_random_uuid()"`
	TeamID           uuid.UUID
	InvitedBy        uuid.UUID
	Email            string
	Code             string
	Status           InviteStatus
	ExpiresAt        time.Time
	MailDueAt        *time.Time
	MailAttemptCount int
}

// GetStatus returns the invite's status at the given time.
func (i Invite) GetStatus(now time.Time) InviteStatus {
	if i.Status == InvitePending && !now.Before(i.ExpiresAt) {
		return InviteExpired
	}
	return i.Status
}

// SharedInsight is a lead's note to the team about one of the lead's own calls.
type SharedInsight struct {
	ID             uuid.UUID `gorm:"default:gen_random_uuid()"`
	TeamID         uuid.UUID
	AuthorID       uuid.UUID
	CallID         uuid.UUID
	SegmentStartMs *int
	// Excerpt is a copy, so that reading the feed touches no transcript.
	Excerpt   *Segment `gorm:"serializer:json"`
	Note      string
	CreatedAt time.Time

	Author User
}
