package httpapi

import (
	"context"

	"ringside/server/internal/openapi"
)

// RequestEmailVerification mails a verification code.
func (h *Handler) RequestEmailVerification(
	ctx context.Context, _ openapi.RequestEmailVerificationRequestObject,
) (openapi.RequestEmailVerificationResponseObject, error) {
	err := h.Auth.RequestEmailVerification(ctx, getUserID(ctx), getClientIP(ctx))
	return openapi.RequestEmailVerification204Response{}, err
}

// VerifyEmail verifies the email with the mailed code.
func (h *Handler) VerifyEmail(
	ctx context.Context, request openapi.VerifyEmailRequestObject,
) (openapi.VerifyEmailResponseObject, error) {
	user, err := h.Auth.VerifyEmail(ctx, getUserID(ctx), request.Body.Code, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.VerifyEmail200JSONResponse(h.convertUser(user)), nil
}
