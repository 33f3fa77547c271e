package calls

import "time"

// Settings holds the values that an entry point may change.
type Settings struct {
	RequiresVerifiedEmail bool
	// AllowedRegions lists the ISO regions that may be dialled.
	AllowedRegions []string
	// AllowsAnyNumber turns off the region and premium-rate checks.
	AllowsAnyNumber bool
	// The limits per user and UTC day.
	CallsPerDay   int
	MinutesPerDay int
	// MaxLiveCalls limits the calls that one instance carries.
	MaxLiveCalls int

	// TimeLimit is the longest call, from the answer.
	TimeLimit time.Duration
	// NoticeTimeout is how long the provider may take to report the first notice.
	NoticeTimeout time.Duration
	// PollInterval is how often an instance renews its leases and looks for a
	// committed hang-up, discard or deletion.
	PollInterval time.Duration
	// LeaseDuration is how long an instance may stay silent before its calls are recovered.
	LeaseDuration time.Duration
	// DrainTimeout is how long a shutdown lets live calls go on.
	DrainTimeout time.Duration
	// LatePartTimeout is how long after the end an unreported part counts as lost.
	LatePartTimeout time.Duration
	// PurgeRepeatDelay is when a storage purge runs again, for the uploads that
	// were in flight. It exceeds the timeouts of part and playback uploads.
	PurgeRepeatDelay time.Duration
	// PurgeRetryDelay separates two attempts at a storage purge.
	PurgeRetryDelay time.Duration

	AudioAddressLifetime time.Duration
	// RecordingRetention is how long audio is kept. Zero keeps it for ever.
	RecordingRetention time.Duration
}

// DefaultSettings returns the production values.
func DefaultSettings() Settings {
	return Settings{
		RequiresVerifiedEmail: true,
		CallsPerDay:           400,
		MinutesPerDay:         720,
		MaxLiveCalls:          200,
		TimeLimit:             2 * time.Hour,
		NoticeTimeout:         time.Minute,
		PollInterval:          time.Second,
		LeaseDuration:         30 * time.Second,
		DrainTimeout:          2*time.Hour + 5*time.Minute,
		LatePartTimeout:       150 * time.Second,
		PurgeRepeatDelay:      6 * time.Minute,
		PurgeRetryDelay:       time.Minute,
		AudioAddressLifetime:  15 * time.Minute,
	}
}
