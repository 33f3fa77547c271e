package model

import (
	"time"

	"github.com/google/uuid"
)

// AuthSession is one sign-in on one installation. Deleting it revokes its tokens.
type AuthSession struct {
	ID             uuid.UUID `gorm:"default:gen_random_uuid()"`
	UserID         uuid.UUID
	InstallationID uuid.UUID
	DeviceName     string
	// LastUsedTokenID is the refresh token that was exchanged last. That token
	// and its direct successors are the valid ones.
	LastUsedTokenID uuid.UUID
	CreatedAt       time.Time
	LastUsedAt      time.Time
}

// SocialIdentity links an account at an identity provider to a user.
type SocialIdentity struct {
	Issuer  string `gorm:"primaryKey"`
	Subject string `gorm:"primaryKey"`
	UserID  uuid.UUID
}

// CodePurpose is what a mailed code allows.
type CodePurpose string

// The purposes of a mailed code.
const (
	PurposeVerifyEmail   CodePurpose = "verify_email"
	PurposeResetPassword CodePurpose = "reset_password"
)

// EmailCode is a request for a mailed code. The digits are derived from ID and
// the token secret, so neither PostgreSQL nor Redis holds them.
type EmailCode struct {
	ID          uuid.UUID
	EmailDigest []byte
	Purpose     CodePurpose
	// UserID is nil for an unregistered email. Such a row is stored and counted
	// like any other, so that response times are equal, but it is never mailed.
	UserID       *uuid.UUID
	AttemptCount int
	EnqueuedAt   time.Time
	SentAt       *time.Time
	ExpiresAt    time.Time
}
