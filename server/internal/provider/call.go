package provider

import (
	"context"
	"errors"

	"ringside/server/internal/model"
)

// Errors of a CallProvider.
var (
	ErrCallNotFound = errors.New("provider call not found")
	ErrInvalidOffer = errors.New("invalid WebRTC offer")
)

// CallProvider connects the rep's phone to a contact and records the call.
// A providerCallID is valid only on the instance that dialled.
type CallProvider interface {
	// DialNumber answers the offer at once and dials when the media has
	// connected. The call outlives ctx. After a nil error exactly one EventEnded
	// follows, and only EventPartRecorded may come after it.
	DialNumber(ctx context.Context, request DialRequest) (DialResult, error)
	// HangUpCall ends the call with reason, without waiting for the far end.
	HangUpCall(ctx context.Context, providerCallID string, reason model.EndReason) error
	// HangUpDialog ends a call whose instance died, from CallEvent.Dialog.
	HangUpDialog(ctx context.Context, dialog []byte) error
	SendDigits(ctx context.Context, providerCallID, digits string) error
	// RestartMedia answers an ICE restart, or the offer of a new peer connection.
	RestartMedia(ctx context.Context, providerCallID, offerSDP string) (answerSDP string, err error)
	// PlayNotice pauses recording, plays the notice to both sides, and records
	// once it has been sent in full.
	PlayNotice(ctx context.Context, providerCallID string) error
	// DiscardRecording stops recording for good and drops the audio that is not
	// yet uploaded. The call goes on.
	DiscardRecording(ctx context.Context, providerCallID string) error
}

// DialRequest describes a call to place.
type DialRequest struct {
	PhoneE164 string
	// Extension, if set, is sent as DTMF after the answer, and the notice then
	// waits for PlayNotice. Otherwise the notice plays on answer.
	Extension string
	OfferSDP  string
	// StoragePrefix is where the parts go; see BuildPartPath.
	StoragePrefix string
	// OnEvent receives the call's events one at a time. It must not block.
	OnEvent func(CallEvent)
}

// DialResult identifies a placed call.
type DialResult struct {
	ProviderCallID string
	AnswerSDP      string
}

// CallEventType names what happened on a call.
type CallEventType string

// The call event types.
const (
	// EventRinging is left out when the trunk sends early media.
	EventRinging        CallEventType = "ringing"
	EventAnswered       CallEventType = "answered"
	EventNoticeStarted  CallEventType = "notice_started"
	EventNoticePlayed   CallEventType = "notice_played"
	EventNoticeMissing  CallEventType = "notice_missing"
	EventSpeechActivity CallEventType = "speech_activity"
	EventPartRecorded   CallEventType = "part_recorded"
	EventEnded          CallEventType = "ended"
)

// CallEvent is one report of a CallProvider. Type says which field is set.
type CallEvent struct {
	Type CallEventType
	// Dialog is set for EventAnswered. It is opaque input for HangUpDialog.
	Dialog   []byte
	Activity SpeechActivity
	Part     RecordedPart
	End      CallEnd
}

// SpeechActivity is the talk time so far, reported about once a second.
type SpeechActivity struct {
	RepMs       int
	ContactMs   int
	MonologueMs int
}

// RecordedPart is an uploaded 8 kHz 16-bit stereo WAV file, with the rep on
// channel 0 and the contact on channel 1. The parts are contiguous on one
// timeline that starts when the first notice ends; a pause in recording is
// silence.
type RecordedPart struct {
	Index      int
	StartMs    int
	DurationMs int
	// IsLost is true when the upload was given up, so no object exists.
	IsLost bool
}

// CallEnd is the final report on a call.
type CallEnd struct {
	// Reason is empty when Failure is set.
	Reason model.EndReason
	// Failure is set when the call could not be placed.
	Failure model.FailureReason
	// DurationMs counts from the answer.
	DurationMs      int
	WasAnswered     bool
	WasNoticePlayed bool
	// PartCount includes parts whose EventPartRecorded follows this event.
	PartCount int
}
