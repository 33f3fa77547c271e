package httpapi

import (
	"context"

	"ringside/server/internal/auth"
	"ringside/server/internal/openapi"
	"ringside/server/internal/provider"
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

// GetAuthOptions lists the configured social login providers.
func (h *Handler) GetAuthOptions(
	context.Context, openapi.GetAuthOptionsRequestObject,
) (openapi.GetAuthOptionsResponseObject, error) {
	providers := convertSlice(h.Auth.ListProviders(), func(config provider.IdentityProvider) openapi.SocialProvider {
		return openapi.SocialProvider{
			ID: config.ID, Name: config.Name, Issuer: config.Issuer, ClientID: config.ClientID, RedirectURL: config.RedirectURL,
		}
	})
	return openapi.GetAuthOptions200JSONResponse{SocialProviders: providers}, nil
}

// SignInWithProvider signs in with an identity token.
func (h *Handler) SignInWithProvider(
	ctx context.Context, request openapi.SignInWithProviderRequestObject,
) (openapi.SignInWithProviderResponseObject, error) {
	result, err := h.Auth.SignInWithProvider(ctx, auth.SocialCredentials{
		ProviderID:    request.Body.Provider,
		IdentityToken: request.Body.IdentityToken,
		Nonce:         request.Body.Nonce,
		DisplayName:   getValueOrZero(request.Body.DisplayName),
		Device:        auth.Device(request.Body.Device),
	}, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.SignInWithProvider200JSONResponse(h.convertSignInResult(result)), nil
}

func (h *Handler) convertSignInResult(result auth.SignInResult) openapi.SignInResult {
	return openapi.SignInResult{Tokens: openapi.TokenPair(result.Tokens), User: h.convertUser(result.User)}
}
