package main

import (
	"time"

	"golang.org/x/crypto/bcrypt"

	"ringside/server/internal/app"
	"ringside/server/internal/auth"
	"ringside/server/internal/ratelimit"
)

const scratchRateLimit = 1_000_000

func newSettings(namespace string, isScratch bool, services *services) app.Settings {
	settings := app.DefaultSettings()
	settings.Namespace = namespace
	settings.RetryDelays = []time.Duration{2 * time.Second, 4 * time.Second, 8 * time.Second}
	settings.Auth.TokenSecret = []byte("a token secret that only development uses")
	settings.Auth.SignUpEmailDomains = []string{auth.AnyEmailDomain}
	settings.Calls.DrainTimeout = 0
	settings.Worker.ShutdownTimeout = 2 * time.Second
	settings.Calls.AllowedRegions = services.allowedRegions
	if services.allowedRegions == nil {
		settings.Calls.RequiresVerifiedEmail = false
		settings.Calls.AllowsAnyNumber = true
	}
	if isScratch {
		settings.RetryDelays = []time.Duration{time.Millisecond, time.Millisecond, time.Millisecond}
		settings.Worker.SweepInterval = time.Second
		settings.Auth.BcryptCost = bcrypt.MinCost
		settings.Calls.PurgeRepeatDelay = time.Second
		settings.RateLimits = ratelimit.Limits{
			AttemptsPerAccountPerMinute: scratchRateLimit,
			AttemptsPerAddressPerMinute: scratchRateLimit,
			ModelRequestsPerMinute:      scratchRateLimit,
			ModelRequestsPerDay:         scratchRateLimit,
			InvitesPerDay:               scratchRateLimit,
		}
	}
	return settings
}
