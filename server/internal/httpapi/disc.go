package httpapi

import (
	"context"

	"ringside/server/internal/disc"
	"ringside/server/internal/openapi"
)

// GetDiscProfile returns a contact's DISC profile.
func (h *Handler) GetDiscProfile(
	ctx context.Context, request openapi.GetDiscProfileRequestObject,
) (openapi.GetDiscProfileResponseObject, error) {
	status, err := h.Disc.GetProfile(ctx, getUserID(ctx), request.ContactID)
	if err != nil {
		return nil, err
	}
	response := openapi.GetDiscProfile200JSONResponse{IsUpdating: status.IsUpdating}
	if profile := status.Profile; profile != nil {
		response.Profile = &openapi.DiscProfile{
			D: profile.D, I: profile.I, S: profile.S, C: profile.C,
			Primary:        openapi.DiscType(profile.PrimaryType),
			Confidence:     openapi.DiscConfidence(profile.Confidence),
			Phrases:        profile.Phrases,
			BasedOnCallIds: profile.BasedOnCallIDs,
			UpdatedAt:      profile.UpdatedAt,
		}
	}
	return response, nil
}

// GetBrief returns the pre-call brief on a contact.
func (h *Handler) GetBrief(
	ctx context.Context, request openapi.GetBriefRequestObject,
) (openapi.GetBriefResponseObject, error) {
	brief, err := h.Disc.GetBrief(ctx, getUserID(ctx), request.ContactID)
	if err != nil {
		return nil, err
	}
	response := openapi.GetBrief200JSONResponse{
		OpenNextSteps: convertSlice(brief.OpenNextSteps, convertBriefItem),
		DealFacts:     convertSlice(brief.DealFacts, convertBriefItem),
		Objections:    convertSlice(brief.Objections, convertBriefItem),
		DiscType:      convertEnum[openapi.DiscType](brief.DiscType),
	}
	if last := brief.LastCall; last != nil {
		response.LastCall = &openapi.BriefSummary{CallID: last.CallID, CallStartedAt: last.CallStartedAt, Bullets: last.Bullets}
	}
	return response, nil
}

func convertBriefItem(item disc.BriefItem) openapi.BriefItem {
	return openapi.BriefItem{
		CallID:        item.CallID,
		CallStartedAt: item.CallStartedAt,
		StartMs:       item.StartMs,
		Text:          item.Text,
		StepIndex:     item.StepIndex,
		Kind:          convertEnum[openapi.DealFactKind](item.Kind),
		ObjectionType: convertEnum[openapi.ObjectionType](item.ObjectionType),
	}
}
