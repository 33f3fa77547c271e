package sip

import (
	"encoding/base64"
	"errors"
	"fmt"
	"net/netip"
	"slices"
	"strconv"
	"strings"

	"github.com/pion/sdp/v3"
)

const (
	sdpContentType = "application/sdp"

	payloadTypePCMU  = 0
	payloadTypePCMA  = 8
	payloadTypeDTMF  = 101
	dtmfEncodingName = "telephone-event/8000"
	cryptoSuite      = "AES_CM_128_HMAC_SHA1_80"
)

var encodingNames = map[uint8]string{payloadTypePCMU: "PCMU/8000", payloadTypePCMA: "PCMA/8000"}

// audioStream is one side's description of its audio.
type audioStream struct {
	address netip.AddrPort
	// codecs holds the G.711 payload types in order of preference.
	codecs []uint8
	// dtmfPayloadType is 0 when RFC 4733 events are not supported.
	dtmfPayloadType uint8
	direction       sdp.Direction
	// srtpKey is the master key and salt (RFC 4568), or nil for plain RTP.
	srtpKey   []byte
	cryptoTag uint32
}

func (s audioStream) canReceive() bool {
	isReceiving := s.direction == sdp.DirectionSendRecv || s.direction == sdp.DirectionRecvOnly
	return isReceiving && !s.address.Addr().IsUnspecified()
}

// parseAudioStream parses SDP that holds exactly one G.711 stream. Its errors
// quote nothing from body, which may hold a key.
func parseAudioStream(body []byte) (audioStream, error) {
	var session sdp.SessionDescription
	if session.Unmarshal(body) != nil {
		return audioStream{}, errors.New("SDP is malformed")
	}
	if len(session.MediaDescriptions) != 1 || session.MediaDescriptions[0].MediaName.Media != "audio" {
		return audioStream{}, errors.New("SDP must hold exactly one audio stream")
	}
	description := session.MediaDescriptions[0]
	address, err := parseAddress(&session, description)
	if err != nil {
		return audioStream{}, err
	}

	stream := audioStream{address: address, direction: sdp.DirectionSendRecv}
	for _, format := range description.MediaName.Formats {
		if payloadType, err := strconv.ParseUint(format, 10, 7); err == nil && encodingNames[uint8(payloadType)] != "" {
			stream.codecs = append(stream.codecs, uint8(payloadType))
		}
	}
	if len(stream.codecs) == 0 {
		return audioStream{}, errors.New("SDP lists neither PCMU nor PCMA")
	}
	for _, attribute := range slices.Concat(session.Attributes, description.Attributes) {
		stream.applyAttribute(attribute)
	}
	return stream, nil
}

func parseAddress(session *sdp.SessionDescription, description *sdp.MediaDescription) (netip.AddrPort, error) {
	connection := description.ConnectionInformation
	if connection == nil {
		connection = session.ConnectionInformation
	}
	if connection == nil || connection.Address == nil {
		return netip.AddrPort{}, errors.New("SDP has no connection address")
	}
	address, err := netip.ParseAddrPort(fmt.Sprintf("%s:%d", connection.Address.Address, description.MediaName.Port.Value))
	if err != nil || !address.Addr().Is4() || address.Port() == 0 {
		return netip.AddrPort{}, errors.New("SDP has no IPv4 address and port")
	}
	return address, nil
}

func (s *audioStream) applyAttribute(attribute sdp.Attribute) {
	if direction, err := sdp.NewDirection(attribute.Key); err == nil {
		s.direction = direction
	}
	fields := strings.Fields(attribute.Value)
	switch {
	case attribute.Key == "rtpmap" && len(fields) == 2 && strings.HasPrefix(strings.ToLower(fields[1]), dtmfEncodingName):
		if payloadType, err := strconv.ParseUint(fields[0], 10, 7); err == nil {
			s.dtmfPayloadType = uint8(payloadType)
		}
	case attribute.Key == "crypto" && len(fields) >= 3 && fields[1] == cryptoSuite && s.srtpKey == nil:
		encodedKey, _, _ := strings.Cut(strings.TrimPrefix(fields[2], "inline:"), "|")
		key, keyErr := base64.StdEncoding.DecodeString(encodedKey)
		tag, tagErr := strconv.ParseUint(fields[0], 10, 32)
		if keyErr == nil && tagErr == nil && len(key) == srtpKeyLength+srtpSaltLength {
			s.srtpKey, s.cryptoTag = key, uint32(tag)
		}
	}
}

// formatSDP returns the stream as a session description.
func (s audioStream) formatSDP(sessionID, version uint32) []byte {
	profile := "RTP/AVP"
	var formats, attributes []string
	for _, payloadType := range s.codecs {
		formats = append(formats, fmt.Sprint(payloadType))
		attributes = append(attributes, fmt.Sprintf("a=rtpmap:%d %s", payloadType, encodingNames[payloadType]))
	}
	if s.dtmfPayloadType != 0 {
		formats = append(formats, fmt.Sprint(s.dtmfPayloadType))
		attributes = append(attributes,
			fmt.Sprintf("a=rtpmap:%d %s", s.dtmfPayloadType, dtmfEncodingName),
			fmt.Sprintf("a=fmtp:%d 0-15", s.dtmfPayloadType))
	}
	if s.srtpKey != nil {
		profile = "RTP/SAVP"
		attributes = append(attributes,
			fmt.Sprintf("a=crypto:%d %s inline:%s", s.cryptoTag, cryptoSuite, base64.StdEncoding.EncodeToString(s.srtpKey)))
	}
	lines := slices.Concat([]string{
		"v=0",
		fmt.Sprintf("o=- %d %d IN IP4 %s", sessionID, version, s.address.Addr()),
		"s=Ringside",
		fmt.Sprintf("c=IN IP4 %s", s.address.Addr()),
		"t=0 0",
		fmt.Sprintf("m=audio %d %s %s", s.address.Port(), profile, strings.Join(formats, " ")),
	}, attributes, []string{"a=ptime:20", "a=" + s.direction.String()})
	return []byte(strings.Join(lines, "\r\n") + "\r\n")
}
