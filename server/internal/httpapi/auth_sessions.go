package httpapi

import (
	"context"

	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
)

// RefreshTokens rotates the refresh token.
func (h *Handler) RefreshTokens(
	ctx context.Context, request openapi.RefreshTokensRequestObject,
) (openapi.RefreshTokensResponseObject, error) {
	tokens, err := h.Auth.RefreshTokens(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return openapi.RefreshTokens200JSONResponse(tokens), nil
}

// SignOut revokes the current sign-in.
func (h *Handler) SignOut(ctx context.Context, _ openapi.SignOutRequestObject) (openapi.SignOutResponseObject, error) {
	principal := getPrincipal(ctx)
	return openapi.SignOut204Response{}, h.Auth.RevokeSession(ctx, principal.UserID, principal.SessionID)
}

// ListAuthSessions lists the signed-in devices.
func (h *Handler) ListAuthSessions(
	ctx context.Context, _ openapi.ListAuthSessionsRequestObject,
) (openapi.ListAuthSessionsResponseObject, error) {
	principal := getPrincipal(ctx)
	sessions, err := h.Auth.ListSessions(ctx, principal.UserID)
	if err != nil {
		return nil, err
	}
	items := convertSlice(sessions, func(session model.AuthSession) openapi.AuthSession {
		return openapi.AuthSession{
			ID:         session.ID,
			DeviceName: session.DeviceName,
			CreatedAt:  session.CreatedAt,
			LastUsedAt: session.LastUsedAt,
			IsCurrent:  session.ID == principal.SessionID,
		}
	})
	return openapi.ListAuthSessions200JSONResponse{Items: items}, nil
}

// RevokeAuthSession signs a device out.
func (h *Handler) RevokeAuthSession(
	ctx context.Context, request openapi.RevokeAuthSessionRequestObject,
) (openapi.RevokeAuthSessionResponseObject, error) {
	return openapi.RevokeAuthSession204Response{}, h.Auth.RevokeSession(ctx, getUserID(ctx), request.SessionID)
}
