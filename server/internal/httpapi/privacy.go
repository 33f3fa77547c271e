package httpapi

import (
	"context"
	"net/http"

	"ringside/server/internal/openapi"
)

// DeleteUserData revokes every sign-in and starts the erasure.
func (h *Handler) DeleteUserData(
	ctx context.Context, _ openapi.DeleteUserDataRequestObject,
) (openapi.DeleteUserDataResponseObject, error) {
	return openapi.DeleteUserData204Response{}, h.Privacy.RequestDeletion(ctx, getUserID(ctx))
}

// ExportUserData streams the user's data as JSON.
func (h *Handler) ExportUserData(
	ctx context.Context, _ openapi.ExportUserDataRequestObject,
) (openapi.ExportUserDataResponseObject, error) {
	return streamedResponse(func(writer http.ResponseWriter) error {
		writer.Header().Set("Content-Type", "application/json")
		return h.Privacy.WriteExport(ctx, getUserID(ctx), writer)
	}), nil
}
