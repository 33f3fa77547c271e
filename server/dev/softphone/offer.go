package softphone

import (
	"errors"
	"sync"

	"github.com/pion/webrtc/v4"

	"ringside/server/internal/media"
)

// GetDetachedOffer returns a valid offer whose media never connects, for calls
// through the fake CallProvider that need no audio.
var GetDetachedOffer = sync.OnceValues(func() (string, error) {
	phone, err := New(webrtc.NetworkTypeUDP4, func(media.Frame) {})
	if err != nil {
		return "", err
	}
	offer, err := phone.CreateOffer()
	return offer, errors.Join(err, phone.Close())
})
