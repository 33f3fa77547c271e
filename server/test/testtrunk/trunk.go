// Package testtrunk is a SIP trunk on loopback for tests.
package testtrunk

import (
	"bytes"
	"crypto/tls"
	"net"
	"net/netip"
	"sync"
	"testing"

	sipmessage "github.com/emiago/sipgo/sip"
	"github.com/pion/rtp"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/provider/sip"
	"ringside/server/test/synclist"
)

var loopbackIP = netip.MustParseAddr("127.0.0.1")

// Trunk is a SIP peer without a transaction layer: it sends only the
// messages that a test tells it to send.
type Trunk struct {
	Port      uint16
	Requests  synclist.List[*sipmessage.Request]
	Responses synclist.List[*sipmessage.Response]
	RTPSocket *net.UDPConn
	Packets   synclist.List[*rtp.Packet]

	t *testing.T
	// writers holds, for each request received, a func([]byte) that writes to its sender.
	writers sync.Map
}

// Start runs a Trunk until the test ends. Only sip.TransportTLS uses tlsConfig.
func Start(t *testing.T, transport sip.Transport, tlsConfig *tls.Config) *Trunk {
	t.Helper()
	trunk := &Trunk{t: t}
	trunk.RTPSocket = ListenUDP(t, func(data []byte, _ func([]byte)) {
		if packet := new(rtp.Packet); packet.Unmarshal(data) == nil {
			trunk.Packets.Add(packet)
		}
	})
	if transport == sip.TransportUDP {
		trunk.Port = getPort(ListenUDP(t, func(data []byte, write func([]byte)) {
			if message, err := sipmessage.ParseMessage(data); err == nil {
				trunk.storeMessage(message, write)
			}
		}).LocalAddr())
		return trunk
	}
	listener, err := net.Listen("tcp4", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	if transport == sip.TransportTLS {
		listener = tls.NewListener(listener, tlsConfig)
	}
	trunk.Port = getPort(listener.Addr())
	go func() {
		for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
			go trunk.readStream(connection)
		}
	}()
	return trunk
}

// ListenUDP passes each datagram to onDatagram, with a function that replies.
func ListenUDP(t *testing.T, onDatagram func(data []byte, write func([]byte))) *net.UDPConn {
	t.Helper()
	socket, err := net.ListenUDP("udp4", net.UDPAddrFromAddrPort(netip.AddrPortFrom(loopbackIP, 0)))
	require.NoError(t, err)
	t.Cleanup(func() { _ = socket.Close() })
	go func() {
		buffer := make([]byte, 8192)
		for {
			size, source, err := socket.ReadFrom(buffer)
			if err != nil {
				return
			}
			onDatagram(bytes.Clone(buffer[:size]), func(data []byte) { _, _ = socket.WriteTo(data, source) })
		}
	}()
	return socket
}

func getPort(address net.Addr) uint16 {
	return netip.MustParseAddrPort(address.String()).Port()
}

func (s *Trunk) readStream(connection net.Conn) {
	defer connection.Close()
	parser, buffer := sipmessage.NewParser().NewSIPStream(), make([]byte, 8192)
	for size, err := connection.Read(buffer); err == nil; size, err = connection.Read(buffer) {
		_ = parser.ParseSIPStream(buffer[:size], func(message sipmessage.Message) {
			s.storeMessage(message, func(data []byte) { _, _ = connection.Write(data) })
		})
	}
}

func (s *Trunk) storeMessage(message sipmessage.Message, write func([]byte)) {
	switch message := message.(type) {
	case *sipmessage.Request:
		s.writers.Store(message, write)
		s.Requests.Add(message)
	case *sipmessage.Response:
		s.Responses.Add(message)
	}
}

func (s *Trunk) sendToSender(request *sipmessage.Request, message string) {
	write, _ := s.writers.Load(request)
	write.(func([]byte))([]byte(message))
}
