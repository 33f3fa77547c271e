package httpapi

import (
	"context"

	"ringside/server/internal/auth"
	"ringside/server/internal/openapi"
)

// ChangePassword changes the password and revokes the other sign-ins.
func (h *Handler) ChangePassword(
	ctx context.Context, request openapi.ChangePasswordRequestObject,
) (openapi.ChangePasswordResponseObject, error) {
	body := request.Body
	err := h.Auth.ChangePassword(ctx, getPrincipal(ctx), body.CurrentPassword, body.NewPassword, getClientIP(ctx))
	return openapi.ChangePassword204Response{}, err
}

// RequestPasswordReset mails a reset code.
func (h *Handler) RequestPasswordReset(
	ctx context.Context, request openapi.RequestPasswordResetRequestObject,
) (openapi.RequestPasswordResetResponseObject, error) {
	err := h.Auth.RequestPasswordReset(ctx, request.Body.Email, getClientIP(ctx))
	return openapi.RequestPasswordReset204Response{}, err
}

// ResetPassword sets a new password with the mailed code, and signs in.
func (h *Handler) ResetPassword(
	ctx context.Context, request openapi.ResetPasswordRequestObject,
) (openapi.ResetPasswordResponseObject, error) {
	body := request.Body
	credentials := auth.Credentials{Email: body.Email, Password: body.NewPassword, Device: auth.Device(body.Device)}
	result, err := h.Auth.ResetPassword(ctx, credentials, body.Code, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ResetPassword200JSONResponse(h.convertSignInResult(result)), nil
}
