package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
)

var errSessionRevoked = apperror.New(apperror.Unauthorized, "the sign-in is revoked")

// Principal is the signed-in user and the sign-in that a request came from.
type Principal struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// AuthenticateToken returns the principal of a valid access token whose sign-in
// has not been revoked, or Unauthorized.
func (s *Service) AuthenticateToken(ctx context.Context, accessToken string) (Principal, error) {
	claims, err := s.parseToken(accessToken, accessAudience)
	if err != nil {
		return Principal{}, err
	}
	return s.findPrincipal(ctx, claims.SessionID)
}

// CheckSession returns Unauthorized when the sign-in has been revoked.
func (s *Service) CheckSession(ctx context.Context, sessionID uuid.UUID) error {
	_, err := s.findPrincipal(ctx, sessionID)
	return err
}

func (s *Service) findPrincipal(ctx context.Context, sessionID uuid.UUID) (Principal, error) {
	var session model.AuthSession
	err := s.DB.WithContext(ctx).Select("user_id").Take(&session, "id = ?", sessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Principal{}, errSessionRevoked
	}
	if err != nil {
		return Principal{}, fmt.Errorf("find session: %w", err)
	}
	return Principal{UserID: session.UserID, SessionID: sessionID}, nil
}
