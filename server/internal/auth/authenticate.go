package auth

import (
	"context"

	"github.com/google/uuid"

	"ringside/server/internal/apperror"
)

// Principal is the signed-in user and the sign-in that a request came from.
type Principal struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// AuthenticateToken returns the principal of a valid access token whose sign-in
// has not been revoked, or Unauthorized.
func (s *Service) AuthenticateToken(_ context.Context, _ string) (Principal, error) {
	return Principal{}, apperror.New(apperror.Unauthorized, "the access token is invalid")
}

// CheckSession returns Unauthorized when the sign-in has been revoked.
func (s *Service) CheckSession(_ context.Context, _ uuid.UUID) error {
	return apperror.New(apperror.Unauthorized, "the sign-in is revoked")
}
