// Package model holds the GORM structs, their enums and the call state machine.
package model

import (
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"

	"ringside/server/internal/plaintext"
)

// Role is a user's function in a team.
type Role string

// The roles.
const (
	RoleRep  Role = "rep"
	RoleLead Role = "lead"
)

// User is an account.
type User struct {
	ID              uuid.UUID `gorm:"default:gen_random_uuid()"`
	AuthSubject     string
	Email           string
	EmailVerifiedAt *time.Time
	PasswordHash    string
	DisplayName     string
	// Role is the choice made in Onboarding. Only TeamRole grants permissions.
	Role              Role        `gorm:"default:rep"`
	Methodology       Methodology `gorm:"default:general"`
	Region            *string
	ConsentAcceptedAt *time.Time
	TeamID            *uuid.UUID
	TeamRole          *Role
	TeamJoinedAt      *time.Time
	// IsDisabled is true from "Delete my data" until erasure removes the row.
	IsDisabled bool
	CreatedAt  time.Time
}

// NormalizeEmail returns text as it is stored and compared, and whether it is
// one bare address with a dotted domain.
func NormalizeEmail(text string) (email string, isValid bool) {
	email = strings.ToLower(strings.TrimSpace(text))
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	return email, err == nil && address.Address == email && strings.Contains(domain, ".")
}

// NormalizeDisplayName returns text on one line, cut to 80 characters.
func NormalizeDisplayName(text string) string {
	const maxLength = 80
	return plaintext.Truncate(plaintext.CollapseSpace(text), maxLength)
}
