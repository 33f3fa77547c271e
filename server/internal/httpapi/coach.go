package httpapi

import (
	"context"

	"ringside/server/internal/coach"
	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
)

// ListCoachThreads returns a page of the user's threads.
func (h *Handler) ListCoachThreads(
	ctx context.Context, request openapi.ListCoachThreadsRequestObject,
) (openapi.ListCoachThreadsResponseObject, error) {
	page, err := h.Coach.ListThreads(ctx, getUserID(ctx), newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListCoachThreads200JSONResponse{
		Items: convertSlice(page.Items, convertCoachThread), NextCursor: page.NextCursor,
	}, nil
}

// GetCoachThread returns a thread with its messages.
func (h *Handler) GetCoachThread(
	ctx context.Context, request openapi.GetCoachThreadRequestObject,
) (openapi.GetCoachThreadResponseObject, error) {
	thread, err := h.Coach.GetThread(ctx, getUserID(ctx), request.ThreadID)
	if err != nil {
		return nil, err
	}
	return openapi.GetCoachThread200JSONResponse(convertConversation(thread)), nil
}

// DeleteCoachThread deletes a thread.
func (h *Handler) DeleteCoachThread(
	ctx context.Context, request openapi.DeleteCoachThreadRequestObject,
) (openapi.DeleteCoachThreadResponseObject, error) {
	return openapi.DeleteCoachThread204Response{}, h.Coach.DeleteThread(ctx, getUserID(ctx), request.ThreadID)
}

// AskCoach answers a question and returns its thread.
func (h *Handler) AskCoach(ctx context.Context, request openapi.AskCoachRequestObject) (openapi.AskCoachResponseObject, error) {
	location, err := parseTimeZone(request.Body.TimeZone)
	if err != nil {
		return nil, err
	}
	thread, err := h.Coach.AskQuestion(ctx, getUserID(ctx), coach.Question{
		ID: request.Body.ID, ThreadID: request.ThreadID, Text: request.Body.Text, Mode: model.CoachMode(request.Body.Mode),
		CallID: request.Body.CallID, SegmentStartMs: request.Body.SegmentStartMs, Location: location,
	})
	if err != nil {
		return nil, err
	}
	return openapi.AskCoach200JSONResponse(convertConversation(thread)), nil
}

func convertConversation(thread model.CoachThread) openapi.CoachConversation {
	return openapi.CoachConversation{
		Thread: convertCoachThread(thread), Messages: convertSlice(thread.Messages, convertCoachMessage),
	}
}

func convertCoachThread(thread model.CoachThread) openapi.CoachThread {
	return openapi.CoachThread{
		ID: thread.ID, Mode: openapi.CoachMode(thread.Mode), CallID: thread.CallID, Title: thread.Title,
		CreatedAt: thread.CreatedAt, UpdatedAt: thread.UpdatedAt,
	}
}

func convertCoachMessage(message model.CoachMessage) openapi.CoachMessage {
	return openapi.CoachMessage{
		ID: message.ID, Role: openapi.MessageRole(message.Role), Text: message.Text,
		Citations:          convertSlice(message.Citations, convertCitation),
		SuggestedQuestions: message.SuggestedQuestions, CreatedAt: message.CreatedAt,
	}
}

func convertCitation(citation model.CoachCitation) openapi.Citation {
	return openapi.Citation{
		CallID: citation.CallID, StartMs: citation.StartMs, Speaker: openapi.Speaker(citation.Speaker), Quote: citation.Quote,
		ContactName: citation.ContactName, PhoneE164: citation.PhoneE164, CallStartedAt: citation.CallStartedAt,
	}
}
