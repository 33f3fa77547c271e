package httpapi

import (
	"context"

	"ringside/server/internal/auth"
	"ringside/server/internal/openapi"
)

// SignUp creates an account.
func (h *Handler) SignUp(ctx context.Context, request openapi.SignUpRequestObject) (openapi.SignUpResponseObject, error) {
	body := request.Body
	credentials := auth.Credentials{Email: body.Email, Password: body.Password, Device: auth.Device(body.Device)}
	result, err := h.Auth.SignUp(ctx, credentials, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.SignUp201JSONResponse(h.convertSignInResult(result)), nil
}

// SignIn signs in with email and password.
func (h *Handler) SignIn(ctx context.Context, request openapi.SignInRequestObject) (openapi.SignInResponseObject, error) {
	body := request.Body
	credentials := auth.Credentials{Email: body.Email, Password: body.Password, Device: auth.Device(body.Device)}
	result, err := h.Auth.SignIn(ctx, credentials, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.SignIn200JSONResponse(h.convertSignInResult(result)), nil
}

func (h *Handler) convertSignInResult(result auth.SignInResult) openapi.SignInResult {
	return openapi.SignInResult{Tokens: openapi.TokenPair(result.Tokens), User: h.convertUser(result.User)}
}
