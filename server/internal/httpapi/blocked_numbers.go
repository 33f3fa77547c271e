package httpapi

import (
	"context"

	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
)

// ListBlockedNumbers returns a page of the "Do not call" numbers.
func (h *Handler) ListBlockedNumbers(
	ctx context.Context, request openapi.ListBlockedNumbersRequestObject,
) (openapi.ListBlockedNumbersResponseObject, error) {
	page, err := h.Contacts.ListBlockedNumbers(ctx, getUserID(ctx), newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListBlockedNumbers200JSONResponse{
		Items: convertSlice(page.Items, func(blocked model.BlockedNumber) openapi.BlockedNumber {
			return openapi.BlockedNumber{PhoneE164: blocked.PhoneE164}
		}),
		NextCursor: page.NextCursor,
	}, nil
}

// BlockNumber marks a number "Do not call".
func (h *Handler) BlockNumber(
	ctx context.Context, request openapi.BlockNumberRequestObject,
) (openapi.BlockNumberResponseObject, error) {
	return openapi.BlockNumber204Response{}, h.Contacts.BlockNumber(ctx, getUserID(ctx), request.Body.PhoneE164)
}

// UnblockNumber clears "Do not call".
func (h *Handler) UnblockNumber(
	ctx context.Context, request openapi.UnblockNumberRequestObject,
) (openapi.UnblockNumberResponseObject, error) {
	return openapi.UnblockNumber204Response{}, h.Contacts.UnblockNumber(ctx, getUserID(ctx), request.Params.PhoneE164)
}
