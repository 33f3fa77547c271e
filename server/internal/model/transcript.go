package model

import "github.com/google/uuid"

// Speaker is one side of a call.
type Speaker string

// The speakers.
const (
	SpeakerRep     Speaker = "rep"
	SpeakerContact Speaker = "contact"
)

// Segment is one stretch of one speaker's speech.
type Segment struct {
	Speaker Speaker `json:"speaker"`
	StartMs int     `json:"startMs"`
	EndMs   int     `json:"endMs"`
	Text    string  `json:"text"`
}

// TranscriptSegment is a stored Segment, timed from the start of the recording.
type TranscriptSegment struct {
	ID     uuid.UUID `gorm:"default:gen_random_uuid()"`
	CallID uuid.UUID
	// OwnerID repeats the call's owner so that search needs no join.
	OwnerID uuid.UUID
	Segment
	// HasOpenQuestion is true only for a segment of the rep.
	HasOpenQuestion bool
}

// RecordingPart is one stretch of a call's recording, timed from its start.
type RecordingPart struct {
	CallID    uuid.UUID `gorm:"primaryKey"`
	PartIndex int       `gorm:"primaryKey;autoIncrement:false"`
	StartMs   int
	EndMs     int
	// IsLost is true when the audio never reached the object store.
	IsLost        bool
	IsTranscribed bool
}

// IsPending reports whether the part still needs a transcription.
func (p RecordingPart) IsPending() bool {
	return !p.IsLost && !p.IsTranscribed
}
