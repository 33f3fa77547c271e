package lifecycle

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/jobs"
	"ringside/server/internal/model"
	"ringside/server/internal/scoring"
)

const playbackDelay = 2 * time.Second

// ListParts returns the call's recording parts in order.
func ListParts(db *gorm.DB, callID uuid.UUID) ([]model.RecordingPart, error) {
	var parts []model.RecordingPart
	err := db.Order("part_index").Find(&parts, "call_id = ?", callID).Error
	return parts, err
}

// SelectSegments returns the query for a call's segments. Its order is total,
// so that an index into the result means the same segment each time.
func SelectSegments(db *gorm.DB, callID uuid.UUID) *gorm.DB {
	return db.Table("transcript_segments").Where("call_id = ?", callID).Order("start_ms, end_ms, id")
}

// ListSegments returns the call's transcript in spoken order.
func ListSegments(db *gorm.DB, callID uuid.UUID) ([]model.Segment, error) {
	var segments []model.Segment
	err := SelectSegments(db, callID).Select("speaker, start_ms, end_ms, text").Find(&segments).Error
	return segments, err
}

// StartTranscribing moves an ended or failed call to StateTranscribing, and
// gives each part that lacks a transcript a new series of attempts.
func (c *Change) StartTranscribing() error {
	if !c.Call.TransitionTo(model.StateTranscribing) {
		return nil
	}
	c.Call.FailureReason = nil
	parts, err := ListParts(c.Tx, c.Call.ID)
	if err != nil {
		return err
	}
	for _, part := range parts {
		if !part.IsPending() {
			continue
		}
		if err := c.ScheduleTranscription(part.PartIndex); err != nil {
			return err
		}
	}
	return c.FinishTranscriptIfComplete()
}

// FinishTranscriptIfComplete moves a call on from StateTranscribing once every
// part is transcribed or lost. Each change to a part ends with it, so the order
// of the changes does not matter.
func (c *Change) FinishTranscriptIfComplete() error {
	if c.Call.State != model.StateTranscribing {
		return nil
	}
	parts, err := ListParts(c.Tx, c.Call.ID)
	if err != nil || len(parts) < *c.Call.PartCount || slices.ContainsFunc(parts, model.RecordingPart.IsPending) {
		return err
	}
	if model.AreAllPartsLost(parts) {
		c.Call.MarkFailed(model.FailureTranscription)
		return nil
	}
	if err := c.classifyTranscript(); err != nil || len(parts) == 0 {
		return err
	}
	return c.SchedulePlayback()
}

func (c *Change) classifyTranscript() error {
	segments, err := ListSegments(c.Tx, c.Call.ID)
	if err != nil {
		return err
	}
	classification := scoring.ClassifyTranscript(segments)
	if classification == scoring.Scorable {
		c.Call.TransitionTo(model.StateAnalysing)
		return c.ScheduleTask(jobs.AnalyseCall, 0)
	}
	c.Call.TransitionTo(model.StateTooShort)
	if classification == scoring.Voicemail {
		c.Call.Outcome = cmp.Or(c.Call.Outcome, new(model.OutcomeVoicemail))
	}
	return c.DeleteWindow()
}

// SchedulePlayback has the playback file built, unless it exists or the
// recording has expired. During the analysis the build waits playbackDelay, so
// that it takes no CPU from the request to the Analyst.
func (c *Change) SchedulePlayback() error {
	if c.Call.AudioPath != nil || c.Call.RecordingExpiredAt != nil {
		return nil
	}
	if c.Call.State == model.StateAnalysing {
		return c.ScheduleTask(jobs.BuildPlayback, playbackDelay)
	}
	return c.ScheduleTask(jobs.BuildPlayback, 0)
}

// DeleteWindow removes the findings that were gathered during the call.
func (c *Change) DeleteWindow() error {
	if err := c.CancelTask(jobs.AnalyseWindow); err != nil {
		return err
	}
	return c.Tx.Exec("DELETE FROM analysis_windows WHERE call_id = ?", c.Call.ID).Error
}

// DeleteTranscript removes the call's parts, segments, window and tasks.
func (c *Change) DeleteTranscript() error {
	for _, table := range []string{"call_tasks", "analysis_windows", "transcript_segments", "recording_parts"} {
		if err := c.Tx.Exec("DELETE FROM "+table+" WHERE call_id = ?", c.Call.ID).Error; err != nil {
			return err
		}
	}
	return nil
}
