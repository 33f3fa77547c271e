package media

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"time"

	"github.com/pion/ice/v4"
	"github.com/pion/interceptor"
	"github.com/pion/logging"
	"github.com/pion/webrtc/v4"
)

const (
	// socketBufferSize absorbs bursts on the one UDP socket that all calls share.
	socketBufferSize = 8 << 20
	tcpQueueLength   = 64

	iceDisconnectedTimeout = 5 * time.Second
	// iceFailedTimeout exceeds the time for which a call waits for lost media, so
	// that a network that comes back needs no ICE restart.
	iceFailedTimeout     = time.Minute
	iceKeepAliveInterval = 2 * time.Second
)

// Codec is the only codec of a Session, so that audio needs no transcoding.
var Codec = webrtc.RTPCodecParameters{
	RTPCodecCapability: webrtc.RTPCodecCapability{MimeType: webrtc.MimeTypePCMU, ClockRate: SampleRate},
}

// Config says where phones reach the server's media.
type Config struct {
	// ListenIP is an IPv4 address; 0.0.0.0 selects every interface but loopback.
	ListenIP netip.Addr `env:"MEDIA_LISTEN_IP" envDefault:"0.0.0.0"`
	// Port serves both UDP and TCP. 0 selects free ports.
	Port uint16 `env:"MEDIA_PORT" envDefault:"7882"`
	// PublicIP, if set, is announced in place of the local addresses.
	PublicIP netip.Addr `env:"MEDIA_PUBLIC_IP"`
}

// Engine owns the sockets that all WebRTC sessions share.
type Engine struct {
	api    *webrtc.API
	udpMux ice.UDPMux
	tcpMux ice.TCPMux
}

// NewEngine opens the media port.
func NewEngine(config Config) (*Engine, error) {
	if !config.ListenIP.Is4() {
		return nil, fmt.Errorf("MEDIA_LISTEN_IP must be an IPv4 address, got %s", config.ListenIP)
	}
	settings, err := buildSettings(config)
	if err != nil {
		return nil, err
	}
	codecs := &webrtc.MediaEngine{}
	if err := codecs.RegisterCodec(Codec, webrtc.RTPCodecTypeAudio); err != nil {
		return nil, fmt.Errorf("register PCMU: %w", err)
	}

	logger := settings.LoggerFactory.NewLogger("ice")
	udpMux, err := listenUDP(config, logger)
	if err != nil {
		return nil, fmt.Errorf("listen on MEDIA_PORT %d/udp: %w", config.Port, err)
	}
	listener, err := net.Listen("tcp4", netip.AddrPortFrom(config.ListenIP, config.Port).String())
	if err != nil {
		return nil, errors.Join(fmt.Errorf("listen on MEDIA_PORT %d/tcp: %w", config.Port, err), udpMux.Close())
	}
	tcpMux := webrtc.NewICETCPMux(logger, listener, tcpQueueLength)
	settings.SetICEUDPMux(udpMux)
	settings.SetICETCPMux(tcpMux)

	api := webrtc.NewAPI(
		webrtc.WithMediaEngine(codecs),
		webrtc.WithSettingEngine(settings),
		// The default interceptors serve video and cost CPU on every packet.
		webrtc.WithInterceptorRegistry(&interceptor.Registry{}),
	)
	return &Engine{api: api, udpMux: udpMux, tcpMux: tcpMux}, nil
}

// Close closes the media port. Close the sessions first.
func (e *Engine) Close() error {
	return errors.Join(e.udpMux.Close(), e.tcpMux.Close())
}

func buildSettings(config Config) (webrtc.SettingEngine, error) {
	// pion reports each packet that a closed call drops as an error.
	settings := webrtc.SettingEngine{LoggerFactory: &logging.DefaultLoggerFactory{
		Writer:          slog.NewLogLogger(slog.Default().Handler(), slog.LevelDebug).Writer(),
		DefaultLogLevel: logging.LogLevelError,
	}}
	// An ICE-lite agent only answers checks, so an offer cannot make the server
	// send packets to the addresses that it names.
	settings.SetLite(true)
	settings.DisableActiveTCP(true)
	settings.SetICEMulticastDNSMode(ice.MulticastDNSModeDisabled)
	settings.SetNetworkTypes([]webrtc.NetworkType{webrtc.NetworkTypeUDP4, webrtc.NetworkTypeTCP4})
	settings.SetIncludeLoopbackCandidate(config.ListenIP.IsLoopback())
	settings.SetIPFilter(config.listensOn)
	settings.SetICETimeouts(iceDisconnectedTimeout, iceFailedTimeout, iceKeepAliveInterval)
	if !config.PublicIP.IsValid() {
		return settings, nil
	}
	err := settings.SetICEAddressRewriteRules(webrtc.ICEAddressRewriteRule{
		External:        []string{config.PublicIP.String()},
		AsCandidateType: webrtc.ICECandidateTypeHost,
	})
	return settings, err
}

func listenUDP(config Config, logger logging.LeveledLogger) (ice.UDPMux, error) {
	options := []ice.UDPMuxFromPortOption{
		ice.UDPMuxFromPortWithLogger(logger),
		ice.UDPMuxFromPortWithNetworks(ice.NetworkTypeUDP4),
		ice.UDPMuxFromPortWithIPFilter(config.listensOn),
		ice.UDPMuxFromPortWithReadBufferSize(socketBufferSize),
		ice.UDPMuxFromPortWithWriteBufferSize(socketBufferSize),
	}
	if config.ListenIP.IsLoopback() {
		options = append(options, ice.UDPMuxFromPortWithLoopback())
	}
	return ice.NewMultiUDPMuxFromPort(int(config.Port), options...)
}

func (c Config) listensOn(ip net.IP) bool {
	return c.ListenIP.IsUnspecified() || ip.Equal(c.ListenIP.AsSlice())
}
