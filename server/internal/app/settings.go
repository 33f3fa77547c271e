package app

import (
	"time"

	"ringside/server/internal/analysis"
	"ringside/server/internal/auth"
	"ringside/server/internal/calls"
	"ringside/server/internal/coach"
	"ringside/server/internal/ratelimit"
	"ringside/server/internal/worker"
)

// Settings holds the values that an entry point passes in.
type Settings struct {
	// Namespace prefixes every Redis key, queue and channel.
	Namespace      string
	TrustedProxies []string
	// RetryDelays are the delays between the attempts of a background task.
	RetryDelays []time.Duration
	RateLimits  ratelimit.Limits

	Analysis analysis.Settings
	Auth     auth.Settings
	Calls    calls.Settings
	Coach    coach.Settings
	Worker   worker.Settings
}

// DefaultSettings returns the production values.
func DefaultSettings() Settings {
	return Settings{
		Namespace:   "ringside",
		RetryDelays: []time.Duration{10 * time.Second, 60 * time.Second, 300 * time.Second},
		RateLimits:  ratelimit.DefaultLimits,
		Analysis:    analysis.DefaultSettings(),
		Auth:        auth.DefaultSettings(),
		Calls:       calls.DefaultSettings(),
		Coach:       coach.DefaultSettings(),
		Worker:      worker.DefaultSettings(),
	}
}
