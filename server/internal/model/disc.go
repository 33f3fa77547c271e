package model

// DiscType is one of the four DISC communication styles.
type DiscType string

// The DISC types.
const (
	DiscDominance         DiscType = "D"
	DiscInfluence         DiscType = "I"
	DiscSteadiness        DiscType = "S"
	DiscConscientiousness DiscType = "C"
)
