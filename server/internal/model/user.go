// Package model holds the GORM structs, their enums and the call state machine.
package model

import (
	"time"

	"github.com/google/uuid"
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
	CreatedAt         time.Time
}
