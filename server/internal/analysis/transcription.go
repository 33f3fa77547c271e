package analysis

import (
	"context"
	"errors"
	"fmt"

	"ringside/server/internal/jobs"
	"ringside/server/internal/lifecycle"
	"ringside/server/internal/model"
	"ringside/server/internal/plaintext"
	"ringside/server/internal/provider"
	"ringside/server/internal/scoring"
)

const (
	maxSegmentLength = 4000
	segmentBatchSize = 500
)

// TranscribePart makes one attempt at the transcript of a recording part.
func (s *Service) TranscribePart(ctx context.Context, payload jobs.Payload) error {
	return s.Lifecycle.RunTask(ctx, payload, lifecycle.Handler{
		Type:    jobs.TranscribePart,
		Timeout: s.Settings.TranscriptionTimeout,
		Work: func(ctx context.Context, call model.Call) (lifecycle.Commit, error) {
			path := provider.BuildPartPath(provider.BuildCallPrefix(call.OwnerID, call.ID), payload.Index)
			segments, err := s.Transcriber.TranscribeAudio(ctx, path)
			isLost := errors.Is(err, provider.ErrObjectNotFound)
			if err != nil && !isLost {
				return nil, fmt.Errorf("transcribe part %d: %w", payload.Index, err)
			}
			return func(change *lifecycle.Change) error {
				return s.storePartTranscript(change, payload.Index, segments, isLost)
			}, nil
		},
		GiveUp: failTranscription,
	})
}

// failTranscription leaves a live call alone: its part gets a new series of
// attempts at hang-up.
func failTranscription(change *lifecycle.Change) error {
	if change.Call.State != model.StateTranscribing {
		return nil
	}
	change.Call.MarkFailed(model.FailureTranscription)
	return change.SchedulePlayback()
}

func (s *Service) storePartTranscript(change *lifecycle.Change, partIndex int, segments []model.Segment, isLost bool) error {
	var part model.RecordingPart
	query := change.Tx.Where("call_id = ? AND part_index = ?", change.Call.ID, partIndex)
	if err := query.Take(&part).Error; err != nil {
		return err
	}
	err := change.Tx.Exec("UPDATE recording_parts SET is_lost = ?, is_transcribed = ? WHERE call_id = ? AND part_index = ?",
		isLost, !isLost, part.CallID, partIndex).Error
	if err != nil {
		return err
	}
	if err := change.Tx.CreateInBatches(buildSegmentRows(*change.Call, part, segments), segmentBatchSize).Error; err != nil {
		return err
	}
	if change.Call.IsActive() {
		return s.scheduleWindowIfDue(change)
	}
	return change.FinishTranscriptIfComplete()
}

// buildSegmentRows moves the Transcriber's segments to the call's timeline. Each
// stays inside its part, so a later part never reorders the segments before it.
func buildSegmentRows(call model.Call, part model.RecordingPart, segments []model.Segment) []model.TranscriptSegment {
	var rows []model.TranscriptSegment
	for _, segment := range segments {
		segment.StartMs = part.StartMs + max(segment.StartMs, 0)
		segment.EndMs = min(part.StartMs+segment.EndMs, part.EndMs)
		segment.Text = plaintext.Clean(segment.Text, maxSegmentLength)
		isKnownSpeaker := segment.Speaker == model.SpeakerRep || segment.Speaker == model.SpeakerContact
		if isKnownSpeaker && segment.Text != "" && segment.StartMs < segment.EndMs {
			rows = append(rows, model.TranscriptSegment{
				CallID: call.ID, OwnerID: call.OwnerID, Segment: segment, HasOpenQuestion: scoring.HasOpenQuestion(segment),
			})
		}
	}
	return rows
}
