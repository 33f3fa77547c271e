package httpapi

import (
	"context"

	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/internal/teams"
)

// ListSharedInsights returns a page of the team's feed.
func (h *Handler) ListSharedInsights(
	ctx context.Context, request openapi.ListSharedInsightsRequestObject,
) (openapi.ListSharedInsightsResponseObject, error) {
	page, err := h.Teams.ListSharedInsights(ctx, getUserID(ctx), newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListSharedInsights200JSONResponse{
		Items: convertSlice(page.Items, convertSharedInsight), NextCursor: page.NextCursor,
	}, nil
}

// ShareInsight posts to the team's feed.
func (h *Handler) ShareInsight(
	ctx context.Context, request openapi.ShareInsightRequestObject,
) (openapi.ShareInsightResponseObject, error) {
	insight, err := h.Teams.ShareInsight(ctx, getUserID(ctx), teams.InsightDraft{
		CallID: request.Body.CallID, Note: request.Body.Note, SegmentID: request.Body.SegmentID,
	})
	if err != nil {
		return nil, err
	}
	return openapi.ShareInsight201JSONResponse(convertSharedInsight(insight)), nil
}

// DeleteSharedInsight removes a post from the team's feed.
func (h *Handler) DeleteSharedInsight(
	ctx context.Context, request openapi.DeleteSharedInsightRequestObject,
) (openapi.DeleteSharedInsightResponseObject, error) {
	return openapi.DeleteSharedInsight204Response{}, h.Teams.DeleteSharedInsight(ctx, getUserID(ctx), request.InsightID)
}

func convertSharedInsight(insight model.SharedInsight) openapi.SharedInsight {
	converted := openapi.SharedInsight{
		ID:         insight.ID,
		AuthorID:   insight.AuthorID,
		AuthorName: insight.Author.DisplayName,
		Note:       insight.Note,
		CreatedAt:  insight.CreatedAt,
	}
	if insight.Excerpt != nil {
		converted.Excerpt = &openapi.InsightExcerpt{Speaker: openapi.Speaker(insight.Excerpt.Speaker), Text: insight.Excerpt.Text}
	}
	return converted
}
