package auth

import (
	"context"
	"fmt"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
)

var errInvalidCredentials = apperror.New(apperror.InvalidCredentials, "the email or password is incorrect")

// Credentials is an email and password, presented from a device.
type Credentials struct {
	Email    string
	Password string
	Device   Device
}

// SignIn returns InvalidCredentials, after the same work, for both an
// unregistered email and a wrong password.
func (s *Service) SignIn(ctx context.Context, credentials Credentials, ipAddress string) (SignInResult, error) {
	email, err := parseEmail(credentials.Email)
	if err != nil {
		return SignInResult{}, err
	}
	if err := s.Limiter.CountAttempt(ctx, "sign_in", email, ipAddress); err != nil {
		return SignInResult{}, err
	}
	var user model.User
	if err := s.DB.WithContext(ctx).Find(&user, "email = ? AND NOT is_disabled", email).Error; err != nil {
		return SignInResult{}, fmt.Errorf("find user: %w", err)
	}
	if !s.matchesPassword(user.PasswordHash, credentials.Password) {
		return SignInResult{}, errInvalidCredentials
	}
	return s.startSession(ctx, user, credentials.Device)
}
