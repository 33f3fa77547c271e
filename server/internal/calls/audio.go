package calls

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"ringside/server/internal/apperror"
	"ringside/server/internal/provider"
)

// audioAudience keeps an audio token from passing for any other kind.
const audioAudience = "ringside:audio"

var errAudioNotReady = apperror.New(apperror.AudioNotReady, "the call has no playback file")

// AudioGrant lets one sign-in play one call.
type AudioGrant struct {
	UserID    uuid.UUID `json:"uid"`
	SessionID uuid.UUID `json:"sid"`
	CallID    uuid.UUID `json:"cid"`
}

type audioClaims struct {
	jwt.RegisteredClaims
	AudioGrant
}

// SignAudioToken returns a short-lived token for grant, or AudioNotReady.
func (s *Service) SignAudioToken(ctx context.Context, grant AudioGrant) (token string, expiresAt time.Time, err error) {
	if _, err := s.getAudioPath(ctx, grant); err != nil {
		return "", time.Time{}, err
	}
	expiry := jwt.NewNumericDate(s.Clock.Now().Add(s.Settings.AudioAddressLifetime))
	token, err = jwt.NewWithClaims(jwt.SigningMethodHS256, audioClaims{
		RegisteredClaims: jwt.RegisteredClaims{Audience: jwt.ClaimStrings{audioAudience}, ExpiresAt: expiry},
		AudioGrant:       grant,
	}).SignedString(s.AudioSecret)
	return token, expiry.Time, err
}

// VerifyAudioToken returns the grant of a token for callID, or Unauthorized. The
// caller must check that the grant's sign-in has not been revoked.
func (s *Service) VerifyAudioToken(token string, callID uuid.UUID) (AudioGrant, error) {
	var claims audioClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.AudioSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithAudience(audioAudience),
		jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Clock.Now))
	if err != nil || claims.CallID != callID {
		return AudioGrant{}, apperror.New(apperror.Unauthorized, "the audio address is invalid or expired")
	}
	return claims.AudioGrant, nil
}

// OpenAudio returns the playback file of the granted call.
func (s *Service) OpenAudio(ctx context.Context, grant AudioGrant) (io.ReadSeekCloser, error) {
	path, err := s.getAudioPath(ctx, grant)
	if err != nil {
		return nil, err
	}
	audio, err := s.Store.OpenObject(ctx, path)
	if errors.Is(err, provider.ErrObjectNotFound) {
		return nil, errAudioNotReady
	}
	if err != nil {
		return nil, fmt.Errorf("open playback file: %w", err)
	}
	return audio, nil
}

func (s *Service) getAudioPath(ctx context.Context, grant AudioGrant) (string, error) {
	call, err := s.findCall(ctx, grant.UserID, grant.CallID)
	if err != nil {
		return "", err
	}
	if call.AudioPath == nil {
		return "", errAudioNotReady
	}
	return *call.AudioPath, nil
}
