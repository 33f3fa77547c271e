package calls

import (
	"context"
	"database/sql"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/jobs"
	"ringside/server/internal/lifecycle"
	"ringside/server/internal/model"
	"ringside/server/internal/scoring"
)

const averagePeriod = 90 * 24 * time.Hour

// snapshotOptions make several queries see one state of a call.
var snapshotOptions = &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}

// AudioStatus says whether a call can be played.
type AudioStatus string

// The audio statuses.
const (
	AudioNone      AudioStatus = "none"
	AudioPreparing AudioStatus = "preparing"
	AudioReady     AudioStatus = "ready"
)

// Detail is a call with what has been derived from it so far.
type Detail struct {
	Call model.Call
	// Analysis, DealFacts, Coverage and AverageOverall are set for a ready call.
	Analysis         *model.Analysis
	DealFacts        []model.DealFact
	Coverage         []model.MethodologyCoverage
	AverageOverall   *int
	Metrics          []scoring.Metric
	AudioStatus      AudioStatus
	AudioDurationMs  int
	CanRetryAnalysis bool
}

// GetCallDetail returns the user's call with its analysis.
func (s *Service) GetCallDetail(ctx context.Context, userID, callID uuid.UUID) (Detail, error) {
	var detail Detail
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		query := tx.Preload("Contact").Preload("Scorecard").Preload("Objections", sortObjections)
		if detail.Call, err = takeCall(query, userID, callID); err != nil {
			return err
		}
		if err := detail.loadRecording(tx); err != nil {
			return err
		}
		switch call := detail.Call; {
		case call.Scorecard != nil:
			detail.Metrics = scoring.RateScorecard(*call.Scorecard, call.DurationSec)
			return detail.loadAnalysis(tx, s.Clock.Now().Add(-averagePeriod))
		case call.State == model.StateAnalysing || call.HasFailedWith(model.FailureAnalysis):
			segments, err := lifecycle.ListSegments(tx, callID)
			detail.Metrics = scoring.RateTranscript(segments, call.DurationSec)
			return err
		default:
			return nil
		}
	}, snapshotOptions)
	return detail, err
}

func (d *Detail) loadRecording(tx *gorm.DB) error {
	parts, err := lifecycle.ListParts(tx, d.Call.ID)
	if err != nil {
		return err
	}
	d.CanRetryAnalysis = d.Call.CanRetryAnalysis(parts)
	if len(parts) > 0 {
		d.AudioDurationMs = parts[len(parts)-1].EndMs
	}
	if d.Call.AudioPath != nil {
		d.AudioStatus = AudioReady
		return nil
	}
	isBuilding, err := lifecycle.HasTask(tx, d.Call.ID, jobs.BuildPlayback)
	d.AudioStatus = AudioNone
	if isBuilding || (d.Call.Status == model.StatusProcessing && d.Call.RecordingExpiredAt == nil) {
		d.AudioStatus = AudioPreparing
	}
	return err
}

func (d *Detail) loadAnalysis(tx *gorm.DB, averageSince time.Time) error {
	callID := d.Call.ID
	if err := tx.Take(&d.Analysis, "call_id = ?", callID).Error; err != nil {
		return err
	}
	if err := tx.Order("start_ms, kind").Find(&d.DealFacts, "call_id = ?", callID).Error; err != nil {
		return err
	}
	if err := tx.Find(&d.Coverage, "call_id = ?", callID).Error; err != nil {
		return err
	}
	return tx.Raw(`
		SELECT round(avg(overall))::integer FROM scorecards
		WHERE owner_id = ? AND started_at >= ? AND is_counted AND call_id <> ?`,
		d.Call.OwnerID, averageSince, callID).Row().Scan(&d.AverageOverall)
}
