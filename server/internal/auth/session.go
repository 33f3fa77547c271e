package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
)

// Device identifies the installation that signs in.
type Device struct {
	InstallationID uuid.UUID
	Name           string
}

// SignInResult is a new sign-in and its user.
type SignInResult struct {
	Tokens TokenPair
	User   model.User
}

// startSession signs user in, replacing the device's earlier sign-in. It returns
// InvalidCredentials if the user was disabled or changed the password after
// being read.
func (s *Service) startSession(ctx context.Context, user model.User, device Device) (SignInResult, error) {
	now := s.Clock.Now()
	session := model.AuthSession{
		UserID: user.ID, InstallationID: device.InstallationID, DeviceName: device.Name, CreatedAt: now, LastUsedAt: now,
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockUnchangedUser(tx, user); err != nil {
			return err
		}
		err := tx.Delete(&model.AuthSession{}, "user_id = ? AND installation_id = ?", user.ID, device.InstallationID).Error
		if err != nil {
			return err
		}
		return tx.Create(&session).Error
	})
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return SignInResult{}, errInvalidCredentials
	}
	if err != nil {
		return SignInResult{}, fmt.Errorf("create session: %w", err)
	}
	tokens, err := s.issueTokens(user.AuthSubject, session)
	return SignInResult{Tokens: tokens, User: user}, err
}

// RefreshTokens exchanges refreshToken for a new pair. A token stays valid until
// a successor is first used. Use after that means that two parties hold it, and
// revokes the sign-in.
func (s *Service) RefreshTokens(ctx context.Context, refreshToken string) (TokenPair, error) {
	claims, err := s.parseToken(refreshToken, refreshAudience)
	if err != nil {
		return TokenPair{}, err
	}
	db := s.DB.WithContext(ctx)
	session := model.AuthSession{ID: claims.SessionID}
	rotation := db.Model(&session).Clauses(clause.Returning{}).
		Where("last_used_token_id IN (?, ?)", claims.TokenID, claims.PredecessorID).
		Updates(model.AuthSession{LastUsedTokenID: claims.TokenID, LastUsedAt: s.Clock.Now()})
	if rotation.Error != nil {
		return TokenPair{}, fmt.Errorf("rotate refresh token: %w", rotation.Error)
	}
	if rotation.RowsAffected == 1 {
		return s.issueTokens(claims.Subject, session)
	}
	if err := db.Clauses(clause.Returning{}).Delete(&session).Error; err != nil {
		return TokenPair{}, fmt.Errorf("revoke session: %w", err)
	}
	s.publishUserUpdate(session.UserID)
	return TokenPair{}, errSessionRevoked
}

// ListSessions returns the user's sign-ins, the most recently used first.
func (s *Service) ListSessions(ctx context.Context, userID uuid.UUID) ([]model.AuthSession, error) {
	var sessions []model.AuthSession
	err := s.DB.WithContext(ctx).Order("last_used_at DESC, id").Find(&sessions, "user_id = ?", userID).Error
	return sessions, err
}

// RevokeSession ends one of the user's sign-ins, or returns gorm.ErrRecordNotFound.
func (s *Service) RevokeSession(ctx context.Context, userID, sessionID uuid.UUID) error {
	deletion := s.DB.WithContext(ctx).Delete(&model.AuthSession{}, "id = ? AND user_id = ?", sessionID, userID)
	if err := apperror.RequireAffectedRow(deletion); err != nil {
		return fmt.Errorf("revoke session: %w", err)
	}
	s.publishUserUpdate(userID)
	return nil
}

// DeleteExpiredSessions removes the sign-ins whose refresh tokens have expired.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	cutoff := s.Clock.Now().Add(-s.Settings.RefreshTokenLifetime)
	return s.DB.WithContext(ctx).Delete(&model.AuthSession{}, "last_used_at < ?", cutoff).Error
}
