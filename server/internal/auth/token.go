package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
)

// The audience keeps one kind of token from passing for the other.
const (
	accessAudience  = "ringside:access"
	refreshAudience = "ringside:refresh"
)

// TokenPair holds the credentials of one sign-in.
type TokenPair struct {
	AccessToken  string
	RefreshToken string
}

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
	TokenID   uuid.UUID `json:"tid"`
	// PredecessorID is the refresh token that was exchanged for this token.
	PredecessorID uuid.UUID `json:"pid"`
}

func (s *Service) issueTokens(authSubject string, session model.AuthSession) (TokenPair, error) {
	accessToken, err := s.signToken(authSubject, session, accessAudience, s.Settings.AccessTokenLifetime)
	if err != nil {
		return TokenPair{}, fmt.Errorf("sign access token: %w", err)
	}
	refreshToken, err := s.signToken(authSubject, session, refreshAudience, s.Settings.RefreshTokenLifetime)
	if err != nil {
		return TokenPair{}, fmt.Errorf("sign refresh token: %w", err)
	}
	return TokenPair{AccessToken: accessToken, RefreshToken: refreshToken}, nil
}

func (s *Service) signToken(
	authSubject string, session model.AuthSession, audience string, lifetime time.Duration,
) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   authSubject,
			Audience:  jwt.ClaimStrings{audience},
			ExpiresAt: jwt.NewNumericDate(s.Clock.Now().Add(lifetime)),
		},
		SessionID:     session.ID,
		TokenID:       uuid.New(),
		PredecessorID: session.LastUsedTokenID,
	}).SignedString(s.Settings.TokenSecret)
}

func (s *Service) parseToken(token, audience string) (tokenClaims, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.Settings.TokenSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now),
	)
	if err != nil {
		return tokenClaims{}, apperror.New(apperror.Unauthorized, "the token is invalid or expired")
	}
	return claims, nil
}
