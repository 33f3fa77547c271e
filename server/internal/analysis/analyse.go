package analysis

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"ringside/server/internal/jobs"
	"ringside/server/internal/lifecycle"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
	"ringside/server/internal/telemetry"
)

const rowBatchSize = 100

// AnalyseCall makes one attempt at the feedback on a transcribed call.
func (s *Service) AnalyseCall(ctx context.Context, payload jobs.Payload) error {
	return s.Lifecycle.RunTask(ctx, payload, lifecycle.Handler{
		Type:    jobs.AnalyseCall,
		Timeout: s.Settings.AnalysisTimeout,
		Work:    s.requestAnalysis,
		GiveUp: func(change *lifecycle.Change) error {
			change.Call.MarkFailed(model.FailureAnalysis)
			return nil
		},
	})
}

func (s *Service) requestAnalysis(ctx context.Context, call model.Call) (lifecycle.Commit, error) {
	request, err := s.buildRequest(ctx, call)
	if err != nil {
		return nil, err
	}
	output, err := s.Analyst.AnalyseCall(ctx, request)
	if err != nil {
		return nil, fmt.Errorf("analyse call: %w", err)
	}
	result, err := ValidateAnalysis(call, request.Segments, output)
	if err != nil {
		return nil, err
	}
	return func(change *lifecycle.Change) error {
		if !change.Call.TransitionTo(model.StateReady) {
			return nil
		}
		result.Analysis.CreatedAt = s.Clock.Now()
		if err := storeResult(change.Tx, result); err != nil {
			return err
		}
		telemetry.FeedbackLatency.Observe(s.Clock.Since(*call.EndedAt).Seconds())
		if err := change.DeleteWindow(); err != nil {
			return err
		}
		return change.SchedulePlayback()
	}, nil
}

func storeResult(tx *gorm.DB, result Result) error {
	for _, rows := range []any{&result.Analysis, &result.Scorecard, result.Objections, result.DealFacts, result.Coverage} {
		if err := tx.CreateInBatches(rows, rowBatchSize).Error; err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) buildRequest(ctx context.Context, call model.Call) (provider.AnalysisRequest, error) {
	db := s.DB.WithContext(ctx)
	var participants struct {
		RepName, ContactName, Company string
		DiscType                      model.DiscType
	}
	err := db.Raw(`
		SELECT users.display_name AS rep_name, contacts.name AS contact_name, contacts.company,
		       disc_profiles.primary_type AS disc_type
		FROM users
		LEFT JOIN contacts ON contacts.id = ?
		LEFT JOIN disc_profiles ON disc_profiles.contact_id = contacts.id
		WHERE users.id = ?`, call.ContactID, call.OwnerID).Scan(&participants).Error
	if err != nil {
		return provider.AnalysisRequest{}, err
	}
	request := provider.AnalysisRequest{
		Methodology: call.Methodology, DiscType: participants.DiscType,
		RepName: participants.RepName, ContactName: participants.ContactName, Company: participants.Company,
	}
	var window analysisWindow
	if err := db.Find(&window, "call_id = ?", call.ID).Error; err != nil {
		return request, err
	}
	request.Window = window.Findings
	request.Segments, err = lifecycle.ListSegments(db, call.ID)
	return request, err
}
