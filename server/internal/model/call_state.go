package model

import (
	"slices"
	"time"
)

var callTransitions = map[CallState][]CallState{
	StateDialing:      {StateLive, StateEnded, StateFailed},
	StateLive:         {StateEnded, StateFailed},
	StateEnded:        {StateTranscribing, StateFailed},
	StateTranscribing: {StateAnalysing, StateTooShort, StateFailed},
	StateAnalysing:    {StateReady, StateFailed},
	StateFailed:       {StateTranscribing},
}

// TransitionTo sets the state if the transition table allows it, and reports
// whether it did.
func (c *Call) TransitionTo(state CallState) bool {
	if !slices.Contains(callTransitions[c.State], state) {
		return false
	}
	c.State = state
	return true
}

// MarkFailed moves the call to StateFailed, and reports whether it could.
func (c *Call) MarkFailed(reason FailureReason) bool {
	if !c.TransitionTo(StateFailed) {
		return false
	}
	c.FailureReason = &reason
	return true
}

// IsActive reports whether the call is dialing or live.
func (c *Call) IsActive() bool {
	return c.State == StateDialing || c.State == StateLive
}

// GetTimeLimitAt returns when the server will end the call, or nil unless it is live.
func (c *Call) GetTimeLimitAt() *time.Time {
	if c.State != StateLive || c.AnsweredAt == nil {
		return nil
	}
	return new(c.AnsweredAt.Add(time.Duration(c.TimeLimitSec) * time.Second))
}

// HasFailedWith reports whether the call has failed for reason.
func (c *Call) HasFailedWith(reason FailureReason) bool {
	return c.FailureReason != nil && *c.FailureReason == reason
}

// IsRecordingForbidden reports whether no audio or transcript of the call may be kept.
func (c *Call) IsRecordingForbidden() bool {
	return c.RecordingState == RecordingDiscarded || c.HasFailedWith(FailureNoConsentNotice)
}

// HasRecording reports whether the contact heard the notice and the recording is kept.
func (c *Call) HasRecording() bool {
	return c.NoticePlayedAt != nil && !c.IsRecordingForbidden()
}

// CanRetryAnalysis reports whether another series of attempts could succeed on
// the call with these parts.
func (c *Call) CanRetryAnalysis(parts []RecordingPart) bool {
	isRetryable := c.HasFailedWith(FailureTranscription) || c.HasFailedWith(FailureAnalysis)
	return isRetryable && !AreAllPartsLost(parts)
}

// AreAllPartsLost reports whether parts is not empty and holds only lost parts.
func AreAllPartsLost(parts []RecordingPart) bool {
	return len(parts) > 0 && !slices.ContainsFunc(parts, func(part RecordingPart) bool { return !part.IsLost })
}
