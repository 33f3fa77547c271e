package calls

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringside/server/internal/lifecycle"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

// storeEvent is idempotent, and succeeds for a call that has been deleted.
func (s *Service) storeEvent(ctx context.Context, ownerID, callID uuid.UUID, event timedEvent) error {
	if event.Type == provider.EventAnswered {
		if err := selectLease(s.DB.WithContext(ctx), callID).Update("dialog", event.Dialog).Error; err != nil {
			return err
		}
	}
	err := s.changeCall(ctx, ownerID, callID, func(change *lifecycle.Change) error {
		if event.Type == provider.EventPartRecorded {
			return storePart(change, event.Part)
		}
		applyEvent(change.Call, event)
		return nil
	})
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	return err
}

// changeCall runs apply and then what follows from the new fields: the purge of
// a recording that has become forbidden, or the processing of a finished one.
func (s *Service) changeCall(ctx context.Context, ownerID, callID uuid.UUID, apply func(*lifecycle.Change) error) error {
	return s.Lifecycle.ChangeCall(ctx, ownerID, callID, func(change *lifecycle.Change) error {
		call := change.Call
		wasForbidden := call.IsRecordingForbidden()
		if err := apply(change); err != nil {
			return err
		}
		switch {
		case call.IsRecordingForbidden() && !wasForbidden:
			if err := change.DeleteTranscript(); err != nil {
				return err
			}
			return purgeRecording(change)
		case call.State == model.StateEnded && call.PartCount != nil && call.HasRecording():
			return change.StartTranscribing()
		default:
			return change.FinishTranscriptIfComplete()
		}
	})
}

// storePart transcribes nothing before the notice is known to have played. Such
// a part waits for the end of the call.
func storePart(change *lifecycle.Change, part provider.RecordedPart) error {
	call := change.Call
	if call.IsRecordingForbidden() || (call.PartCount != nil && (part.Index >= *call.PartCount || !call.HasRecording())) {
		return nil
	}
	insertion := change.Tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.RecordingPart{
		CallID: call.ID, PartIndex: part.Index, StartMs: part.StartMs, EndMs: part.StartMs + part.DurationMs,
		IsLost: part.IsLost,
	})
	if insertion.Error != nil || insertion.RowsAffected == 0 || part.IsLost || !call.HasRecording() {
		return insertion.Error
	}
	return change.ScheduleTranscription(part.Index)
}

// storeMissingPartsAsLost gives each part that was never reported the time
// between its neighbours, or up to the end of the recording.
func storeMissingPartsAsLost(change *lifecycle.Change) error {
	call := change.Call
	parts, err := lifecycle.ListParts(change.Tx, call.ID)
	if err != nil {
		return err
	}
	recordingDurationMs := int(call.EndedAt.Sub(*call.NoticePlayedAt).Milliseconds())
	nextIndex, startMs := 0, 0
	for _, part := range append(parts, model.RecordingPart{PartIndex: *call.PartCount, StartMs: recordingDurationMs}) {
		for ; nextIndex < part.PartIndex; nextIndex++ {
			lost := provider.RecordedPart{Index: nextIndex, StartMs: startMs, DurationMs: max(part.StartMs-startMs, 0), IsLost: true}
			if err := storePart(change, lost); err != nil {
				return err
			}
			startMs += lost.DurationMs
		}
		nextIndex, startMs = part.PartIndex+1, part.EndMs
	}
	return nil
}
