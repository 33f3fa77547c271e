package httpapi

import (
	"context"

	"github.com/google/uuid"

	"ringside/server/internal/calls"
	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
)

// ListCalls returns a page of calls.
func (h *Handler) ListCalls(
	ctx context.Context, request openapi.ListCallsRequestObject,
) (openapi.ListCallsResponseObject, error) {
	parameters := request.Params
	page, err := h.Calls.ListCalls(ctx, getUserID(ctx), calls.Filter{
		Status:        convertEnum[model.CallStatus](parameters.Status),
		ContactID:     parameters.ContactID,
		ObjectionType: convertEnum[model.ObjectionType](parameters.ObjectionType),
		StartedAfter:  parameters.StartedAfter,
	}, newPageRequest(parameters.Cursor, parameters.Limit))
	return openapi.ListCalls200JSONResponse{Items: convertSlice(page.Items, convertCall), NextCursor: page.NextCursor}, err
}

// GetCall returns a call with its analysis.
func (h *Handler) GetCall(
	ctx context.Context, request openapi.GetCallRequestObject,
) (openapi.GetCallResponseObject, error) {
	detail, err := h.Calls.GetCallDetail(ctx, getUserID(ctx), request.CallID)
	if err != nil {
		return nil, err
	}
	return openapi.GetCall200JSONResponse(convertCallDetail(detail)), nil
}

// GetTranscript returns a call's transcript.
func (h *Handler) GetTranscript(
	ctx context.Context, request openapi.GetTranscriptRequestObject,
) (openapi.GetTranscriptResponseObject, error) {
	transcript, err := h.Calls.GetTranscript(ctx, getUserID(ctx), request.CallID)
	return openapi.GetTranscript200JSONResponse(convertTranscript(transcript)), err
}

// DeleteCall removes a call.
func (h *Handler) DeleteCall(
	ctx context.Context, request openapi.DeleteCallRequestObject,
) (openapi.DeleteCallResponseObject, error) {
	err := h.Calls.DeleteCall(ctx, getUserID(ctx), request.CallID)
	return openapi.DeleteCall204Response{}, err
}

// SetCallOutcome sets or clears the outcome.
func (h *Handler) SetCallOutcome(
	ctx context.Context, request openapi.SetCallOutcomeRequestObject,
) (openapi.SetCallOutcomeResponseObject, error) {
	if err := h.Calls.SetOutcome(ctx, getUserID(ctx), request.CallID, convertEnum[model.Outcome](request.Body.Outcome)); err != nil {
		return nil, err
	}
	call, err := h.loadCall(ctx, request.CallID)
	return openapi.SetCallOutcome200JSONResponse(call), err
}

// SetCallContact links, relinks or unlinks the contact.
func (h *Handler) SetCallContact(
	ctx context.Context, request openapi.SetCallContactRequestObject,
) (openapi.SetCallContactResponseObject, error) {
	if err := h.Calls.SetContact(ctx, getUserID(ctx), request.CallID, request.Body.ContactID); err != nil {
		return nil, err
	}
	call, err := h.loadCall(ctx, request.CallID)
	return openapi.SetCallContact200JSONResponse(call), err
}

// UpdateFollowUp saves an edit of the follow-up.
func (h *Handler) UpdateFollowUp(
	ctx context.Context, request openapi.UpdateFollowUpRequestObject,
) (openapi.UpdateFollowUpResponseObject, error) {
	err := h.Calls.UpdateFollowUp(ctx, getUserID(ctx), request.CallID, request.Body.Text, request.Body.BaseText)
	return openapi.UpdateFollowUp204Response{}, err
}

// UpdateNextStep ticks or unticks a next step.
func (h *Handler) UpdateNextStep(
	ctx context.Context, request openapi.UpdateNextStepRequestObject,
) (openapi.UpdateNextStepResponseObject, error) {
	err := h.Calls.UpdateNextStep(ctx, getUserID(ctx), request.CallID, request.StepIndex, request.Body.IsCompleted)
	return openapi.UpdateNextStep204Response{}, err
}

// RetryAnalysis starts a new series of attempts.
func (h *Handler) RetryAnalysis(
	ctx context.Context, request openapi.RetryAnalysisRequestObject,
) (openapi.RetryAnalysisResponseObject, error) {
	if err := h.Analysis.RetryAnalysis(ctx, getUserID(ctx), request.CallID); err != nil {
		return nil, err
	}
	call, err := h.loadCall(ctx, request.CallID)
	return openapi.RetryAnalysis200JSONResponse(call), err
}

func (h *Handler) loadCall(ctx context.Context, callID uuid.UUID) (openapi.Call, error) {
	call, err := h.Calls.GetCall(ctx, getUserID(ctx), callID)
	return convertCall(call), err
}
