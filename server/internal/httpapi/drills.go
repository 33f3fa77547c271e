package httpapi

import (
	"context"

	"ringside/server/internal/coach"
	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/internal/scoring"
)

// ListRecentObjections returns the objections to practise from the user's own calls.
func (h *Handler) ListRecentObjections(
	ctx context.Context, _ openapi.ListRecentObjectionsRequestObject,
) (openapi.ListRecentObjectionsResponseObject, error) {
	objections, err := h.Coach.ListRecentObjections(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListRecentObjections200JSONResponse{Items: convertSlice(objections, convertRecentObjection)}, nil
}

// GradeResponse grades a practice response to an objection.
func (h *Handler) GradeResponse(
	ctx context.Context, request openapi.GradeResponseRequestObject,
) (openapi.GradeResponseResponseObject, error) {
	grade, err := h.Coach.GradeResponse(ctx, getUserID(ctx), coach.PracticeResponse{
		ObjectionType: model.ObjectionType(request.Body.ObjectionType), Objection: request.Body.Objection,
		Response: request.Body.Response, ContactID: request.Body.ContactID,
	})
	if err != nil {
		return nil, err
	}
	return openapi.GradeResponse200JSONResponse{
		Score: grade.Score, Band: openapi.Band(scoring.RateOverall(grade.Score)),
		Feedback: grade.Feedback, BetterResponse: grade.BetterResponse,
	}, nil
}

func convertRecentObjection(objection coach.RecentObjection) openapi.RecentObjection {
	return openapi.RecentObjection{
		CallID: objection.CallID, CallStartedAt: objection.CallStartedAt, ContactName: objection.ContactName,
		Type: openapi.ObjectionType(objection.Type), Quote: objection.Quote,
		SuggestedResponse: objection.SuggestedResponse, StartMs: objection.StartMs,
	}
}
