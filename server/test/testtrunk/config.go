package testtrunk

import (
	"ringside/server/internal/media"
	"ringside/server/internal/provider/sip"
)

// BuildConfig returns the settings of a provider that calls a trunk on loopback.
func BuildConfig(transport sip.Transport, port uint16) sip.Config {
	return sip.Config{
		Media: media.Config{ListenIP: loopbackIP}, Host: loopbackIP.String(), Port: port, Transport: transport,
		Username: "ringside", Password: "secret", CallerID: "+14155550100", RTPPortMin: 10000, RTPPortMax: 19999,
	}
}
