package coach

// Settings holds the values that an entry point may change.
type Settings struct {
}

// DefaultSettings returns the production values.
func DefaultSettings() Settings {
	return Settings{}
}
