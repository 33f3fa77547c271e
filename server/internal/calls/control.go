package calls

import (
	"context"

	"github.com/google/uuid"

	"ringside/server/internal/apperror"
	"ringside/server/internal/lifecycle"
	"ringside/server/internal/model"
)

var errCallNotActive = apperror.New(apperror.CallNotActive, "the call is not live")

// HangUpCall ends the call, and does nothing when it is over already.
func (s *Service) HangUpCall(ctx context.Context, userID, callID uuid.UUID) error {
	err := s.changeCall(ctx, userID, callID, func(change *lifecycle.Change) error {
		hangUp(change.Call, s.Clock.Now())
		return nil
	})
	if err == nil {
		s.requestPoll(ctx, callID)
	}
	return err
}

// DiscardRecording stops the recording of a live call for good, and purges its
// parts and segments. The call goes on.
func (s *Service) DiscardRecording(ctx context.Context, userID, callID uuid.UUID) error {
	err := s.changeCall(ctx, userID, callID, func(change *lifecycle.Change) error {
		if change.Call.State != model.StateLive && change.Call.RecordingState != model.RecordingDiscarded {
			return errCallNotActive
		}
		change.Call.RecordingState = model.RecordingDiscarded
		return nil
	})
	if err == nil {
		s.requestPoll(ctx, callID)
	}
	return err
}

// PlayNotice plays the recording notice on a live call, and records after it.
func (s *Service) PlayNotice(ctx context.Context, userID, callID uuid.UUID) error {
	call, err := s.findCall(ctx, userID, callID)
	switch {
	case err != nil:
		return err
	case call.State != model.StateLive:
		return errCallNotActive
	case call.RecordingState == model.RecordingDiscarded:
		return apperror.New(apperror.RecordingDiscarded, "a discarded recording cannot be resumed")
	}
	_, err = s.sendCommand(ctx, command{Type: commandPlayNotice, CallID: callID})
	return err
}

// SendDigits sends DTMF digits on an active call.
func (s *Service) SendDigits(ctx context.Context, userID, callID uuid.UUID, digits string) error {
	_, err := s.sendToActiveCall(ctx, userID, command{Type: commandSendDigits, CallID: callID, Argument: digits})
	return err
}

// RestartMedia answers a new WebRTC offer for an active call.
func (s *Service) RestartMedia(ctx context.Context, userID, callID uuid.UUID, offerSDP string) (string, error) {
	return s.sendToActiveCall(ctx, userID, command{Type: commandRestartMedia, CallID: callID, Argument: offerSDP})
}

func (s *Service) sendToActiveCall(ctx context.Context, userID uuid.UUID, request command) (string, error) {
	call, err := s.findCall(ctx, userID, request.CallID)
	if err != nil {
		return "", err
	}
	if !call.IsActive() {
		return "", errCallNotActive
	}
	return s.sendCommand(ctx, request)
}
