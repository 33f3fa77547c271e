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
	var call model.Call
	var segments []model.TranscriptSegment
	var parts []model.RecordingPart
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if call, err = takeCall(tx.Preload("Objections"), userID, callID); err != nil {
			return err
		}
		if parts, err = lifecycle.ListParts(tx, callID); err != nil {
			return err
		}
		return lifecycle.SelectSegments(tx, callID).
			Select("id, speaker, start_ms, end_ms, text, has_open_question").Find(&segments).Error
	}, snapshotOptions)
	return Transcript{Segments: tagSegments(segments, call.Objections), Gaps: findGaps(parts)}, err
}

func tagSegments(segments []model.TranscriptSegment, objections []model.Objection) []TaggedSegment {
	objectionTypesByStartMs := map[int]*model.ObjectionType{}
	for _, objection := range objections {
		objectionTypesByStartMs[objection.StartMs] = &objection.Type
	}
	tagged := make([]TaggedSegment, len(segments))
	for index, segment := range segments {
		tagged[index].TranscriptSegment = segment
		if segment.Speaker == model.SpeakerContact {
			tagged[index].ObjectionType = objectionTypesByStartMs[segment.StartMs]
		}
	}
	return tagged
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
