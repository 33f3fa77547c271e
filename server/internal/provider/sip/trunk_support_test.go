package sip_test

import (
	"bytes"
	"crypto/tls"
	"fmt"
	"net"
	"net/netip"
	"regexp"
	"slices"
	"strconv"
	"sync"
	"testing"

	sipmessage "github.com/emiago/sipgo/sip"
	"github.com/pion/rtp"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/provider/sip"
	"ringside/server/test/testenv"
)

var loopbackIP = netip.MustParseAddr("127.0.0.1")

// list is a slice that goroutines share.
type list[T any] struct {
	mutex sync.Mutex
	items []T
}

func (l *list[T]) add(item T) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.items = append(l.items, item)
}

func (l *list[T]) filter(matches func(T) bool) []T {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(l.items), func(item T) bool { return !matches(item) })
}

func (l *list[T]) getAll() []T {
	return l.filter(func(T) bool { return true })
}

// waitForItems returns the matching items once there are at least count.
func (l *list[T]) waitForItems(t *testing.T, description string, count int, matches func(T) bool) []T {
	t.Helper()
	testenv.WaitUntil(t, description, func() bool { return len(l.filter(matches)) >= count })
	return l.filter(matches)
}

// scriptedTrunk is a SIP peer without a transaction layer: it sends only the
// messages that a test tells it to send.
type scriptedTrunk struct {
	t         *testing.T
	port      uint16
	requests  list[*sipmessage.Request]
	responses list[*sipmessage.Response]
	// writers holds, for each message received, how to write to its sender.
	writers   list[func([]byte)]
	rtpSocket *net.UDPConn
	packets   list[*rtp.Packet]
}

func startTrunk(t *testing.T, transport sip.Transport, tlsConfig *tls.Config) *scriptedTrunk {
	t.Helper()
	trunk := &scriptedTrunk{t: t}
	trunk.rtpSocket = listenUDP(t, func(data []byte, _ func([]byte)) {
		if packet := new(rtp.Packet); packet.Unmarshal(data) == nil {
			trunk.packets.add(packet)
		}
	})
	if transport == sip.TransportUDP {
		trunk.port = getPort(listenUDP(t, func(data []byte, write func([]byte)) {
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
	trunk.port = getPort(listener.Addr())
	go func() {
		for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
			go trunk.readStream(connection)
		}
	}()
	return trunk
}

func listenUDP(t *testing.T, onDatagram func(data []byte, write func([]byte))) *net.UDPConn {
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

func (s *scriptedTrunk) readStream(connection net.Conn) {
	defer connection.Close()
	parser, buffer := sipmessage.NewParser().NewSIPStream(), make([]byte, 8192)
	for size, err := connection.Read(buffer); err == nil; size, err = connection.Read(buffer) {
		_ = parser.ParseSIPStream(buffer[:size], func(message sipmessage.Message) {
			s.storeMessage(message, func(data []byte) { _, _ = connection.Write(data) })
		})
	}
}

func (s *scriptedTrunk) storeMessage(message sipmessage.Message, write func([]byte)) {
	s.writers.add(write)
	switch message := message.(type) {
	case *sipmessage.Request:
		s.requests.add(message)
	case *sipmessage.Response:
		s.responses.add(message)
	}
}

// sendMessage sends to the source of the latest message.
func (s *scriptedTrunk) sendMessage(message string) {
	writers := s.writers.getAll()
	writers[len(writers)-1]([]byte(message))
}

func hasMethod(method sipmessage.RequestMethod) func(*sipmessage.Request) bool {
	return func(request *sipmessage.Request) bool { return request.Method == method }
}

func (s *scriptedTrunk) waitForRequest(method sipmessage.RequestMethod) *sipmessage.Request {
	s.t.Helper()
	return s.requests.waitForItems(s.t, "the trunk receives "+string(method), 1, hasMethod(method))[0]
}

// waitForRetry returns the request that follows request with the next CSeq.
func (s *scriptedTrunk) waitForRetry(request *sipmessage.Request) *sipmessage.Request {
	s.t.Helper()
	return s.requests.waitForItems(s.t, "the request is retried", 1, func(retry *sipmessage.Request) bool {
		return retry.Method == request.Method && retry.CSeq().SeqNo == request.CSeq().SeqNo+1
	})[0]
}

func (s *scriptedTrunk) sendResponse(request *sipmessage.Request, status int, sdp string, headers ...sipmessage.Header) {
	response := sipmessage.NewResponseFromRequest(request, status, "Status", []byte(sdp))
	response.To().Params.Add("tag", "trunk")
	response.AppendHeader(sipmessage.NewHeader("Contact", fmt.Sprintf("<sip:gateway@127.0.0.1:%d>", s.port)))
	for _, header := range headers {
		response.AppendHeader(header)
	}
	s.sendMessage(response.String())
}

// sendRequest sends a request in the dialog of invite.
func (s *scriptedTrunk) sendRequest(invite *sipmessage.Request, method string, cseq uint32, sdp string) {
	s.sendMessage(fmt.Sprintf("%s %s SIP/2.0\r\nVia: SIP/2.0/%s 127.0.0.1:%d;branch=%s\r\nFrom: %s;tag=trunk\r\nTo: %s\r\n"+
		"Call-ID: %s\r\nCSeq: %d %s\r\nContent-Length: %d\r\n\r\n%s",
		method, &invite.Contact().Address, invite.Via().Transport, s.port, sipmessage.GenerateBranch(), invite.To().Value(),
		invite.From().Value(), invite.CallID().Value(), cseq, method, len(sdp), sdp))
}

func isFinalResponse(cseq uint32) func(*sipmessage.Response) bool {
	return func(response *sipmessage.Response) bool {
		return response.CSeq().SeqNo == cseq && !response.IsProvisional()
	}
}

func (s *scriptedTrunk) exchangeRequest(invite *sipmessage.Request, method string, cseq uint32, sdp string) *sipmessage.Response {
	s.t.Helper()
	s.sendRequest(invite, method, cseq, sdp)
	return s.responses.waitForItems(s.t, method+" is answered", 1, isFinalResponse(cseq))[0]
}

// buildSDP describes the trunk's RTP socket. Each attribute is one a= line.
func (s *scriptedTrunk) buildSDP(payloadType int, attributes ...string) string {
	sdp := fmt.Appendf(nil, "v=0\r\no=- 1 1 IN IP4 127.0.0.1\r\ns=-\r\nc=IN IP4 127.0.0.1\r\nt=0 0\r\n"+
		"m=audio %d RTP/AVP %d 96\r\na=rtpmap:96 telephone-event/8000\r\n", getPort(s.rtpSocket.LocalAddr()), payloadType)
	for _, attribute := range attributes {
		sdp = fmt.Appendf(sdp, "a=%s\r\n", attribute)
	}
	return string(sdp)
}

func findRTPAddress(invite *sipmessage.Request) netip.AddrPort {
	port, _ := strconv.Atoi(string(regexp.MustCompile(`m=audio (\d+)`).FindSubmatch(invite.Body())[1]))
	return netip.AddrPortFrom(loopbackIP, uint16(port))
}
