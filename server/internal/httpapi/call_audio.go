package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"ringside/server/internal/calls"
	"ringside/server/internal/openapi"
)

// GetAudioAddress returns a signed address of the playback file.
func (h *Handler) GetAudioAddress(
	ctx context.Context, request openapi.GetAudioAddressRequestObject,
) (openapi.GetAudioAddressResponseObject, error) {
	principal := getPrincipal(ctx)
	grant := calls.AudioGrant{UserID: principal.UserID, SessionID: principal.SessionID, CallID: request.CallID}
	token, expiresAt, err := h.Calls.SignAudioToken(ctx, grant)
	path := fmt.Sprintf("%s/calls/%s/audio?token=%s", basePath, request.CallID, token)
	return openapi.GetAudioAddress200JSONResponse{Path: path, ExpiresAt: expiresAt}, err
}

// StreamAudio serves the playback file, or a range of it, while the sign-in that
// asked for the address lasts.
func (h *Handler) StreamAudio(
	ctx context.Context, request openapi.StreamAudioRequestObject,
) (openapi.StreamAudioResponseObject, error) {
	grant, err := h.Calls.VerifyAudioToken(request.Params.Token, request.CallID)
	if err != nil {
		return nil, err
	}
	if err := h.Auth.CheckSession(ctx, grant.SessionID); err != nil {
		return nil, err
	}
	audio, err := h.Calls.OpenAudio(ctx, grant)
	if err != nil {
		return nil, err
	}
	return streamedResponse(func(writer http.ResponseWriter) error {
		defer audio.Close()
		writer.Header().Set("Content-Type", "audio/wav")
		http.ServeContent(writer, getGinContext(ctx).Request, "", time.Time{}, audio)
		return nil
	}), nil
}
