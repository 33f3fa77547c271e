package sip

import (
	cryptorand "crypto/rand"
	"errors"
	"fmt"
	"math/rand/v2"
	"net"
	"net/netip"
	"sync"
	"syscall"
	"time"

	"github.com/pion/rtp"
	"github.com/pion/sdp/v3"
	"github.com/pion/srtp/v3"
	"github.com/zaf/g711"

	"ringside/server/internal/media"
)

const (
	srtpKeyLength    = 16
	srtpSaltLength   = 14
	srtpReplayWindow = 128
)

var (
	errNotReceiving    = errors.New("trunk is not receiving audio")
	errDTMFUnsupported = errors.New("trunk did not accept RFC 4733 telephone events")
)

// trunkLeg is a call's RTP session with the trunk. Its callers see only µ-law.
// Everything that it sends shares one SSRC and one sequence.
type trunkLeg struct {
	socket *net.UDPConn

	mutex        sync.Mutex
	local        audioStream
	remote       audioStream
	sdpSessionID uint32
	sdpVersion   uint32
	sequencer    *media.Sequencer
	// encrypter and decrypter are nil for plain RTP.
	encrypter  *srtp.Context
	decrypter  *srtp.Context
	sendBuffer []byte
}

func openTrunkLeg(config Config) (*trunkLeg, error) {
	l := &trunkLeg{
		local: audioStream{
			codecs:          []uint8{payloadTypePCMU, payloadTypePCMA},
			dtmfPayloadType: payloadTypeDTMF,
			direction:       sdp.DirectionSendRecv,
		},
		sdpSessionID: rand.Uint32(),
		sequencer:    media.NewSequencer(),
		sendBuffer:   make([]byte, 2*media.MaxPacketSize),
	}
	var err error
	if config.Transport == TransportTLS {
		l.local.srtpKey, l.local.cryptoTag = make([]byte, srtpKeyLength+srtpSaltLength), 1
		_, _ = cryptorand.Read(l.local.srtpKey) // It never returns an error.
		if l.encrypter, err = newSRTPContext(l.local.srtpKey); err != nil {
			return nil, err
		}
	}
	if l.socket, err = listenOnRTPPort(config); err != nil {
		return nil, err
	}
	l.local.address = netip.AddrPortFrom(config.getPublicIP(), l.socket.LocalAddr().(*net.UDPAddr).AddrPort().Port())
	return l, nil
}

func newSRTPContext(key []byte) (*srtp.Context, error) {
	return srtp.CreateContext(key[:srtpKeyLength], key[srtpKeyLength:],
		srtp.ProtectionProfileAes128CmHmacSha1_80, srtp.SRTPReplayProtection(srtpReplayWindow))
}

// listenOnRTPPort picks a random even port, since a trunk may still be sending
// to the port of the previous call.
func listenOnRTPPort(config Config) (*net.UDPConn, error) {
	for _, index := range rand.Perm(int(config.RTPPortMax-config.RTPPortMin)/2 + 1) {
		address := netip.AddrPortFrom(config.Media.ListenIP, config.RTPPortMin+2*uint16(index))
		socket, err := net.ListenUDP("udp4", net.UDPAddrFromAddrPort(address))
		if !errors.Is(err, syscall.EADDRINUSE) {
			return socket, err
		}
	}
	return nil, fmt.Errorf("no free RTP port from %d to %d", config.RTPPortMin, config.RTPPortMax)
}

// readFrames passes the trunk's audio to onFrame until the socket is closed.
func (l *trunkLeg) readFrames(onFrame func(media.Frame)) {
	buffer := make([]byte, media.MaxPacketSize)
	var packet rtp.Packet
	for {
		size, source, err := l.socket.ReadFromUDPAddrPort(buffer)
		if errors.Is(err, net.ErrClosed) {
			return
		}
		if err == nil && l.decodeAudio(buffer[:size], source, &packet) {
			onFrame(media.NewFrame(&packet))
		}
	}
}

// decodeAudio decodes data in place. It returns false for anything but G.711
// from the address in the trunk's SDP.
func (l *trunkLeg) decodeAudio(data []byte, source netip.AddrPort, packet *rtp.Packet) bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if source != l.remote.address {
		return false
	}
	if l.decrypter != nil {
		var err error
		if data, err = l.decrypter.DecryptRTP(data, data, &packet.Header); err != nil {
			return false
		}
	}
	if packet.Unmarshal(data) != nil || packet.Version != 2 {
		return false
	}
	if packet.PayloadType == payloadTypePCMA {
		convertSamples(packet.Payload, g711.Alaw2UlawFrame)
	}
	return packet.PayloadType == payloadTypePCMU || packet.PayloadType == payloadTypePCMA
}

func (l *trunkLeg) writeAudio(frame media.Frame) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if !l.remote.canReceive() {
		return errNotReceiving
	}
	return l.writePacket(frame, l.remote.codecs[0])
}

// writeDTMF sends a frame whose payload is an RFC 4733 event.
func (l *trunkLeg) writeDTMF(frame media.Frame) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if !l.remote.canReceive() {
		return errNotReceiving
	}
	if l.remote.dtmfPayloadType == 0 {
		return errDTMFUnsupported
	}
	return l.writePacket(frame, l.remote.dtmfPayloadType)
}

func (l *trunkLeg) writePacket(frame media.Frame, payloadType uint8) error {
	header, ok := l.sequencer.BuildHeader(frame, time.Now())
	if !ok {
		return nil
	}
	header.PayloadType = payloadType
	headerSize, err := header.MarshalTo(l.sendBuffer)
	if err != nil {
		return err
	}
	data := l.sendBuffer[:headerSize]
	data = append(data, frame.Payload...)
	if payloadType == payloadTypePCMA {
		convertSamples(data[headerSize:], g711.Ulaw2AlawFrame)
	}
	if l.encrypter != nil {
		if data, err = l.encrypter.EncryptRTP(data, data, nil); err != nil {
			return err
		}
	}
	_, err = l.socket.WriteToUDPAddrPort(data, l.remote.address)
	return err
}

func convertSamples(samples []byte, convert func(byte) byte) {
	for index, sample := range samples {
		samples[index] = convert(sample)
	}
}
