package analysis

import "time"

// Settings holds the values that an entry point may change.
type Settings struct {
	// The timeouts of one attempt at each task.
	TranscriptionTimeout time.Duration
	AnalysisTimeout      time.Duration
	PlaybackTimeout      time.Duration
	// StallTimeout is how long a task may show no progress before it is enqueued again.
	StallTimeout time.Duration
	// WindowSpeechDuration is how much new speech starts the analysis of a window.
	WindowSpeechDuration time.Duration
	// PlaybackSeriesDelay separates two series of attempts at the playback file.
	PlaybackSeriesDelay time.Duration
}

// DefaultSettings returns the production values.
func DefaultSettings() Settings {
	return Settings{
		TranscriptionTimeout: 3 * time.Minute,
		AnalysisTimeout:      10 * time.Minute,
		PlaybackTimeout:      5 * time.Minute,
		StallTimeout:         30 * time.Second,
		WindowSpeechDuration: 3 * time.Minute,
		PlaybackSeriesDelay:  30 * time.Minute,
	}
}
