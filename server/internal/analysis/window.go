package analysis

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringside/server/internal/jobs"
	"ringside/server/internal/lifecycle"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

// analysisWindow holds the findings on the segments that start before EndMs.
type analysisWindow struct {
	CallID   uuid.UUID `gorm:"primaryKey"`
	EndMs    int
	Findings provider.WindowAnalysis `gorm:"serializer:json"`
}

// AnalyseWindow analyses what has been transcribed of a live call, so that the
// time from hang-up to feedback does not grow with the call. After a failure,
// AnalyseCall reads the same segments at hang-up.
func (s *Service) AnalyseWindow(ctx context.Context, payload jobs.Payload) error {
	return s.Lifecycle.RunTask(ctx, payload, lifecycle.Handler{
		Type: jobs.AnalyseWindow, Timeout: s.Settings.AnalysisTimeout, Work: s.requestWindow, GiveUp: lifecycle.CommitNothing,
	})
}

func (s *Service) requestWindow(ctx context.Context, call model.Call) (lifecycle.Commit, error) {
	if !call.IsActive() {
		return lifecycle.CommitNothing, nil
	}
	// This is read before the segments, so that none before it can be missing.
	endMs, err := findTranscribedEndMs(s.DB.WithContext(ctx), call.ID)
	if err != nil {
		return nil, err
	}
	request, err := s.buildRequest(ctx, call)
	if err != nil {
		return nil, err
	}
	request.Segments = slices.DeleteFunc(request.Segments, func(segment model.Segment) bool { return segment.StartMs >= endMs })
	findings, err := s.Analyst.AnalyseWindow(ctx, request)
	if err != nil {
		return nil, fmt.Errorf("analyse window: %w", err)
	}
	minEndIndex := request.Window.EndIndex + 1
	if findings.EndIndex < minEndIndex || findings.EndIndex > len(request.Segments) {
		return nil, fmt.Errorf("window EndIndex is %d, expected %d to %d", findings.EndIndex, minEndIndex, len(request.Segments))
	}
	window := analysisWindow{CallID: call.ID, EndMs: request.Segments[findings.EndIndex-1].StartMs + 1, Findings: findings}
	return func(change *lifecycle.Change) error {
		if err := change.Tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&window).Error; err != nil {
			return err
		}
		return s.scheduleWindowIfDue(change)
	}, nil
}

func (s *Service) scheduleWindowIfDue(change *lifecycle.Change) error {
	callID := change.Call.ID
	isScheduled, err := lifecycle.HasTask(change.Tx, callID, jobs.AnalyseWindow)
	if err != nil || isScheduled || !change.Call.IsActive() {
		return err
	}
	endMs, err := findTranscribedEndMs(change.Tx, callID)
	if err != nil {
		return err
	}
	var newSpeechMs int64
	err = change.Tx.Raw(`
		SELECT coalesce(sum(end_ms - start_ms), 0) FROM transcript_segments
		WHERE call_id = ? AND start_ms < ?
		  AND start_ms >= coalesce((SELECT end_ms FROM analysis_windows WHERE call_id = ?), 0)`,
		callID, endMs, callID).Scan(&newSpeechMs).Error
	if err != nil || newSpeechMs < s.Settings.WindowSpeechDuration.Milliseconds() {
		return err
	}
	return change.ScheduleTask(jobs.AnalyseWindow, 0)
}

// findTranscribedEndMs returns the time before which the transcript is final.
func findTranscribedEndMs(db *gorm.DB, callID uuid.UUID) (int, error) {
	parts, err := lifecycle.ListParts(db, callID)
	endMs := 0
	for index, part := range parts {
		if part.PartIndex != index || part.IsPending() {
			break
		}
		endMs = part.EndMs
	}
	return endMs, err
}
