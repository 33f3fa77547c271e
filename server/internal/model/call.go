package model

import (
	"time"

	"github.com/google/uuid"
)

// CallState is a call's position in the state machine.
type CallState string

// The call states.
const (
	StateDialing      CallState = "dialing"
	StateLive         CallState = "live"
	StateEnded        CallState = "ended"
	StateTranscribing CallState = "transcribing"
	StateAnalysing    CallState = "analysing"
	StateReady        CallState = "ready"
	StateFailed       CallState = "failed"
	StateTooShort     CallState = "too_short"
)

// CallStatus is the state as the user sees it. PostgreSQL derives it.
type CallStatus string

// The statuses that Go code tests for. CallStatus in openapi.yaml lists all.
const (
	StatusActive     CallStatus = "active"
	StatusProcessing CallStatus = "processing"
)

// RecordingState says whether audio is being recorded.
type RecordingState string

// The recording states.
const (
	RecordingOff           RecordingState = "off"
	RecordingNoticePlaying RecordingState = "notice_playing"
	RecordingOn            RecordingState = "recording"
	RecordingDiscarded     RecordingState = "discarded"
)

// EndReason says why a call ended.
type EndReason string

// The end reasons.
const (
	EndHangup         EndReason = "hangup"
	EndNoAnswer       EndReason = "no_answer"
	EndBusy           EndReason = "busy"
	EndRejected       EndReason = "rejected"
	EndCanceled       EndReason = "canceled"
	EndTimeLimit      EndReason = "time_limit"
	EndConnectionLost EndReason = "connection_lost"
)

// FailureReason says why a call is in StateFailed.
type FailureReason string

// The failure reasons.
const (
	FailureNoConsentNotice     FailureReason = "no_consent_notice"
	FailureProviderUnreachable FailureReason = "provider_unreachable"
	FailureMediaNotConnected   FailureReason = "media_not_connected"
	FailureTranscription       FailureReason = "transcription_failed"
	FailureAnalysis            FailureReason = "analysis_failed"
)

// Outcome is the result of a call for the deal.
type Outcome string

// The outcomes.
const (
	OutcomeMeetingBooked Outcome = "meeting_booked"
	OutcomeFollowUp      Outcome = "follow_up"
	OutcomeNotNow        Outcome = "not_now"
	OutcomeNotInterested Outcome = "not_interested"
	OutcomeVoicemail     Outcome = "voicemail"
	OutcomeWrongNumber   Outcome = "wrong_number"
)

// Call is one outbound call.
type Call struct {
	ID             uuid.UUID
	OwnerID        uuid.UUID
	ContactID      *uuid.UUID
	PhoneE164      string `gorm:"column:phone_e164"`
	Extension      *string
	Direction      string `gorm:"default:outbound"`
	Methodology    Methodology
	State          CallState
	RecordingState RecordingState `gorm:"default:off"`
	StartedAt      time.Time
	RingingAt      *time.Time
	AnsweredAt     *time.Time
	NoticePlayedAt *time.Time
	EndedAt        *time.Time
	DurationSec    int
	EndReason      *EndReason
	FailureReason  *FailureReason
	Outcome        *Outcome
	AudioPath      *string
	ProviderCallID string
	// TimeLimitSec is how long after the answer the server ends the call.
	TimeLimitSec int
	// NoticeRequestedAt is set from the moment that the call owes a notice: the
	// answer or, on a call with an extension, the rep's request.
	NoticeRequestedAt *time.Time
	// PartCount is nil until the provider has reported the end of the call.
	PartCount *int
	// RecordingExpiredAt is set once the retention period has removed the audio.
	RecordingExpiredAt *time.Time

	Status CallStatus `gorm:"->"`
	// IsCounted is true when the call counts in averages, benchmarks and DISC.
	IsCounted bool `gorm:"->"`

	Contact    *Contact
	Scorecard  *Scorecard
	Objections []Objection
}
