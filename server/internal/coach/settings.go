package coach

import "time"

// Settings holds the values that an entry point may change.
type Settings struct {
	// Timeout limits an answer or a grade, after which it fails with CoachBusy.
	Timeout time.Duration
}

// DefaultSettings returns the production values.
func DefaultSettings() Settings {
	return Settings{Timeout: 30 * time.Second}
}
