package calls

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/lifecycle"
	"ringside/server/internal/model"
)

// TaggedSegment is a segment with what the transcript marks in it.
type TaggedSegment struct {
	model.TranscriptSegment
	ObjectionType *model.ObjectionType
}

// Gap is a stretch of the recording that was lost.
type Gap struct {
	StartMs int
	EndMs   int
}

// Transcript is what has been transcribed of a call.
type Transcript struct {
	Segments []TaggedSegment
	Gaps     []Gap
}

// GetTranscript returns the transcript of the user's call.
func (s *Service) GetTranscript(ctx context.Context, userID, callID uuid.UUID) (Transcript, error) {
	var transcript Transcript
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		call, err := takeCall(tx.Preload("Objections"), userID, callID)
		if err != nil {
			return err
		}
		parts, err := lifecycle.ListParts(tx, callID)
		if err != nil {
			return err
		}
		transcript.Gaps = findGaps(parts)
		transcript.Segments, err = scanSegments(tx, callID)
		tagObjections(transcript.Segments, call.Objections)
		return err
	}, snapshotOptions)
	return transcript, err
}

// scanSegments scans into the driver's own types, because GORM's reflection
// would be most of the time that a long transcript takes.
func scanSegments(tx *gorm.DB, callID uuid.UUID) ([]TaggedSegment, error) {
	rows, err := lifecycle.SelectSegments(tx, callID).Select("id, speaker, start_ms, end_ms, text, has_open_question").Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	var segments []TaggedSegment
	var segment TaggedSegment
	var speaker string
	var startMs, endMs int64
	for rows.Next() {
		if err := rows.Scan(&segment.ID, &speaker, &startMs, &endMs, &segment.Text, &segment.HasOpenQuestion); err != nil {
			return nil, err
		}
		segment.Speaker, segment.StartMs, segment.EndMs = model.Speaker(speaker), int(startMs), int(endMs)
		segments = append(segments, segment)
	}
	return segments, rows.Err()
}

func tagObjections(segments []TaggedSegment, objections []model.Objection) {
	objectionTypesByStartMs := map[int]*model.ObjectionType{}
	for _, objection := range objections {
		objectionTypesByStartMs[objection.StartMs] = &objection.Type
	}
	for index, segment := range segments {
		if segment.Speaker == model.SpeakerContact {
			segments[index].ObjectionType = objectionTypesByStartMs[segment.StartMs]
		}
	}
}

// findGaps joins adjacent lost parts into one gap.
func findGaps(parts []model.RecordingPart) []Gap {
	var gaps []Gap
	for _, part := range parts {
		switch {
		case !part.IsLost || part.StartMs == part.EndMs:
		case len(gaps) > 0 && gaps[len(gaps)-1].EndMs == part.StartMs:
			gaps[len(gaps)-1].EndMs = part.EndMs
		default:
			gaps = append(gaps, Gap{StartMs: part.StartMs, EndMs: part.EndMs})
		}
	}
	return gaps
}
