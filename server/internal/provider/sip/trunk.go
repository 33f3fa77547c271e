package sip

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"regexp"
	"strings"
	"time"

	"github.com/emiago/sipgo"
	"github.com/emiago/sipgo/sip"

	"ringside/server/internal/media"
)

const (
	allowedMethods = "INVITE, ACK, CANCEL, BYE, OPTIONS, UPDATE"
	// maxChallengeCount allows for a proxy and the trunk, or for a stale nonce.
	maxChallengeCount = 2
)

var uriUserPattern = regexp.MustCompile(`(sips?):[^@\s]*@`)

func init() {
	// sipgo refuses UDP messages over 1,300 bytes, which a long nonce or route
	// set exceeds. IP fragmentation delivers them.
	sip.UDPMTUSize = 8192
	// sipgo logs whole messages, which hold phone numbers and SRTP keys.
	sip.SetDefaultLogger(slog.New(slog.DiscardHandler))
}

// trunk exchanges SIP messages with the carrier. Over TCP and TLS the carrier's
// requests arrive on the connection that this server opened.
type trunk struct {
	config Config
	client *sipgo.Client
	// udpSocket is nil unless the transport is UDP.
	udpSocket *net.UDPConn
}

func openTrunk(config Config, handleRequest sipgo.RequestHandler) (*trunk, error) {
	tlsConfig, err := config.loadTLSConfig()
	if err != nil {
		return nil, err
	}
	userAgent, err := sipgo.NewUA(sipgo.WithUserAgenTLSConfig(tlsConfig))
	if err != nil {
		return nil, err
	}
	server, err := sipgo.NewServer(userAgent)
	if err != nil {
		return nil, err
	}
	server.OnNoRoute(handleRequest)

	t := &trunk{config: config}
	options := []sipgo.ClientOption{sipgo.WithClientHostname(config.getPublicIP().String()), sipgo.WithClientNAT()}
	if config.Transport == TransportUDP {
		if t.udpSocket, err = serveUDP(server, netip.AddrPortFrom(config.Media.ListenIP, config.LocalPort)); err != nil {
			return nil, err
		}
		options = append(options, sipgo.WithClientConnectionAddr(t.udpSocket.LocalAddr().String()))
	}
	t.client, err = sipgo.NewClient(userAgent, options...)
	return t, err
}

// serveUDP returns once sipgo can also send from the socket.
func serveUDP(server *sipgo.Server, address netip.AddrPort) (*net.UDPConn, error) {
	socket, err := net.ListenUDP("udp4", net.UDPAddrFromAddrPort(address))
	if err != nil {
		return nil, fmt.Errorf("listen on SIP_LOCAL_PORT: %w", err)
	}
	// ServeUDP fails only for a socket without a port.
	go func() { _ = server.ServeUDP(socket) }()
	for {
		if _, err := server.TransportLayer().GetConnection("udp", socket.LocalAddr().String()); err == nil {
			return socket, nil
		}
		time.Sleep(time.Millisecond)
	}
}

func (t *trunk) close() error {
	err := t.client.UserAgent.Close()
	if t.udpSocket != nil {
		err = errors.Join(err, t.udpSocket.Close())
	}
	return err
}

// buildRequest returns a request outside any dialog, addressed to user at the trunk.
func (t *trunk) buildRequest(method sip.RequestMethod, user, fromTag string) *sip.Request {
	request := sip.NewRequest(method, t.buildURI(user, t.config.Host, int(t.config.Port)))
	from := &sip.FromHeader{Address: sip.Uri{Scheme: "sip", User: t.config.CallerID, Host: t.config.Host}}
	from.Params.Add("tag", fromTag)
	request.AppendHeader(from)
	t.setTransport(request)
	return request
}

func (t *trunk) buildURI(user, host string, port int) sip.Uri {
	uri := sip.Uri{Scheme: "sip", User: user, Host: host, Port: port}
	uri.UriParams.Add("transport", string(t.config.Transport))
	return uri
}

func (t *trunk) setTransport(request *sip.Request) {
	request.SetTransport(strings.ToUpper(string(t.config.Transport)))
}

// sendKeepAlives holds NAT bindings and the TCP or TLS connection open until
// ctx ends, so that the trunk's BYE arrives however long the call is.
func (t *trunk) sendKeepAlives(ctx context.Context, interval time.Duration) {
	for media.Sleep(ctx, interval) == nil {
		requestCtx, cancel := context.WithTimeout(ctx, interval)
		_, err := t.client.Do(requestCtx, t.buildRequest(sip.OPTIONS, "", sip.GenerateTagN(tagLength)))
		cancel()
		if err != nil && ctx.Err() == nil {
			slog.WarnContext(ctx, "SIP keep-alive got no response", "error", redactError(err))
		}
	}
}

func (t *trunk) canAnswerChallenge(response *sip.Response, challengeCount int) bool {
	isChallenge := response.StatusCode == sip.StatusUnauthorized || response.StatusCode == sip.StatusProxyAuthRequired
	return isChallenge && t.config.Password != "" && challengeCount < maxChallengeCount
}

func (t *trunk) getCredentials() sipgo.DigestAuth {
	return sipgo.DigestAuth{Username: t.config.Username, Password: t.config.Password}
}

// redactError removes the user part, a phone number, from each SIP URI in err.
func redactError(err error) error {
	return errors.New(uriUserPattern.ReplaceAllString(err.Error(), "$1:redacted@"))
}
