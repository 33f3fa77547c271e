package calls

import (
	"cmp"
	"time"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

// timedEvent is an event with its time of arrival, which a retried write keeps.
type timedEvent struct {
	provider.CallEvent
	receivedAt time.Time
}

// applyEvent changes the fields of call. A duplicate event changes nothing, and
// neither does one that follows EventEnded. A hang-up can commit before earlier
// events are stored, so those still count on a call in StateEnded.
func applyEvent(call *model.Call, event timedEvent) {
	if call.PartCount != nil {
		return
	}
	now := event.receivedAt
	switch event.Type {
	case provider.EventRinging:
		if call.State == model.StateDialing {
			call.RingingAt = cmp.Or(call.RingingAt, &now)
		}
	case provider.EventAnswered:
		markAnswered(call, now)
	case provider.EventNoticeStarted:
		markNoticeRequested(call, now)
		setRecordingState(call, model.RecordingNoticePlaying)
	case provider.EventNoticePlayed:
		markNoticePlayed(call, now)
		setRecordingState(call, model.RecordingOn)
	case provider.EventNoticeMissing:
		failWithoutNotice(call, now)
	case provider.EventEnded:
		applyEnd(call, event.End, now)
	}
}

func markAnswered(call *model.Call, now time.Time) {
	call.TransitionTo(model.StateLive)
	call.AnsweredAt = cmp.Or(call.AnsweredAt, &now)
	if call.Extension == nil {
		call.NoticeRequestedAt = cmp.Or(call.NoticeRequestedAt, &now)
	}
	if call.EndReason != nil && *call.EndReason == model.EndCanceled {
		call.EndReason = new(model.EndHangup)
	}
}

func markNoticeRequested(call *model.Call, now time.Time) {
	markAnswered(call, now)
	call.NoticeRequestedAt = cmp.Or(call.NoticeRequestedAt, &now)
}

func markNoticePlayed(call *model.Call, now time.Time) {
	markNoticeRequested(call, now)
	call.NoticePlayedAt = cmp.Or(call.NoticePlayedAt, &now)
}

func setRecordingState(call *model.Call, state model.RecordingState) {
	if call.IsActive() && call.RecordingState != model.RecordingDiscarded {
		call.RecordingState = state
	}
}

// endCall moves an active call to StateEnded. An empty reason stays unset.
func endCall(call *model.Call, reason model.EndReason, now time.Time) {
	setRecordingState(call, model.RecordingOff)
	if !call.TransitionTo(model.StateEnded) {
		return
	}
	call.EndedAt = &now
	if reason != "" {
		call.EndReason = &reason
	}
	if call.AnsweredAt != nil {
		call.DurationSec = roundToSeconds(now.Sub(*call.AnsweredAt))
	}
}

// hangUp ends the call on the user's request.
func hangUp(call *model.Call, now time.Time) {
	if call.AnsweredAt == nil {
		endCall(call, model.EndCanceled, now)
	} else {
		endCall(call, model.EndHangup, now)
	}
}

// failWithoutNotice spares a call whose recording the rep has discarded, because
// that call owes no notice.
func failWithoutNotice(call *model.Call, now time.Time) {
	if call.RecordingState != model.RecordingDiscarded {
		endCall(call, model.EndHangup, now)
		call.MarkFailed(model.FailureNoConsentNotice)
	}
}

func isNoticeOwed(call *model.Call) bool {
	return call.NoticeRequestedAt != nil && call.NoticePlayedAt == nil
}

func applyEnd(call *model.Call, end provider.CallEnd, now time.Time) {
	duration := time.Duration(end.DurationMs) * time.Millisecond
	if end.WasAnswered {
		markAnswered(call, now.Add(-duration))
	}
	if end.WasNoticePlayed {
		markNoticePlayed(call, now.Add(-duration))
	}
	// A call that the user has canceled stays canceled, whatever fails afterwards.
	hasFailedToConnect := end.Failure != "" && call.State == model.StateDialing
	endCall(call, end.Reason, now)
	call.PartCount = &end.PartCount
	if end.WasAnswered {
		call.DurationSec = roundToSeconds(duration)
	}
	switch {
	case hasFailedToConnect:
		call.MarkFailed(end.Failure)
	case isNoticeOwed(call):
		failWithoutNotice(call, now)
	}
}

func roundToSeconds(duration time.Duration) int {
	return int(max(duration, 0).Round(time.Second).Seconds())
}
