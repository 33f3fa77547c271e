package testserver

import (
	"testing"

	"github.com/google/uuid"
	"github.com/pion/webrtc/v4"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/softphone"
	"ringside/server/internal/media"
	"ringside/server/internal/openapi"
)

// Phone is the WebRTC side of the rep's app.
type Phone interface {
	CreateOffer() (string, error)
	AcceptAnswer(answerSDP string) error
}

// StartSoftphone returns a phone that passes its audio to onFrame until the test ends.
func StartSoftphone(t testing.TB, onFrame func(media.Frame)) *softphone.Phone {
	t.Helper()
	phone, err := softphone.New(webrtc.NetworkTypeUDP4, onFrame)
	require.NoError(t, err)
	// The close alert fails when the server has gone.
	t.Cleanup(func() { _ = phone.Close() })
	return phone
}

// StartCallFromPhone is StartCall with media that connects to phone.
func (c *Client) StartCallFromPhone(phone Phone, phoneE164 string) uuid.UUID {
	c.T.Helper()
	offerSDP, err := phone.CreateOffer()
	require.NoError(c.T, err)
	started := Decode[openapi.StartedCall](c.Post(openapi.StartCallInput{ID: uuid.New(), PhoneE164: phoneE164, OfferSdp: offerSDP}, "/calls"))
	require.NoError(c.T, phone.AcceptAnswer(*started.AnswerSdp))
	return started.Call.ID
}
