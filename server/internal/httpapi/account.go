package httpapi

import (
	"context"

	"ringside/server/internal/accounts"
	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
)

// GetUser returns the signed-in user.
func (h *Handler) GetUser(ctx context.Context, _ openapi.GetUserRequestObject) (openapi.GetUserResponseObject, error) {
	user, err := h.Accounts.GetUser(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetUser200JSONResponse(h.convertUser(user)), nil
}

// UpdateUser updates the profile.
func (h *Handler) UpdateUser(
	ctx context.Context, request openapi.UpdateUserRequestObject,
) (openapi.UpdateUserResponseObject, error) {
	user, err := h.Accounts.UpdateUser(ctx, getUserID(ctx), accounts.ProfileUpdate{
		DisplayName:    request.Body.DisplayName,
		Role:           convertEnum[model.Role](request.Body.Role),
		Methodology:    convertEnum[model.Methodology](request.Body.Methodology),
		Region:         request.Body.Region,
		AcceptsConsent: getValueOrZero(request.Body.AcceptsConsent),
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateUser200JSONResponse(h.convertUser(user)), nil
}

func (h *Handler) convertUser(user model.User) openapi.User {
	isEmailVerified := user.EmailVerifiedAt != nil
	return openapi.User{
		ID:                     user.ID,
		Email:                  user.Email,
		IsEmailVerified:        isEmailVerified,
		NeedsEmailVerification: h.Calls.Settings.RequiresVerifiedEmail && !isEmailVerified,
		HasPassword:            user.PasswordHash != "",
		DisplayName:            user.DisplayName,
		Role:                   openapi.Role(user.Role),
		Methodology:            openapi.Methodology(user.Methodology),
		Region:                 user.Region,
		ConsentAcceptedAt:      user.ConsentAcceptedAt,
		TeamID:                 user.TeamID,
		TeamRole:               convertEnum[openapi.Role](user.TeamRole),
		CreatedAt:              user.CreatedAt,
	}
}
