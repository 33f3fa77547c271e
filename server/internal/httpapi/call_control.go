package httpapi

import (
	"context"

	"ringside/server/internal/calls"
	"ringside/server/internal/openapi"
)

// StartCall dials a number.
func (h *Handler) StartCall(
	ctx context.Context, request openapi.StartCallRequestObject,
) (openapi.StartCallResponseObject, error) {
	body := request.Body
	answerSDP, err := h.Calls.StartCall(ctx, getUserID(ctx), calls.StartInput{
		ID: body.ID, PhoneE164: body.PhoneE164, Extension: body.Extension, ContactID: body.ContactID, OfferSDP: body.OfferSdp,
	})
	if err != nil {
		return nil, err
	}
	call, err := h.loadCall(ctx, body.ID)
	return openapi.StartCall201JSONResponse{Call: call, AnswerSdp: answerSDP}, err
}

// GetActiveCall returns the call that is dialing or live, if any.
func (h *Handler) GetActiveCall(
	ctx context.Context, _ openapi.GetActiveCallRequestObject,
) (openapi.GetActiveCallResponseObject, error) {
	call, err := h.Calls.FindActiveCall(ctx, getUserID(ctx))
	if call == nil {
		return openapi.GetActiveCall200JSONResponse{}, err
	}
	return openapi.GetActiveCall200JSONResponse{Call: new(convertCall(*call))}, nil
}

// HangUpCall ends a call.
func (h *Handler) HangUpCall(
	ctx context.Context, request openapi.HangUpCallRequestObject,
) (openapi.HangUpCallResponseObject, error) {
	if err := h.Calls.HangUpCall(ctx, getUserID(ctx), request.CallID); err != nil {
		return nil, err
	}
	call, err := h.loadCall(ctx, request.CallID)
	return openapi.HangUpCall200JSONResponse(call), err
}

// SendDigits sends DTMF digits.
func (h *Handler) SendDigits(
	ctx context.Context, request openapi.SendDigitsRequestObject,
) (openapi.SendDigitsResponseObject, error) {
	err := h.Calls.SendDigits(ctx, getUserID(ctx), request.CallID, request.Body.Digits)
	return openapi.SendDigits204Response{}, err
}

// RestartMedia answers a new WebRTC offer.
func (h *Handler) RestartMedia(
	ctx context.Context, request openapi.RestartMediaRequestObject,
) (openapi.RestartMediaResponseObject, error) {
	answerSDP, err := h.Calls.RestartMedia(ctx, getUserID(ctx), request.CallID, request.Body.OfferSdp)
	return openapi.RestartMedia200JSONResponse{AnswerSdp: answerSDP}, err
}

// PlayNotice plays the recording notice.
func (h *Handler) PlayNotice(
	ctx context.Context, request openapi.PlayNoticeRequestObject,
) (openapi.PlayNoticeResponseObject, error) {
	err := h.Calls.PlayNotice(ctx, getUserID(ctx), request.CallID)
	return openapi.PlayNotice204Response{}, err
}

// DiscardRecording stops and purges the recording.
func (h *Handler) DiscardRecording(
	ctx context.Context, request openapi.DiscardRecordingRequestObject,
) (openapi.DiscardRecordingResponseObject, error) {
	err := h.Calls.DiscardRecording(ctx, getUserID(ctx), request.CallID)
	return openapi.DiscardRecording204Response{}, err
}
