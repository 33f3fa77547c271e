package auth

import "time"

// AnyEmailDomain in SignUpEmailDomains opens sign-up to everyone.
const AnyEmailDomain = "*"

// Settings holds the values that an entry point may change.
type Settings struct {
	// TokenSecret signs tokens and derives mailed codes.
	TokenSecret []byte
	// SignUpEmailDomains lists the domains that may create an account. Empty allows none.
	SignUpEmailDomains []string
	BcryptCost         int

	AccessTokenLifetime time.Duration
	// RefreshTokenLifetime is how long a device stays signed in without use.
	RefreshTokenLifetime time.Duration

	CodeLifetime time.Duration
	// CodesPerDay limits the codes per email and purpose. It bounds both the mail
	// that a stranger can cause and the guesses that new codes would allow.
	CodesPerDay int
	// StalledMailTimeout is how long a code may stay unsent before it is enqueued again.
	StalledMailTimeout time.Duration
}

// DefaultSettings returns the production values.
func DefaultSettings() Settings {
	return Settings{
		BcryptCost:           12,
		AccessTokenLifetime:  15 * time.Minute,
		RefreshTokenLifetime: 60 * 24 * time.Hour,
		CodeLifetime:         15 * time.Minute,
		CodesPerDay:          20,
		StalledMailTimeout:   2 * time.Minute,
	}
}
