package sip

import (
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"net/netip"
	"os"
	"regexp"
	"time"

	"ringside/server/internal/media"
)

// Transport is the protocol that carries SIP.
type Transport string

// The transports. TransportTLS also requires SRTP.
const (
	TransportUDP Transport = "udp"
	TransportTCP Transport = "tcp"
	TransportTLS Transport = "tls"
)

var e164Pattern = regexp.MustCompile(`^\+[1-9][0-9]{7,14}$`)

// Config describes the trunk and this server's ports. docs/telephony.md
// explains each setting.
type Config struct {
	Media media.Config

	Host string `env:"SIP_HOST,notEmpty"`
	// Port 0 selects the transport's standard port.
	Port       uint16    `env:"SIP_PORT"`
	Transport  Transport `env:"SIP_TRANSPORT" envDefault:"tls"`
	Username   string    `env:"SIP_USERNAME"`
	Password   string    `env:"SIP_PASSWORD"`
	CallerID   string    `env:"SIP_CALLER_ID,notEmpty"`
	CAFile     string    `env:"SIP_CA_FILE"`
	NoticeFile string    `env:"RECORDING_NOTICE_FILE"`

	// LocalPort is used only with TransportUDP. 0 selects a free port.
	LocalPort  uint16 `env:"SIP_LOCAL_PORT" envDefault:"5060"`
	RTPPortMin uint16 `env:"SIP_RTP_PORT_MIN" envDefault:"10000"`
	RTPPortMax uint16 `env:"SIP_RTP_PORT_MAX" envDefault:"10999"`
}

// Timing holds the timeouts and delays of a call.
type Timing struct {
	// MediaConnectTimeout limits the wait for the phone's media before dialing.
	MediaConnectTimeout time.Duration
	// MediaLossTimeout limits the wait for the phone's media to come back.
	MediaLossTimeout time.Duration
	// MediaCloseTimeout limits the wait for a new peer connection after the phone
	// has closed its own.
	MediaCloseTimeout time.Duration
	// ResponseTimeout limits the wait for the trunk's first response.
	ResponseTimeout time.Duration
	// AnswerTimeout limits the wait for the contact to answer.
	AnswerTimeout time.Duration
	// ExtensionDelay lets a switchboard start listening for digits.
	ExtensionDelay    time.Duration
	KeepAliveInterval time.Duration
	// UploadTimeout limits all attempts to upload one recording part.
	UploadTimeout time.Duration
}

// DefaultTiming returns the production values.
func DefaultTiming() Timing {
	return Timing{
		MediaConnectTimeout: 15 * time.Second,
		MediaLossTimeout:    20 * time.Second,
		MediaCloseTimeout:   3 * time.Second,
		ResponseTimeout:     10 * time.Second,
		AnswerTimeout:       60 * time.Second,
		ExtensionDelay:      2 * time.Second,
		KeepAliveInterval:   25 * time.Second,
		UploadTimeout:       2 * time.Minute,
	}
}

func (c Config) validate() error {
	var problems []error
	if c.Transport != TransportUDP && c.Transport != TransportTCP && c.Transport != TransportTLS {
		problems = append(problems, fmt.Errorf("SIP_TRANSPORT must be udp, tcp or tls, got %q", c.Transport))
	}
	if !e164Pattern.MatchString(c.CallerID) {
		problems = append(problems, errors.New("SIP_CALLER_ID must be an E.164 number, such as +14155550100"))
	}
	if (c.Username == "") != (c.Password == "") {
		problems = append(problems, errors.New("SIP_USERNAME and SIP_PASSWORD must be set together"))
	}
	if c.RTPPortMin == 0 || c.RTPPortMin%2 != 0 || c.RTPPortMax < c.RTPPortMin {
		problems = append(problems, fmt.Errorf(
			"SIP_RTP_PORT_MIN must be an even port up to SIP_RTP_PORT_MAX, got %d and %d", c.RTPPortMin, c.RTPPortMax))
	}
	if publicIP := c.getPublicIP(); !publicIP.Is4() || publicIP.IsUnspecified() {
		problems = append(problems, errors.New("MEDIA_PUBLIC_IP must be the IPv4 address at which phones and the trunk reach this server"))
	}
	return errors.Join(problems...)
}

func (c Config) getPublicIP() netip.Addr {
	if c.Media.PublicIP.IsValid() {
		return c.Media.PublicIP
	}
	return c.Media.ListenIP
}

func (c Config) loadTLSConfig() (*tls.Config, error) {
	config := &tls.Config{ServerName: c.Host}
	if c.CAFile == "" {
		return config, nil
	}
	certificates, err := os.ReadFile(c.CAFile)
	if err != nil {
		return nil, fmt.Errorf("read SIP_CA_FILE: %w", err)
	}
	config.RootCAs = x509.NewCertPool()
	if !config.RootCAs.AppendCertsFromPEM(certificates) {
		return nil, fmt.Errorf("SIP_CA_FILE %s holds no PEM certificate", c.CAFile)
	}
	return config, nil
}
