package httpapi

import (
	"context"

	"ringside/server/internal/calls"
	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/internal/retrieval"
)

// SearchCalls finds calls by contact, company or spoken words.
func (h *Handler) SearchCalls(
	ctx context.Context, request openapi.SearchCallsRequestObject,
) (openapi.SearchCallsResponseObject, error) {
	results, err := h.Calls.SearchCalls(ctx, getUserID(ctx), retrieval.SearchRequest{
		Text: request.Params.Query, Status: convertEnum[model.CallStatus](request.Params.Status),
		ContactID: request.Params.ContactID, Limit: *request.Params.Limit,
	})
	if err != nil {
		return nil, err
	}
	return openapi.SearchCalls200JSONResponse{Items: convertSlice(results, convertSearchResult)}, nil
}

func convertSearchResult(result calls.SearchResult) openapi.CallSearchResult {
	converted := openapi.CallSearchResult{Call: convertCall(result.Call)}
	if segment := result.Segment; segment != nil {
		converted.Segment = &openapi.SegmentExcerpt{
			Speaker: openapi.Speaker(segment.Speaker), StartMs: segment.StartMs, Text: segment.Text,
		}
	}
	return converted
}
